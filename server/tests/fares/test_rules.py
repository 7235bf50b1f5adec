from tests.support.responses import get_items


async def list_rules(user):
    return [tuple(rule.values()) for rule in get_items(await user.get("/fare-rules"))]


async def test_new_database_has_the_default_rules(customer):
    assert await list_rules(customer) == [("bike", 50, 20, 2, 80), ("car", 120, 45, 4, 200)]


async def test_latest_update_replaces_the_rule_of_one_vehicle_type(customer, set_flat_bike_fare):
    await set_flat_bike_fare(400)

    await set_flat_bike_fare(500)

    assert await list_rules(customer) == [("bike", 500, 0, 0, 0), ("car", 120, 45, 4, 200)]
