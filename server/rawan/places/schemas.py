from rawan.core.fields import SearchQuery
from rawan.core.schemas import Schema
from rawan.geo.schemas import Coordinates, Latitude, Longitude


class PlaceSearchQuery(Schema):
    q: SearchQuery
    lat: Latitude | None = None
    lng: Longitude | None = None

    @property
    def origin(self) -> Coordinates | None:
        if self.lat is None or self.lng is None:
            return None
        return Coordinates(lat=self.lat, lng=self.lng)
