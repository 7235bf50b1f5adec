import json
from collections import Counter
from string import Formatter

import pytest

from rawan.core.errors import AppError
from rawan.core.translations import LOCALES_DIRECTORY, Locale, load_catalog, parse_accept_language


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
