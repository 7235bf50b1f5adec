"""A user's list of blocked people."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from rawan.accounts.models import Block, User
from rawan.chat.threads import emit_pair_threads
from rawan.core.database import AnyRow
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page, PageQuery
from rawan.photos.urls import build_photo_url
from rawan.reports.errors import SelfBlockError
from rawan.reports.schemas import BlockedUserPublic
from rawan.runtime.paginator import Paginator
from rawan.runtime.transaction import Transaction

BLOCK_PAGINATOR = Paginator(
    select(User.id, User.name, User.photo_id, Block.created_at)
    .join(Block, col(Block.blocked_id) == User.id)
    .where(col(Block.blocker_id) == bindparam("user_id")),
    [col(Block.created_at), col(Block.blocked_id)],
)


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
    return await BLOCK_PAGINATOR.fetch_page(
        transaction, query, _build_blocked_user, user_id=user.id
    )


def _build_blocked_user(row: AnyRow) -> BlockedUserPublic:
    return BlockedUserPublic(
        id=row.id, name=row.name, photo_url=build_photo_url(row.photo_id), blocked_at=row.created_at
    )
