from datetime import datetime
from uuid import UUID

from pydantic import Field

from rawan.accounts.models import Role
from rawan.core.fields import Name
from rawan.core.schemas import Schema
from rawan.core.translations import Locale
from rawan.geo.schemas import Place
from rawan.profiles.models import SavedPlaceKind


class UserPublic(Schema):
    id: UUID
    phone: str
    name: str
    photo_url: str | None
    locale: Locale
    roles: list[Role]
    push_tokens: list[str]
    notifications_enabled: bool
    driver_may_call: bool
    created_at: datetime
    deletion_requested_at: datetime | None


class UserUpdate(Schema):
    """An omitted field keeps its value."""

    name: Name | None = None
    photo_id: UUID | None = Field(default=None, description="null removes the photo")
    locale: Locale | None = None
    notifications_enabled: bool | None = None
    driver_may_call: bool | None = None


class SavedPlaceUpdate(Schema):
    kind: SavedPlaceKind
    name: Name | None = None
    place: Place


class SavedPlaceCreate(SavedPlaceUpdate):
    client_id: UUID


class SavedPlacePublic(Schema):
    id: UUID
    kind: SavedPlaceKind
    name: str | None
    place: Place
