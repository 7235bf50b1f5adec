"""The Celery configuration that the API, which only sends tasks, shares with the workers."""

from celery import Celery

from rawan.core.settings import Settings
from rawan.runtime.periodic import TaskQueue

BROKER_TIMEOUT_SECONDS = 5


def create_celery_client(settings: Settings) -> Celery:
    celery_app = Celery("rawan", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        beat_schedule={},
        # This scheduler keeps no state file that a crash could corrupt.
        beat_scheduler="celery.beat:Scheduler",
        task_default_queue=TaskQueue.DEFAULT.value,
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery_app
