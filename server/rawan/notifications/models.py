from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from rawan.core.database import Table, build_enum_type


class NotificationTarget(StrEnum):
    """The screen that a tap on the notification opens."""

    RIDE = "ride"
    ORDER = "order"
    THREAD = "thread"
    LISTING = "listing"
    DRIVER_OFFER = "driver_offer"
    DRIVER_HOME = "driver_home"
    DRIVER_APPLICATION = "driver_application"
    VENDOR_ORDERS = "vendor_orders"
    VENDOR_APPLICATION = "vendor_application"
    DELETION_REQUESTS = "deletion_requests"
    SETTINGS = "settings"


class Notification(Table, table=True):
    """The text is translated on delivery, from `notification.<template>.title` and `.body`."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    template: str
    parameters: dict[str, str | int | float] = Field(sa_type=JSONB)
    target: NotificationTarget = Field(sa_type=build_enum_type(NotificationTarget))
    target_id: UUID | None = Field(index=True)
    created_at: datetime = Field(index=True)
    read_at: datetime | None = None
    push_due_at: datetime | None


class PushToken(Table, table=True):
    """A device's push address. It ends with the session that registered it."""

    __tablename__ = "push_tokens"

    token: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    auth_session_id: UUID = Field(foreign_key="auth_sessions.id", ondelete="CASCADE", index=True)
