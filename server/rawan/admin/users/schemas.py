from datetime import datetime
from uuid import UUID

from pydantic import Field

from rawan.account_deletion.schemas import DeletionRequestPublic
from rawan.accounts.models import Role
from rawan.admin.schemas import ContactPublic
from rawan.core.fields import SearchQuery
from rawan.core.pagination import PageQuery
from rawan.core.schemas import Schema
from rawan.drivers.models import DriverStatus
from rawan.restaurants.models import RestaurantStatus


class AdminUserQuery(PageQuery):
    q: SearchQuery = Field(default="", description="Part of a name or of a phone number")
    suspended_only: bool = False


class UserRestaurantPublic(Schema):
    id: UUID
    name: str
    status: RestaurantStatus


class AdminUserPublic(ContactPublic):
    roles: list[Role]
    created_at: datetime
    suspension_reason: str | None
    deletion_request: DeletionRequestPublic | None
    driver_status: DriverStatus | None
    restaurant: UserRestaurantPublic | None
    ride_count: int = Field(description="Rides booked")
    order_count: int = Field(description="Orders placed")
    listing_count: int
    report_count: int = Field(description="Reports about the user or their listings")
