from uuid import uuid4

from tests.support.drivers import QISSA_KHWANI, SADDAR
from tests.support.responses import get_items, get_json

ACTION_BODIES = {"driver-cancel": {"reason": "Flat tyre"}, "rate": {"rating": 5}}


async def get_ride_option(customer, vehicle_type="bike", pickup=SADDAR, dropoff=QISSA_KHWANI):
    response = await customer.post("/rides/estimate", json={"pickup": pickup, "dropoff": dropoff})
    options = get_json(response)["options"]
    return next(option for option in options if option["vehicleType"] == vehicle_type)


async def build_booking(customer, vehicle_type="bike", pickup=SADDAR, **overrides):
    option = await get_ride_option(customer, vehicle_type, pickup)
    return {
        "clientId": str(uuid4()),
        "vehicleType": vehicle_type,
        "pickup": pickup,
        "dropoff": QISSA_KHWANI,
        "expectedFare": option["fareEstimate"],
        **overrides,
    }


async def post_booking(customer, **options):
    return await customer.post("/rides", json=await build_booking(customer, **options))


async def book_ride(customer, **options):
    return get_json(await post_booking(customer, **options))


async def get_ride(user, ride):
    return get_json(await user.get(f"/rides/{ride['id']}"))


async def get_ride_status(user, ride):
    return (await get_ride(user, ride))["status"]


async def post_ride_action(user, ride, action, body=None):
    return await user.post(f"/rides/{ride['id']}/{action}", json=body or ACTION_BODIES.get(action))


async def apply_ride_actions(user, ride, *actions):
    for action in actions:
        response = await post_ride_action(user, ride, action)
        assert response.is_success, response.text


async def list_notification_titles(user):
    return [item["title"] for item in get_items(await user.get("/notifications"))]
