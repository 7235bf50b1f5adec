from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from rawan.core.database import Table, build_enum_type
from rawan.core.translations import Locale


class Role(StrEnum):
    CUSTOMER = "customer"
    DRIVER = "driver"
    VENDOR = "vendor"
    PROVIDER = "provider"
    ADMIN = "admin"


class User(Table, table=True):
    """An account. After deletion the row stays, without phone and name, for old receipts."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(
            "ix_users_search",
            "search_key",
            "phone",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops", "phone": "gin_trgm_ops"},
        ),
        Index(None, "suspended_at", postgresql_where=text("suspended_at IS NOT NULL")),
        Index(
            None,
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    phone: str | None = Field(unique=True)
    name: str = ""
    search_key: str = ""
    photo_id: UUID | None = None
    locale: Locale = Field(sa_type=build_enum_type(Locale))
    roles: list[Role] = Field(
        default_factory=lambda: [Role.CUSTOMER], sa_type=ARRAY(build_enum_type(Role))
    )
    notifications_enabled: bool = True
    driver_may_call: bool = False
    created_at: datetime
    suspended_at: datetime | None = None
    deletion_requested_at: datetime | None = None
    deletion_reminded_at: datetime | None = None
    deleted_at: datetime | None = None


class AuthSession(Table, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime
    expires_at: datetime = Field(index=True)


class SocketConnection(Table, table=True):
    """An open socket. Socket.IO disconnects by socket id, and any process may need to."""

    __tablename__ = "socket_connections"

    socket_id: str = Field(primary_key=True)
    auth_session_id: UUID = Field(foreign_key="auth_sessions.id", ondelete="CASCADE", index=True)


class SignInCode(Table, table=True):
    """One SMS. Only a phone's newest code is valid; older rows count toward the rate limits."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "phone", "created_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    phone: str
    ip_address: str
    code_hash: str
    failed_attempt_count: int = 0
    created_at: datetime = Field(index=True)
    used_at: datetime | None = None


class Block(Table, table=True):
    __tablename__ = "blocks"

    blocker_id: UUID = Field(foreign_key="users.id", primary_key=True)
    blocked_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    created_at: datetime
