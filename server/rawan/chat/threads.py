"""Threads as each member sees them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Exists, bindparam
from sqlalchemy.orm import Mapped
from sqlmodel import and_, col, exists, func, or_
from sqlmodel.sql.expression import Select

from rawan.accounts.models import Block, User
from rawan.chat.models import Message, Thread, ThreadMember
from rawan.chat.schemas import CounterpartPublic, ThreadPublic
from rawan.chat.subjects import Subject, load_subjects
from rawan.core.database import AnyRow
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page, PageQuery
from rawan.photos.urls import build_photo_url
from rawan.realtime.events import Room, RoomType
from rawan.runtime.paginator import Paginator
from rawan.runtime.transaction import Transaction

PREVIEW_LENGTH = 100


def build_counterpart_columns(user_id: UUID | Mapped[UUID]) -> list[ColumnElement[Any]]:
    """Build the columns that describe a row of `users` as the counterpart of `user_id`."""
    is_inactive = or_(col(User.suspended_at).is_not(None), col(User.deleted_at).is_not(None))
    return [
        col(User.id).label("counterpart_id"),
        col(User.name).label("counterpart_name"),
        col(User.photo_id).label("counterpart_photo_id"),
        is_inactive.label("is_counterpart_inactive"),
        _build_block_condition(user_id, col(User.id)).label("is_blocked_by_me"),
        _build_block_condition(col(User.id), user_id).label("is_blocked_by_counterpart"),
    ]


def build_counterpart(row: AnyRow) -> CounterpartPublic:
    photo_url = build_photo_url(row.counterpart_photo_id)
    return CounterpartPublic(id=row.counterpart_id, name=row.counterpart_name, photo_url=photo_url)


def _build_block_condition(
    blocker_id: UUID | Mapped[UUID], blocked_id: UUID | Mapped[UUID]
) -> Exists:
    return exists().where(col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id)


IS_LAST_MESSAGE = and_(Message.thread_id == Thread.id, Message.sequence == Thread.last_sequence)
SELECT_THREADS: Select[*tuple[Any, ...]] = (
    Select(
        col(Thread.id),
        col(Thread.subject_id),
        col(Thread.provider_id),
        col(Thread.last_sequence),
        col(ThreadMember.user_id),
        col(ThreadMember.unread_count),
        col(ThreadMember.last_at),
        func.left(Message.text, PREVIEW_LENGTH).label("last_message"),
        col(Message.sender_id).label("last_sender_id"),
        *build_counterpart_columns(col(ThreadMember.user_id)),
    )
    .join_from(ThreadMember, Thread)
    .join(User, col(User.id) == ThreadMember.counterpart_id)
    .outerjoin(Message, IS_LAST_MESSAGE)
)
SELECT_THREAD = SELECT_THREADS.where(col(Thread.id) == bindparam("thread_id"))
THREAD_PAGINATOR = Paginator(
    SELECT_THREADS.where(col(ThreadMember.user_id) == bindparam("user_id")),
    [col(ThreadMember.last_at), col(ThreadMember.thread_id)],
)


async def list_threads(
    transaction: Transaction, user: User, query: PageQuery
) -> Page[ThreadPublic]:
    rows = await THREAD_PAGINATOR.fetch_rows(transaction, query, user_id=user.id)
    subjects = await load_subjects(transaction, {row.subject_id for row in rows})
    return THREAD_PAGINATOR.build_page(
        rows, query, lambda row: _build_thread(row, subjects[row.subject_id])
    )


async def load_thread(transaction: Transaction, user: User, thread_id: UUID) -> ThreadPublic:
    thread = (await load_thread_by_member(transaction, thread_id)).get(user.id)
    if thread is None:
        raise NotFoundError(f"user {user.id} has no thread {thread_id}")
    return thread


async def load_thread_by_member(
    transaction: Transaction, thread_id: UUID
) -> dict[UUID, ThreadPublic]:
    rows = await transaction.fetch_rows(SELECT_THREAD, thread_id=thread_id)
    return dict(await _load_member_threads(transaction, rows))


async def emit_pair_threads(transaction: Transaction, user_id: UUID, other_user_id: UUID) -> None:
    """Send `thread:update` to whichever of the two users has one of their threads open."""
    pair = [user_id, other_user_id]
    statement = SELECT_THREADS.where(
        col(ThreadMember.user_id).in_(pair), col(ThreadMember.counterpart_id).in_(pair)
    )
    rows = await transaction.fetch_rows(statement)
    for member_id, thread in await _load_member_threads(transaction, rows):
        room = Room(type=RoomType.THREAD, id=thread.id)
        transaction.events.emit_to_room_member(room, member_id, "thread:update", thread)


async def _load_member_threads(
    transaction: Transaction, rows: Sequence[AnyRow]
) -> Sequence[tuple[UUID, ThreadPublic]]:
    subjects = await load_subjects(transaction, {row.subject_id for row in rows})
    return [(row.user_id, _build_thread(row, subjects[row.subject_id])) for row in rows]


def _build_thread(row: AnyRow, subject: Subject) -> ThreadPublic:
    has_provider_changed = subject.provider_id != row.provider_id
    return ThreadPublic(
        id=row.id,
        subject=subject.summary,
        counterpart=build_counterpart(row),
        is_customer=row.user_id != row.provider_id,
        is_read_only=subject.has_ended or has_provider_changed or row.is_counterpart_inactive,
        is_blocked=row.is_blocked_by_me or row.is_blocked_by_counterpart,
        is_blocked_by_me=row.is_blocked_by_me,
        unread_count=row.unread_count,
        last_message=row.last_message,
        last_sender_id=row.last_sender_id,
        last_sequence=row.last_sequence,
        last_at=row.last_at,
    )
