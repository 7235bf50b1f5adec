"""The contact details that admin lists show for a user."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy.orm import Mapped

from rawan.accounts.models import User
from rawan.admin.schemas import ContactPublic
from rawan.core.database import AnyRow
from rawan.photos.urls import build_photo_url


class ContactRecord(NamedTuple):
    """A statement that has several users in each row selects each as one SQL `ROW` of these."""

    id: UUID
    name: str
    photo_id: UUID | None
    phone: str | None
    suspended_at: datetime | None


def get_contact_columns(user_table: type[User]) -> list[Mapped[Any]]:
    return [getattr(user_table, name) for name in ContactRecord._fields]


def build_contact(user: User | ContactRecord | AnyRow) -> ContactPublic:
    return ContactPublic(
        id=user.id,
        name=user.name,
        photo_url=build_photo_url(user.photo_id),
        phone=user.phone,
        is_suspended=user.suspended_at is not None,
    )
