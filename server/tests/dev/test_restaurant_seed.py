from dev.seed.restaurants import seed_login_restaurant, seed_sample_restaurants
from rawan.runtime.transaction import open_transaction
from tests.support.responses import get_items
from tests.support.restaurants import request_restaurants


async def test_at_least_eight_seeded_restaurants_deliver_to_saddar(runtime, customer):
    async with open_transaction(runtime) as transaction:
        await seed_login_restaurant(transaction, None)
        await seed_sample_restaurants(transaction, None)

    cards = get_items(await request_restaurants(customer, openOnly=True))

    assert sum(card["isInRange"] for card in cards) >= 8
