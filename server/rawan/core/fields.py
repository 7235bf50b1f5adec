"""Validated field types that several domains share.

The type of a `PydanticCustomError` selects the translation `validation.<type>`.
"""

import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_core import PydanticCustomError

from rawan.core.text import clean_line, clean_text, normalize_digits, remove_separators

MAX_NAME_LENGTH = 60
MAX_NOTE_LENGTH = 300
MAX_LONG_TEXT_LENGTH = 2000
MAX_QUERY_LENGTH = 100
MAX_PRICE = 10_000_000

PHONE_PREFIX_PATTERN = r"(?:(?:\+|00)?92)?0?"
PHONE_PATTERN = re.compile(PHONE_PREFIX_PATTERN + "(3[0-9]{9})")
# A landline has 9 or 10 digits with its area code, which never starts with 1 or 3.
BUSINESS_PHONE_PATTERN = re.compile(PHONE_PREFIX_PATTERN + "(3[0-9]{9}|[24-9][0-9]{8,9})")
# Commas group by thousands (150,000) or by lakhs (1,50,000).
PRICE_PATTERN = re.compile(r"[0-9]{1,12}|[0-9]{1,3}(?:,[0-9]{2,3}){0,3},[0-9]{3}")
CURRENCY_PATTERN = re.compile(r"^(?:rs|pkr|₨)\.?\s*|\s*(?:/[-=]?|rs\.?|pkr|rupees|روپے|روپۍ)$")


def parse_phone(text: str) -> str:
    match = PHONE_PATTERN.fullmatch(remove_separators(text))
    if match is None:
        raise PydanticCustomError("phone_format", "expected a Pakistani mobile number")
    return f"+92{match[1]}"


def parse_business_phone(text: str) -> str:
    match = BUSINESS_PHONE_PATTERN.fullmatch(remove_separators(text))
    if match is None:
        raise PydanticCustomError("business_phone_format", "expected a mobile or landline number")
    return f"+92{match[1]}"


def parse_price(text: str) -> int:
    amount = CURRENCY_PATTERN.sub("", normalize_digits(text).lower())
    amount = re.sub("[،٬]", ",", amount)
    if PRICE_PATTERN.fullmatch(amount):
        return int(amount.replace(",", ""))
    if re.fullmatch(r"[-−]\s*[0-9,]+", amount):
        raise PydanticCustomError("price_negative", "price is negative")
    if re.fullmatch(r"[0-9,]+\s*(?:[-–—]|to)\s*[0-9,]+", amount):
        raise PydanticCustomError("price_range", "price is a range")
    if re.fullmatch(r"[0-9,]*[.٫][0-9]+", amount):
        raise PydanticCustomError("price_fraction", "price has a fractional part")
    raise PydanticCustomError("price_format", "price is not a number")


def _clean_text_value(value: object) -> object:
    return clean_text(value) if isinstance(value, str) else value


def _clean_line_value(value: object) -> object:
    return clean_line(value) if isinstance(value, str) else value


def _parse_price_value(value: object) -> object:
    return parse_price(value) if isinstance(value, str) else value


# Place these after `Field(...)` in an `Annotated` type, so that limits apply to the result.
CleanText = BeforeValidator(_clean_text_value)
CleanLine = BeforeValidator(_clean_line_value)
ParsePrice = BeforeValidator(_parse_price_value, json_schema_input_type=int | str)

Phone = Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(parse_phone)]
BusinessPhone = Annotated[
    str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(parse_business_phone)
]
Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), CleanLine]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), CleanText]
Reason = Annotated[str, Field(min_length=1, max_length=MAX_NOTE_LENGTH), CleanText]
LongText = Annotated[str, Field(max_length=MAX_LONG_TEXT_LENGTH), CleanText]
SearchQuery = Annotated[str, Field(max_length=MAX_QUERY_LENGTH), CleanLine]
Price = Annotated[int, Field(ge=0, le=MAX_PRICE, strict=True), ParsePrice]
