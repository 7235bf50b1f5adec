"""Interfaces to external senders. An entry point chooses their implementations."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


class SmsGateway(Protocol):
    async def send(self, phone: str, text: str) -> None: ...


class PushGateway(Protocol):
    async def register(self, token: str) -> None: ...

    async def unregister(self, token: str) -> None: ...

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None: ...


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
    push: PushGateway
