from datetime import datetime
from enum import StrEnum
from uuid import UUID

from rawan.chat.schemas import CounterpartPublic
from rawan.core.fields import Note
from rawan.core.schemas import Schema
from rawan.reports.models import ReportReason, ReportStatus


class ReportTargetType(StrEnum):
    LISTING = "listing"
    USER = "user"


class ReportTarget(Schema):
    type: ReportTargetType
    id: UUID


class ReportCreate(Schema):
    client_id: UUID
    target: ReportTarget
    reason: ReportReason
    note: Note = ""


class ReportPublic(Schema):
    id: UUID
    status: ReportStatus
    created_at: datetime


class BlockedUserPublic(CounterpartPublic):
    blocked_at: datetime
