from uuid import UUID

from rawan.accounts.models import User
from rawan.runtime.transaction import Transaction


async def is_order_member(transaction: Transaction, user: User, order_id: UUID) -> bool:
    return False
