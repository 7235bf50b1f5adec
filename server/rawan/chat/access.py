"""Membership checks for threads, their rooms and their photos."""

from uuid import UUID

from sqlmodel import col, select

from rawan.accounts.models import User
from rawan.chat.models import Message, ThreadMember
from rawan.core.errors import NotFoundError
from rawan.photos.models import Photo
from rawan.runtime.transaction import Transaction


async def is_thread_member(transaction: Transaction, user: User, thread_id: UUID) -> bool:
    return await transaction.session.get(ThreadMember, (thread_id, user.id)) is not None


async def get_chat_photo(transaction: Transaction, user: User, photo_id: UUID) -> Photo:
    photo = await transaction.session.scalar(
        select(Photo)
        .join(Message, col(Message.photo_id) == Photo.id)
        .join(ThreadMember, col(ThreadMember.thread_id) == Message.thread_id)
        .where(Photo.id == photo_id, ThreadMember.user_id == user.id)
        .limit(1)
    )
    if photo is None:
        raise NotFoundError(f"photo {photo_id} is in no thread of user {user.id}")
    return photo
