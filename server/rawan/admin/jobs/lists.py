"""The rides and orders that an admin monitors."""

from typing import Any

from sqlalchemy import Select, bindparam
from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select

from rawan.accounts.models import User
from rawan.activity.service import JOB_QUERIES, JobTable
from rawan.admin.jobs.schemas import AdminJobSummaryPublic
from rawan.core.database import NOW_PARAMETER, AnyRow, convert_row_to_dict
from rawan.core.pagination import (
    Page,
    PageQuery,
)
from rawan.dispatch.deadlines import OVERDUE_DELAY
from rawan.orders.models import IS_ORDER_CANCELLED_AFTER_PICKUP, Order
from rawan.rides.models import IS_RIDE_CANCELLED_AFTER_PICKUP, Ride
from rawan.runtime.paginator import Paginator, fetch_merged_page
from rawan.runtime.transaction import Transaction

REASON_COLUMNS: dict[JobTable, Mapped[str | None]] = {
    Ride: col(Ride.cancel_reason),
    Order: col(Order.end_reason),
}
CANCELLED_CONDITIONS = {
    Ride: IS_RIDE_CANCELLED_AFTER_PICKUP,
    Order: IS_ORDER_CANCELLED_AFTER_PICKUP,
}


def _select_jobs(table: JobTable) -> Select[*tuple[Any, ...]]:
    return JOB_QUERIES[table].add_columns(
        select(User.name).where(User.id == table.customer_id).label("customer_name"),
        (col(table.overdue_at) <= NOW_PARAMETER).is_(True).label("is_overdue"),
        REASON_COLUMNS[table].label("end_reason"),
    )


def _build_live_paginator(table: JobTable) -> Paginator:
    # A job that nobody has accepted has no overdue_at, and expires well within OVERDUE_DELAY.
    sort_time = func.coalesce(table.overdue_at, col(table.updated_at) + OVERDUE_DELAY)
    statement = _select_jobs(table).where(col(table.ended_at).is_(None))
    return Paginator(statement, [sort_time, col(table.id)], descending=False)


def _build_cancelled_paginator(table: JobTable) -> Paginator:
    statement = _select_jobs(table).where(
        CANCELLED_CONDITIONS[table], col(table.ended_at) >= bindparam("day_start")
    )
    return Paginator(statement, [col(table.ended_at), col(table.id)])


LIVE_JOB_PAGINATORS = [_build_live_paginator(table) for table in JOB_QUERIES]
CANCELLED_JOB_PAGINATORS = [_build_cancelled_paginator(table) for table in JOB_QUERIES]


async def list_live_jobs(transaction: Transaction, query: PageQuery) -> Page[AdminJobSummaryPublic]:
    """List active jobs by the time at which they become overdue."""
    return await fetch_merged_page(
        transaction, LIVE_JOB_PAGINATORS, query, _build_job_summary, now=transaction.now
    )


async def list_cancelled_jobs(
    transaction: Transaction, query: PageQuery
) -> Page[AdminJobSummaryPublic]:
    """List today's cancellations after pickup, newest first."""
    return await fetch_merged_page(
        transaction,
        CANCELLED_JOB_PAGINATORS,
        query,
        _build_job_summary,
        now=transaction.now,
        day_start=transaction.runtime.region.get_day_start(transaction.now),
    )


def _build_job_summary(row: AnyRow) -> AdminJobSummaryPublic:
    return AdminJobSummaryPublic.model_validate(convert_row_to_dict(row))
