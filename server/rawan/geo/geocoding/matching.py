"""Similarity between a query and a place name."""

import re

from rapidfuzz.distance import OSA

from rawan.core.text import build_search_key

# Romanized names double letters freely (Saddar, Sadar). `i` is exempt for Roman numerals.
DOUBLED_LETTERS = re.compile(r"([a-hj-z])\1+")

# Allows one typo from four letters, and two from seven.
MIN_SIMILARITY = 0.7
NAME_PREFIX_WEIGHT = 0.88
WORD_PREFIX_WEIGHT = 0.85


def build_name_key(text: str) -> str:
    return DOUBLED_LETTERS.sub(r"\1", build_search_key(text))


def remove_spaces(key: str) -> str:
    return key.replace(" ", "")


def score_name(query_key: str, name_key: str, locality_key: str) -> float:
    """Return a score from 0 (no match) to 1 (equal apart from spaces).

    The query may be the whole name, a prefix of the name from any word on, or words of the name
    and its locality in any order.
    """
    query = remove_spaces(query_key)
    name_words = name_key.split()
    score = _measure_similarity(query, "".join(name_words))
    for index in range(len(name_words)):
        weight = WORD_PREFIX_WEIGHT if index else NAME_PREFIX_WEIGHT
        prefix = "".join(name_words[index:])[: len(query)]
        score = max(score, weight * _measure_similarity(query, prefix))
    if " " in query_key and score < WORD_PREFIX_WEIGHT:
        word_score = _score_words(query_key.split(), name_words + locality_key.split())
        score = max(score, WORD_PREFIX_WEIGHT * word_score)
    return score


def _measure_similarity(query: str, text: str) -> float:
    return OSA.normalized_similarity(query, text, score_cutoff=MIN_SIMILARITY)


def _score_words(query_words: list[str], words: list[str]) -> float:
    """Return the product of each query word's best similarity to the start of one of `words`."""
    score = 1.0
    for query_word in query_words:
        score *= max(_measure_similarity(query_word, word[: len(query_word)]) for word in words)
        if not score:
            break
    return score
