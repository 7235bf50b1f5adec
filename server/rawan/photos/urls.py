"""Photo URLs. They depend only on the id, so a list needs no join to build them."""

from uuid import UUID

from rawan.photos.schemas import PhotoPublic, PhotoSize

MEDIA_PATH = "/media"


def format_relative_path(photo_id: UUID, size: PhotoSize) -> str:
    """The two-character prefix spreads files over 256 directories."""
    name = photo_id.hex
    return f"{name[:2]}/{name}-{size}.webp"


def build_public_photo(photo_id: UUID) -> PhotoPublic:
    return PhotoPublic(
        id=photo_id,
        url=f"{MEDIA_PATH}/{format_relative_path(photo_id, PhotoSize.FULL)}",
        thumbnail_url=f"{MEDIA_PATH}/{format_relative_path(photo_id, PhotoSize.THUMBNAIL)}",
    )


def build_private_photo(photo_id: UUID, route_path: str = "/photos") -> PhotoPublic:
    """Build URLs under `route_path`, a route that checks who may read the photo."""
    return PhotoPublic(
        id=photo_id,
        url=f"{route_path}/{photo_id}/{PhotoSize.FULL}",
        thumbnail_url=f"{route_path}/{photo_id}/{PhotoSize.THUMBNAIL}",
    )


def build_photo_url(photo_id: UUID | None, size: PhotoSize = PhotoSize.THUMBNAIL) -> str | None:
    """Return the URL of an optional public photo."""
    return None if photo_id is None else f"{MEDIA_PATH}/{format_relative_path(photo_id, size)}"
