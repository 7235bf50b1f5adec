from dev.seed.back_office import seed_admin_queues
from rawan.runtime.transaction import open_transaction
from tests.support.admin import get_overview


async def test_every_queue_has_a_pending_entry(runtime, admin, create_listing):
    await create_listing(category="phones")
    async with open_transaction(runtime) as transaction:
        await seed_admin_queues(transaction, None)

    overview = await get_overview(admin)

    queue_names = ("driverApplications", "restaurantApplications", "reports")
    assert all(
        [overview["deletionRequestCount"], *(overview[name]["count"] for name in queue_names)]
    )
