"""A customer's rides and orders in one list."""

from typing import Any

from sqlalchemy import bindparam, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import col, func, literal, select
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.activity.schemas import (
    ActivityPublic,
)
from rawan.core.database import AnyRow, convert_row_to_dict
from rawan.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from rawan.orders.models import Order
from rawan.restaurants.models import Restaurant
from rawan.rides.models import Ride
from rawan.runtime.paginator import Paginator, fetch_merged_page
from rawan.runtime.transaction import Transaction

RIDES_QUERY: Select[*tuple[Any, ...]] = Select(
    literal("ride").label("type"),
    col(Ride.id),
    col(Ride.version),
    col(Ride.status),
    col(Ride.vehicle_type),
    type_coerce(Ride.pickup, JSONB)["label"].astext.label("pickup_label"),
    type_coerce(Ride.dropoff, JSONB)["label"].astext.label("title"),
    func.coalesce(Ride.final_fare, Ride.fare_estimate).label("amount"),
    col(Ride.created_at),
)
# Unlike a join, a subquery in the select list runs only for the rows that remain after LIMIT.
RESTAURANT_NAME = select(Restaurant.name).where(Restaurant.id == Order.restaurant_id)
ORDERS_QUERY: Select[*tuple[Any, ...]] = Select(
    literal("order").label("type"),
    col(Order.id),
    col(Order.version),
    col(Order.status),
    col(Order.number),
    RESTAURANT_NAME.label("title"),
    type_coerce(Order.address, JSONB)["label"].astext.label("address_label"),
    col(Order.total).label("amount"),
    col(Order.estimated_arrival_at),
    col(Order.created_at),
)

JobTable = type[Ride] | type[Order]
JOB_QUERIES: dict[JobTable, Select[*tuple[Any, ...]]] = {Ride: RIDES_QUERY, Order: ORDERS_QUERY}


def _build_paginator(table: JobTable, *, has_ended: bool) -> Paginator:
    is_active = col(table.ended_at).is_(None)
    statement = JOB_QUERIES[table].where(
        col(table.customer_id) == bindparam("customer_id"), ~is_active if has_ended else is_active
    )
    return Paginator(statement, [col(table.created_at), col(table.id)])


ACTIVE_JOB_PAGINATORS = [_build_paginator(table, has_ended=False) for table in JOB_QUERIES]
ENDED_JOB_PAGINATORS = [_build_paginator(table, has_ended=True) for table in JOB_QUERIES]


async def list_active_jobs(transaction: Transaction, customer: User) -> Page[ActivityPublic]:
    query = PageQuery(limit=MAX_PAGE_SIZE)
    return await fetch_merged_page(
        transaction, ACTIVE_JOB_PAGINATORS, query, _build_activity, customer_id=customer.id
    )


async def list_ended_jobs(
    transaction: Transaction, customer: User, query: PageQuery
) -> Page[ActivityPublic]:
    return await fetch_merged_page(
        transaction, ENDED_JOB_PAGINATORS, query, _build_activity, customer_id=customer.id
    )


def _build_activity(row: AnyRow) -> ActivityPublic:
    return ActivityPublic.model_validate(convert_row_to_dict(row))
