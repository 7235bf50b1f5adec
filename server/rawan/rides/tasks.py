from sqlmodel import col, delete, or_, select

from rawan.dispatch.deadlines import build_needs_offer_condition, build_stale_driver_condition
from rawan.rides.models import IS_RIDE_ACTIVE, Ride, RideSample
from rawan.rides.search import continue_search, replace_stale_driver
from rawan.runtime.context import Runtime
from rawan.runtime.periodic import (
    DEADLINE_INTERVAL,
    RETENTION_INTERVAL,
    PeriodicTask,
    TaskQueue,
    process_due_rows,
)
from rawan.runtime.transaction import open_transaction


async def process_ride_deadlines(runtime: Runtime) -> None:
    now, ride_id = runtime.get_time(), col(Ride.id)
    due_searches = select(Ride).where(
        col(Ride.search_expires_at).is_not(None),
        or_(col(Ride.search_expires_at) <= now, build_needs_offer_condition(ride_id, now)),
    )
    # The customer who has waited longest gets the next free driver.
    oldest_first = due_searches.order_by(col(Ride.search_expires_at))
    await process_due_rows(runtime, oldest_first, ride_id, continue_search)

    rides_with_stale_driver = select(Ride).where(
        col(Ride.started_at).is_(None),
        IS_RIDE_ACTIVE,
        await build_stale_driver_condition(runtime, ride_id),
    )
    await process_due_rows(runtime, rides_with_stale_driver, ride_id, replace_stale_driver)


async def delete_ended_ride_traces(runtime: Runtime) -> None:
    active_ride_ids = select(Ride.id).where(IS_RIDE_ACTIVE)
    async with open_transaction(runtime) as transaction:
        await transaction.session.exec(
            delete(RideSample).where(col(RideSample.ride_id).not_in(active_ride_ids))
        )


PERIODIC_TASKS = [
    PeriodicTask(process_ride_deadlines, DEADLINE_INTERVAL, TaskQueue.DEADLINES),
    PeriodicTask(delete_ended_ride_traces, RETENTION_INTERVAL),
]
