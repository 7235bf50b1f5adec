from tests.support.chat import send_message
from tests.support.responses import get_error_code, get_items, get_json


async def count_unread(user):
    return get_json(await user.get("/threads/unread-count"))["count"]


async def list_two_pages(user, path, limit):
    first_page = get_json(await user.get(path, params={"limit": limit}))
    parameters = {"limit": limit, "cursor": first_page["nextCursor"]}
    return first_page["items"] + get_items(await user.get(path, params=parameters))


async def test_lookup_returns_the_header_before_the_first_message(
    customer, seller, listing, listing_subject
):
    assert get_json(await customer.get("/threads/lookup", params=listing_subject)) == {
        "id": None,
        "subject": {
            **listing_subject,
            "title": listing["title"],
            "price": listing["price"],
            "thumbnailUrl": listing["thumbnailUrl"],
            "listingType": "item",
            "listingStatus": "active",
        },
        "counterpart": {"id": str(seller.id), "name": seller.name, "photoUrl": None},
        "isCustomer": True,
        "isReadOnly": False,
        "isBlocked": False,
        "isBlockedByMe": False,
        "unreadCount": 0,
    }


async def test_lookup_finds_the_existing_thread(customer, listing_subject, thread_id):
    header = get_json(await customer.get("/threads/lookup", params=listing_subject))

    assert header["id"] == thread_id


async def test_only_the_buyer_is_the_customer_of_a_thread(customer, seller, thread_id):
    threads = [get_json(await user.get(f"/threads/{thread_id}")) for user in (customer, seller)]

    assert [thread["isCustomer"] for thread in threads] == [True, False]


async def test_lookup_with_the_wrong_subject_type_finds_nothing(customer, listing):
    response = await customer.get("/threads/lookup", params={"type": "ride", "id": listing["id"]})

    assert get_error_code(response) == "not_found"


async def test_each_buyer_has_a_separate_thread(other_user, listing_subject, thread_id):
    message = await send_message(other_user, subject=listing_subject)

    assert message["threadId"] != thread_id


async def test_threads_are_paged_by_latest_message(
    seller, other_user, listing_subject, thread_id, clock
):
    clock.advance_time(minutes=1)
    await send_message(other_user, subject=listing_subject, text="Older")
    clock.advance_time(minutes=1)
    await send_message(seller, threadId=thread_id, text="Newer")

    threads = await list_two_pages(seller, "/threads", limit=1)

    assert [thread["lastMessage"] for thread in threads] == ["Newer", "Older"]


async def test_thread_list_needs_two_statements_after_authentication(
    seller, other_user, listing_subject, thread_id, sql_statements
):
    await send_message(other_user, subject=listing_subject)
    sql_statements.clear()

    await seller.get("/threads")

    assert len(sql_statements) == 3


async def test_history_is_paged_newest_first(seller, thread_id):
    for _ in range(3):
        await send_message(seller, threadId=thread_id)

    messages = await list_two_pages(seller, f"/threads/{thread_id}/messages", limit=2)

    assert [message["sequence"] for message in messages] == [4, 3, 2, 1]


async def test_thread_of_a_deleted_listing_shows_only_its_title(
    customer, seller, listing, listing_subject, thread_id
):
    await seller.delete(f"/listings/{listing['id']}")

    assert get_json(await customer.get(f"/threads/{thread_id}"))["subject"] == {
        **listing_subject,
        "title": listing["title"],
        "price": None,
        "thumbnailUrl": None,
        "listingType": "item",
        "listingStatus": "removed",
    }


async def test_unread_count_sums_all_threads(seller, other_user, listing_subject, thread_id):
    for _ in range(2):
        await send_message(other_user, subject=listing_subject)

    assert await count_unread(seller) == 3


async def test_own_messages_are_not_unread(customer, thread_id):
    assert await count_unread(customer) == 0


async def test_mark_read_leaves_later_messages_unread(customer, seller, thread_id):
    await send_message(customer, threadId=thread_id)

    await seller.post(f"/threads/{thread_id}/read", json={"sequence": 1})

    assert await count_unread(seller) == 1


async def test_delayed_mark_read_does_not_restore_unread_messages(seller, thread_id):
    await seller.post(f"/threads/{thread_id}/read", json={"sequence": 1})

    await seller.post(f"/threads/{thread_id}/read", json={"sequence": 0})

    assert await count_unread(seller) == 0
