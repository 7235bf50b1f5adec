"""Review of restaurant applications, and suspension of restaurants."""

from uuid import UUID

from sqlmodel import col, select

from rawan.accounts.models import Role, User
from rawan.accounts.service import grant_role, lock_user
from rawan.admin.audit import record_admin_action
from rawan.admin.models import AuditAction
from rawan.admin.restaurants.schemas import (
    AdminRestaurantDetailPublic,
    AdminRestaurantPublic,
    AdminRestaurantQuery,
)
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page, build_page, limit_newest_first
from rawan.dispatch.transitions import TransitionTable, check_transition
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.orders.cancellation import lock_orders_before_pickup
from rawan.orders.lifecycle import abort_order
from rawan.orders.schemas import OrderEndCause
from rawan.photos.urls import build_photo_url
from rawan.restaurants.menu import build_menu_item_public, list_menu_items
from rawan.restaurants.models import Restaurant, RestaurantStatus
from rawan.restaurants.service import (
    build_own_restaurant_public,
    emit_restaurant_update,
    get_own_restaurant,
)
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
RESTAURANT_QUERY = select(Restaurant, User).join(User).where(col(User.deleted_at).is_(None))


async def list_restaurants(
    transaction: Transaction, query: AdminRestaurantQuery
) -> Page[AdminRestaurantPublic]:
    statement = RESTAURANT_QUERY.where(Restaurant.status == query.status)
    result = await transaction.session.exec(
        limit_newest_first(statement, col(Restaurant.applied_at), col(Restaurant.id), query)
    )
    return build_page(
        result.all(),
        query,
        build_item=lambda row: _build_restaurant_public(*row),
        get_key=lambda row: (row[0].applied_at, row[0].id),
    )


async def load_restaurant_detail(
    transaction: Transaction, restaurant_id: UUID
) -> AdminRestaurantDetailPublic:
    restaurant, owner = await _get_restaurant_and_owner(transaction, restaurant_id)
    items = await list_menu_items(transaction, restaurant.id)
    return AdminRestaurantDetailPublic(
        **dict(_build_restaurant_public(restaurant, owner)),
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
    _, owner = await _get_restaurant_and_owner(transaction, restaurant_id)
    await lock_user(transaction, owner.id)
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
    return _build_restaurant_public(restaurant, owner)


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


async def _get_restaurant_and_owner(
    transaction: Transaction, restaurant_id: UUID
) -> tuple[Restaurant, User]:
    result = await transaction.session.exec(RESTAURANT_QUERY.where(Restaurant.id == restaurant_id))
    if (row := result.first()) is None:
        raise NotFoundError(f"restaurant {restaurant_id} does not exist")
    return row


def _build_restaurant_public(restaurant: Restaurant, owner: User) -> AdminRestaurantPublic:
    return AdminRestaurantPublic(
        **dict(build_own_restaurant_public(restaurant)),
        thumbnail_url=build_photo_url(restaurant.photo_id),
        owner_name=owner.name,
        owner_phone=owner.phone,
    )
