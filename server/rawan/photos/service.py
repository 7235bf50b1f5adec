"""Uploads, their attachment to other rows, and their deletion."""

from collections.abc import Iterable
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlmodel import col, update

from rawan.accounts.models import Role, User
from rawan.accounts.service import lock_user
from rawan.core.errors import NotFoundError
from rawan.photos import storage
from rawan.photos.encoding import encode_photo
from rawan.photos.errors import PhotoNotFoundError, UploadLimitError
from rawan.photos.models import Photo, PhotoPurpose
from rawan.runtime.rows import count_rows
from rawan.runtime.transaction import Transaction

MAX_UPLOADS_PER_DAY = 200
# Decoding a photo of the maximum resolution takes about 200 MB.
ENCODING_LIMITER = CapacityLimiter(2)


async def create_photo(
    transaction: Transaction, owner: User, purpose: PhotoPurpose, file: BinaryIO
) -> Photo:
    await _check_upload_limit(transaction, owner)
    # Return the connection to the pool: uploads that wait for the encoder must not exhaust it.
    await transaction.commit()
    contents = await to_thread.run_sync(encode_photo, file, limiter=ENCODING_LIMITER)

    await lock_user(transaction, owner.id)
    await _check_upload_limit(transaction, owner)
    photo = Photo(owner_id=owner.id, purpose=purpose, created_at=transaction.now)
    transaction.session.add(photo)
    await transaction.session.flush()
    await storage.write_photo_files(transaction.runtime.settings, photo, contents)
    return photo


async def get_readable_photo(transaction: Transaction, user: User, photo_id: UUID) -> Photo:
    """Return a photo that `user` owns, or any licence photo if `user` is an admin."""
    photo = await transaction.session.get(Photo, photo_id)
    if photo is not None:
        is_reviewer = photo.purpose == PhotoPurpose.LICENCE and Role.ADMIN in user.roles
        if photo.owner_id == user.id or is_reviewer:
            return photo
    raise NotFoundError(f"photo {photo_id} is not readable by user {user.id}")


async def replace_attached_photos(
    transaction: Transaction,
    owner_id: UUID,
    purpose: PhotoPurpose,
    *,
    previous_ids: Iterable[UUID | None] = (),
    new_ids: Iterable[UUID | None] = (),
) -> None:
    """Record that one row refers to `new_ids` in place of `previous_ids`, ignoring `None`.

    Each added photo must be an upload of `owner_id` for `purpose`.
    """
    previous = {photo_id for photo_id in previous_ids if photo_id is not None}
    new = {photo_id for photo_id in new_ids if photo_id is not None}

    if added_ids := new - previous:
        result = await transaction.session.exec(
            update(Photo)
            .where(col(Photo.id).in_(added_ids))
            .where(col(Photo.owner_id) == owner_id, col(Photo.purpose) == purpose)
            .values(reference_count=Photo.reference_count + 1)
        )
        if result.rowcount != len(added_ids):
            raise PhotoNotFoundError(f"user {owner_id} lacks a {purpose} photo among {added_ids}")

    if removed_ids := previous - new:
        await transaction.session.exec(
            update(Photo)
            .where(col(Photo.id).in_(removed_ids))
            .values(reference_count=Photo.reference_count - 1)
        )


async def delete_photo(transaction: Transaction, photo: Photo) -> None:
    await transaction.session.delete(photo)
    await transaction.session.flush()
    await storage.delete_photo_files(transaction.runtime.settings, photo)


async def _check_upload_limit(transaction: Transaction, owner: User) -> None:
    upload_count = await count_rows(
        transaction,
        Photo.owner_id == owner.id,
        Photo.created_at > transaction.now - timedelta(days=1),
    )
    if upload_count >= MAX_UPLOADS_PER_DAY:
        raise UploadLimitError(
            f"user {owner.id} has {upload_count} uploads in the last day", count=MAX_UPLOADS_PER_DAY
        )
