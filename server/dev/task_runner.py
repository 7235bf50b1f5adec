"""Runs the periodic tasks in process, in place of Celery beat and a worker."""

from datetime import UTC, datetime

from rawan.periodic_tasks import PERIODIC_TASKS
from rawan.runtime.context import Runtime
from rawan.runtime.models import HEARTBEAT_ID, Heartbeat
from rawan.runtime.transaction import open_transaction
from rawan.runtime.uptime import save_heartbeat

DISTANT_PAST = datetime(2000, 1, 1, tzinfo=UTC)


async def extend_uptime(runtime: Runtime) -> None:
    """Record that the server ran until now, so that a clock jump is not taken for an outage."""
    async with open_transaction(runtime) as transaction:
        heartbeat = await transaction.session.get(Heartbeat, HEARTBEAT_ID)
        uptime_started_at = DISTANT_PAST if heartbeat is None else heartbeat.uptime_started_at
        await save_heartbeat(transaction, uptime_started_at)


async def run_periodic_tasks(runtime: Runtime) -> None:
    for task in PERIODIC_TASKS:
        await task.function(runtime)
