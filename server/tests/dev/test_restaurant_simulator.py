from dev.simulator.restaurants import advance_orders
from tests.support.orders import get_order


async def simulate_minutes(vendor, clock, minute_count):
    for _ in range(minute_count):
        clock.advance_time(minutes=1)
        await advance_orders(vendor, clock.now)


async def test_simulated_vendor_delivers_if_no_courier_accepts(vendor, order, clock):
    await simulate_minutes(vendor, clock, 7)

    assert (await get_order(vendor, order))["status"] == "delivered"


async def test_simulated_vendor_leaves_a_ready_order_to_its_courier(vendor, assigned_order, clock):
    await simulate_minutes(vendor, clock, 3)

    assert (await get_order(vendor, assigned_order))["version"] == assigned_order["version"]
