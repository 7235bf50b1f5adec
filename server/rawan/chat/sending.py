"""Idempotent storage of a message, with its socket events and notification."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import case, col, func, select, update

from rawan.accounts.models import User
from rawan.accounts.service import lock_user
from rawan.chat.errors import ChatBlockedError, MessageLimitError, ThreadReadOnlyError
from rawan.chat.history import build_message_public
from rawan.chat.lookup import find_or_create_thread
from rawan.chat.models import Message, Thread, ThreadMember
from rawan.chat.schemas import MessageCreate, MessageEvent, MessagePublic, ThreadPublic
from rawan.chat.threads import PREVIEW_LENGTH, load_thread, load_thread_by_member
from rawan.core.database import NOW_PARAMETER
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.photos.models import PhotoPurpose
from rawan.photos.service import replace_attached_photos
from rawan.runtime.rows import lock_row
from rawan.runtime.transaction import Transaction

MAX_MESSAGES_PER_MINUTE = 60

IS_FROM_SENDER = col(Message.sender_id) == bindparam("sender_id")
SELECT_STORED_MESSAGE = select(Message).where(
    IS_FROM_SENDER, col(Message.client_id) == bindparam("client_id")
)
COUNT_RECENT_MESSAGES = select(func.count()).where(
    IS_FROM_SENDER, col(Message.sent_at) > bindparam("min_sent_at")
)
UNREAD_INCREMENT = case((col(ThreadMember.user_id) == bindparam("sender_id"), 0), else_=1)
UPDATE_MEMBERS = (
    update(ThreadMember)
    .where(col(ThreadMember.thread_id) == bindparam("message_thread_id"))
    .values(last_at=NOW_PARAMETER, unread_count=ThreadMember.unread_count + UNREAD_INCREMENT)
)


async def send_message(transaction: Transaction, user: User, values: MessageCreate) -> MessageEvent:
    await lock_user(transaction, user.id)
    # A retry is answered before any check: its thread may have become read-only or blocked.
    stored_message = await transaction.session.scalar(
        SELECT_STORED_MESSAGE, {"sender_id": user.id, "client_id": values.client_id}
    )
    if stored_message is not None:
        # The first attempt's process may have died between its commit and its events.
        return await _emit_message(
            transaction, build_message_public(stored_message), is_repeat=True
        )

    thread = await _load_writable_thread(transaction, user, values)
    await _check_rate_limit(transaction, user)
    message = build_message_public(await _append_message(transaction, user, thread.id, values))
    event = await _emit_message(transaction, message, is_repeat=False)
    await _notify_recipient(transaction, user, thread.counterpart.id, message)
    return event


async def _emit_message(
    transaction: Transaction, message: MessagePublic, *, is_repeat: bool
) -> MessageEvent:
    """Emit `message` to both members, and return the sender's event."""
    views = await load_thread_by_member(transaction, message.thread_id)
    events = {
        member_id: MessageEvent(message=message, thread=view, is_repeat=is_repeat)
        for member_id, view in views.items()
    }
    for member_id, event in events.items():
        transaction.events.emit_to_user(member_id, "message:new", event)
    return events[message.sender_id]


async def _load_writable_thread(
    transaction: Transaction, user: User, values: MessageCreate
) -> ThreadPublic:
    destination = values.get_destination()
    if isinstance(destination, UUID):
        thread_id = destination
    else:
        thread_id = await find_or_create_thread(transaction, user, destination)
    thread = await load_thread(transaction, user, thread_id)
    if thread.is_blocked:
        raise ChatBlockedError(f"a member of thread {thread_id} has blocked the other")
    if thread.is_read_only:
        raise ThreadReadOnlyError(f"thread {thread_id} is read-only")
    return thread


async def _check_rate_limit(transaction: Transaction, user: User) -> None:
    [(message_count,)] = await transaction.fetch_rows(
        COUNT_RECENT_MESSAGES, sender_id=user.id, min_sent_at=transaction.now - timedelta(minutes=1)
    )
    if message_count >= MAX_MESSAGES_PER_MINUTE:
        raise MessageLimitError(
            f"user {user.id} has {message_count} messages in the last minute",
            count=MAX_MESSAGES_PER_MINUTE,
        )


async def _append_message(
    transaction: Transaction, sender: User, thread_id: UUID, values: MessageCreate
) -> Message:
    await replace_attached_photos(
        transaction, sender.id, PhotoPurpose.CHAT, new_ids=[values.photo_id]
    )
    # The lock lasts until the commit, so messages become visible in sequence order.
    thread = await lock_row(transaction, Thread, thread_id)
    thread.last_sequence += 1
    message = Message(
        thread_id=thread_id,
        sequence=thread.last_sequence,
        sender_id=sender.id,
        client_id=values.client_id,
        text=values.text or None,
        photo_id=values.photo_id,
        sent_at=transaction.now,
    )
    transaction.session.add(message)
    connection = await transaction.session.connection()
    await connection.execute(
        UPDATE_MEMBERS,
        {"message_thread_id": thread_id, "sender_id": sender.id, "now": transaction.now},
    )
    return message


async def _notify_recipient(
    transaction: Transaction, sender: User, recipient_id: UUID, message: MessagePublic
) -> None:
    await notify_user(
        transaction,
        recipient_id,
        "chat_message" if message.text else "chat_photo",
        target=NotificationTarget.THREAD,
        target_id=message.thread_id,
        parameters={"name": sender.name, "text": (message.text or "")[:PREVIEW_LENGTH]},
    )
