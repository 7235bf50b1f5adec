"""Matching of a search query against restaurant and dish names."""

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import and_, false

from rawan.core.text import build_search_key

# A vendor writes a menu in one script, and customers search in English, Urdu and Pashto.
SYNONYM_GROUPS = (
    "beef بیف",
    "biryani biriyani بریانی",
    "bolani بولانی",
    "burger برگر",
    "chaat چاٹ",
    "chai tea چائے چای",
    "chapli چپلی",
    "chicken murgh چکن مرغ چرګ",
    "daal dal دال",
    "fish machli مچھلی",
    "fries chips فرائز چپس",
    "halwa حلوہ حلوا",
    "jalebi جلیبی",
    "kabab kebab کباب",
    "kabuli کابلی قابلی",
    "karahi karhai کڑاہی کڑھائی کړایي",
    "kheer کھیر",
    "lassi لسی شوملې",
    "mantu منتو",
    "mutton مٹن",
    "naan nan roti نان روٹی ډوډۍ",
    "pakora پکوڑا پکوڑے",
    "paratha پراٹھا پراټه",
    "pizza پیزا",
    "pulao pilau palaw پلاؤ پولاو",
    "qehwa kahwa قہوہ",
    "raita رائتہ",
    "rice chawal چاول وریژې",
    "roll رول",
    "salad سلاد",
    "samosa سموسہ سموسے",
    "seekh سیخ",
    "shawarma شوارما",
    "tikka تکہ",
)


def _build_synonym_index() -> dict[str, list[str]]:
    groups = [build_search_key(group).split() for group in SYNONYM_GROUPS]
    return {word: group for group in groups for word in group}


SYNONYMS_BY_WORD = _build_synonym_index()


def build_name_key(name: str) -> str:
    """Return the search key of `name` with the synonyms of its words, each after a space."""
    words = build_search_key(name).split()
    return "".join(f" {term}" for word in words for term in SYNONYMS_BY_WORD.get(word, [word]))


def build_word_patterns(query: str) -> list[str]:
    """Build a LIKE pattern for each word of `query`, as the prefix of a word in a name key."""
    # A search key is alphanumeric, so it has no LIKE metacharacter.
    return [f"% {word}%" for word in build_search_key(query).split()]


def build_match_condition(name_key_column: Mapped[str], query: str) -> ColumnElement[bool]:
    """Require every word pattern of `query`. Unlike LIKE ALL, this can use a trigram index."""
    conditions = [name_key_column.like(pattern) for pattern in build_word_patterns(query)]
    return and_(*conditions) if conditions else false()
