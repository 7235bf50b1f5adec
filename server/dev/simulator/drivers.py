"""A simulated driver's loop. Its state is on the server, so a new connection resumes the job."""

import asyncio
from contextlib import suppress

import httpx
import structlog
from socketio.exceptions import SocketIOError

from dev.simulator.driver_client import DriverClient, connect_driver, create_session
from dev.simulator.fleet import FleetDriver
from dev.simulator.jobs import accept_offer, advance_job
from rawan.dispatch.schemas import DriverAssignmentPublic

RECONNECT_DELAY_SECONDS = 2
IDLE_SAMPLE_INTERVAL_SECONDS = 30

logger = structlog.get_logger()


async def simulate_driver(api_url: str, driver: FleetDriver) -> None:
    while True:
        # The API is unreachable while it starts or reloads.
        with suppress(httpx.TransportError, SocketIOError):
            try:
                token = await create_session(api_url, driver)
                async with connect_driver(api_url, token) as client:
                    while True:
                        await process_assignment(client, driver)
            except httpx.HTTPStatusError as error:
                # A customer can cancel between any two of the driver's requests.
                logger.info("request_failed", driver=driver.name, response=error.response.text)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def process_assignment(client: DriverClient, driver: FleetDriver) -> None:
    client.state_changed.clear()
    assignment = await client.get_resource("/drivers/me/assignment", DriverAssignmentPublic)
    if assignment.job is not None:
        await advance_job(client, assignment.job)
    elif assignment.offer is not None:
        await accept_offer(client, assignment.offer)
    elif not assignment.online:
        await client.set_online()
    else:
        await client.send_location(driver.idle_position)
        with suppress(TimeoutError):
            await asyncio.wait_for(client.state_changed.wait(), IDLE_SAMPLE_INTERVAL_SECONDS)
