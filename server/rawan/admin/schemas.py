from uuid import UUID

from pydantic import Field

from rawan.core.fields import Reason
from rawan.core.schemas import Schema


class DecisionCreate(Schema):
    reason: Reason


class ContactPublic(Schema):
    id: UUID
    name: str
    photo_url: str | None
    phone: str | None = Field(description="null for a deleted account")
    is_suspended: bool
