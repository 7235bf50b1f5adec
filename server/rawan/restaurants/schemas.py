from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rawan.core.fields import BusinessPhone, Name, Note, ParsePrice, SearchQuery
from rawan.core.pagination import PageQuery
from rawan.core.schemas import Schema
from rawan.geo.schemas import Latitude, Longitude, Place
from rawan.restaurants.models import RestaurantStatus

DEFAULT_DELIVERY_RADIUS_KM = 7
MAX_DELIVERY_RADIUS_KM = 30
# The largest order, 50 lines of 99 items at this price, fits a 32-bit column.
MAX_MENU_PRICE = 100_000

MenuPrice = Annotated[int, Field(ge=0, le=MAX_MENU_PRICE, strict=True), ParsePrice]


class RestaurantUpdate(Schema):
    name: Name
    phone: BusinessPhone
    photo_id: UUID
    location: Place
    delivery_fee: MenuPrice
    min_order: MenuPrice
    delivery_radius_km: int = Field(
        default=DEFAULT_DELIVERY_RADIUS_KM, ge=1, le=MAX_DELIVERY_RADIUS_KM
    )


class RestaurantOpenUpdate(Schema):
    is_open: bool


class OwnRestaurantPublic(Schema):
    """A restaurant as its owner and admins see it."""

    id: UUID
    owner_id: UUID
    name: str
    phone: str
    photo_id: UUID | None
    photo_url: str | None
    location: Place
    delivery_fee: int
    min_order: int
    delivery_radius_km: int
    is_open: bool
    status: RestaurantStatus
    status_reason: str | None
    applied_at: datetime


class VendorAccountPublic(Schema):
    restaurant: OwnRestaurantPublic | None = Field(description="null if the user has not applied")


class RestaurantSort(StrEnum):
    NEAREST = "nearest"
    LOWEST_FEE = "lowest_fee"


class RestaurantQuery(PageQuery):
    lat: Latitude
    lng: Longitude
    q: SearchQuery = ""
    sort: RestaurantSort = RestaurantSort.NEAREST
    open_only: bool = False


class RestaurantSummary(Schema):
    id: UUID
    name: str
    photo_url: str | None
    locality: str
    delivery_fee: int
    min_order: int
    is_open: bool


class RestaurantCardPublic(RestaurantSummary):
    distance_km: float
    is_in_range: bool
    matched_dish: str | None = Field(description="The first menu item that matches the search")


class RestaurantPublic(RestaurantSummary):
    thumbnail_url: str | None
    phone: str
    location: Place
    delivery_radius_km: int
    distance_km: float | None = Field(description="null if the request has no position")
    is_in_range: bool | None


class MenuItemUpdate(Schema):
    category: Name
    name: Name
    description: Note = ""
    price: MenuPrice
    photo_id: UUID | None = None
    available: bool = True


class MenuItemCreate(MenuItemUpdate):
    client_id: UUID


class MenuItemAvailabilityUpdate(Schema):
    available: bool


class MenuCategoryUpdate(Schema):
    category: Name
    new_name: Name


class MenuItemPublic(Schema):
    id: UUID
    restaurant_id: UUID
    category: str
    name: str
    description: str
    price: int
    photo_id: UUID | None
    photo_url: str | None
    available: bool
