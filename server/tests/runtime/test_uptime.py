from dev.task_runner import DISTANT_PAST
from rawan.runtime.transaction import open_transaction
from rawan.runtime.uptime import get_uptime_start, record_heartbeat


async def read_uptime_start(runtime):
    async with open_transaction(runtime) as transaction:
        return await get_uptime_start(transaction)


async def test_regular_heartbeat_keeps_the_uptime_start(runtime, clock):
    clock.advance_time(seconds=10)

    await record_heartbeat(runtime)

    assert await read_uptime_start(runtime) == DISTANT_PAST


async def test_heartbeat_after_a_gap_restarts_uptime(runtime, clock):
    clock.advance_time(minutes=1)

    await record_heartbeat(runtime)

    assert await read_uptime_start(runtime) == clock.now
