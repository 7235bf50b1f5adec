"""Conversion of exceptions to translated HTTP responses."""

from http import HTTPStatus

import structlog
from asyncpg import InsufficientResourcesError, OperatorInterventionError, PostgresConnectionError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from rawan.core.errors import (
    AppError,
    BadRequestError,
    ErrorBody,
    InternalServerError,
    NotFoundError,
    ServiceUnavailableError,
)
from rawan.core.translations import Locale, parse_accept_language
from rawan.core.validation_errors import build_validation_body

# OSError covers a refused connection, a timeout, an absent Unix socket and a full disk.
UNAVAILABILITY_ERRORS = (
    OSError,
    PoolTimeoutError,
    PostgresConnectionError,
    OperatorInterventionError,
    InsufficientResourcesError,
)

logger = structlog.get_logger()


def get_request_locale(request: Request) -> Locale:
    return parse_accept_language(request.headers.get("accept-language", ""))


def convert_exception(error: Exception) -> AppError:
    """Return the error that a client receives for `error`, and log an unexpected one."""
    if isinstance(error, AppError):
        return error
    is_disconnect = isinstance(error, DBAPIError) and error.connection_invalidated
    cause = error.driver_exception if isinstance(error, DBAPIError) else error
    if is_disconnect or isinstance(cause, UNAVAILABILITY_ERRORS):
        logger.warning("dependency_unavailable", error_type=type(cause).__name__)
        return ServiceUnavailableError(type(cause).__name__)
    logger.error("unhandled_exception", exc_info=error)
    return InternalServerError(type(error).__name__)


def build_error_response(request: Request, error: Exception) -> JSONResponse:
    app_error = convert_exception(error)
    return _build_json_response(app_error.build_body(get_request_locale(request)), app_error.status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
        logger.info("request_rejected", code=error.code, detail=str(error))
        return build_error_response(request, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        body = build_validation_body(error.errors(), get_request_locale(request))
        return _build_json_response(body, HTTPStatus.UNPROCESSABLE_ENTITY)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an exception raised while it reads the body, such as BodyTooLargeError.
        if isinstance(error.__cause__, AppError | OSError):
            return build_error_response(request, error.__cause__)
        is_not_found = error.status_code == HTTPStatus.NOT_FOUND
        app_error = NotFoundError(error.detail) if is_not_found else BadRequestError(error.detail)
        body = app_error.build_body(get_request_locale(request))
        response = _build_json_response(body, error.status_code)
        response.headers.update(error.headers or {})
        return response


def _build_json_response(body: ErrorBody, status_code: int) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code)
