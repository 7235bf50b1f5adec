from datetime import datetime, timedelta
from uuid import uuid4

from tests.support.responses import get_items, get_json
from tests.support.restaurants import SADDAR


def build_order_body(vendor, **overrides):
    """Build the body for two Chapli kababs at 300, delivered to Saddar for 100."""
    return {
        "clientId": str(uuid4()),
        "restaurantId": vendor.restaurant_id,
        "lines": [build_line(vendor.menu_item, 2)],
        "address": SADDAR,
        "expectedTotal": 700,
        **overrides,
    }


def build_line(item, qty):
    return {"itemId": item["id"], "qty": qty}


async def post_order(customer, vendor, **overrides):
    return await customer.post("/orders", json=build_order_body(vendor, **overrides))


async def place_order(customer, vendor, **overrides):
    return get_json(await post_order(customer, vendor, **overrides))


async def get_order(user, order):
    return get_json(await user.get(f"/orders/{order['id']}"))


async def post_action(user, order, action, **body):
    return await user.post(f"/orders/{order['id']}/{action}", json=body or None)


async def apply_actions(user, order, *actions):
    """Post each action in turn and return the resulting order."""
    for action in actions:
        order = get_json(await post_action(user, order, action))
    return order


async def deliver_as_vendor(vendor, order):
    actions = ("accept", "self-deliver", "ready", "pick-up", "deliver")
    return await apply_actions(vendor, order, *actions)


async def list_order_notifications(user, order):
    notifications = get_items(await user.get("/notifications"))
    return [item for item in notifications if item["targetId"] == order["id"]]


def get_minutes_until(timestamp, clock):
    return (datetime.fromisoformat(timestamp) - clock.now) / timedelta(minutes=1)
