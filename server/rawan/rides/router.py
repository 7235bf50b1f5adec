from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentUser
from rawan.drivers.schemas import LocationBatchCreate
from rawan.rides import access, booking, cancellation, lifecycle, search, tracking
from rawan.rides.schemas import (
    RideCancellationCreate,
    RideCreate,
    RideEstimateCreate,
    RideEstimatePublic,
    RidePublic,
    RideRatingCreate,
)
from rawan.rides.views import load_ride_view
from rawan.runtime.dependencies import TransactionDep

router = APIRouter(tags=["rides"])


@router.post("/drivers/me/locations", status_code=HTTPStatus.NO_CONTENT)
async def send_driver_locations(
    body: LocationBatchCreate, transaction: TransactionDep, user: CurrentUser
) -> None:
    """The same as the `driver:location` socket event, for a background task without a socket."""
    await tracking.process_location_batch(transaction, user, body)


@router.post("/rides/estimate")
async def estimate_ride(
    body: RideEstimateCreate, transaction: TransactionDep, user: CurrentUser
) -> RideEstimatePublic:
    return await booking.estimate_ride(transaction, user, body)


@router.post("/rides", status_code=HTTPStatus.CREATED)
async def create_ride(
    body: RideCreate, transaction: TransactionDep, user: CurrentUser
) -> RidePublic:
    ride = await booking.create_ride(transaction, user, body)
    return await load_ride_view(transaction, ride, user)


@router.get("/rides/{ride_id}")
async def get_ride(ride_id: UUID, transaction: TransactionDep, user: CurrentUser) -> RidePublic:
    ride = await access.get_member_ride(transaction, user, ride_id)
    return await load_ride_view(transaction, ride, user)


@router.post("/rides/{ride_id}/cancel")
async def cancel_ride(ride_id: UUID, transaction: TransactionDep, user: CurrentUser) -> RidePublic:
    ride = await cancellation.cancel_ride_as_customer(transaction, user, ride_id)
    return await load_ride_view(transaction, ride, user)


@router.post("/rides/{ride_id}/close-overdue")
async def close_overdue_ride(
    ride_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> RidePublic:
    ride = await cancellation.close_overdue_ride(transaction, user, ride_id)
    return await load_ride_view(transaction, ride, user)


@router.post("/rides/{ride_id}/rate")
async def rate_ride(
    ride_id: UUID, body: RideRatingCreate, transaction: TransactionDep, user: CurrentUser
) -> RidePublic:
    ride = await lifecycle.rate_ride(transaction, user, ride_id, body.rating)
    return await load_ride_view(transaction, ride, user)


@router.post("/rides/{ride_id}/accept")
async def accept_ride(ride_id: UUID, transaction: TransactionDep, user: CurrentUser) -> RidePublic:
    ride = await search.accept_ride(transaction, user, ride_id)
    return await load_ride_view(transaction, ride, user)


@router.post("/rides/{ride_id}/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_ride(ride_id: UUID, transaction: TransactionDep, user: CurrentUser) -> None:
    await search.decline_ride(transaction, user, ride_id)


@router.post("/rides/{ride_id}/arrive")
async def arrive_at_pickup(
    ride_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> RidePublic:
    ride = await lifecycle.arrive_at_pickup(transaction, user, ride_id)
    return await load_ride_view(transaction, ride, user)


@router.post("/rides/{ride_id}/start")
async def start_ride(ride_id: UUID, transaction: TransactionDep, user: CurrentUser) -> RidePublic:
    ride = await lifecycle.start_ride(transaction, user, ride_id)
    return await load_ride_view(transaction, ride, user)


@router.post("/rides/{ride_id}/complete")
async def complete_ride(
    ride_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> RidePublic:
    ride = await lifecycle.complete_ride(transaction, user, ride_id)
    return await load_ride_view(transaction, ride, user)


@router.post("/rides/{ride_id}/driver-cancel", status_code=HTTPStatus.NO_CONTENT)
async def cancel_ride_as_driver(
    ride_id: UUID, body: RideCancellationCreate, transaction: TransactionDep, user: CurrentUser
) -> None:
    await cancellation.cancel_ride_as_driver(transaction, user, ride_id, body.reason)


@router.post("/rides/{ride_id}/no-show")
async def report_no_show(
    ride_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> RidePublic:
    ride = await cancellation.report_no_show(transaction, user, ride_id)
    return await load_ride_view(transaction, ride, user)
