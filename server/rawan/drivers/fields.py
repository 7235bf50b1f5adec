"""Parsing of the identifiers on a driver's application."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from rawan.core.fields import MAX_NAME_LENGTH
from rawan.core.text import remove_separators

CNIC_PATTERN = re.compile(r"([0-9]{5})([0-9]{7})([0-9])")
# Series letters, an optional two-digit registration year, the number and an optional suffix.
PLATE_PATTERN = re.compile(r"([A-Z]{1,4})([0-9]{2})??([0-9]{1,4})([A-Z])?")


def parse_cnic(text: str) -> str:
    match = CNIC_PATTERN.fullmatch(remove_separators(text))
    if match is None:
        raise PydanticCustomError("cnic_format", "expected 13 digits")
    return "-".join(match.groups())


def parse_plate(text: str) -> str:
    match = PLATE_PATTERN.fullmatch(remove_separators(text).upper())
    if match is None:
        raise PydanticCustomError("plate_format", "expected letters followed by digits")
    return " ".join(group for group in match.groups() if group)


Cnic = Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(parse_cnic)]
Plate = Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(parse_plate)]
