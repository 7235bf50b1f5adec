"""Normalization of text as people type or paste it."""

import re
import unicodedata

ASCII_DIGITS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "0123456789" * 2)

# Keyboards and spellings differ within each group. The first letter represents the group.
LETTER_GROUPS = ("یيىېۍئے", "هہھة", "اآأإ", "کك", "گګ", "تٹټ", "دڈډ", "رڑړ", "نںڼ")
CANONICAL_LETTERS = str.maketrans({letter: group[0] for group in LETTER_GROUPS for letter in group})

# Tatweel and apostrophes occur inside a word, so they do not separate words.
IGNORED_CHARACTERS = frozenset("\u0640'\u2019")
IGNORED_CATEGORIES = frozenset({"Mn", "Cf"})

# Control characters except tab and newline, direction marks and overrides, and the byte-order mark.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0b-\x1f\x7f-\x9f\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)


def clean_text(text: str) -> str:
    """Remove invisible characters and surrounding whitespace. PostgreSQL cannot store NUL."""
    return INVISIBLE_CHARACTERS.sub("", text).strip()


def clean_line(text: str) -> str:
    """Clean `text` and replace each run of whitespace with one space."""
    return " ".join(clean_text(text).split())


def normalize_digits(text: str) -> str:
    """Clean `text` and convert its Arabic-Indic and Urdu digits to ASCII."""
    return clean_text(text).translate(ASCII_DIGITS)


def remove_separators(text: str) -> str:
    """Normalize digits and remove the spaces, dashes, dots and brackets that group them."""
    return re.sub(r"[\s().\-\u2010-\u2015\u2212]", "", normalize_digits(text))


def build_search_key(text: str) -> str:
    """Return the words of `text` in the one spelling that search compares."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    characters = (
        character if character.isalnum() else " "
        for character in decomposed.translate(CANONICAL_LETTERS).translate(ASCII_DIGITS)
        if character not in IGNORED_CHARACTERS
        and unicodedata.category(character) not in IGNORED_CATEGORIES
    )
    return " ".join("".join(characters).split())
