from datetime import datetime
from uuid import UUID

from rawan.core.pagination import PageQuery
from rawan.core.schemas import Schema
from rawan.drivers.models import DriverStatus
from rawan.drivers.schemas import DriverProfilePublic
from rawan.geo.schemas import VehicleType


class AdminDriverQuery(PageQuery):
    status: DriverStatus = DriverStatus.PENDING


class AdminDriverSummaryPublic(Schema):
    id: UUID
    name: str
    photo_url: str | None
    vehicle_type: VehicleType
    plate: str
    status: DriverStatus
    online: bool
    applied_at: datetime


class AdminDriverPublic(DriverProfilePublic):
    name: str
    phone: str | None
    photo_url: str | None
    cnic: str
