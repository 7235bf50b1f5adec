"""The restaurants that customers see."""

import math
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Double, String, all_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, func, null, select
from sqlmodel.sql.expression import Select

from rawan.core.database import AnyRow
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page
from rawan.core.translations import Locale
from rawan.geo.distance import calculate_distance_km
from rawan.geo.projection import KM_PER_DEGREE
from rawan.geo.schemas import OriginQuery
from rawan.photos.schemas import PhotoSize
from rawan.photos.urls import build_photo_url
from rawan.restaurants.menu import SELECT_MENU, build_menu_page
from rawan.restaurants.models import MenuItem, Restaurant, RestaurantStatus
from rawan.restaurants.schemas import (
    MAX_MENU_PRICE,
    MenuItemPublic,
    RestaurantCardPublic,
    RestaurantPublic,
    RestaurantQuery,
    RestaurantSort,
)
from rawan.restaurants.search import build_match_condition, build_word_patterns
from rawan.runtime.paginator import Paginator
from rawan.runtime.transaction import Transaction

SORT_KEY_ADAPTER: TypeAdapter[tuple[bool, bool, int, float, UUID]] = TypeAdapter(
    tuple[bool, bool, Annotated[int, Field(ge=0, le=MAX_MENU_PRICE)], FiniteFloat, UUID]
)

IS_LISTED = col(Restaurant.status) == RestaurantStatus.APPROVED
SELECT_PUBLIC_MENU = SELECT_MENU.where(col(Restaurant.id) == bindparam("restaurant_id"), IS_LISTED)

NORTH_KM = (col(Restaurant.lat) - bindparam("lat")) * KM_PER_DEGREE
EAST_KM = (col(Restaurant.lng) - bindparam("lng")) * bindparam("km_per_longitude_degree")
DISTANCE_KM = func.sqrt(NORTH_KM * NORTH_KM + EAST_KM * EAST_KM, type_=Double)
# Those in range sort before the rest, then open before closed. A `fee_weight` of 0 ignores the fee.
SORT_KEY = (
    col(Restaurant.delivery_radius_km) < DISTANCE_KM,
    col(Restaurant.is_open).is_(False),
    col(Restaurant.delivery_fee) * bindparam("fee_weight"),
    DISTANCE_KM,
    col(Restaurant.id),
)
SELECT_CARDS = Select[*tuple[Any, ...]](
    col(Restaurant.id),
    col(Restaurant.name),
    col(Restaurant.photo_id),
    col(Restaurant.lat),
    col(Restaurant.lng),
    col(Restaurant.locality_names),
    col(Restaurant.delivery_fee),
    col(Restaurant.min_order),
    col(Restaurant.delivery_radius_km),
    col(Restaurant.is_open),
).where(IS_LISTED)
MATCHED_DISH = (
    select(col(MenuItem.name))
    .where(col(MenuItem.restaurant_id) == Restaurant.id)
    .where(col(MenuItem.search_key).like(all_(bindparam("word_patterns", type_=ARRAY(String)))))
    .order_by(col(MenuItem.item_index))
    .limit(1)
    .scalar_subquery()
)
BROWSE_PAGINATOR, SEARCH_PAGINATOR = (
    Paginator(
        SELECT_CARDS.add_columns(dish.label("matched_dish")),
        SORT_KEY,
        descending=False,
        key_adapter=SORT_KEY_ADAPTER,
    )
    for dish in (null(), MATCHED_DISH)
)


async def list_restaurants(
    transaction: Transaction, query: RestaurantQuery, locale: Locale
) -> Page[RestaurantCardPublic]:
    paginator = SEARCH_PAGINATOR if query.q else BROWSE_PAGINATOR
    return await paginator.fetch_page(
        transaction,
        query,
        lambda row: _build_card(row, query, locale),
        *_build_filters(query),
        lat=query.lat,
        lng=query.lng,
        km_per_longitude_degree=KM_PER_DEGREE * math.cos(math.radians(query.lat)),
        fee_weight=int(query.sort == RestaurantSort.LOWEST_FEE),
        word_patterns=build_word_patterns(query.q),
    )


async def get_listed_restaurant(transaction: Transaction, restaurant_id: UUID) -> Restaurant:
    restaurant = await transaction.session.get(Restaurant, restaurant_id)
    if restaurant is None or restaurant.status != RestaurantStatus.APPROVED:
        raise NotFoundError(f"restaurant {restaurant_id} is not listed")
    return restaurant


async def load_public_menu(transaction: Transaction, restaurant_id: UUID) -> Page[MenuItemPublic]:
    rows = await transaction.fetch_rows(SELECT_PUBLIC_MENU, restaurant_id=restaurant_id)
    if not rows:
        # Raises unless the cause is an empty menu.
        await get_listed_restaurant(transaction, restaurant_id)
    return build_menu_page(rows)


async def load_restaurant_public(
    transaction: Transaction, restaurant_id: UUID, query: OriginQuery, locale: Locale
) -> RestaurantPublic:
    restaurant = await get_listed_restaurant(transaction, restaurant_id)
    origin = query.get_origin()
    distance_km = None if origin is None else calculate_distance_km(restaurant, origin)
    return RestaurantPublic(
        id=restaurant.id,
        name=restaurant.name,
        photo_url=build_photo_url(restaurant.photo_id, PhotoSize.FULL),
        thumbnail_url=build_photo_url(restaurant.photo_id),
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


def _build_filters(query: RestaurantQuery) -> list[ColumnElement[bool]]:
    filters: list[ColumnElement[bool]] = []
    if query.open_only:
        filters.append(col(Restaurant.is_open).is_(True))
    if query.q:
        ids_with_dish = select(col(MenuItem.restaurant_id)).where(
            build_match_condition(col(MenuItem.search_key), query.q)
        )
        has_matching_name = build_match_condition(col(Restaurant.search_key), query.q)
        filters.append(has_matching_name | col(Restaurant.id).in_(ids_with_dish))
    return filters


def _build_card(row: AnyRow, query: RestaurantQuery, locale: Locale) -> RestaurantCardPublic:
    distance_km = calculate_distance_km(row, query)
    return RestaurantCardPublic(
        id=row.id,
        name=row.name,
        photo_url=build_photo_url(row.photo_id),
        locality=row.locality_names[locale],
        delivery_fee=row.delivery_fee,
        min_order=row.min_order,
        is_open=row.is_open,
        distance_km=round(distance_km, 1),
        is_in_range=distance_km <= row.delivery_radius_km,
        matched_dish=row.matched_dish,
    )
