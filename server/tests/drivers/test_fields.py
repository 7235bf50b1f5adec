import pytest
from pydantic_core import PydanticCustomError

from rawan.drivers.fields import parse_cnic, parse_plate


@pytest.mark.parametrize(
    "text", ["17301-1234567-1", "17301 1234567 1", "\u200f۱۷۳۰۱۱۲۳۴۵۶۷۱", "١٧٣٠١-١٢٣٤٥٦٧-١"]
)
def test_cnic_is_grouped_5_7_1(text):
    assert parse_cnic(text) == "17301-1234567-1"


@pytest.mark.parametrize("text", ["", "17301-1234567", "17301-1234567-12", "1730A-1234567-1"])
def test_cnic_without_13_digits_is_rejected(text):
    with pytest.raises(PydanticCustomError):
        parse_cnic(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("lea 1234", "LEA 1234"),
        ("LEA-1234", "LEA 1234"),
        ("LEA ۱۲۳۴", "LEA 1234"),
        ("LEA-18-1234", "LEA 18 1234"),
        ("b 7", "B 7"),
    ],
)
def test_plate_has_one_spelling(text, expected):
    assert parse_plate(text) == expected


@pytest.mark.parametrize("text", ["", "LEA", "1234", "LEA 1234!"])
def test_plate_without_series_and_number_is_rejected(text):
    with pytest.raises(PydanticCustomError):
        parse_plate(text)
