"""Location samples on the server's clock, and each driver's newest position."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from rawan.drivers.models import DriverLocation
from rawan.drivers.schemas import LocationBatchCreate
from rawan.geo.distance import Position
from rawan.runtime.transaction import Transaction

MAX_SAMPLE_AGE = timedelta(days=1)
COORDINATE_DECIMALS = 5

_INSERT_LOCATION = insert(DriverLocation)
_UPSERT_LOCATION = _INSERT_LOCATION.on_conflict_do_update(
    index_elements=["driver_id"],
    set_={name: _INSERT_LOCATION.excluded[name] for name in ("lat", "lng", "sampled_at")},
    where=col(DriverLocation.sampled_at) <= _INSERT_LOCATION.excluded.sampled_at,
)


@dataclass(frozen=True)
class LocationSample:
    """`recorded_at` is on the phone's clock and identifies a repeat; `sampled_at` is on ours."""

    lat: float
    lng: float
    accuracy_m: float
    recorded_at: datetime
    sampled_at: datetime


def round_position(position: Position) -> tuple[float, float]:
    """Round to about 1 m. PostgreSQL raises on arithmetic with a value such as 1e-300."""
    return round(position.lat, COORDINATE_DECIMALS), round(position.lng, COORDINATE_DECIMALS)


def convert_to_server_time(batch: LocationBatchCreate, now: datetime) -> list[LocationSample]:
    """Return the samples oldest first. Only their ages are used, so a clock offset cancels out."""
    return [
        LocationSample(*round_position(sample), sample.accuracy_m, sample.recorded_at, now - age)
        for sample in sorted(batch.samples, key=lambda sample: sample.recorded_at)
        if (age := max(batch.sent_at - sample.recorded_at, timedelta())) <= MAX_SAMPLE_AGE
    ]


async def save_location(transaction: Transaction, driver_id: UUID, sample: LocationSample) -> bool:
    """Store `sample` unless a newer one is stored, and return whether it was stored."""
    connection = await transaction.session.connection()
    result = await connection.execute(
        _UPSERT_LOCATION,
        {
            "driver_id": driver_id,
            "lat": sample.lat,
            "lng": sample.lng,
            "sampled_at": sample.sampled_at,
        },
    )
    return result.rowcount == 1
