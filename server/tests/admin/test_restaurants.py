import pytest
from sqlmodel import select

from rawan.admin.models import AuditEntry
from rawan.runtime.transaction import open_transaction
from tests.support.orders import apply_actions, get_order, post_order
from tests.support.responses import get_error_code, get_items, get_json
from tests.support.restaurants import (
    get_own_restaurant,
    list_restaurant_names,
    post_application,
    put_open_state,
)

PATH = "/admin/restaurants"


@pytest.fixture
async def applicant(other_user):
    other_user.restaurant_id = get_json(await post_application(other_user))["id"]
    return other_user


async def post_decision(admin, owner, decision):
    return await admin.post(f"{PATH}/{owner.restaurant_id}/{decision}", json={"reason": "Hygiene"})


async def test_list_defaults_to_pending_applications(admin, applicant, vendor):
    assert [item["ownerName"] for item in get_items(await admin.get(PATH))] == [applicant.name]


async def test_detail_includes_the_menu(admin, vendor):
    detail = get_json(await admin.get(f"{PATH}/{vendor.restaurant_id}"))

    assert detail["menuItems"] == [vendor.menu_item]


async def test_applicant_cannot_approve_themselves(applicant):
    assert get_error_code(await post_decision(applicant, applicant, "approve")) == "forbidden"


async def test_approval_grants_the_vendor_role(admin, applicant):
    await post_decision(admin, applicant, "approve")

    assert "vendor" in get_json(await applicant.get("/users/me"))["roles"]


async def test_rejection_notifies_the_applicant_with_the_reason(admin, applicant):
    await post_decision(admin, applicant, "reject")

    (notification,) = get_items(await applicant.get("/notifications"))

    assert notification["body"] == "You can apply again. Reason: Hygiene"


async def test_decision_is_recorded(admin, applicant, runtime):
    await post_decision(admin, applicant, "reject")

    async with open_transaction(runtime) as transaction:
        entry = (await transaction.session.exec(select(AuditEntry))).one()

    assert (entry.action, entry.detail) == ("reject_restaurant", "Hygiene")


async def test_rejected_applicant_can_reapply(admin, applicant):
    await post_decision(admin, applicant, "reject")

    await post_application(applicant)

    restaurant = await get_own_restaurant(applicant)
    assert (restaurant["status"], restaurant["statusReason"]) == ("pending", None)


async def test_approved_restaurant_cannot_be_rejected(admin, vendor):
    assert get_error_code(await post_decision(admin, vendor, "reject")) == "invalid_transition"


async def test_suspended_restaurant_is_not_listed(admin, customer, vendor):
    await post_decision(admin, vendor, "suspend")

    assert await list_restaurant_names(customer) == []


async def test_suspended_restaurant_takes_no_order(admin, customer, vendor):
    await post_decision(admin, vendor, "suspend")

    assert get_error_code(await post_order(customer, vendor)) == "restaurant_closed"


async def test_suspended_vendor_cannot_reapply(admin, vendor):
    await post_decision(admin, vendor, "suspend")

    assert get_error_code(await post_application(vendor)) == "restaurant_exists"


async def test_suspension_cancels_an_order_before_pickup(admin, customer, vendor, assigned_order):
    await post_decision(admin, vendor, "suspend")

    assert (await get_order(customer, assigned_order))["endCause"] == "restaurant_suspended"


async def test_suspension_lets_the_courier_finish(admin, vendor, driver, picked_up_order):
    await post_decision(admin, vendor, "suspend")

    assert (await apply_actions(driver, picked_up_order, "deliver"))["status"] == "delivered"


async def test_approval_reinstates_a_suspended_restaurant(admin, vendor):
    await post_decision(admin, vendor, "suspend")

    await post_decision(admin, vendor, "approve")

    assert (await put_open_state(vendor, True)).is_success
