from uuid import uuid4

from tests.support.chat import post_message
from tests.support.responses import get_error_code, get_items, get_json


async def test_block_stops_messages_in_both_directions(customer, seller, thread_id):
    await seller.put(f"/blocks/{customer.id}")

    for sender in (customer, seller):
        assert get_error_code(await post_message(sender, threadId=thread_id)) == "chat_blocked"


async def test_blocked_user_cannot_start_a_thread(customer, seller, listing_subject):
    await seller.put(f"/blocks/{customer.id}")

    assert get_error_code(await post_message(customer, subject=listing_subject)) == "chat_blocked"


async def test_lookup_shows_a_block_before_the_first_message(customer, seller, listing_subject):
    await seller.put(f"/blocks/{customer.id}")

    assert get_json(await customer.get("/threads/lookup", params=listing_subject))["isBlocked"]


async def test_block_does_not_affect_other_pairs(customer, seller, other_user, thread_id):
    await seller.put(f"/blocks/{other_user.id}")

    assert (await post_message(customer, threadId=thread_id)).is_success


async def test_unblock_restores_the_thread(customer, seller, thread_id):
    await seller.put(f"/blocks/{customer.id}")

    await seller.delete(f"/blocks/{customer.id}")

    assert (await post_message(customer, threadId=thread_id)).is_success


async def test_blocked_user_cannot_remove_the_block(customer, seller, thread_id):
    await seller.put(f"/blocks/{customer.id}")

    await customer.delete(f"/blocks/{seller.id}")

    assert get_error_code(await post_message(customer, threadId=thread_id)) == "chat_blocked"


async def test_block_updates_the_thread_of_both_members(customer, seller, thread_id, socket_events):
    await seller.put(f"/blocks/{customer.id}")

    states = [
        (thread["isBlocked"], thread["isBlockedByMe"])
        for member in (seller, customer)
        for thread in socket_events.list_payloads(member, "thread:update")
    ]
    assert states == [(True, True), (True, False)]


async def test_unblock_updates_the_thread(customer, seller, thread_id, socket_events):
    await seller.put(f"/blocks/{customer.id}")

    await seller.delete(f"/blocks/{customer.id}")

    assert socket_events.list_payloads(customer, "thread:update")[-1]["isBlocked"] is False


async def test_repeated_block_is_listed_once(customer, seller):
    for _ in range(2):
        await seller.put(f"/blocks/{customer.id}")

    assert [user["name"] for user in get_items(await seller.get("/blocks"))] == [customer.name]


async def test_user_cannot_block_themselves(customer):
    assert get_error_code(await customer.put(f"/blocks/{customer.id}")) == "self_block"


async def test_unknown_user_cannot_be_blocked(customer):
    assert get_error_code(await customer.put(f"/blocks/{uuid4()}")) == "not_found"
