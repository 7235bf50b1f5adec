from unittest.mock import AsyncMock, patch

import pytest

from rawan.notifications.models import NotificationTarget
from rawan.notifications.service import notify_user
from rawan.runtime.transaction import open_transaction
from tests.support.responses import get_error_code, get_items, get_json

TEMPLATE = "account_reinstated"


@pytest.fixture
def send_notification(runtime):
    async def _send_notification(user, target=NotificationTarget.SETTINGS):
        async with open_transaction(runtime) as transaction:
            await notify_user(transaction, user.id, TEMPLATE, target=target)

    return _send_notification


async def test_notification_reaches_the_socket(customer, connect_socket, send_notification):
    socket = await connect_socket(customer.token)

    await send_notification(customer)

    assert (await socket.wait_for_event("notification:new"))["title"] == "Welcome back"


async def test_rolled_back_transaction_emits_nothing(runtime, customer, socket_events):
    with pytest.raises(RuntimeError):
        async with open_transaction(runtime) as transaction:
            await notify_user(transaction, customer.id, TEMPLATE, target=NotificationTarget.RIDE)
            raise RuntimeError

    assert socket_events.events == []


async def test_push_is_sent_once_in_the_recipients_language(
    create_user, send_notification, push_gateway, run_tasks_after
):
    user = await create_user(locale="ur")
    await send_notification(user)

    await run_tasks_after(seconds=1)
    await run_tasks_after(seconds=1)

    assert [push.title for push in push_gateway.list_pushes(user.id)] == ["دوبارہ خوش آمدید"]


async def test_failed_push_is_retried(customer, send_notification, push_gateway, run_tasks_after):
    await send_notification(customer)
    with patch.object(push_gateway, "send", AsyncMock(side_effect=ConnectionError)):
        await run_tasks_after(seconds=1)

    await run_tasks_after(seconds=30)

    assert len(push_gateway.pushes) == 1


@pytest.mark.parametrize(
    ("target", "age_seconds"),
    [(NotificationTarget.DRIVER_OFFER, 21), (NotificationTarget.RIDE, 3601)],
)
async def test_expired_push_is_not_sent(
    customer, send_notification, push_gateway, run_tasks_after_outage, target, age_seconds
):
    await send_notification(customer, target)

    await run_tasks_after_outage(seconds=age_seconds)

    assert push_gateway.pushes == []


async def test_user_who_disabled_notifications_gets_no_push(
    customer, send_notification, push_gateway, run_tasks_after
):
    await customer.patch("/users/me", json={"notificationsEnabled": False})
    await send_notification(customer)

    await run_tasks_after(seconds=1)

    assert push_gateway.pushes == []


async def test_marking_read_leaves_only_later_notifications_unread(customer, send_notification):
    await send_notification(customer)

    await customer.post("/notifications/read")
    await send_notification(customer)

    assert get_json(await customer.get("/notifications/unread-count")) == {"count": 1}


async def test_list_omits_offers(customer, send_notification):
    await send_notification(customer, NotificationTarget.DRIVER_OFFER)

    assert get_items(await customer.get("/notifications")) == []


async def test_pages_hold_each_notification_once(customer, send_notification):
    for _ in range(3):
        await send_notification(customer)

    first_page = get_json(await customer.get("/notifications", params={"limit": 2}))
    response = await customer.get("/notifications", params={"cursor": first_page["nextCursor"]})

    assert first_page["items"] + get_items(response) == get_items(
        await customer.get("/notifications")
    )


@pytest.mark.parametrize("cursor", ["", "abc", "کرک", "WzEsMl0="])
async def test_malformed_cursor_is_rejected(customer, cursor):
    response = await customer.get("/notifications", params={"cursor": cursor})

    assert get_error_code(response) == "bad_request"


async def test_old_notifications_are_deleted(customer, send_notification, run_tasks_after):
    await send_notification(customer)

    await run_tasks_after(days=30)

    assert get_items(await customer.get("/notifications")) == []
