import asyncio

POLL_INTERVAL_SECONDS = 0.01
TIMEOUT_SECONDS = 15


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
