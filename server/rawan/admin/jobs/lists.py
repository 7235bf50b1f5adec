"""The rides and orders that an admin monitors."""

from datetime import datetime
from typing import Any, cast
from uuid import UUID

from sqlalchemy import RowMapping, SQLColumnExpression
from sqlalchemy.orm import Mapped
from sqlmodel import col, func
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.activity.service import ORDERS_QUERY, RIDES_QUERY
from rawan.admin.jobs.schemas import AdminJobSummaryPublic
from rawan.core.pagination import (
    Page,
    PageQuery,
    build_page,
    limit_newest_first,
    limit_oldest_first,
)
from rawan.dispatch.deadlines import OVERDUE_DELAY
from rawan.orders.models import IS_ORDER_CANCELLED_AFTER_PICKUP, Order
from rawan.rides.models import IS_RIDE_CANCELLED_AFTER_PICKUP, Ride
from rawan.runtime.transaction import Transaction

JobTable = type[Ride] | type[Order]
JOB_TABLES: tuple[JobTable, ...] = (Ride, Order)
BASE_QUERIES = {Ride: RIDES_QUERY, Order: ORDERS_QUERY}
REASON_COLUMNS: dict[JobTable, Mapped[str | None]] = {
    Ride: col(Ride.cancel_reason),
    Order: col(Order.end_reason),
}
CANCELLED_CONDITIONS = {
    Ride: IS_RIDE_CANCELLED_AFTER_PICKUP,
    Order: IS_ORDER_CANCELLED_AFTER_PICKUP,
}


async def list_live_jobs(transaction: Transaction, query: PageQuery) -> Page[AdminJobSummaryPublic]:
    """List active jobs by the time at which they become overdue."""
    connection = await transaction.session.connection()
    rows: list[RowMapping] = []
    for table in JOB_TABLES:
        # A job that nobody has accepted has no overdue_at, and expires well within OVERDUE_DELAY.
        sort_time = func.coalesce(table.overdue_at, col(table.updated_at) + OVERDUE_DELAY)
        statement = _select_jobs(transaction, table, sort_time).where(col(table.ended_at).is_(None))
        page_statement = limit_oldest_first(statement, sort_time, col(table.id), query)
        rows += (await connection.execute(page_statement)).mappings()
    return _build_job_page(sorted(rows, key=_get_sort_key), query)


async def list_cancelled_jobs(
    transaction: Transaction, query: PageQuery
) -> Page[AdminJobSummaryPublic]:
    """List today's cancellations after pickup, newest first."""
    day_start = transaction.runtime.region.get_day_start(transaction.now)
    connection = await transaction.session.connection()
    rows: list[RowMapping] = []
    for table in JOB_TABLES:
        ended_at = col(table.ended_at)
        statement = _select_jobs(transaction, table, ended_at).where(
            CANCELLED_CONDITIONS[table], ended_at >= day_start
        )
        page_statement = limit_newest_first(statement, ended_at, col(table.id), query)
        rows += (await connection.execute(page_statement)).mappings()
    return _build_job_page(sorted(rows, key=_get_sort_key, reverse=True), query)


def _select_jobs(
    transaction: Transaction, table: JobTable, sort_time: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    statement = BASE_QUERIES[table].add_columns(
        col(User.name).label("customer_name"),
        (col(table.overdue_at) <= transaction.now).is_(True).label("is_overdue"),
        REASON_COLUMNS[table].label("end_reason"),
        sort_time.label("sort_time"),
    )
    return cast(Select[*tuple[Any, ...]], statement.join(User, col(User.id) == table.customer_id))


def _build_job_page(rows: list[RowMapping], query: PageQuery) -> Page[AdminJobSummaryPublic]:
    return build_page(
        rows,
        query,
        build_item=lambda row: AdminJobSummaryPublic.model_validate(dict(row)),
        get_key=_get_sort_key,
    )


def _get_sort_key(row: RowMapping) -> tuple[datetime, UUID]:
    return row["sort_time"], row["id"]
