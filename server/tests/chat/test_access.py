import pytest

from tests.support.chat import post_message, send_message
from tests.support.photos import upload_photo
from tests.support.responses import get_error_code


@pytest.fixture
async def photo_message(customer, listing_subject):
    photo = await upload_photo(customer, "chat")
    return await send_message(customer, subject=listing_subject, text=None, photoId=photo["id"])


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/messages"), ("POST", "/read")]
)
async def test_third_user_cannot_open_a_thread(other_user, thread_id, method, suffix):
    path = f"/threads/{thread_id}{suffix}"

    response = await other_user.request(method, path, json={"sequence": 1})

    assert get_error_code(response) == "not_found"


async def test_third_user_cannot_send_to_a_thread(other_user, thread_id):
    assert get_error_code(await post_message(other_user, threadId=thread_id)) == "not_found"


async def test_third_user_cannot_join_the_room(
    customer, other_user, listing_subject, connect_socket
):
    socket = await connect_socket(other_user.token)
    thread_id = (await send_message(customer, subject=listing_subject))["threadId"]

    error = await socket.call("room:join", {"type": "thread", "id": thread_id})

    assert error["code"] == "not_found"


async def test_member_joins_the_room(customer, seller, listing_subject, connect_socket):
    socket = await connect_socket(seller.token)
    thread_id = (await send_message(customer, subject=listing_subject))["threadId"]

    assert await socket.call("room:join", {"type": "thread", "id": thread_id}) is None


async def test_events_go_only_to_the_members(customer, seller, listing_subject, socket_events):
    await send_message(customer, subject=listing_subject)

    room_names = {room_name for _, _, room_name in socket_events.events}
    assert room_names == {f"user:{customer.id}", f"user:{seller.id}"}


async def test_recipient_downloads_a_photo_after_the_cleanup(
    seller, photo_message, run_tasks_after
):
    await run_tasks_after(days=2)

    response = await seller.get(photo_message["imageUrl"])

    assert response.headers["content-type"] == "image/webp", response.text


async def test_third_user_cannot_download_a_photo(other_user, photo_message):
    assert get_error_code(await other_user.get(photo_message["thumbnailUrl"])) == "not_found"


async def test_photo_of_another_user_cannot_be_sent(customer, seller, thread_id):
    photo = await upload_photo(seller, "chat")

    response = await post_message(customer, threadId=thread_id, photoId=photo["id"])

    assert get_error_code(response) == "photo_not_found"
