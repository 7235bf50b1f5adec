from tests.support.admin import list_audit_details
from tests.support.responses import get_items
from tests.support.rides import get_ride_option

RULE_PATH = "/admin/fare-rules/bike"
FLAT_RATES = {"baseFare": "Rs 500", "perKm": 0, "perMin": 0, "minimumFare": 0}


async def test_examples_are_priced_with_the_given_rates(admin):
    rates = {"baseFare": 50, "perKm": 20, "perMin": 2, "minimumFare": 100}

    examples = get_items(await admin.post(f"{RULE_PATH}/examples", json=rates))

    assert [example["total"] for example in examples] == [100, 130, 300]


async def test_examples_do_not_save_the_rates(admin):
    await admin.post(f"{RULE_PATH}/examples", json=FLAT_RATES)

    assert get_items(await admin.get("/fare-rules"))[0]["baseFare"] == 50


async def test_saved_rule_prices_the_next_estimate(admin, customer):
    await admin.put(RULE_PATH, json=FLAT_RATES)

    assert (await get_ride_option(customer))["fareEstimate"] == 500


async def test_minimum_fare_must_be_a_multiple_of_ten(admin):
    response = await admin.put(RULE_PATH, json={**FLAT_RATES, "minimumFare": 85})

    assert list(response.json()["fieldErrors"]) == ["minimumFare"]


async def test_audit_entry_holds_the_previous_and_new_rates(admin):
    await admin.put(RULE_PATH, json=FLAT_RATES)

    assert await list_audit_details(admin, "update_fare_rule") == [
        "Bike. Before: base fare 50, per km 20, per minute 2, minimum 80. "
        "Now: base fare 500, per km 0, per minute 0, minimum 0."
    ]
