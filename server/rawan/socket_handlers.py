"""The Socket.IO handshake and the events that clients send.

Every event is acknowledged: with no argument on success, or with the error body of the HTTP API.
"""

from collections.abc import Awaitable, Callable
from typing import Any, TypeVar
from uuid import UUID

import structlog
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as HandshakeError
from sqlmodel import col, delete

from rawan.accounts.models import SocketConnection, User
from rawan.accounts.sessions import authenticate_session, authenticate_token
from rawan.chat.access import is_thread_member
from rawan.core.error_handlers import convert_exception
from rawan.core.errors import NotFoundError, UnauthorizedError
from rawan.core.schemas import Schema
from rawan.core.validation_errors import build_validation_body
from rawan.drivers.schemas import LocationBatchCreate
from rawan.orders.access import is_order_member
from rawan.realtime.events import Room, RoomType, format_member_room, format_user_room
from rawan.rides.access import is_ride_member
from rawan.rides.tracking import process_location_batch
from rawan.runtime.context import Runtime
from rawan.runtime.transaction import Transaction, open_transaction

PayloadT = TypeVar("PayloadT", bound=Schema)
EventHandler = Callable[[Transaction, User, str, PayloadT], Awaitable[None]]
MembershipCheck = Callable[[Transaction, User, UUID], Awaitable[bool]]

MEMBERSHIP_CHECKS: dict[RoomType, MembershipCheck] = {
    RoomType.RIDE: is_ride_member,
    RoomType.ORDER: is_order_member,
    RoomType.THREAD: is_thread_member,
}

logger = structlog.get_logger()


def register_socket_handlers(runtime: Runtime) -> None:
    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            await _accept_connection(runtime, socket_id, auth)
        except Exception as error:
            raise HandshakeError(convert_exception(error).code) from error

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        try:
            async with open_transaction(runtime) as transaction:
                await transaction.session.exec(
                    delete(SocketConnection).where(col(SocketConnection.socket_id) == socket_id)
                )
        except Exception as error:
            # Socket.IO keeps a socket in its rooms if this raises. The row ends with its session.
            logger.warning("socket_row_not_deleted", code=convert_exception(error).code)

    runtime.socket_server.on("connect", handle_connect)
    runtime.socket_server.on("disconnect", handle_disconnect)
    _register_event(runtime, "room:join", Room, _join_room)
    _register_event(runtime, "room:leave", Room, _leave_room)
    _register_event(runtime, "driver:location", LocationBatchCreate, _receive_locations)


async def _accept_connection(runtime: Runtime, socket_id: str, auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise UnauthorizedError("handshake has no ASCII auth.token")

    async with open_transaction(runtime) as transaction:
        identity = await authenticate_token(transaction, token)
        transaction.session.add(
            SocketConnection(socket_id=socket_id, auth_session_id=identity.auth_session_id)
        )
    socket_session = {"auth_session_id": identity.auth_session_id, "locale": identity.user.locale}
    await runtime.socket_server.save_session(socket_id, socket_session)
    await runtime.socket_server.enter_room(socket_id, format_user_room(identity.user.id))


def _register_event(
    runtime: Runtime, name: str, payload_type: type[PayloadT], handler: EventHandler[PayloadT]
) -> None:
    """Run `handler` like a route: validated, authenticated and in one transaction."""

    async def handle_event(
        socket_id: str, data: object = None, *_extra_arguments: object
    ) -> dict[str, Any] | None:
        socket_session = await runtime.socket_server.get_session(socket_id)
        locale = socket_session["locale"]
        try:
            payload = payload_type.model_validate(data)
        except ValidationError as error:
            return build_validation_body(error.errors(), locale).model_dump()

        try:
            async with open_transaction(runtime) as transaction:
                identity = await authenticate_session(
                    transaction, socket_session["auth_session_id"]
                )
                await handler(transaction, identity.user, socket_id, payload)
        except Exception as error:
            return convert_exception(error).build_body(locale).model_dump(exclude_none=True)
        return None

    runtime.socket_server.on(name, handle_event)


async def _join_room(transaction: Transaction, user: User, socket_id: str, room: Room) -> None:
    if not await MEMBERSHIP_CHECKS[room.type](transaction, user, room.id):
        raise NotFoundError(f"user {user.id} is not a member of {room.type} {room.id}")
    await transaction.runtime.socket_server.enter_room(socket_id, format_member_room(room, user.id))


async def _leave_room(transaction: Transaction, user: User, socket_id: str, room: Room) -> None:
    await transaction.runtime.socket_server.leave_room(socket_id, format_member_room(room, user.id))


async def _receive_locations(
    transaction: Transaction, user: User, _socket_id: str, batch: LocationBatchCreate
) -> None:
    await process_location_batch(transaction, user, batch)
