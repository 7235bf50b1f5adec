import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from rawan.core.fields import MAX_PRICE, Name, Phone, Price

URDU_DIGITS = str.maketrans("0123456789", "۰۱۲۳۴۵۶۷۸۹")


def parse_value(field_type, value):
    return TypeAdapter(field_type).validate_python(value)


def get_error_type(field_type, value):
    with pytest.raises(ValidationError) as error:
        parse_value(field_type, value)
    return error.value.errors()[0]["type"]


@pytest.mark.parametrize(
    "text",
    [
        "0300-1234567",
        "300 1234567",
        "923001234567",
        "+92 300 1234567",
        "+92 (0) 300 1234567",
        "0092 300 1234567",
        "۰۳۰۰۱۲۳۴۵۶۷",
        "\u202a+92\u00a0300\u20111234567\u202c",
    ],
)
def test_phone_is_normalized(text):
    assert parse_value(Phone, text) == "+923001234567"


@pytest.mark.parametrize("text", ["091-1234567", "+93701234567", "0300123456", ""])
def test_phone_rejects_other_numbers(text):
    assert get_error_type(Phone, text) == "phone_format"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("1,500", 1500),
        ("Rs.1500/-", 1500),
        ("۱۵۰۰", 1500),
        ("\u200f1،500 روپے", 1500),
        ("1,50,000", 150000),
        (1500, 1500),
    ],
)
def test_price_is_parsed(value, expected):
    assert parse_value(Price, value) == expected


@pytest.mark.parametrize(
    ("value", "expected_type"),
    [
        ("99.50", "price_fraction"),
        ("1.5 lakh", "price_format"),
        ("500-800", "price_range"),
        ("-5", "price_negative"),
        ("99,50", "price_format"),
        ("500 800", "price_format"),
        (MAX_PRICE + 1, "less_than_equal"),
        (True, "int_type"),
    ],
)
def test_price_error_names_the_cause(value, expected_type):
    assert get_error_type(Price, value) == expected_type


@given(st.integers(0, MAX_PRICE), st.sampled_from(["{}", "{:,}", "Rs {:,}", "{}/-", "{:,} روپۍ"]))
def test_formatted_price_parses_to_its_amount(amount, template):
    assert parse_value(Price, template.format(amount).translate(URDU_DIGITS)) == amount


def test_name_is_stripped_of_control_characters_and_extra_spaces():
    assert parse_value(Name, " \u200fGul \n Rehman\x00 ") == "Gul Rehman"


def test_name_of_only_invisible_characters_is_rejected():
    assert get_error_type(Name, " \u200f ") == "string_too_short"
