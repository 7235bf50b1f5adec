"""Simulated vendors, who accept and cook every order of the sample restaurants."""

import asyncio
from datetime import UTC, datetime, timedelta

import httpx

from dev.seed.restaurant_data import load_restaurant_data
from dev.simulator.connection import Connection, maintain_connection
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


async def simulate_restaurants(api_url: str) -> None:
    phones = [sample.owner_phone for sample in load_restaurant_data().samples]
    await asyncio.gather(*(maintain_connection(api_url, phone, _watch_board) for phone in phones))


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


async def _watch_board(connection: Connection) -> None:
    """Poll while the board has an order, and wait for a socket event while it has none."""
    state_changed = asyncio.Event()
    connection.socket.on("order:update", lambda _order: state_changed.set())
    connection.socket.on("disconnect", lambda _reason: state_changed.set())
    while connection.socket.connected:
        state_changed.clear()
        if await advance_orders(connection.http_client, datetime.now(UTC)) == 0:
            await state_changed.wait()
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
