import asyncio
from uuid import uuid4

import pytest

from tests.support.chat import list_message_texts, post_message, send_message
from tests.support.responses import get_error_code, get_items, get_json


async def test_replayed_queue_delivers_each_message_once_in_order(
    customer, seller, listing_subject
):
    client_ids = {text: str(uuid4()) for text in "123"}

    for text in "1223":
        message = await send_message(
            customer, subject=listing_subject, text=text, clientId=client_ids[text]
        )

    assert await list_message_texts(seller, message["threadId"]) == ["1", "2", "3"]


async def test_concurrent_retries_return_the_same_message(customer, listing_subject):
    fields = {"subject": listing_subject, "clientId": str(uuid4())}

    first, second = await asyncio.gather(*(send_message(customer, **fields) for _ in range(2)))

    assert first == second


async def test_concurrent_messages_get_consecutive_sequences(customer, seller, thread_id):
    messages = await asyncio.gather(
        *(send_message(sender, threadId=thread_id) for sender in [customer, seller] * 3)
    )

    assert sorted(message["sequence"] for message in messages) == [2, 3, 4, 5, 6, 7]


async def test_client_id_is_scoped_to_the_sender(customer, seller, thread_id):
    message = await send_message(customer, threadId=thread_id)

    reply = await send_message(seller, threadId=thread_id, clientId=message["clientId"])

    assert reply["id"] != message["id"]


async def test_retry_is_emitted_as_a_repeat(customer, seller, thread_id, socket_events):
    fields = {"clientId": str(uuid4()), "threadId": thread_id}
    await send_message(customer, **fields)

    await send_message(customer, **fields)

    events = socket_events.list_payloads(seller, "message:new")
    assert [event["isRepeat"] for event in events] == [False, True]


async def test_retry_after_a_block_returns_the_stored_message(customer, seller, thread_id):
    message = await send_message(customer, threadId=thread_id)
    await seller.put(f"/blocks/{customer.id}")

    assert await send_message(customer, threadId=thread_id, clientId=message["clientId"]) == message


async def test_each_member_receives_the_message_with_their_own_thread(
    customer, seller, listing_subject, socket_events
):
    message = await send_message(customer, subject=listing_subject)

    for member in (customer, seller):
        thread = get_json(await member.get(f"/threads/{message['threadId']}"))
        payloads = socket_events.list_payloads(member, "message:new")
        assert payloads == [{"message": message, "thread": thread, "isRepeat": False}]


async def test_retried_message_notifies_the_recipient_once(
    customer, seller, listing_subject, socket_events
):
    message = await send_message(customer, subject=listing_subject, text="{name} <b>?")

    await send_message(customer, subject=listing_subject, clientId=message["clientId"])

    notifications = socket_events.list_payloads(seller, "notification:new")
    assert [(item["title"], item["body"], item["targetId"]) for item in notifications] == [
        (customer.name, "{name} <b>?", message["threadId"])
    ]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"text": " \u200f\x00"}, "Write a message or add a photo."),
        ({"text": "a" * 2001}, "Use at most 2,000 characters."),
        ({"threadId": None}, "This is required."),
    ],
)
async def test_invalid_message_is_rejected_with_its_cause(
    customer, thread_id, fields, expected_message
):
    response = await post_message(customer, **{"threadId": thread_id, **fields})

    assert response.json()["message"] == expected_message


async def test_rejected_first_message_creates_no_thread(customer, seller, listing_subject):
    await post_message(customer, subject=listing_subject, photoId=str(uuid4()))

    assert get_items(await seller.get("/threads")) == []


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(59, 429), (60, 201)])
async def test_sender_is_limited_to_sixty_messages_a_minute(
    seller, thread_id, clock, elapsed_seconds, expected_status
):
    for _ in range(60):
        await send_message(seller, threadId=thread_id)
    clock.advance_time(seconds=elapsed_seconds)

    assert (await post_message(seller, threadId=thread_id)).status_code == expected_status


async def test_seller_cannot_start_a_thread_on_their_listing(seller, listing_subject):
    assert get_error_code(await post_message(seller, subject=listing_subject)) == "own_listing_chat"


async def test_removed_listing_accepts_no_new_thread(customer, seller, listing_subject):
    await seller.delete(f"/listings/{listing_subject['id']}")

    response = await post_message(customer, subject=listing_subject)

    assert get_error_code(response) == "listing_removed"


async def test_thread_of_a_removed_listing_continues(customer, seller, listing_subject, thread_id):
    await seller.delete(f"/listings/{listing_subject['id']}")

    await send_message(customer, subject=listing_subject, text="I am outside")

    assert await list_message_texts(seller, thread_id) == ["Salaam", "I am outside"]


async def test_thread_with_a_suspended_user_is_read_only(
    customer, seller, thread_id, set_user_timestamp
):
    await set_user_timestamp(seller, "suspended_at")

    assert get_error_code(await post_message(customer, threadId=thread_id)) == "thread_read_only"
