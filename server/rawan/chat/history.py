"""A thread's messages and their read state."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, func, select

from rawan.accounts.models import User
from rawan.chat.access import is_thread_member
from rawan.chat.models import HAS_UNREAD_MESSAGES, Message, ThreadMember
from rawan.chat.schemas import MessagePublic, MessageSequence, ThreadPublic
from rawan.chat.threads import load_thread
from rawan.core.errors import NotFoundError
from rawan.core.pagination import Page, PageQuery, build_page, decode_cursor
from rawan.photos.urls import build_private_photo
from rawan.runtime.transaction import Transaction

CHAT_PHOTO_PATH = "/messages/photos"
SEQUENCE_ADAPTER: TypeAdapter[int] = TypeAdapter(MessageSequence)


def build_message_public(message: Message) -> MessagePublic:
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
    if not await is_thread_member(transaction, user, thread_id):
        raise NotFoundError(f"user {user.id} has no thread {thread_id}")
    statement = select(Message).where(Message.thread_id == thread_id)
    if query.cursor is not None:
        last_sequence = decode_cursor(query.cursor, SEQUENCE_ADAPTER)
        statement = statement.where(Message.sequence < last_sequence)
    result = await transaction.session.exec(
        statement.order_by(col(Message.sequence).desc()).limit(query.limit + 1)
    )
    return build_page(
        result.all(),
        query,
        build_item=build_message_public,
        get_key=lambda message: message.sequence,
    )


async def mark_thread_read(
    transaction: Transaction, user: User, thread_id: UUID, sequence: int
) -> ThreadPublic:
    """Mark the messages up to `sequence` read. Later ones, which the app lacks, stay unread."""
    member = await transaction.session.get(
        ThreadMember, (thread_id, user.id), with_for_update={"key_share": True}
    )
    if member is None:
        raise NotFoundError(f"user {user.id} has no thread {thread_id}")
    result = await transaction.session.exec(
        select(func.count()).where(
            Message.thread_id == thread_id,
            Message.sequence > sequence,
            Message.sender_id != user.id,
        )
    )
    member.unread_count = min(member.unread_count, result.one())
    return await load_thread(transaction, user, thread_id)


async def count_unread_messages(transaction: Transaction, user: User) -> int:
    result = await transaction.session.exec(
        select(func.coalesce(func.sum(ThreadMember.unread_count), 0)).where(
            ThreadMember.user_id == user.id, HAS_UNREAD_MESSAGES
        )
    )
    return result.one()
