from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from rawan.core.database import Table, build_enum_type


class ReportReason(StrEnum):
    SCAM = "scam"
    PROHIBITED = "prohibited"
    OFFENSIVE = "offensive"
    HARASSMENT = "harassment"
    SPAM = "spam"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class Report(Table, table=True):
    """A complaint about a user. With `listing_id`, it is about that listing of theirs."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "client_id"),
        Index(None, "status", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    reporter_id: UUID = Field(foreign_key="users.id")
    client_id: UUID
    reported_user_id: UUID = Field(foreign_key="users.id", index=True)
    listing_id: UUID | None = Field(foreign_key="listings.id", index=True)
    reason: ReportReason = Field(sa_type=build_enum_type(ReportReason))
    note: str
    status: ReportStatus = Field(default=ReportStatus.OPEN, sa_type=build_enum_type(ReportStatus))
    created_at: datetime
