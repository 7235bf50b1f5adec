"""Detection of server downtime, which must not count against a driver or restaurant."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from rawan.runtime.context import Runtime
from rawan.runtime.models import HEARTBEAT_ID, Heartbeat
from rawan.runtime.transaction import Transaction, open_transaction

MAX_HEARTBEAT_AGE = timedelta(seconds=15)


async def find_recent_heartbeat(transaction: Transaction) -> Heartbeat | None:
    heartbeat = await transaction.session.get(Heartbeat, HEARTBEAT_ID)
    if heartbeat is None or transaction.now - heartbeat.recorded_at > MAX_HEARTBEAT_AGE:
        return None
    return heartbeat


async def get_uptime_start(transaction: Transaction) -> datetime:
    """Return the end of the latest outage, which is `now` while an outage lasts."""
    heartbeat = await find_recent_heartbeat(transaction)
    return transaction.now if heartbeat is None else heartbeat.uptime_started_at


async def save_heartbeat(transaction: Transaction, uptime_started_at: datetime) -> None:
    values = {"recorded_at": transaction.now, "uptime_started_at": uptime_started_at}
    await transaction.session.exec(
        insert(Heartbeat)
        .values(id=HEARTBEAT_ID, **values)
        .on_conflict_do_update(index_elements=["id"], set_=values)
    )


async def record_heartbeat(runtime: Runtime) -> None:
    async with open_transaction(runtime) as transaction:
        await save_heartbeat(transaction, await get_uptime_start(transaction))
