"""Test logins and sample data for an empty dev database."""

from pathlib import Path

import structlog
from sqlmodel import select

from dev.gateways import FakePushGateway, InMemorySmsGateway
from dev.seed.accounts import seed_logins
from dev.seed.back_office import seed_admin_queues
from dev.seed.drivers import seed_fleet_drivers, seed_login_drivers, seed_sample_rides
from dev.seed.listings import seed_sample_listings
from dev.seed.restaurants import seed_login_restaurant, seed_sample_restaurants
from dev.settings import DevSettings
from rawan.accounts.models import User
from rawan.geo.errors import OutsideServiceAreaError, RouteNotFoundError
from rawan.runtime.context import create_runtime
from rawan.runtime.gateways import Gateways
from rawan.runtime.transaction import Transaction, open_transaction

logger = structlog.get_logger()


async def seed_database(
    settings: DevSettings, *, sample_data: bool = True, photo_directory: Path | None = None
) -> None:
    """Seed in one transaction, unless the database already has a user."""
    runtime = create_runtime(settings, Gateways(InMemorySmsGateway(), FakePushGateway()))
    try:
        async with open_transaction(runtime) as transaction:
            if await transaction.session.scalar(select(User.id).limit(1)) is not None:
                return
            await seed_logins(transaction)
            await seed_login_drivers(transaction)
            if sample_data:
                await seed_fleet_drivers(transaction)
            await _seed_peshawar_data(transaction, sample_data, photo_directory)
    finally:
        await runtime.engine.dispose()


async def _seed_peshawar_data(
    transaction: Transaction, sample_data: bool, photo_directory: Path | None
) -> None:
    """Seed the rows that have a position, unless REGION_DIRECTORY does not cover them all."""
    try:
        async with transaction.session.begin_nested():
            await seed_login_restaurant(transaction, photo_directory)
            if sample_data:
                await seed_sample_rides(transaction)
                await seed_sample_restaurants(transaction, photo_directory)
                await seed_sample_listings(transaction, photo_directory)
                await seed_admin_queues(transaction, photo_directory)
    except (OutsideServiceAreaError, RouteNotFoundError):
        logger.warning("sample_data_outside_region", region=transaction.runtime.region.name)
