from enum import StrEnum
from uuid import UUID

from rawan.core.schemas import Schema


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoPublic(Schema):
    """The URLs are relative to the API's base URL."""

    id: UUID
    url: str
    thumbnail_url: str
