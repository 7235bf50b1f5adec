"""Validation of one record of a region file."""

from typing import TypeVar

from pydantic import TypeAdapter, ValidationError
from pydantic_core import ErrorDetails

from rawan.geo.errors import RegionFileError

RecordT = TypeVar("RecordT")


def validate_record(adapter: TypeAdapter[RecordT], values: object, location: str) -> RecordT:
    """Return the validated record, or raise a `RegionFileError` that starts with `location`."""
    try:
        return adapter.validate_python(values)
    except ValidationError as error:
        causes = "; ".join(_describe_cause(details) for details in error.errors())
        raise RegionFileError(f"{location}: {causes}") from None


def _describe_cause(details: ErrorDetails) -> str:
    field_name = ".".join(map(str, details["loc"]))
    if isinstance(details["input"], str | int | float):
        field_name += f" is {details['input']!r}"
    message = details["msg"].removeprefix("Value error, ")
    return f"{field_name}: {message}" if field_name else message
