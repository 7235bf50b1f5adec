from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from rawan.accounts.dependencies import CurrentUser
from rawan.chat import access, history, lookup, sending, threads
from rawan.chat.schemas import (
    MessageCreate,
    MessageEvent,
    MessagePublic,
    SubjectReference,
    ThreadHeaderPublic,
    ThreadPublic,
    ThreadReadUpdate,
)
from rawan.core.pagination import Page
from rawan.notifications.schemas import UnreadCount
from rawan.photos.schemas import PhotoSize
from rawan.photos.storage import build_private_response
from rawan.runtime.dependencies import PageQueryDep, TransactionDep

router = APIRouter(tags=["chat"])


@router.get("/threads")
async def list_threads(
    query: PageQueryDep, transaction: TransactionDep, user: CurrentUser
) -> Page[ThreadPublic]:
    return await threads.list_threads(transaction, user, query)


@router.get("/threads/unread-count")
async def count_unread_messages(transaction: TransactionDep, user: CurrentUser) -> UnreadCount:
    return UnreadCount(count=await history.count_unread_messages(transaction, user))


@router.get("/threads/lookup")
async def find_thread(
    subject: Annotated[SubjectReference, Query()], transaction: TransactionDep, user: CurrentUser
) -> ThreadHeaderPublic:
    """Return the header of the caller's thread for a subject, also before its first message."""
    return await lookup.load_thread_header(transaction, user, subject)


@router.get("/threads/{thread_id}")
async def get_thread(
    thread_id: UUID, transaction: TransactionDep, user: CurrentUser
) -> ThreadPublic:
    return await threads.load_thread(transaction, user, thread_id)


@router.get("/threads/{thread_id}/messages")
async def list_messages(
    thread_id: UUID, query: PageQueryDep, transaction: TransactionDep, user: CurrentUser
) -> Page[MessagePublic]:
    """List newest first."""
    return await history.list_messages(transaction, user, thread_id, query)


@router.post("/threads/{thread_id}/read")
async def mark_thread_read(
    thread_id: UUID, body: ThreadReadUpdate, transaction: TransactionDep, user: CurrentUser
) -> ThreadPublic:
    return await history.mark_thread_read(transaction, user, thread_id, body.sequence)


@router.post("/messages", status_code=HTTPStatus.CREATED)
async def send_message(
    body: MessageCreate, transaction: TransactionDep, user: CurrentUser
) -> MessageEvent:
    return await sending.send_message(transaction, user, body)


@router.get(history.CHAT_PHOTO_PATH + "/{photo_id}/{size}", response_class=FileResponse)
async def download_chat_photo(
    photo_id: UUID, size: PhotoSize, transaction: TransactionDep, user: CurrentUser
) -> FileResponse:
    photo = await access.get_chat_photo(transaction, user, photo_id)
    return await build_private_response(transaction.runtime.settings, photo, size)
