"""In-memory gateways for development and tests."""

import re
from dataclasses import dataclass, field
from uuid import UUID

from rawan.core.schemas import Schema


@dataclass(frozen=True)
class SentSms:
    phone: str
    text: str


@dataclass
class InMemorySmsGateway:
    messages: list[SentSms] = field(default_factory=list)

    async def send(self, phone: str, text: str) -> None:
        self.messages.append(SentSms(phone, text))

    def find_last_code(self, phone: str) -> str | None:
        for message in reversed(self.messages):
            if message.phone == phone and (match := re.search("[0-9]{6}", message.text)):
                return match[0]
        return None


class SentPush(Schema):
    user_id: UUID
    title: str
    body: str
    data: dict[str, str]


@dataclass
class FakePushGateway:
    tokens: set[str] = field(default_factory=set)
    pushes: list[SentPush] = field(default_factory=list)

    async def register(self, token: str) -> None:
        self.tokens.add(token)

    async def unregister(self, token: str) -> None:
        self.tokens.discard(token)

    async def send(self, user_id: UUID, title: str, body: str, data: dict[str, str]) -> None:
        self.pushes.append(SentPush(user_id=user_id, title=title, body=body, data=data))

    def list_pushes(self, user_id: UUID) -> list[SentPush]:
        return [push for push in self.pushes if push.user_id == user_id]
