from http import HTTPStatus

from rawan.core.errors import AppError


class PhotoFormatError(AppError):
    code = "photo_format"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class PhotoResolutionError(AppError):
    code = "photo_resolution"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class PhotoNotFoundError(AppError):
    code = "photo_not_found"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class UploadLimitError(AppError):
    code = "upload_limit"
    status = HTTPStatus.TOO_MANY_REQUESTS


class StorageUnavailableError(AppError):
    code = "storage_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE
