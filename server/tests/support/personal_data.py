"""A user with every role, each of whose values a scan of the database can recognize."""

from uuid import uuid4

from sqlalchemy import Text, cast, select

from rawan.tables import metadata
from tests.support.admin import create_report
from tests.support.chat import send_message
from tests.support.drivers import (
    SADDAR,
    post_decision,
    post_locations,
    put_application,
    put_availability,
)
from tests.support.listings import post_listing
from tests.support.orders import apply_actions, place_order, post_action
from tests.support.photos import upload_photo
from tests.support.responses import get_json
from tests.support.restaurants import add_menu_item, post_application, put_open_state
from tests.support.rides import apply_ride_actions, book_ride, get_ride_option, post_ride_action

# Every text that the user writes, or that is written about the user, contains the marker.
MARKER = "zqx"
HOME = {"label": "Zqx House", "lat": 33.99873, "lng": 71.54419, "note": "Zqx gate"}
SHOP = {"label": "Zqx Shop", "lat": 34.00467, "lng": 71.56553, "note": "Zqx sign"}
DRIVER_POSITION = {"lat": 33.99861, "lng": 71.54407}
RESTAURANT_PHONE = "+923337654321"
REASON = "Zqx reason"


async def dump_tables(runtime):
    """Return the lowercase text of all rows, by table name."""
    async with runtime.engine.connect() as connection:
        return {
            name: "\n".join(
                await connection.scalars(select(cast(table.table_valued(), Text)))
            ).lower()
            for name, table in metadata.tables.items()
        }


async def upload_photo_id(user, purpose):
    return (await upload_photo(user, purpose))["id"]


async def add_account_data(user, other_user):
    profile = {"name": "Zqx Khan", "photoId": await upload_photo_id(user, "profile")}
    get_json(await user.patch("/users/me", json=profile))
    saved_place = {"clientId": str(uuid4()), "kind": "other", "name": "Zqx", "place": HOME}
    get_json(await user.post("/users/me/saved-places", json=saved_place))
    get_json(await user.post("/auth/code", json={"phone": user.phone}))
    (await user.put("/notifications/push-token", json={"token": "zqx"})).raise_for_status()
    await create_report(user, "user", other_user.id, "Written by Zqx")
    await create_report(other_user, "user", user.id, "Written about Zqx")


async def add_customer_data(user, driver, vendor, now):
    fare = (await get_ride_option(user, pickup=HOME, dropoff=SHOP))["fareEstimate"]
    ride = await book_ride(user, pickup=HOME, dropoff=SHOP, expectedFare=fare)
    await _drive_ride(driver, ride, HOME, now)
    order = await place_order(user, vendor, address=HOME, note="Zqx note")
    await _deliver_order(order, vendor, driver)


async def add_vendor_data(user, admin, customer, driver):
    response = await post_application(user, name="Zqx Grill", phone=RESTAURANT_PHONE, location=SHOP)
    user.restaurant_id = get_json(response)["id"]
    get_json(await admin.post(f"/admin/restaurants/{user.restaurant_id}/approve"))
    get_json(await put_open_state(user, True))
    photo_id = await upload_photo_id(user, "menu_item")
    user.menu_item = await add_menu_item(user, description="Zqx recipe", photoId=photo_id)
    await _deliver_order(await place_order(customer, user), user, driver)
    get_json(await post_action(user, await place_order(customer, user), "reject", reason=REASON))


async def add_driver_data(user, admin, customer, vendor, now):
    for decision in ("reject", "approve"):
        get_json(await put_application(user, plate="ZQX 9071", vehicleModel="Zqx 70"))
        get_json(await post_decision(admin, user, decision, REASON))
    get_json(await put_availability(user, online=True))
    await post_locations(user, [(DRIVER_POSITION, now)], now)
    await _drive_ride(user, await book_ride(customer, pickup=SADDAR), DRIVER_POSITION, now)
    await _deliver_order(await place_order(customer, vendor), vendor, user)

    cancelled_ride = await book_ride(customer)
    await apply_ride_actions(user, cancelled_ride, "accept")
    path = f"/admin/rides/{cancelled_ride['id']}/cancel"
    get_json(await admin.post(path, json={"reason": REASON}))

    released_ride = await book_ride(customer)
    await apply_ride_actions(user, released_ride, "accept", "arrive")
    await post_ride_action(user, released_ride, "driver-cancel", {"reason": REASON})


async def add_seller_data(user, customer):
    """Return the id of a thread in which each member has sent one message."""
    response = await post_listing(user, title="Zqx sofa", description="Zqx text", location=HOME)
    subject = {"type": "listing", "id": get_json(response)["id"]}
    thread_id = (await send_message(customer, subject=subject))["threadId"]
    photo_id = await upload_photo_id(user, "chat")
    await send_message(user, threadId=thread_id, text="Zqx message", photoId=photo_id)
    return thread_id


async def _drive_ride(driver, ride, position, now):
    await apply_ride_actions(driver, ride, "accept", "arrive", "start")
    (await post_locations(driver, [(position, now)], now)).raise_for_status()
    await apply_ride_actions(driver, ride, "complete")


async def _deliver_order(order, vendor, courier):
    await apply_actions(vendor, order, "accept", "ready")
    await apply_actions(courier, order, "accept-delivery", "pick-up", "deliver")
