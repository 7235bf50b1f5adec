from http import HTTPStatus

from fastapi import APIRouter

from rawan.accounts.dependencies import CurrentIdentity, CurrentUser
from rawan.core.pagination import Page
from rawan.notifications import push_tokens, service
from rawan.notifications.schemas import NotificationPublic, PushTokenBody, UnreadCount
from rawan.runtime.dependencies import LocaleDep, PageQueryDep, TransactionDep

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    query: PageQueryDep, transaction: TransactionDep, user: CurrentUser, locale: LocaleDep
) -> Page[NotificationPublic]:
    return await service.list_notifications(transaction, user, locale, query)


@router.get("/unread-count")
async def count_unread_notifications(transaction: TransactionDep, user: CurrentUser) -> UnreadCount:
    return UnreadCount(count=await service.count_unread_notifications(transaction, user))


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notifications_read(transaction: TransactionDep, user: CurrentUser) -> None:
    await service.mark_notifications_read(transaction, user)


@router.put("/push-token", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(
    body: PushTokenBody, transaction: TransactionDep, identity: CurrentIdentity
) -> None:
    await push_tokens.register_push_token(transaction, identity, body.token)


@router.delete("/push-token", status_code=HTTPStatus.NO_CONTENT)
async def unregister_push_token(transaction: TransactionDep, identity: CurrentIdentity) -> None:
    await push_tokens.unregister_push_token(transaction, identity)
