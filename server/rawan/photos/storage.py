"""Photo files under `UPLOAD_DIRECTORY`. Only its `public` directory is served without a token."""

import os
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os
from anyio import to_thread
from fastapi.responses import FileResponse

from rawan.core.errors import NotFoundError
from rawan.core.settings import Settings
from rawan.photos.errors import StorageUnavailableError
from rawan.photos.models import PRIVATE_PURPOSES, Photo
from rawan.photos.schemas import PhotoSize
from rawan.photos.urls import format_relative_path


def get_public_directory(settings: Settings) -> Path:
    return settings.upload_directory / "public"


def get_photo_path(settings: Settings, photo: Photo, size: PhotoSize) -> Path:
    if photo.purpose in PRIVATE_PURPOSES:
        directory = settings.upload_directory / "private"
    else:
        directory = get_public_directory(settings)
    return directory / format_relative_path(photo.id, size)


async def write_photo_files(
    settings: Settings, photo: Photo, contents: dict[PhotoSize, bytes]
) -> None:
    try:
        for size, content in contents.items():
            await _write_file(get_photo_path(settings, photo, size), content)
    except OSError as error:
        with suppress(OSError):
            await delete_photo_files(settings, photo)
        raise StorageUnavailableError(f"cannot write photo {photo.id}: {error}") from error


async def delete_photo_files(settings: Settings, photo: Photo) -> None:
    for size in PhotoSize:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(get_photo_path(settings, photo, size))


async def build_private_response(settings: Settings, photo: Photo, size: PhotoSize) -> FileResponse:
    path = get_photo_path(settings, photo, size)
    # A restored backup can hold a row whose file was deleted while the backup ran.
    if not await aiofiles.os.path.exists(path):
        raise NotFoundError(f"photo {photo.id} has no {size} file")
    return FileResponse(
        path,
        media_type="image/webp",
        headers={"Cache-Control": "private, max-age=86400"},
    )


async def _write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        # The row is durable once committed, so the file must be durable before that.
        await to_thread.run_sync(os.fsync, file.fileno())
