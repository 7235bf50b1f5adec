"""The notification outbox: a row is written in the transaction of its cause."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import and_, col, select, update

from rawan.accounts.models import User
from rawan.core.database import AnyRow
from rawan.core.pagination import Page, PageQuery
from rawan.core.translations import Locale, translate_message
from rawan.notifications.models import Notification, NotificationTarget
from rawan.notifications.schemas import NotificationPublic
from rawan.runtime.paginator import Paginator
from rawan.runtime.rows import count_rows
from rawan.runtime.transaction import Transaction

# An offer lasts seconds and a thread has its own unread count, so the bell omits both.
IS_LISTED = and_(
    Notification.target != NotificationTarget.DRIVER_OFFER,
    Notification.target != NotificationTarget.THREAD,
)
NOTIFICATION_PAGINATOR = Paginator(
    select(Notification).where(col(Notification.user_id) == bindparam("user_id"), IS_LISTED),
    [col(Notification.created_at), col(Notification.id)],
)


async def notify_user(
    transaction: Transaction,
    user_id: UUID,
    template: str,
    *,
    target: NotificationTarget,
    target_id: UUID | None = None,
    parameters: Mapping[str, str | int | float] | None = None,
) -> None:
    """Store a notification, announce it on the socket and schedule its push.

    If `parameters` hold another user's data, `target_id` must be the ride, order or thread that
    the two share: account deletion finds such notifications by it.
    """
    user = await transaction.session.get_one(User, user_id)
    if user.deleted_at is not None:
        return
    notification = Notification(
        user_id=user_id,
        template=template,
        parameters=dict(parameters or {}),
        target=target,
        target_id=target_id,
        created_at=transaction.now,
        push_due_at=transaction.now if user.notifications_enabled else None,
    )
    transaction.session.add(notification)
    payload = build_notification_public(notification, user.locale)
    transaction.events.emit_to_user(user_id, "notification:new", payload)


def build_notification_public(
    notification: Notification | AnyRow, locale: Locale
) -> NotificationPublic:
    key = f"notification.{notification.template}"
    return NotificationPublic(
        id=notification.id,
        title=translate_message(locale, f"{key}.title", notification.parameters),
        body=translate_message(locale, f"{key}.body", notification.parameters),
        target=notification.target,
        target_id=notification.target_id,
        is_read=notification.read_at is not None,
        created_at=notification.created_at,
    )


async def list_notifications(
    transaction: Transaction, user: User, locale: Locale, query: PageQuery
) -> Page[NotificationPublic]:
    return await NOTIFICATION_PAGINATOR.fetch_page(
        transaction, query, lambda row: build_notification_public(row, locale), user_id=user.id
    )


async def count_unread_notifications(transaction: Transaction, user: User) -> int:
    return await count_rows(
        transaction, Notification.user_id == user.id, col(Notification.read_at).is_(None), IS_LISTED
    )


async def mark_notifications_read(transaction: Transaction, user: User) -> None:
    await transaction.session.exec(
        update(Notification)
        .where(col(Notification.user_id) == user.id, col(Notification.read_at).is_(None))
        .values(read_at=transaction.now)
    )
