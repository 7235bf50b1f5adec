import json
from collections import Counter
from string import Formatter

import pytest

from rawan.core.errors import AppError
from rawan.core.translations import (
    LOCALES_DIRECTORY,
    Locale,
    load_catalog,
    parse_accept_language,
    translate_message,
)


def get_placeholders(locale):
    return {
        key: {(name, spec) for _, name, spec, _ in Formatter().parse(text) if name}
        for key, text in load_catalog(locale).items()
    }


@pytest.mark.parametrize("locale", [Locale.URDU, Locale.PASHTO])
def test_locale_has_the_english_keys_and_placeholders(locale):
    assert get_placeholders(locale) == get_placeholders(Locale.ENGLISH)


def test_no_key_is_defined_in_two_files():
    paths = (LOCALES_DIRECTORY / Locale.ENGLISH).glob("*.json")
    key_counts = Counter(key for path in paths for key in json.loads(path.read_bytes()))

    assert [key for key, count in key_counts.items() if count > 1] == []


def test_every_error_has_a_message():
    keys = {f"error.{error_class.code}" for error_class in AppError.__subclasses__()}

    assert keys - load_catalog(Locale.ENGLISH).keys() == set()


@pytest.mark.parametrize(
    ("header", "expected"), [("ps-PK", "ps"), ("fr, UR;q=0.8", "ur"), ("*", "en"), ("", "en")]
)
def test_accept_language_selects_the_first_supported_locale(header, expected):
    assert parse_accept_language(header) == expected


@pytest.mark.parametrize(
    ("locale", "key", "name", "value"),
    [
        (Locale.URDU, "notification.ride_arriving.body", "plate", "LEA 1234"),
        (Locale.URDU, "error.account_suspended", "phone", "+923001234567"),
        (Locale.PASHTO, "error.driver_suspended", "phone", "0300 1234567"),
        (Locale.ENGLISH, "notification.order_ready.body", "restaurant", "خیبر تکه"),
    ],
)
def test_parameter_of_the_opposite_direction_is_isolated(locale, key, name, value):
    assert f"\u2068{value}\u2069" in translate_message(locale, key, {name: value})


@pytest.mark.parametrize(
    ("locale", "name", "expected"),
    [(Locale.URDU, "Imran", "\u200f"), (Locale.ENGLISH, "عمران", "\u200e")],
)
def test_sentence_that_starts_with_an_isolate_gets_a_direction_mark(locale, name, expected):
    parameters = {"name": name, "minutes": 3}

    message = translate_message(locale, "notification.ride_accepted.body", parameters)

    assert message.startswith(expected)


def test_sign_in_code_is_not_isolated():
    assert " 123456 " in translate_message(Locale.URDU, "sms.sign_in_code", {"code": "123456"})


def test_chat_message_keeps_its_own_direction():
    message = translate_message(Locale.URDU, "notification.chat_message.body", {"text": "Hello"})

    assert message == "Hello"
