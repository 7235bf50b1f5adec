from datetime import datetime
from uuid import UUID

from rawan.admin.models import AuditAction
from rawan.admin.schemas import ContactPublic
from rawan.core.pagination import PageQuery
from rawan.core.schemas import Schema


class AuditLogQuery(PageQuery):
    affected_user_id: UUID | None = None


class AuditEntryPublic(Schema):
    id: UUID
    action: AuditAction
    admin: ContactPublic
    affected_user: ContactPublic | None
    detail: str
    created_at: datetime
