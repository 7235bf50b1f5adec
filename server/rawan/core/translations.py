"""Text for users, loaded from `rawan/locales/<locale>/<domain>.json`."""

import json
import re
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

LEFT_TO_RIGHT_MARK = "\u200e"
RIGHT_TO_LEFT_MARK = "\u200f"
FIRST_STRONG_ISOLATE = "\u2068"
POP_DIRECTIONAL_ISOLATE = "\u2069"
RIGHT_TO_LEFT_TEXT = re.compile(r"[\u0600-\u06ff]")
# Latin letters, or a phone number with a plus sign or digit groups. An unbroken run of digits
# keeps its order, so a sign-in code stays unmarked for SMS autofill.
LEFT_TO_RIGHT_TEXT = re.compile(r"[A-Za-z]|\+\d|\d[ -]\d")
PLACEHOLDER = re.compile(r"\{\w+\}")


@cache
def load_catalog(locale: Locale) -> dict[str, str]:
    catalog: dict[str, str] = {}
    for path in sorted((LOCALES_DIRECTORY / locale).glob("*.json")):
        catalog.update(json.loads(path.read_bytes()))
    return catalog


def isolate_foreign_text(value: object, locale: Locale) -> object:
    """Wrap `value` in a Unicode isolate if it holds text of the direction opposite to `locale`."""
    foreign_text = RIGHT_TO_LEFT_TEXT if locale == Locale.ENGLISH else LEFT_TO_RIGHT_TEXT
    if isinstance(value, str) and foreign_text.search(value):
        return f"{FIRST_STRONG_ISOLATE}{value}{POP_DIRECTIONAL_ISOLATE}"
    return value


def mark_sentence_direction(sentence: str, locale: Locale) -> str:
    """Prefix a direction mark if `sentence` starts with an isolate, which some renderers ignore."""
    if not sentence.startswith(FIRST_STRONG_ISOLATE):
        return sentence
    return (LEFT_TO_RIGHT_MARK if locale == Locale.ENGLISH else RIGHT_TO_LEFT_MARK) + sentence


def translate_message(
    locale: Locale, key: str, parameters: Mapping[str, object] | None = None
) -> str:
    template = load_catalog(locale)[key]
    parameters = parameters or {}
    # A lone placeholder, such as a chat message, is a user's text and takes its own direction.
    if PLACEHOLDER.fullmatch(template):
        return template.format_map(parameters)
    isolated = {name: isolate_foreign_text(value, locale) for name, value in parameters.items()}
    return mark_sentence_direction(template.format_map(isolated), locale)


def parse_accept_language(header: str) -> Locale:
    """Return the first supported language in an `Accept-Language` header, or English."""
    for language_range in header.lower().split(","):
        language = language_range.split(";")[0].split("-")[0].strip()
        if language in LOCALES_BY_LANGUAGE:
            return LOCALES_BY_LANGUAGE[language]
    return Locale.ENGLISH
