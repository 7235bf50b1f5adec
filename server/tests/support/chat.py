from uuid import uuid4

from tests.support.responses import get_items, get_json


async def post_message(sender, **fields):
    body = {"clientId": str(uuid4()), "text": "Salaam", **fields}
    return await sender.post("/messages", json=body)


async def send_message(sender, **fields):
    return get_json(await post_message(sender, **fields))["message"]


async def list_message_texts(member, thread_id):
    """Return the texts of the newest page, oldest first."""
    messages = get_items(await member.get(f"/threads/{thread_id}/messages"))
    return [message["text"] for message in reversed(messages)]
