"""The socket event and notifications that follow a change to an order."""

from uuid import UUID

from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.orders.models import Order
from rawan.orders.schemas import OrderRole
from rawan.orders.views import OrderDetails, get_order_details, load_tracked_view
from rawan.runtime.transaction import Transaction

NOTIFICATION_TARGETS = {
    OrderRole.CUSTOMER: NotificationTarget.ORDER,
    OrderRole.VENDOR: NotificationTarget.VENDOR_ORDERS,
    OrderRole.COURIER: NotificationTarget.DRIVER_HOME,
}


async def emit_order_update(transaction: Transaction, order: Order) -> OrderDetails:
    details = await get_order_details(transaction, order.id)
    for party_id in set(order.party_ids.values()):
        view = await load_tracked_view(transaction, details, party_id)
        transaction.events.emit_to_user(party_id, "order:update", view)
    return details


async def publish_status_change(
    transaction: Transaction, order: Order, actor_id: UUID | None
) -> None:
    """Emit the order to every party, and notify each one except `actor_id`."""
    details = await emit_order_update(transaction, order)
    # Keyed by user: a vendor who also drives can be the courier of their own order.
    roles_by_user_id = {party_id: role for role, party_id in order.party_ids.items()}
    for user_id, role in roles_by_user_id.items():
        if user_id != actor_id:
            await notify_user(
                transaction,
                user_id,
                f"order_{order.end_cause or order.status}",
                target=NOTIFICATION_TARGETS[role],
                target_id=order.id,
                parameters={
                    "number": order.number,
                    "restaurant": details.restaurant.name,
                    "total": order.total,
                    "reason": order.end_reason or "",
                },
            )
