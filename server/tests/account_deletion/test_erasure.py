import pytest
from sqlmodel import select

from rawan.drivers.models import DriverProfile
from rawan.orders.models import Order
from rawan.photos.models import Photo
from rawan.rides.models import Ride
from tests.support import personal_data
from tests.support.admin import delete_account
from tests.support.chat import list_message_texts
from tests.support.database import select_rows
from tests.support.drivers import put_availability
from tests.support.personal_data import DRIVER_POSITION, HOME, MARKER, RESTAURANT_PHONE, SHOP
from tests.support.responses import get_error_code, get_items, get_json


@pytest.fixture
async def user(create_user, admin, customer, driver, vendor, clock, set_driver_location):
    """A customer, vendor, seller and driver, with ended jobs in each role."""
    user = await create_user()
    await personal_data.add_account_data(user, customer)
    await personal_data.add_customer_data(user, driver, vendor, clock.now)
    await personal_data.add_vendor_data(user, admin, customer, driver)
    user.thread_id = await personal_data.add_seller_data(user, customer)
    await set_driver_location(driver)
    await put_availability(driver, online=False)
    await personal_data.add_driver_data(user, admin, customer, vendor, clock.now)
    return user


@pytest.fixture
async def deleted_user(user, admin):
    await delete_account(admin, user)
    return user


async def find_tables_with_user_data(runtime, user):
    latitudes = [str(position["lat"]) for position in (HOME, SHOP, DRIVER_POSITION)]
    values = [MARKER, user.phone, RESTAURANT_PHONE, *latitudes]
    texts_by_table = await personal_data.dump_tables(runtime)
    return {name for name, text in texts_by_table.items() if any(value in text for value in values)}


async def test_scan_finds_the_data_before_deletion(runtime, user):
    assert await find_tables_with_user_data(runtime, user) == {
        *("users", "sign_in_codes", "push_tokens", "saved_places", "notifications"),
        *("driver_profiles", "driver_locations", "offers", "earnings", "rides", "ride_samples"),
        *("restaurants", "menu_items", "orders"),
        *("listings", "messages", "reports", "audit_entries"),
    }


async def test_no_table_holds_the_data_after_deletion(runtime, deleted_user):
    assert await find_tables_with_user_data(runtime, deleted_user) == set()


async def test_encrypted_cnic_is_deleted(runtime, deleted_user):
    statement = select(DriverProfile).where(DriverProfile.user_id == deleted_user.id)

    assert await select_rows(runtime, statement) == []


async def test_routes_from_or_to_the_addresses_are_erased(runtime, deleted_user):
    user_id = deleted_user.id
    is_own_order = (Order.customer_id == user_id) | (Order.vendor_id == user_id)

    rides = await select_rows(runtime, select(Ride).where(Ride.customer_id == user_id))
    trips = await select_rows(runtime, select(Order.trip).where(is_own_order))

    assert {route.polyline for route in [*rides, *trips]} == {""}


async def test_only_the_files_of_other_users_remain(runtime, deleted_user):
    photo_ids = await select_rows(
        runtime, select(Photo.id).where(Photo.owner_id != deleted_user.id)
    )

    paths = [path for path in runtime.settings.upload_directory.rglob("*") if path.is_file()]

    assert {path.name.split("-")[0] for path in paths} == {photo_id.hex for photo_id in photo_ids}


@pytest.mark.usefixtures("deleted_user")
async def test_receipts_of_a_customer_still_open(customer):
    jobs = get_items(await customer.get("/activity"))

    responses = [await customer.get(f"/{job['type']}s/{job['id']}") for job in jobs]

    assert [response.status_code for response in responses] == [200] * 5


@pytest.mark.usefixtures("deleted_user")
async def test_receipts_of_a_driver_still_open(driver):
    paths = {"ride": "/rides", "delivery": "/orders"}
    earnings = get_items(await driver.get("/drivers/me/earnings"))

    responses = [await driver.get(f"{paths[item['jobType']]}/{item['jobId']}") for item in earnings]

    assert [response.status_code for response in responses] == [200] * 3


async def test_thread_keeps_only_the_messages_of_the_other_member(deleted_user, customer):
    assert await list_message_texts(customer, deleted_user.thread_id) == ["Salaam"]


@pytest.mark.usefixtures("deleted_user")
async def test_thread_has_no_preview_or_unread_count(customer):
    (thread,) = get_items(await customer.get("/threads"))

    assert (thread["lastMessage"], thread["unreadCount"]) == (None, 0)


async def test_session_is_revoked(admin, customer):
    await delete_account(admin, customer)

    assert get_error_code(await customer.get("/users/me")) == "unauthorized"


async def test_number_registers_as_new(admin, customer, anonymous, sms_gateway):
    await delete_account(admin, customer)
    await anonymous.post("/auth/code", json={"phone": customer.phone})
    body = {"phone": customer.phone, "code": sms_gateway.find_last_code(customer.phone)}

    assert get_json(await anonymous.post("/auth/verify", json=body))["isNew"]
