from uuid import UUID

from pydantic import Field

from rawan.accounts.models import User
from rawan.core.fields import Reason
from rawan.core.schemas import Schema
from rawan.photos.urls import build_photo_url


class DecisionCreate(Schema):
    reason: Reason


class ContactPublic(Schema):
    id: UUID
    name: str
    photo_url: str | None
    phone: str | None = Field(description="null for a deleted account")
    is_suspended: bool


def build_contact(user: User) -> ContactPublic:
    return ContactPublic(
        id=user.id,
        name=user.name,
        photo_url=build_photo_url(user.photo_id),
        phone=user.phone,
        is_suspended=user.suspended_at is not None,
    )
