"""Translation of Pydantic validation errors."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails

from rawan.core.errors import ErrorBody
from rawan.core.translations import Locale, load_catalog, translate_message

REQUEST_PARTS = {"body", "query", "path", "header"}


def build_validation_body(errors: Sequence[ErrorDetails], locale: Locale) -> ErrorBody:
    field_errors = {_format_field_path(error): _translate_error(error, locale) for error in errors}
    return ErrorBody(
        code="validation_failed",
        message=_translate_error(errors[0], locale),
        field_errors=field_errors,
    )


def _format_field_path(error: ErrorDetails) -> str:
    location = error["loc"]
    if len(location) > 1 and location[0] in REQUEST_PARTS:
        location = location[1:]
    return ".".join(str(part) for part in location)


def _translate_error(error: ErrorDetails, locale: Locale) -> str:
    context = error.get("ctx", {})
    error_type = "missing" if context.get("min_length") == 1 else error["type"]
    key = f"validation.{error_type}"
    if key not in load_catalog(locale):
        key = "validation.invalid"
    return translate_message(locale, key, context)
