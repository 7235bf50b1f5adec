"""Simulated vendors, who accept and cook every order of the sample restaurants."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime, timedelta

import aiohttp
import httpx
import socketio
import structlog
from socketio.exceptions import SocketIOError

from dev.seed.restaurant_data import load_restaurant_data
from dev.simulator.drivers import RECONNECT_DELAY_SECONDS
from rawan.accounts.schemas import SignInResult
from rawan.core.pagination import Page
from rawan.orders.schemas import OrderPublic, OrderStatus

POLL_INTERVAL_SECONDS = 3
NO_COURIER_DELAY = timedelta(minutes=2)
# For each status: the next action, and its delay after the order's last change.
STEPS = {
    OrderStatus.PLACED: ("accept", timedelta(seconds=5)),
    OrderStatus.ACCEPTED: ("start-preparing", timedelta(seconds=8)),
    OrderStatus.PREPARING: ("ready", timedelta(seconds=15)),
    OrderStatus.READY: ("pick-up", timedelta(seconds=8)),
    OrderStatus.ON_THE_WAY: ("deliver", timedelta(seconds=40)),
}

logger = structlog.get_logger()


async def simulate_restaurants(api_url: str) -> None:
    samples = load_restaurant_data().samples
    await asyncio.gather(*(_simulate_vendor(api_url, sample.owner_phone) for sample in samples))


async def advance_orders(client: httpx.AsyncClient, now: datetime) -> int:
    """Post the action that is due for each order on the board, and return the order count."""
    response = await client.get("/orders/board")
    orders = Page[OrderPublic].model_validate_json(response.raise_for_status().content).items
    for order in orders:
        if action := _find_due_action(order, now):
            (await client.post(f"/orders/{order.id}/{action}")).raise_for_status()
    return len(orders)


def _find_due_action(order: OrderPublic, now: datetime) -> str | None:
    action, delay = STEPS[order.status]
    if order.ready_at is not None and not order.is_vendor_delivery:
        if order.courier_id is not None:
            return None
        action, delay = "self-deliver", NO_COURIER_DELAY
    return action if now >= order.updated_at + delay else None


async def _simulate_vendor(api_url: str, phone: str) -> None:
    async with httpx.AsyncClient(base_url=api_url) as client:
        while True:
            # The API is unreachable while it starts or reloads.
            with suppress(httpx.TransportError, SocketIOError):
                try:
                    await _watch_board(client, await _sign_in(client, phone))
                except httpx.HTTPStatusError as error:
                    logger.info("request_failed", vendor=phone, response=error.response.text)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _sign_in(client: httpx.AsyncClient, phone: str) -> str:
    response = await client.post("/dev/sessions", json={"phone": phone})
    token = SignInResult.model_validate_json(response.raise_for_status().content).token
    client.headers["Authorization"] = f"Bearer {token}"
    return token


async def _watch_board(client: httpx.AsyncClient, token: str) -> None:
    """Poll while the board has an order, and wait for a socket event while it has none."""
    state_changed = asyncio.Event()
    async with aiohttp.ClientSession() as session:
        socket = socketio.AsyncClient(reconnection=False, handle_sigint=False, http_session=session)
        socket.on("order:update", lambda _order: state_changed.set())
        socket.on("disconnect", lambda _reason: state_changed.set())
        await socket.connect(str(client.base_url), auth={"token": token}, transports=["websocket"])
        try:
            while socket.connected:
                state_changed.clear()
                if await advance_orders(client, datetime.now(UTC)) == 0:
                    await state_changed.wait()
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
        finally:
            await socket.disconnect()
