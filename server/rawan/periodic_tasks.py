"""Every task that Celery beat schedules."""

from rawan.account_deletion.tasks import PERIODIC_TASKS as ACCOUNT_DELETION_TASKS
from rawan.accounts.tasks import PERIODIC_TASKS as ACCOUNT_TASKS
from rawan.dispatch.tasks import PERIODIC_TASKS as DISPATCH_TASKS
from rawan.notifications.tasks import PERIODIC_TASKS as NOTIFICATION_TASKS
from rawan.orders.tasks import PERIODIC_TASKS as ORDER_TASKS
from rawan.photos.tasks import PERIODIC_TASKS as PHOTO_TASKS
from rawan.rides.tasks import PERIODIC_TASKS as RIDE_TASKS
from rawan.runtime.periodic import DEADLINE_INTERVAL, PeriodicTask, TaskQueue
from rawan.runtime.uptime import record_heartbeat

PERIODIC_TASKS = [
    PeriodicTask(record_heartbeat, DEADLINE_INTERVAL, TaskQueue.DEADLINES),
    *RIDE_TASKS,
    *ORDER_TASKS,
    *DISPATCH_TASKS,
    *ACCOUNT_TASKS,
    *ACCOUNT_DELETION_TASKS,
    *PHOTO_TASKS,
    *NOTIFICATION_TASKS,
]
