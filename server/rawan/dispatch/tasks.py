from datetime import timedelta

from sqlmodel import col, delete, exists

from rawan.dispatch.models import IS_OFFER_ACTIVE, Offer
from rawan.drivers.models import DriverLocation
from rawan.runtime.context import Runtime
from rawan.runtime.periodic import RETENTION_INTERVAL, PeriodicTask
from rawan.runtime.transaction import open_transaction

LOCATION_DATA_LIFETIME = timedelta(days=1)


async def delete_old_offers_and_locations(runtime: Runtime) -> None:
    async with open_transaction(runtime) as transaction:
        cutoff = transaction.now - LOCATION_DATA_LIFETIME
        await transaction.session.exec(delete(Offer).where(col(Offer.closed_at) <= cutoff))
        await transaction.session.exec(
            delete(DriverLocation).where(
                col(DriverLocation.sampled_at) <= cutoff,
                ~exists().where(col(Offer.driver_id) == DriverLocation.driver_id, IS_OFFER_ACTIVE),
            )
        )


PERIODIC_TASKS = [PeriodicTask(delete_old_offers_and_locations, RETENTION_INTERVAL)]
