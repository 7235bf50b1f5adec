"""Simulated drivers and restaurants, so that one person can try a whole ride or order."""

import asyncio
from contextlib import suppress

from dev.settings import DevSettings
from dev.simulator.drivers import simulate_driver
from dev.simulator.fleet import FLEET
from dev.simulator.restaurants import simulate_restaurants


async def run_simulation(api_url: str) -> None:
    drivers = [simulate_driver(api_url, fleet_driver) for fleet_driver in FLEET]
    await asyncio.gather(simulate_restaurants(api_url), *drivers)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(run_simulation(DevSettings().api_url))
