"""Queries for the drivers near a point."""

import math
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    SQLColumnExpression,
    Subquery,
    bindparam,
    literal_column,
)
from sqlmodel import and_, col, exists, func, or_, select

from rawan.accounts.blocks import build_blocked_condition
from rawan.accounts.models import User
from rawan.dispatch.models import IS_OFFER_ACTIVE, Offer
from rawan.dispatch.schemas import JobSummary, JobType, OfferStatus
from rawan.drivers.locations import round_position
from rawan.drivers.models import DriverLocation, DriverProfile
from rawan.geo.distance import EARTH_RADIUS_KM, Position
from rawan.geo.schemas import Coordinates, VehicleType
from rawan.runtime.transaction import Transaction

SEARCH_RADIUS_KM = 5
MAX_LOCATION_AGE = timedelta(minutes=2)
MAX_NEARBY_DRIVERS = 10
# A cell is about 220 m by 180 m at the latitude of Peshawar.
GRID_CELLS_PER_DEGREE = 500.0
SEARCH_RADIUS_DEGREES = math.degrees(SEARCH_RADIUS_KM / EARTH_RADIUS_KM)

HAS_ACTIVE_OFFER = exists().where(col(Offer.driver_id) == DriverProfile.user_id, IS_OFFER_ACTIVE)
HAS_ASSIGNMENT = HAS_ACTIVE_OFFER.where(col(Offer.status) == OfferStatus.ACCEPTED)
IS_AVAILABLE = and_(
    col(DriverProfile.online), col(DriverProfile.user_id) != bindparam("customer_id")
)


def _round_to_grid(degrees: SQLColumnExpression[float]) -> ColumnElement[float]:
    cell_index = func.round(degrees * GRID_CELLS_PER_DEGREE, type_=Float())
    return cell_index / GRID_CELLS_PER_DEGREE


def _select_in_radius(lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]) -> Subquery:
    """Select the recent positions around the center, nearest first by equirectangular distance.

    Sorting in a subquery lets the outer query stop checking drivers when it reaches its limit.
    """
    north = lat - bindparam("center_lat")
    east = (lng - bindparam("center_lng")) * bindparam("lng_scale")
    distance = func.sqrt(north * north + east * east, type_=Float()).label("distance")
    return (
        select(col(DriverLocation.driver_id), lat.label("lat"), lng.label("lng"), distance)
        .where(col(DriverLocation.sampled_at) >= bindparam("min_sampled_at"))
        .where(distance <= SEARCH_RADIUS_DEGREES)
        .order_by(distance)
        .subquery()
    )


EXACT_POSITIONS = _select_in_radius(col(DriverLocation.lat), col(DriverLocation.lng))
GRID_POSITIONS = _select_in_radius(
    _round_to_grid(col(DriverLocation.lat)), _round_to_grid(col(DriverLocation.lng))
)
NEARBY_QUERY = (
    select(GRID_POSITIONS.c.lat, GRID_POSITIONS.c.lng)
    .join_from(GRID_POSITIONS, DriverProfile)
    .where(IS_AVAILABLE, col(DriverProfile.vehicle_type) == bindparam("vehicle_type"))
    .where(~HAS_ASSIGNMENT)
    .order_by(GRID_POSITIONS.c.distance)
    .limit(MAX_NEARBY_DRIVERS)
)
IS_EXCLUDED_FROM_JOB = exists().where(
    col(Offer.job_id) == bindparam("job_id"),
    col(Offer.driver_id) == DriverProfile.user_id,
    or_(col(Offer.search_round) == bindparam("search_round"), Offer.status == OfferStatus.RELEASED),
)
CANDIDATE_QUERY = (
    select(DriverLocation, col(DriverProfile.vehicle_type))
    .join_from(EXACT_POSITIONS, DriverProfile)
    .join(DriverLocation)
    .join(User)
    .where(
        IS_AVAILABLE,
        col(DriverProfile.vehicle_type).in_(bindparam("vehicle_types")),
        col(User.suspended_at).is_(None),
        col(User.deletion_requested_at).is_(None),
        ~HAS_ACTIVE_OFFER,
        ~IS_EXCLUDED_FROM_JOB,
        ~build_blocked_condition(bindparam("customer_id"), col(User.id)),
        ~build_blocked_condition(bindparam("vendor_id"), col(User.id)),
    )
    .order_by(EXACT_POSITIONS.c.distance)
    # With a bound limit, PostgreSQL plans this query anew each time, which takes 3 ms.
    .limit(literal_column("1"))
    .with_for_update(of=DriverProfile, key_share=True, skip_locked=True)
)


@dataclass(frozen=True)
class DriverSearch:
    """A job that needs a driver. Each `search_round` offers it to a driver at most once."""

    job_type: JobType
    job_id: UUID
    customer_id: UUID
    vehicle_types: Collection[VehicleType]
    summary: JobSummary
    search_round: int = 1
    vendor_id: UUID | None = None


async def lock_nearest_candidate(
    transaction: Transaction, search: DriverSearch
) -> tuple[DriverLocation, VehicleType] | None:
    parameters = {
        **_build_parameters(transaction.now, search.customer_id, search.summary.pickup),
        "vendor_id": search.vendor_id,
        "job_id": search.job_id,
        "search_round": search.search_round,
        "vehicle_types": list(search.vehicle_types),
    }
    return (await transaction.session.exec(CANDIDATE_QUERY, params=parameters)).first()


async def list_nearby_positions(
    transaction: Transaction, viewer: User, center: Position, vehicle_type: VehicleType
) -> list[Coordinates]:
    """Return the rounded positions of free drivers, nearest first.

    The radius and order use the rounded positions and blocks are ignored. Otherwise a caller
    could locate a driver by moving `center`, or identify one by blocking them.
    """
    parameters = _build_parameters(transaction.now, viewer.id, center)
    rows = await transaction.fetch_rows(NEARBY_QUERY, vehicle_type=vehicle_type, **parameters)
    return [Coordinates(lat=lat, lng=lng) for lat, lng in rows]


def _build_parameters(now: datetime, customer_id: UUID, center: Position) -> dict[str, object]:
    """Build the values for the `bindparam`s of `IS_AVAILABLE` and `_select_in_radius`."""
    center_lat, center_lng = round_position(center)
    return {
        "min_sampled_at": now - MAX_LOCATION_AGE,
        "customer_id": customer_id,
        "center_lat": center_lat,
        "center_lng": center_lng,
        "lng_scale": math.cos(math.radians(center_lat)),
    }
