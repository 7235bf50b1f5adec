from datetime import datetime
from uuid import UUID

from pydantic import Field

from rawan.core.schemas import Schema
from rawan.notifications.models import NotificationTarget

MAX_PUSH_TOKEN_LENGTH = 512


class NotificationPublic(Schema):
    id: UUID
    title: str
    body: str
    target: NotificationTarget
    target_id: UUID | None
    is_read: bool
    created_at: datetime


class UnreadCount(Schema):
    count: int


class PushTokenBody(Schema):
    token: str = Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=r"^[!-~]+$")
