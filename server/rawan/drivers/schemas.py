from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from rawan.core.fields import Name
from rawan.core.schemas import Schema
from rawan.drivers.fields import Cnic, Plate
from rawan.drivers.models import DriverStatus
from rawan.geo.schemas import Coordinates, VehicleType
from rawan.photos.schemas import PhotoPublic

MAX_SAMPLES_PER_BATCH = 200

# The bounds admit a phone whose clock was reset, and keep the value convertible to UTC.
DeviceTime = Annotated[
    AwareDatetime, Field(gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


class DriverApplicationCreate(Schema):
    vehicle_type: VehicleType
    vehicle_model: Name
    vehicle_color: Name
    plate: Plate
    cnic: Cnic
    licence_photo_id: UUID


class DriverBase(Schema):
    vehicle_type: VehicleType
    vehicle_model: str
    vehicle_color: str
    plate: str
    rating: float | None = Field(description="null until the first rating")
    rating_count: int


class DriverProfilePublic(DriverBase):
    user_id: UUID
    licence_photo: PhotoPublic
    status: DriverStatus
    status_reason: str | None = Field(description="Why the driver was rejected or suspended")
    applied_at: datetime
    online: bool


class DriverAccountPublic(Schema):
    profile: DriverProfilePublic | None = Field(description="null until the user applies")


class DriverCardPublic(DriverBase):
    """What a customer sees of the driver of a ride or delivery."""

    id: UUID
    name: str
    photo_url: str | None
    phone: str | None = Field(description="null once the job has ended")


class LocationSampleCreate(Coordinates):
    accuracy_m: float = Field(ge=0)
    recorded_at: DeviceTime


class LocationBatchCreate(Schema):
    samples: list[LocationSampleCreate] = Field(min_length=1, max_length=MAX_SAMPLES_PER_BATCH)
    sent_at: DeviceTime = Field(
        description="The time of this attempt, on the clock that set each recordedAt"
    )
