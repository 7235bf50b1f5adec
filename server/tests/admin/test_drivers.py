import pytest
from sqlmodel import select

from rawan.admin.models import AuditEntry
from tests.support.database import select_rows
from tests.support.drivers import (
    get_assignment,
    get_driver_profile,
    post_decision,
    put_availability,
)
from tests.support.responses import get_error_code, get_items, get_json
from tests.support.rides import get_ride_status, list_notification_titles


@pytest.mark.usefixtures("driver")
async def test_list_is_filtered_by_status(admin, applicant):
    items = get_items(await admin.get("/admin/drivers", params={"status": "pending"}))

    assert [item["name"] for item in items] == [applicant.name]


async def test_admin_sees_the_cnic(admin, applicant):
    assert get_json(await admin.get(f"/admin/drivers/{applicant.id}"))["cnic"] == "17301-1234567-1"


async def test_admin_can_download_the_licence_photo(admin, applicant):
    detail = get_json(await admin.get(f"/admin/drivers/{applicant.id}"))

    assert (await admin.get(detail["licencePhoto"]["url"])).is_success


async def test_applicant_cannot_approve_their_own_application(applicant):
    assert get_error_code(await post_decision(applicant, applicant, "approve")) == "forbidden"


async def test_user_without_an_application_cannot_be_approved(admin, customer):
    assert get_error_code(await post_decision(admin, customer, "approve")) == "not_found"


async def test_approval_grants_the_driver_role(admin, applicant):
    await post_decision(admin, applicant, "approve")

    assert "driver" in get_json(await applicant.get("/users/me"))["roles"]


async def test_decision_notifies_the_applicant(admin, applicant):
    await post_decision(admin, applicant, "approve")

    assert await list_notification_titles(applicant) == ["You are approved to drive"]


async def test_applicant_sees_the_reason_of_a_rejection(admin, applicant):
    await post_decision(admin, applicant, "reject", reason="The photo is blurred")

    assert (await get_driver_profile(applicant))["statusReason"] == "The photo is blurred"


async def test_rejection_needs_a_reason(admin, applicant):
    response = await post_decision(admin, applicant, "reject", reason=" ")

    assert get_error_code(response) == "validation_failed"


async def test_approved_driver_cannot_be_rejected(admin, driver):
    assert get_error_code(await post_decision(admin, driver, "reject")) == "invalid_transition"


async def test_decision_is_audited(admin, driver, runtime):
    await post_decision(admin, driver, "suspend", reason="Unsafe driving")

    columns = select(AuditEntry.admin_id, AuditEntry.action, AuditEntry.affected_user_id)
    entries = await select_rows(runtime, columns)
    assert entries == [(admin.id, "suspend_driver", driver.id)]


async def test_suspension_sets_the_driver_offline_without_an_offer(admin, driver, create_ride):
    await create_ride()

    await post_decision(admin, driver, "suspend")

    assert await get_assignment(driver) == {"online": False, "offer": None, "job": None}


@pytest.mark.parametrize(
    ("status", "expected"), [("accepted", "requested"), ("in_progress", "in_progress")]
)
async def test_suspension_reassigns_a_ride_only_before_pickup(
    admin, customer, driver, create_ride, run_tasks_after, status, expected
):
    ride = await create_ride(status)

    await post_decision(admin, driver, "suspend")
    await run_tasks_after(seconds=1)

    assert await get_ride_status(customer, ride) == expected


async def test_suspended_driver_cannot_go_online(admin, driver):
    await post_decision(admin, driver, "suspend")

    assert get_error_code(await put_availability(driver, online=True)) == "driver_suspended"


async def test_approval_reinstates_a_suspended_driver(admin, driver):
    await post_decision(admin, driver, "suspend")

    await post_decision(admin, driver, "approve")

    assert get_json(await put_availability(driver, online=True))["online"]
