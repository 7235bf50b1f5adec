from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from rawan.accounts.dependencies import CurrentUser
from rawan.photos import service, storage
from rawan.photos.models import PRIVATE_PURPOSES, PhotoPurpose
from rawan.photos.schemas import PhotoPublic, PhotoSize
from rawan.photos.urls import build_private_photo, build_public_photo
from rawan.runtime.dependencies import TransactionDep

router = APIRouter(prefix="/photos", tags=["photos"])


@router.post("", status_code=HTTPStatus.CREATED)
async def upload_photo(
    file: UploadFile,
    purpose: Annotated[PhotoPurpose, Form()],
    transaction: TransactionDep,
    user: CurrentUser,
) -> PhotoPublic:
    photo = await service.create_photo(transaction, user, purpose, file.file)
    if purpose in PRIVATE_PURPOSES:
        return build_private_photo(photo.id)
    return build_public_photo(photo.id)


@router.get("/{photo_id}/{size}", response_class=FileResponse)
async def download_photo(
    photo_id: UUID, size: PhotoSize, transaction: TransactionDep, user: CurrentUser
) -> FileResponse:
    photo = await service.get_readable_photo(transaction, user, photo_id)
    return await storage.build_private_response(transaction.runtime.settings, photo, size)
