"""One ride over HTTPS and WSS, and its restoration from a backup."""

import asyncio
from datetime import UTC, datetime

import pytest

from tests.deployment.users import ADMIN_PHONE, CUSTOMER_PHONE, DRIVER_PHONE, sign_in_by_sms
from tests.support.drivers import SADDAR, build_location_batch, offset_position, put_availability
from tests.support.photos import upload_photo
from tests.support.responses import get_json
from tests.support.rides import apply_ride_actions, book_ride, get_ride
from tests.support.waiting import TIMEOUT_SECONDS

pytestmark = pytest.mark.deployment

CNIC = "17301-1234567-1"
RESTORE_SCRIPT = """
mv /var/lib/rawan/uploads /var/lib/rawan/uploads.previous
pg_restore --no-owner --single-transaction --dbname "$DATABASE_URL" "$BACKUP/database.dump"
psql "$DATABASE_URL" -c ANALYZE
mkdir "$UPLOAD_DIRECTORY"
tar --extract --file "$BACKUP/uploads.tar" --directory "$UPLOAD_DIRECTORY"
alembic upgrade head
"""


async def receive_event(socket, expected_name, expected_status):
    while True:
        name, payload = await socket.receive(TIMEOUT_SECONDS)
        if name == expected_name and payload["status"] == expected_status:
            return payload


@pytest.fixture(scope="module")
async def admin(server, sms_server):
    async with sign_in_by_sms(server, sms_server, ADMIN_PHONE) as client:
        yield client


@pytest.fixture(scope="module")
async def driver(server, sms_server, admin):
    async with sign_in_by_sms(server, sms_server, DRIVER_PHONE) as client:
        application = {
            "vehicleType": "bike",
            "vehicleModel": "Honda CD 70",
            "vehicleColor": "Red",
            "plate": "BC 4821",
            "cnic": CNIC,
            "licencePhotoId": (await upload_photo(client, "licence"))["id"],
        }
        get_json(await client.put("/drivers/me/application", json=application))
        get_json(await admin.post(f"/admin/drivers/{client.id}/approve"))
        get_json(await put_availability(client, online=True))
        yield client


@pytest.fixture(scope="module")
async def completed_ride(server, customer, driver):
    """The last `ride:update` that the customer's socket receives."""
    async with (
        server.connect_socket(customer.token) as customer_socket,
        server.connect_socket(driver.token) as driver_socket,
    ):
        now = datetime.now(UTC)
        batch = build_location_batch([(offset_position(SADDAR, north_km=0.5), now)], now)
        assert await driver_socket.call("driver:location", batch) is None
        ride = await book_ride(customer)
        await receive_event(driver_socket, "ride:offer", "open")
        await apply_ride_actions(driver, ride, "accept", "arrive", "start", "complete")
        return await receive_event(customer_socket, "ride:update", "completed")


@pytest.fixture(scope="module")
async def restored_backup(server, installation, completed_ride, empty_database_url):
    backup_directory = installation.run_script("/opt/rawan/deploy/backup.sh /var/backups/rawan")
    await asyncio.to_thread(server.stop_services)
    installation.environment |= {"DATABASE_URL": empty_database_url, "BACKUP": backup_directory}
    installation.run_script(RESTORE_SCRIPT)
    await server.start_services()


def test_ride_completes_at_the_estimated_fare(completed_ride):
    assert completed_ride["finalFare"] == completed_ride["fareEstimate"]


async def test_logs_omit_credentials_and_identity(
    completed_ride, installation, customer, sms_server
):
    code = await sms_server.wait_for_code(CUSTOMER_PHONE)
    token_signature = customer.token.rpartition(".")[2]
    values = [code, token_signature, CUSTOMER_PHONE.removeprefix("+92"), CNIC]

    logs = installation.read_logs()

    assert [value for value in values if value in logs] == []


async def test_ride_opens_after_a_restore(restored_backup, customer, completed_ride):
    assert await get_ride(customer, completed_ride) == completed_ride


async def test_cnic_decrypts_after_a_restore(restored_backup, admin, driver):
    assert get_json(await admin.get(f"/admin/drivers/{driver.id}"))["cnic"] == CNIC


async def test_licence_photo_opens_after_a_restore(restored_backup, admin, driver):
    application = get_json(await admin.get(f"/admin/drivers/{driver.id}"))

    response = await admin.get(application["licencePhoto"]["url"])

    assert response.headers["content-type"] == "image/webp"
