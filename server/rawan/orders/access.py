"""Authorization for an order. A user who is not a party gets `NotFoundError`."""

from uuid import UUID

from rawan.accounts.models import User
from rawan.core.errors import NotFoundError
from rawan.orders.models import Order
from rawan.runtime.rows import lock_row
from rawan.runtime.transaction import Transaction


async def is_order_member(transaction: Transaction, user: User, order_id: UUID) -> bool:
    order = await transaction.session.get(Order, order_id)
    return order is not None and user.id in order.party_ids.values()


def check_order_member(order: Order, user: User) -> None:
    if user.id not in order.party_ids.values():
        raise NotFoundError(f"user {user.id} is not a party of order {order.id}")


async def lock_order(transaction: Transaction, order_id: UUID) -> Order:
    return await lock_row(transaction, Order, order_id)
