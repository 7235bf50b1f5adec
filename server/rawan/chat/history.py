"""A thread's messages and their read state."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam
from sqlmodel import col, func, select

from rawan.accounts.models import User
from rawan.chat.access import is_thread_member
from rawan.chat.models import HAS_UNREAD_MESSAGES, Message, ThreadMember
from rawan.chat.schemas import MessagePublic, MessageSequence, ThreadPublic
from rawan.chat.threads import load_thread
from rawan.core.database import AnyRow
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page, PageQuery
from rawan.photos.urls import build_private_photo
from rawan.runtime.paginator import Paginator
from rawan.runtime.rows import lock_row
from rawan.runtime.transaction import Transaction

CHAT_PHOTO_PATH = "/messages/photos"
MESSAGE_PAGINATOR = Paginator(
    select(Message)
    .join(ThreadMember, col(ThreadMember.thread_id) == Message.thread_id)
    .where(col(ThreadMember.thread_id) == bindparam("thread_id"))
    .where(col(ThreadMember.user_id) == bindparam("user_id")),
    [col(Message.sequence)],
    key_adapter=TypeAdapter(tuple[MessageSequence]),
)
COUNT_LATER_MESSAGES = select(func.count()).where(
    col(Message.thread_id) == bindparam("thread_id"),
    col(Message.sequence) > bindparam("sequence"),
    col(Message.sender_id) != bindparam("user_id"),
)


def build_message_public(message: Message | AnyRow) -> MessagePublic:
    photo = build_private_photo(message.photo_id, CHAT_PHOTO_PATH) if message.photo_id else None
    return MessagePublic(
        id=message.id,
        client_id=message.client_id,
        thread_id=message.thread_id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        text=message.text,
        image_url=photo.url if photo else None,
        thumbnail_url=photo.thumbnail_url if photo else None,
        sent_at=message.sent_at,
    )


async def list_messages(
    transaction: Transaction, user: User, thread_id: UUID, query: PageQuery
) -> Page[MessagePublic]:
    page = await MESSAGE_PAGINATOR.fetch_page(
        transaction, query, build_message_public, thread_id=thread_id, user_id=user.id
    )
    if not page.items and not await is_thread_member(transaction, user, thread_id):
        raise NotFoundError(f"user {user.id} has no thread {thread_id}")
    return page


async def mark_thread_read(
    transaction: Transaction, user: User, thread_id: UUID, sequence: int
) -> ThreadPublic:
    """Mark the messages up to `sequence` read. Later ones, which the app lacks, stay unread."""
    member = await lock_row(transaction, ThreadMember, (thread_id, user.id))
    [(later_count,)] = await transaction.fetch_rows(
        COUNT_LATER_MESSAGES, thread_id=thread_id, sequence=sequence, user_id=user.id
    )
    member.unread_count = min(member.unread_count, later_count)
    return await load_thread(transaction, user, thread_id)


async def count_unread_messages(transaction: Transaction, user: User) -> int:
    result = await transaction.session.exec(
        select(func.coalesce(func.sum(ThreadMember.unread_count), 0)).where(
            ThreadMember.user_id == user.id, HAS_UNREAD_MESSAGES
        )
    )
    return result.one()
