from uuid import UUID

from rawan.accounts.models import User
from rawan.runtime.transaction import Transaction


async def is_ride_member(transaction: Transaction, user: User, ride_id: UUID) -> bool:
    return False
