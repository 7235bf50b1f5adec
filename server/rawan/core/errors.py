"""Errors that reach the client as `{code, message}`."""

from http import HTTPStatus
from typing import ClassVar

from rawan.core.schemas import Schema
from rawan.core.translations import Locale, translate_message


class ErrorBody(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


class AppError(Exception):
    """An expected failure.

    `detail` is technical text for logs. The user reads the translation `error.<code>`, formatted
    with `parameters`.
    """

    code: ClassVar[str]
    status: ClassVar[HTTPStatus] = HTTPStatus.CONFLICT

    def __init__(self, detail: str, **parameters: object) -> None:
        super().__init__(detail)
        self.parameters = parameters

    def build_body(self, locale: Locale) -> ErrorBody:
        message = translate_message(locale, f"error.{self.code}", self.parameters)
        return ErrorBody(code=self.code, message=message)


class BadRequestError(AppError):
    code = "bad_request"
    status = HTTPStatus.BAD_REQUEST


class UnauthorizedError(AppError):
    code = "unauthorized"
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(AppError):
    code = "forbidden"
    status = HTTPStatus.FORBIDDEN


class NotFoundError(AppError):
    code = "not_found"
    status = HTTPStatus.NOT_FOUND


class InvalidTransitionError(AppError):
    code = "invalid_transition"


class BodyTooLargeError(AppError):
    code = "body_too_large"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UploadTooLargeError(AppError):
    code = "upload_too_large"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class ServiceUnavailableError(AppError):
    code = "service_unavailable"
    status = HTTPStatus.SERVICE_UNAVAILABLE


class InternalServerError(AppError):
    code = "internal_error"
    status = HTTPStatus.INTERNAL_SERVER_ERROR
