from dev.seed.back_office import seed_waiting_work
from rawan.runtime.transaction import open_transaction
from tests.support.admin import get_overview


async def test_every_queue_has_waiting_work(runtime, admin, create_listing):
    await create_listing(category="phones")
    async with open_transaction(runtime) as transaction:
        await seed_waiting_work(transaction, None)

    overview = await get_overview(admin)

    queue_names = ("driverApplications", "restaurantApplications", "reports")
    assert all(
        [overview["deletionRequestCount"], *(overview[name]["count"] for name in queue_names)]
    )
