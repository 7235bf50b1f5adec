"""The Celery application that workers and beat run."""

import asyncio
from collections.abc import Callable
from datetime import timedelta
from functools import cache

from celery import Celery

from rawan.core.settings import Settings
from rawan.operations.broker import create_celery_client
from rawan.periodic_tasks import PERIODIC_TASKS
from rawan.runtime.context import Runtime, create_runtime
from rawan.runtime.gateways import Gateways
from rawan.runtime.periodic import PeriodicTask

MIN_MESSAGE_LIFETIME = timedelta(seconds=3)


def create_celery_app(settings: Settings, gateways: Gateways) -> Celery:
    celery_app = create_celery_client(settings)

    # Created on first use, after the fork. An engine works only on the loop that first used it.
    @cache
    def get_process_state() -> tuple[asyncio.Runner, Runtime]:
        return asyncio.Runner(), create_runtime(settings, gateways)

    for task in PERIODIC_TASKS:
        _schedule_task(celery_app, task, get_process_state)
    return celery_app


def _schedule_task(
    celery_app: Celery,
    task: PeriodicTask,
    get_process_state: Callable[[], tuple[asyncio.Runner, Runtime]],
) -> None:
    @celery_app.task(name=task.name, shared=False)
    def run_task() -> None:
        runner, runtime = get_process_state()
        runner.run(task.function(runtime))

    celery_app.conf.beat_schedule[task.name] = {
        "task": task.name,
        "schedule": task.interval,
        # Each run handles everything that is due, so messages from an outage can be dropped.
        "options": {
            "queue": task.queue.value,
            "expires": max(task.interval, MIN_MESSAGE_LIFETIME).total_seconds(),
        },
    }
