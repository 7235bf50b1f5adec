"""A user's list of blocked people."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from rawan.accounts.models import Block, User
from rawan.chat.threads import emit_pair_threads
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page, PageQuery, build_page, limit_newest_first
from rawan.photos.urls import build_photo_url
from rawan.reports.errors import SelfBlockError
from rawan.reports.schemas import BlockedUserPublic
from rawan.runtime.transaction import Transaction


async def block_user(transaction: Transaction, user: User, blocked_id: UUID) -> None:
    if blocked_id == user.id:
        raise SelfBlockError(f"blocked_id {blocked_id} is the caller's id")
    if await transaction.session.get(User, blocked_id) is None:
        raise NotFoundError(f"user {blocked_id} does not exist")
    result = await transaction.session.exec(
        insert(Block)
        .values(blocker_id=user.id, blocked_id=blocked_id, created_at=transaction.now)
        .on_conflict_do_nothing()
    )
    if result.rowcount:
        await emit_pair_threads(transaction, user.id, blocked_id)


async def unblock_user(transaction: Transaction, user: User, blocked_id: UUID) -> None:
    result = await transaction.session.exec(
        delete(Block).where(col(Block.blocker_id) == user.id, col(Block.blocked_id) == blocked_id)
    )
    if result.rowcount:
        await emit_pair_threads(transaction, user.id, blocked_id)


async def list_blocked_users(
    transaction: Transaction, user: User, query: PageQuery
) -> Page[BlockedUserPublic]:
    statement = (
        select(User.id, User.name, User.photo_id, Block.created_at)
        .join(Block, col(Block.blocked_id) == User.id)
        .where(Block.blocker_id == user.id)
    )
    result = await transaction.session.exec(
        limit_newest_first(statement, col(Block.created_at), col(Block.blocked_id), query)
    )
    blocked_users = [
        BlockedUserPublic(
            id=user_id, name=name, photo_url=build_photo_url(photo_id), blocked_at=blocked_at
        )
        for user_id, name, photo_id, blocked_at in result
    ]
    return build_page(
        blocked_users,
        query,
        build_item=lambda blocked_user: blocked_user,
        get_key=lambda blocked_user: (blocked_user.blocked_at, blocked_user.id),
    )
