from uuid import UUID

from rawan.accounts.models import User
from rawan.runtime.transaction import Transaction


async def is_thread_member(transaction: Transaction, user: User, thread_id: UUID) -> bool:
    return False
