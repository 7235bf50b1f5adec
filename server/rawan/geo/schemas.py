"""Geographic values that the API exchanges and tables store."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field

from rawan.core.fields import CleanLine, Note
from rawan.core.schemas import Schema

MAX_LABEL_LENGTH = 160

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class VehicleType(StrEnum):
    BIKE = "bike"
    CAR = "car"


class Coordinates(Schema):
    lat: Latitude
    lng: Longitude


class OriginQuery(Schema):
    """The viewer's position. Without it, distances are null."""

    lat: Latitude | None = None
    lng: Longitude | None = None

    def get_origin(self) -> Coordinates | None:
        if self.lat is None or self.lng is None:
            return None
        return Coordinates(lat=self.lat, lng=self.lng)


class Place(Coordinates):
    label: Annotated[str, Field(min_length=1, max_length=MAX_LABEL_LENGTH), CleanLine]
    note: Note = Field(default="", description="A landmark that helps to find the address")


class PlaceKind(StrEnum):
    """The group of a gazetteer entry, which selects its icon."""

    CITY = "city"
    LOCALITY = "locality"
    MARKET = "market"
    HEALTH = "health"
    EDUCATION = "education"
    TRANSPORT = "transport"
    AIRPORT = "airport"
    WORSHIP = "worship"
    PARK = "park"
    FOOD = "food"
    HOTEL = "hotel"
    OFFICE = "office"
    LANDMARK = "landmark"


class PlaceMatch(Coordinates):
    """A result of place search or reverse geocoding, named in the request's language."""

    label: str
    locality: str
    district: str
    kind: PlaceKind
    distance_km: float | None
