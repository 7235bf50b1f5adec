"""A customer's rides and orders in one list."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import and_, col, func, literal
from sqlmodel.sql.expression import Select

from rawan.accounts.models import User
from rawan.activity.schemas import (
    ActivityPublic,
    JobActivity,
    OrderActivityPublic,
    RideActivityPublic,
)
from rawan.core.pagination import MAX_PAGE_SIZE, Page, PageQuery, build_page, limit_newest_first
from rawan.orders.models import IS_ORDER_ACTIVE, Order
from rawan.restaurants.models import Restaurant
from rawan.rides.models import Ride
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
ORDERS_QUERY: Select[*tuple[Any, ...]] = Select(
    literal("order").label("type"),
    col(Order.id),
    col(Order.version),
    col(Order.status),
    col(Order.number),
    col(Restaurant.name).label("title"),
    type_coerce(Order.address, JSONB)["label"].astext.label("address_label"),
    col(Order.total).label("amount"),
    col(Order.estimated_arrival_at),
    col(Order.created_at),
).join_from(Order, Restaurant)


async def list_active_jobs(transaction: Transaction, customer: User) -> Page[ActivityPublic]:
    return await _list_jobs(
        transaction,
        and_(Ride.customer_id == customer.id, col(Ride.ended_at).is_(None)),
        and_(Order.customer_id == customer.id, IS_ORDER_ACTIVE),
        PageQuery(limit=MAX_PAGE_SIZE),
    )


async def list_ended_jobs(
    transaction: Transaction, customer: User, query: PageQuery
) -> Page[ActivityPublic]:
    return await _list_jobs(
        transaction,
        and_(Ride.customer_id == customer.id, col(Ride.ended_at).is_not(None)),
        and_(Order.customer_id == customer.id, ~IS_ORDER_ACTIVE),
        query,
    )


async def _list_jobs(
    transaction: Transaction,
    ride_condition: ColumnElement[bool],
    order_condition: ColumnElement[bool],
    query: PageQuery,
) -> Page[ActivityPublic]:
    rides, orders = RIDES_QUERY.where(ride_condition), ORDERS_QUERY.where(order_condition)
    connection = await transaction.session.connection()
    ride_rows = await connection.execute(
        limit_newest_first(rides, col(Ride.created_at), col(Ride.id), query)
    )
    order_rows = await connection.execute(
        limit_newest_first(orders, col(Order.created_at), col(Order.id), query)
    )
    jobs: list[JobActivity] = [
        *map(RideActivityPublic.model_validate, ride_rows.mappings()),
        *map(OrderActivityPublic.model_validate, order_rows.mappings()),
    ]
    jobs.sort(key=_get_sort_key, reverse=True)
    return build_page(jobs, query, build_item=ActivityPublic, get_key=_get_sort_key)


def _get_sort_key(job: JobActivity) -> tuple[datetime, UUID]:
    return job.created_at, job.id
