from datetime import timedelta

from sqlmodel import col, select

from rawan.account_deletion.service import COMPLETION_PERIOD
from rawan.accounts.models import Role, User
from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.runtime.context import Runtime
from rawan.runtime.periodic import RETENTION_INTERVAL, PeriodicTask, process_due_rows
from rawan.runtime.transaction import Transaction

REMINDER_DELAY = timedelta(days=23)


async def send_deletion_reminders(runtime: Runtime) -> None:
    statement = select(User).where(
        col(User.deletion_requested_at) <= runtime.get_time() - REMINDER_DELAY,
        col(User.deletion_reminded_at).is_(None),
    )
    await process_due_rows(runtime, statement, col(User.id), _remind_admins)


async def _remind_admins(transaction: Transaction, user: User) -> None:
    user.deletion_reminded_at = transaction.now
    admin_ids = await transaction.session.exec(
        select(User.id).where(col(User.roles).contains([Role.ADMIN]))
    )
    for admin_id in admin_ids:
        await notify_user(
            transaction,
            admin_id,
            "deletion_due",
            target=NotificationTarget.DELETION_REQUESTS,
            parameters={"days": (COMPLETION_PERIOD - REMINDER_DELAY).days},
        )


PERIODIC_TASKS = [PeriodicTask(send_deletion_reminders, RETENTION_INTERVAL)]
