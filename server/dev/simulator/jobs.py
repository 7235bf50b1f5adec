"""The steps of a ride or delivery. A leg takes a fixed time, so a ride lasts about 2 minutes."""

import asyncio
from uuid import UUID

import polyline
from shapely import LineString, Point

from dev.simulator.driver_client import DriverClient
from rawan.dispatch.schemas import JobReference, JobType, OfferPublic
from rawan.geo.schemas import Coordinates
from rawan.orders.schemas import OrderPublic, OrderStatus
from rawan.rides.models import RideStatus
from rawan.rides.schemas import RidePublic

STEP_SECONDS = 5.0
APPROACH_STEP_COUNT = 7
TRIP_STEP_COUNT = 16


async def accept_offer(client: DriverClient, offer: OfferPublic) -> None:
    await asyncio.sleep(STEP_SECONDS)
    if offer.job_type == JobType.RIDE:
        await client.post_action(f"/rides/{offer.job_id}/accept")
    else:
        await client.post_action(f"/orders/{offer.job_id}/accept-delivery")
    await _drive_leg(client, offer.job_id, offer.approach.polyline, APPROACH_STEP_COUNT)


async def advance_job(client: DriverClient, job: JobReference) -> None:
    if job.type == JobType.RIDE:
        await _advance_ride(client, f"/rides/{job.id}")
    else:
        await _advance_delivery(client, f"/orders/{job.id}")


async def _advance_ride(client: DriverClient, path: str) -> None:
    ride = await client.get_resource(path, RidePublic)
    if ride.status == RideStatus.IN_PROGRESS:
        if await _drive_leg(client, ride.id, ride.polyline, TRIP_STEP_COUNT, ride.driver_location):
            await client.post_action(f"{path}/complete")
    elif ride.status == RideStatus.ARRIVING:
        await client.post_action(f"{path}/start")
    else:
        await _send_step(client, ride.pickup)


async def _advance_delivery(client: DriverClient, path: str) -> None:
    order = await client.get_resource(path, OrderPublic)
    if order.status == OrderStatus.ON_THE_WAY and order.trip is not None:
        if await _drive_leg(client, order.id, order.trip.polyline, TRIP_STEP_COUNT):
            await client.post_action(f"{path}/deliver")
    elif order.status == OrderStatus.READY:
        await client.post_action(f"{path}/pick-up")
    else:
        await _send_step(client, order.restaurant.location)


async def _drive_leg(
    client: DriverClient,
    job_id: UUID,
    encoded_points: str,
    step_count: int,
    start: Coordinates | None = None,
) -> bool:
    """Send positions along the leg, from `start` if given. Return `False` if the job ends."""
    line = LineString(polyline.decode(encoded_points))
    progress = 0 if start is None else line.project(Point(start.lat, start.lng), normalized=True)
    for step in range(round(progress * step_count) + 1, step_count + 1):
        point = line.interpolate(step / step_count, normalized=True)
        await _send_step(client, Coordinates(lat=point.x, lng=point.y))
        if client.ended_job_id == job_id:
            return False
    return True


async def _send_step(client: DriverClient, position: Coordinates) -> None:
    await client.send_location(position)
    await asyncio.sleep(STEP_SECONDS)
