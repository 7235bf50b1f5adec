import pytest

from dev.simulator import jobs
from dev.simulator.connection import open_connection
from dev.simulator.driver_client import DriverClient
from dev.simulator.drivers import process_assignment
from dev.simulator.fleet import FLEET
from rawan.geo.distance import calculate_distance_km
from rawan.geo.schemas import Coordinates
from tests.support.drivers import SADDAR
from tests.support.rides import get_ride


@pytest.fixture
async def driver_client(server_url, driver, monkeypatch):
    monkeypatch.setattr(jobs, "STEP_SECONDS", 0)
    async with open_connection(server_url, driver.token) as connection:
        yield DriverClient(connection)


@pytest.mark.parametrize(
    ("status", "step_count"), [("requested", 3), ("accepted", 3), ("in_progress", 1)]
)
async def test_simulated_driver_completes_a_ride_at_the_estimate(
    customer, driver_client, create_ride, status, step_count
):
    ride = await create_ride(status)

    for _ in range(step_count):
        await process_assignment(driver_client, FLEET[0])

    assert (await get_ride(customer, ride))["finalFare"] == ride["fareEstimate"]


def test_fleet_waits_over_400_m_from_the_dev_position():
    dev_position = Coordinates(**SADDAR)

    assert min(calculate_distance_km(dev_position, driver.idle_position) for driver in FLEET) > 0.4
