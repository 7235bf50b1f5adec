"""The rule that a block in either direction separates two users."""

from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression
from sqlmodel import and_, col, exists, or_, select

from rawan.accounts.models import Block
from rawan.runtime.transaction import Transaction

UserIdOperand = UUID | SQLColumnExpression[UUID]


def build_blocked_condition(user_id: UserIdOperand, other_user_id: UserIdOperand) -> Exists:
    """Build an SQL condition that holds if either user has blocked the other."""
    return exists().where(
        or_(
            and_(col(Block.blocker_id) == user_id, col(Block.blocked_id) == other_user_id),
            and_(col(Block.blocker_id) == other_user_id, col(Block.blocked_id) == user_id),
        )
    )


async def is_pair_blocked(transaction: Transaction, user_id: UUID, other_user_id: UUID) -> bool:
    result = await transaction.session.exec(select(build_blocked_condition(user_id, other_user_id)))
    return result.one()
