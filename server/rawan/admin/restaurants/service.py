"""Review of restaurant applications, and suspension of restaurants."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.sql.expression import Select

from rawan.accounts.models import Role, User
from rawan.accounts.service import grant_role, lock_user
from rawan.admin.audit import record_admin_action
from rawan.admin.models import AuditAction
from rawan.admin.restaurants.schemas import (
    AdminRestaurantDetailPublic,
    AdminRestaurantPublic,
    AdminRestaurantQuery,
)
from rawan.core.database import AnyRow, convert_row_to_dict
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page
from rawan.dispatch.transitions import TransitionTable, check_transition
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.orders.cancellation import lock_orders_before_pickup
from rawan.orders.lifecycle import abort_order
from rawan.orders.schemas import OrderEndCause
from rawan.photos.schemas import PhotoSize
from rawan.photos.urls import build_photo_url
from rawan.restaurants.menu import build_menu_item_public, list_menu_items
from rawan.restaurants.models import Restaurant, RestaurantStatus
from rawan.restaurants.service import (
    emit_restaurant_update,
    get_own_restaurant,
)
from rawan.runtime.paginator import Paginator
from rawan.runtime.transaction import Transaction

DECISION_TRANSITIONS: TransitionTable[RestaurantStatus] = {
    RestaurantStatus.PENDING: {RestaurantStatus.APPROVED, RestaurantStatus.REJECTED},
    RestaurantStatus.APPROVED: {RestaurantStatus.SUSPENDED},
    RestaurantStatus.SUSPENDED: {RestaurantStatus.APPROVED},
}
AUDIT_ACTIONS = {
    RestaurantStatus.APPROVED: AuditAction.APPROVE_RESTAURANT,
    RestaurantStatus.REJECTED: AuditAction.REJECT_RESTAURANT,
    RestaurantStatus.SUSPENDED: AuditAction.SUSPEND_RESTAURANT,
}
RESTAURANT_QUERY = (
    Select[*tuple[Any, ...]](
        Restaurant, col(User.name).label("owner_name"), col(User.phone).label("owner_phone")
    )
    .join(User)
    .where(col(User.deleted_at).is_(None))
)
RESTAURANT_PAGINATOR = Paginator(
    RESTAURANT_QUERY.where(col(Restaurant.status) == bindparam("status")),
    [col(Restaurant.applied_at), col(Restaurant.id)],
)


async def list_restaurants(
    transaction: Transaction, query: AdminRestaurantQuery
) -> Page[AdminRestaurantPublic]:
    return await RESTAURANT_PAGINATOR.fetch_page(
        transaction, query, _build_restaurant_public, status=query.status
    )


async def load_restaurant_detail(
    transaction: Transaction, restaurant_id: UUID
) -> AdminRestaurantDetailPublic:
    restaurant = await _load_restaurant_public(transaction, restaurant_id)
    items = await list_menu_items(transaction, restaurant.id)
    return AdminRestaurantDetailPublic(
        **dict(restaurant),
        menu_items=[build_menu_item_public(item) for item in items],
    )


async def set_restaurant_status(
    transaction: Transaction,
    admin: User,
    restaurant_id: UUID,
    status: RestaurantStatus,
    reason: str | None = None,
) -> AdminRestaurantPublic:
    """Apply a decision. A suspension also cancels the orders that have not been picked up."""
    owner_id = (await _load_restaurant_public(transaction, restaurant_id)).owner_id
    owner = await lock_user(transaction, owner_id)
    # Orders are locked before their restaurant, as in the vendor's own requests.
    orders = await lock_orders_before_pickup(transaction, owner.id)
    restaurant = await get_own_restaurant(transaction, owner.id, lock=True)
    check_transition(DECISION_TRANSITIONS, restaurant.id, restaurant.status, status)

    restaurant.sqlmodel_update({"status": status, "status_reason": reason, "is_open": False})
    if status == RestaurantStatus.APPROVED:
        grant_role(owner, Role.VENDOR)
    for order in orders:
        await abort_order(transaction, order, OrderEndCause.RESTAURANT_SUSPENDED)
    await _publish_decision(transaction, admin, restaurant)
    return await _load_restaurant_public(transaction, restaurant_id)


async def _publish_decision(transaction: Transaction, admin: User, restaurant: Restaurant) -> None:
    reason = restaurant.status_reason or ""
    record_admin_action(
        transaction,
        admin,
        AUDIT_ACTIONS[restaurant.status],
        affected_user_id=restaurant.owner_id,
        target_id=restaurant.id,
        detail=reason,
    )
    emit_restaurant_update(transaction, restaurant)
    await notify_user(
        transaction,
        restaurant.owner_id,
        f"restaurant_{restaurant.status}",
        target=NotificationTarget.VENDOR_APPLICATION,
        parameters={"reason": reason},
    )


async def _load_restaurant_public(
    transaction: Transaction, restaurant_id: UUID
) -> AdminRestaurantPublic:
    rows = await transaction.fetch_rows(RESTAURANT_QUERY.where(Restaurant.id == restaurant_id))
    if not rows:
        raise NotFoundError(f"restaurant {restaurant_id} does not exist")
    return _build_restaurant_public(rows[0])


def _build_restaurant_public(row: AnyRow) -> AdminRestaurantPublic:
    return AdminRestaurantPublic(
        **convert_row_to_dict(row),
        photo_url=build_photo_url(row.photo_id, PhotoSize.FULL),
        thumbnail_url=build_photo_url(row.photo_id),
    )
