"""Socket events that wait for their transaction to commit."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID

import socketio

from rawan.core.schemas import Schema


class RoomType(StrEnum):
    RIDE = "ride"
    ORDER = "order"
    THREAD = "thread"


class Room(Schema):
    """A ride, order or thread that a client has on screen."""

    type: RoomType
    id: UUID


def format_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def format_member_room(room: Room, user_id: UUID) -> str:
    """Name one member's part of `room`, so that a former member who stays joined gets nothing."""
    return f"{room.type}:{room.id}:{user_id}"


@dataclass(frozen=True)
class PendingEvent:
    name: str
    payload: dict[str, Any]
    room_name: str


class EventBuffer:
    def __init__(self) -> None:
        self._events: list[PendingEvent] = []
        self._socket_ids_to_disconnect: list[str] = []

    def emit_to_user(self, user_id: UUID, name: str, payload: Schema) -> None:
        """Queue an event for every socket of `user_id`."""
        self._append_event(name, payload, format_user_room(user_id))

    def emit_to_room_member(self, room: Room, user_id: UUID, name: str, payload: Schema) -> None:
        """Queue an event for the sockets of `user_id` that joined `room`."""
        self._append_event(name, payload, format_member_room(room, user_id))

    def disconnect_socket(self, socket_id: str) -> None:
        self._socket_ids_to_disconnect.append(socket_id)

    async def flush_events(self, server: socketio.AsyncServer) -> None:
        events, self._events = self._events, []
        socket_ids, self._socket_ids_to_disconnect = self._socket_ids_to_disconnect, []
        for event in events:
            await server.emit(event.name, event.payload, to=event.room_name)
        for socket_id in socket_ids:
            await server.disconnect(socket_id)

    def _append_event(self, name: str, payload: Schema, room_name: str) -> None:
        self._events.append(PendingEvent(name, payload.model_dump(mode="json"), room_name))
