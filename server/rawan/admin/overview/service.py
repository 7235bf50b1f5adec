"""Today's totals and the sizes of the admin queues."""

from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select, union_all

from rawan.account_deletion.service import COMPLETION_PERIOD
from rawan.accounts.models import User
from rawan.admin.overview.schemas import DailyJobsPublic, OverviewPublic, WorkQueuePublic
from rawan.dispatch.candidates import MAX_LOCATION_AGE
from rawan.drivers.models import DriverLocation, DriverProfile, DriverStatus
from rawan.orders.models import IS_ORDER_ACTIVE, Order
from rawan.orders.schemas import OrderStatus
from rawan.reports.models import Report, ReportStatus
from rawan.restaurants.models import Restaurant, RestaurantStatus
from rawan.rides.models import IS_RIDE_ACTIVE, Ride, RideStatus
from rawan.runtime.transaction import Transaction

IS_RIDE_COMPLETED = col(Ride.status) == RideStatus.COMPLETED
IS_ORDER_DELIVERED = col(Order.status) == OrderStatus.DELIVERED
IS_DRIVER_PENDING = col(DriverProfile.status) == DriverStatus.PENDING
IS_RESTAURANT_PENDING = col(Restaurant.status) == RestaurantStatus.PENDING
IS_REPORT_OPEN = col(Report.status) == ReportStatus.OPEN


async def load_overview(transaction: Transaction) -> OverviewPublic:
    live_job_count, overdue_job_count = await _count_live_jobs(transaction)
    requested_at = col(User.deletion_requested_at)
    deletions = await _summarize_queue(transaction, requested_at, requested_at.is_not(None))
    return OverviewPublic(
        online_driver_count=await _count_online_drivers(transaction),
        live_job_count=live_job_count,
        overdue_job_count=overdue_job_count,
        rides_today=await _summarize_day(
            transaction, col(Ride.created_at), col(Ride.final_fare), IS_RIDE_COMPLETED
        ),
        orders_today=await _summarize_day(
            transaction, col(Order.created_at), col(Order.total), IS_ORDER_DELIVERED
        ),
        driver_applications=await _summarize_queue(
            transaction, col(DriverProfile.applied_at), IS_DRIVER_PENDING
        ),
        restaurant_applications=await _summarize_queue(
            transaction, col(Restaurant.applied_at), IS_RESTAURANT_PENDING
        ),
        reports=await _summarize_queue(transaction, col(Report.created_at), IS_REPORT_OPEN),
        deletion_request_count=deletions.count,
        next_deletion_due_at=deletions.oldest_at and deletions.oldest_at + COMPLETION_PERIOD,
    )


async def _count_online_drivers(transaction: Transaction) -> int:
    has_current_location = DriverLocation.sampled_at >= transaction.now - MAX_LOCATION_AGE
    result = await transaction.session.exec(
        select(func.count())
        .join_from(DriverProfile, DriverLocation)
        .where(DriverProfile.online, has_current_location)
    )
    return result.one()


async def _count_live_jobs(transaction: Transaction) -> tuple[int, int]:
    """Return the number of active jobs, and how many of them are overdue."""
    jobs = union_all(
        select(Ride.overdue_at).where(IS_RIDE_ACTIVE),
        select(Order.overdue_at).where(IS_ORDER_ACTIVE),
    ).subquery()
    overdue_count = func.count().filter(jobs.c.overdue_at <= transaction.now)
    return (await transaction.session.exec(select(func.count(), overdue_count))).one()


async def _summarize_day(
    transaction: Transaction,
    time_column: Mapped[Any],
    amount_column: Mapped[Any],
    is_completed: ColumnElement[bool],
) -> DailyJobsPublic:
    result = await transaction.session.exec(
        select(
            func.count(),
            func.count().filter(is_completed),
            func.coalesce(func.sum(amount_column).filter(is_completed), 0),
        ).where(time_column >= transaction.runtime.region.get_day_start(transaction.now))
    )
    count, completed_count, amount = result.one()
    return DailyJobsPublic(count=count, completed_count=completed_count, completed_amount=amount)


async def _summarize_queue(
    transaction: Transaction, time_column: Mapped[Any], is_pending: ColumnElement[bool]
) -> WorkQueuePublic:
    statement = select(func.count(), func.min(time_column)).where(is_pending)
    count, oldest_at = (await transaction.session.exec(statement)).one()
    return WorkQueuePublic(count=count, oldest_at=oldest_at)
