"""The restaurants that customers see."""

import math
from collections.abc import Sequence
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Row
from sqlmodel import col, func, literal, null, select, tuple_
from sqlmodel.sql.expression import Select

from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page, build_page, decode_cursor
from rawan.core.translations import Locale
from rawan.geo.distance import EARTH_RADIUS_KM, calculate_distance_km
from rawan.geo.schemas import Coordinates
from rawan.photos.schemas import PhotoSize
from rawan.photos.urls import build_photo_url
from rawan.restaurants.menu import list_menu_items
from rawan.restaurants.models import MenuItem, Restaurant, RestaurantStatus
from rawan.restaurants.schemas import (
    MAX_MENU_PRICE,
    PositionQuery,
    RestaurantCardPublic,
    RestaurantPublic,
    RestaurantQuery,
    RestaurantSort,
)
from rawan.restaurants.search import build_match_condition
from rawan.runtime.transaction import Transaction

KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)
SORT_KEY_ADAPTER: TypeAdapter[tuple[bool, bool, int, float, UUID]] = TypeAdapter(
    tuple[bool, bool, Annotated[int, Field(ge=0, le=MAX_MENU_PRICE)], FiniteFloat, UUID]
)
CARD_COLUMNS = (
    col(Restaurant.id),
    col(Restaurant.name),
    col(Restaurant.photo_id),
    col(Restaurant.lat),
    col(Restaurant.lng),
    col(Restaurant.delivery_fee),
    col(Restaurant.min_order),
    col(Restaurant.delivery_radius_km),
    col(Restaurant.is_open),
)


async def list_restaurants(
    transaction: Transaction, query: RestaurantQuery, locale: Locale
) -> Page[RestaurantCardPublic]:
    sort_key = _build_sort_key(query)
    statement = (
        Select[*tuple[Any, ...]](
            *CARD_COLUMNS,
            col(Restaurant.locality_names)[locale.value].as_string().label("locality"),
            _build_matched_dish_column(query).label("matched_dish"),
            *(column.label(None) for column in sort_key),
        )
        .where(*_build_filters(query))
        .order_by(*sort_key)
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        cursor_key = decode_cursor(query.cursor, SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(*sort_key) > tuple_(*map(literal, cursor_key)))

    connection = await transaction.session.connection()
    return build_page(
        (await connection.execute(statement)).all(),
        query,
        build_item=lambda row: _build_card(row, query),
        get_key=lambda row: row[-len(sort_key) :],
    )


async def get_listed_restaurant(transaction: Transaction, restaurant_id: UUID) -> Restaurant:
    restaurant = await transaction.session.get(Restaurant, restaurant_id)
    if restaurant is None or restaurant.status != RestaurantStatus.APPROVED:
        raise NotFoundError(f"restaurant {restaurant_id} is not listed")
    return restaurant


async def list_public_menu_items(
    transaction: Transaction, restaurant_id: UUID
) -> Sequence[MenuItem]:
    restaurant = await get_listed_restaurant(transaction, restaurant_id)
    return await list_menu_items(transaction, restaurant.id)


async def load_restaurant_public(
    transaction: Transaction, restaurant_id: UUID, query: PositionQuery, locale: Locale
) -> RestaurantPublic:
    restaurant = await get_listed_restaurant(transaction, restaurant_id)
    distance_km = None
    if query.lat is not None and query.lng is not None:
        distance_km = calculate_distance_km(restaurant, Coordinates(lat=query.lat, lng=query.lng))
    return RestaurantPublic(
        id=restaurant.id,
        name=restaurant.name,
        photo_url=build_photo_url(restaurant.photo_id, PhotoSize.FULL),
        locality=restaurant.locality_names[locale],
        delivery_fee=restaurant.delivery_fee,
        min_order=restaurant.min_order,
        is_open=restaurant.is_open,
        phone=restaurant.phone,
        location=restaurant.location,
        delivery_radius_km=restaurant.delivery_radius_km,
        distance_km=None if distance_km is None else round(distance_km, 1),
        is_in_range=None if distance_km is None else distance_km <= restaurant.delivery_radius_km,
    )


def _build_sort_key(query: RestaurantQuery) -> list[ColumnElement[Any]]:
    """Sort those in range before the rest, then open before closed, then by `query.sort`."""
    north_km = (col(Restaurant.lat) - query.lat) * KM_PER_DEGREE
    east_km = (col(Restaurant.lng) - query.lng) * (
        KM_PER_DEGREE * math.cos(math.radians(query.lat))
    )
    distance_km = func.sqrt(north_km * north_km + east_km * east_km)
    is_sorted_by_fee = query.sort == RestaurantSort.LOWEST_FEE
    return [
        distance_km > Restaurant.delivery_radius_km,
        col(Restaurant.is_open).is_(False),
        col(Restaurant.delivery_fee) * int(is_sorted_by_fee),
        distance_km,
        col(Restaurant.id).label("sort_id"),
    ]


def _build_filters(query: RestaurantQuery) -> list[ColumnElement[bool]]:
    filters = [col(Restaurant.status) == RestaurantStatus.APPROVED]
    if query.open_only:
        filters.append(col(Restaurant.is_open).is_(True))
    if query.q:
        ids_with_dish = select(col(MenuItem.restaurant_id)).where(
            build_match_condition(col(MenuItem.search_key), query.q)
        )
        has_matching_name = build_match_condition(col(Restaurant.search_key), query.q)
        filters.append(has_matching_name | col(Restaurant.id).in_(ids_with_dish))
    return filters


def _build_matched_dish_column(query: RestaurantQuery) -> ColumnElement[Any]:
    if not query.q:
        return null()
    return (
        select(col(MenuItem.name))
        .where(col(MenuItem.restaurant_id) == Restaurant.id)
        .where(build_match_condition(col(MenuItem.search_key), query.q))
        .order_by(col(MenuItem.item_index))
        .limit(1)
        .scalar_subquery()
    )


def _build_card(row: Row[*tuple[Any, ...]], query: RestaurantQuery) -> RestaurantCardPublic:
    distance_km = calculate_distance_km(row, query)
    return RestaurantCardPublic(
        id=row.id,
        name=row.name,
        photo_url=build_photo_url(row.photo_id),
        locality=row.locality,
        delivery_fee=row.delivery_fee,
        min_order=row.min_order,
        is_open=row.is_open,
        distance_km=round(distance_km, 1),
        is_in_range=distance_km <= row.delivery_radius_km,
        matched_dish=row.matched_dish,
    )
