"""A simulated driver's loop. Its state is on the server, so a new connection resumes the job."""

import asyncio
from contextlib import suppress

from dev.simulator.connection import Connection, maintain_connection
from dev.simulator.driver_client import DriverClient
from dev.simulator.fleet import FleetDriver
from dev.simulator.jobs import accept_offer, advance_job
from rawan.dispatch.schemas import DriverAssignmentPublic

IDLE_SAMPLE_INTERVAL_SECONDS = 30


async def simulate_driver(api_url: str, driver: FleetDriver) -> None:
    async def process_assignments(connection: Connection) -> None:
        client = DriverClient(connection)
        while True:
            await process_assignment(client, driver)

    await maintain_connection(api_url, driver.phone, process_assignments)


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
