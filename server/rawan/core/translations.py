"""Text for users, loaded from `rawan/locales/<locale>/<domain>.json`."""

import json
from collections.abc import Mapping
from enum import StrEnum
from functools import cache
from pathlib import Path

LOCALES_DIRECTORY = Path(__file__).parent.parent / "locales"


class Locale(StrEnum):
    ENGLISH = "en"
    URDU = "ur"
    PASHTO = "ps"


LOCALES_BY_LANGUAGE = {locale.value: locale for locale in Locale}


@cache
def load_catalog(locale: Locale) -> dict[str, str]:
    catalog: dict[str, str] = {}
    for path in sorted((LOCALES_DIRECTORY / locale).glob("*.json")):
        catalog.update(json.loads(path.read_bytes()))
    return catalog


def translate_message(
    locale: Locale, key: str, parameters: Mapping[str, object] | None = None
) -> str:
    return load_catalog(locale)[key].format_map(parameters or {})


def parse_accept_language(header: str) -> Locale:
    """Return the first supported language in an `Accept-Language` header, or English."""
    for language_range in header.lower().split(","):
        language = language_range.split(";")[0].split("-")[0].strip()
        if language in LOCALES_BY_LANGUAGE:
            return LOCALES_BY_LANGUAGE[language]
    return Locale.ENGLISH
