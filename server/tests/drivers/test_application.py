import asyncio

from rawan.drivers.models import DriverProfile
from rawan.runtime.transaction import open_transaction
from tests.support.drivers import (
    get_driver_profile,
    post_decision,
    put_application,
    put_availability,
)
from tests.support.photos import upload_photo
from tests.support.responses import get_error_code, get_json


async def test_user_has_no_profile_before_applying(customer):
    assert await get_driver_profile(customer) is None


async def test_concurrent_applications_leave_a_pending_profile(customer):
    responses = await asyncio.gather(put_application(customer), put_application(customer))

    assert [get_json(response)["status"] for response in responses] == ["pending", "pending"]


async def test_pending_application_cannot_be_changed(applicant):
    response = await put_application(applicant, plate="ZZ 9999")

    assert get_error_code(response) == "application_pending"


async def test_cnic_is_not_returned_to_the_applicant(applicant):
    assert "1234567" not in (await applicant.get("/drivers/me")).text


async def test_cnic_is_encrypted_at_rest(applicant, runtime):
    async with open_transaction(runtime) as transaction:
        profile = await transaction.session.get_one(DriverProfile, applicant.id)

    assert "1234567" not in repr(profile)


async def test_licence_photo_must_be_the_applicants_upload(customer, other_user):
    photo = await upload_photo(other_user, "licence")

    response = await put_application(customer, licencePhotoId=photo["id"])

    assert get_error_code(response) == "photo_not_found"


async def test_pending_driver_cannot_go_online(applicant):
    assert get_error_code(await put_availability(applicant, online=True)) == "driver_not_approved"


async def test_rejected_driver_can_reapply(admin, applicant):
    await post_decision(admin, applicant, "reject")

    profile = get_json(await put_application(applicant))

    assert (profile["status"], profile["statusReason"]) == ("pending", None)


async def test_changing_the_vehicle_needs_a_new_approval(create_driver):
    driver = await create_driver(online=False)

    profile = get_json(await put_application(driver, vehicleType="car"))

    assert (profile["vehicleType"], profile["status"]) == ("car", "pending")


async def test_online_driver_cannot_change_the_vehicle(driver):
    assert get_error_code(await put_application(driver)) == "driver_online"


async def test_suspended_driver_cannot_reapply(admin, driver):
    await post_decision(admin, driver, "suspend")

    assert get_error_code(await put_application(driver)) == "driver_suspended"
