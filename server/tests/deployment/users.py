from contextlib import asynccontextmanager

from tests.support.responses import get_json

ADMIN_PHONE = "+923005550101"
CUSTOMER_PHONE = "+923005550102"
DRIVER_PHONE = "+923005550103"


@asynccontextmanager
async def sign_in_by_sms(server, smtp_server, phone):
    """Yield a client that is signed in with the code that `smtp_server` receives."""
    async with server.create_client() as client:
        get_json(await client.post("/auth/code", json={"phone": phone}))
        verification = {"phone": phone, "code": await smtp_server.wait_for_code(phone)}
        client.token = get_json(await client.post("/auth/verify", json=verification))["token"]
        client.headers["Authorization"] = f"Bearer {client.token}"
        client.id = get_json(await client.patch("/users/me", json={"name": "Gul Khan"}))["id"]
        yield client
