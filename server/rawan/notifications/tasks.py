from datetime import timedelta

import structlog
from sqlmodel import col, delete, select

from rawan.accounts.models import User
from rawan.core.translations import Locale
from rawan.notifications.models import Notification, NotificationTarget
from rawan.notifications.service import build_notification_public
from rawan.runtime.context import Runtime
from rawan.runtime.periodic import MAX_ROWS_PER_RUN, RETENTION_INTERVAL, PeriodicTask
from rawan.runtime.transaction import Transaction, open_transaction

PUSH_INTERVAL = timedelta(seconds=1)
PUSH_RETRY_DELAY = timedelta(seconds=30)
MAX_PUSH_AGE = timedelta(hours=1)
MAX_OFFER_PUSH_AGE = timedelta(seconds=20)
NOTIFICATION_LIFETIME = timedelta(days=30)

logger = structlog.get_logger()


async def send_due_pushes(runtime: Runtime) -> None:
    async with open_transaction(runtime) as transaction:
        rows = await transaction.session.exec(
            select(Notification, col(User.locale))
            .join(User)
            .where(col(Notification.push_due_at) <= transaction.now)
            .order_by(col(Notification.push_due_at))
            .limit(MAX_ROWS_PER_RUN)
            .with_for_update(of=Notification, skip_locked=True)
        )
        for notification, locale in rows:
            await _send_push(transaction, notification, locale)


async def delete_old_notifications(runtime: Runtime) -> None:
    async with open_transaction(runtime) as transaction:
        cutoff = transaction.now - NOTIFICATION_LIFETIME
        await transaction.session.exec(
            delete(Notification).where(col(Notification.created_at) <= cutoff)
        )


async def _send_push(transaction: Transaction, notification: Notification, locale: Locale) -> None:
    notification.push_due_at = None
    is_offer = notification.target == NotificationTarget.DRIVER_OFFER
    max_age = MAX_OFFER_PUSH_AGE if is_offer else MAX_PUSH_AGE
    if transaction.now - notification.created_at > max_age:
        return

    data = {"id": str(notification.id), "target": notification.target.value}
    if notification.target_id is not None:
        data["targetId"] = str(notification.target_id)
    try:
        content = build_notification_public(notification, locale)
        push_gateway = transaction.runtime.gateways.push
        await push_gateway.send(notification.user_id, content.title, content.body, data)
    except Exception:
        logger.exception("push_failed", notification_id=str(notification.id))
        notification.push_due_at = transaction.now + PUSH_RETRY_DELAY


PERIODIC_TASKS = [
    PeriodicTask(send_due_pushes, PUSH_INTERVAL),
    PeriodicTask(delete_old_notifications, RETENTION_INTERVAL),
]
