from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from rawan.core.database import Table, build_enum_type

# Queries repeat this literal predicate: a bound parameter would not match the partial index.
HAS_UNREAD_MESSAGES = text("unread_count > 0")


class SubjectType(StrEnum):
    LISTING = "listing"
    RIDE = "ride"
    ORDER = "order"


class Thread(Table, table=True):
    """A conversation about one subject. The provider is its seller, driver or courier."""

    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("subject_id", "customer_id", "provider_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    subject_type: SubjectType = Field(sa_type=build_enum_type(SubjectType))
    subject_id: UUID
    customer_id: UUID = Field(foreign_key="users.id")
    provider_id: UUID = Field(foreign_key="users.id")
    last_sequence: int = 0


class ThreadMember(Table, table=True):
    """One user's side of a thread, so that a thread list is one index range."""

    __tablename__ = "thread_members"
    __table_args__ = (
        Index(None, "user_id", "last_at", "thread_id"),
        Index("ix_thread_members_unread", "user_id", postgresql_where=HAS_UNREAD_MESSAGES),
    )

    thread_id: UUID = Field(foreign_key="threads.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    counterpart_id: UUID = Field(foreign_key="users.id")
    unread_count: int = 0
    last_at: datetime


class Message(Table, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index(None, "sender_id", "sent_at"),
        Index(None, "photo_id", postgresql_where=text("photo_id IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    thread_id: UUID = Field(foreign_key="threads.id", ondelete="CASCADE")
    sequence: int
    sender_id: UUID = Field(foreign_key="users.id")
    client_id: UUID
    text: str | None
    photo_id: UUID | None
    sent_at: datetime
