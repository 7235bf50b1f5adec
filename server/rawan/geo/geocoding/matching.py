"""Similarity between a query and a place name."""

import re
from collections import Counter

from rapidfuzz.distance import OSA

from rawan.core.text import build_search_key

# Romanized names double letters freely (Saddar, Sadar). `i` is exempt for Roman numerals.
DOUBLED_LETTERS = re.compile(r"([a-hj-z])\1+")

MAX_TYPOS_PER_LETTER = 0.34
MAX_TYPO_COUNT = 3
TYPO_PENALTY = 0.14
# A letter that is missing or misplaced is a likelier typo than one that the name does not have.
FOREIGN_LETTER_PENALTY = 0.08

NAME_PREFIX_SCORE = 0.88
WORD_PREFIX_SCORE = 0.85
# Many names start with almost any short string, so a prefix tolerates typos less than a name.
MAX_PREFIX_TYPOS_PER_LETTER = 0.22
PREFIX_TYPO_FACTOR = 0.65


def build_name_key(text: str) -> str:
    return DOUBLED_LETTERS.sub(r"\1", build_search_key(text))


def remove_spaces(key: str) -> str:
    return key.replace(" ", "")


class NameScorer:
    def __init__(self, query_key: str) -> None:
        self._words = query_key.split()
        self._letters = remove_spaces(query_key)
        self._letter_counts = Counter(self._letters)

    def score_name(self, name_key: str, locality_key: str) -> float:
        """Return a score from 0 (no match) to 1 (equal apart from spaces).

        The query may be the whole name, a prefix of the name from any word on, or words of the
        name and its locality in any order.
        """
        words = name_key.split()
        letters = "".join(words)
        score = self._score_whole_name(letters)
        prefix_score = NAME_PREFIX_SCORE
        for word in words:
            score = max(score, prefix_score * _score_prefix(self._letters, letters))
            letters, prefix_score = letters.removeprefix(word), WORD_PREFIX_SCORE
        if len(self._words) > 1 and score < WORD_PREFIX_SCORE:
            score = max(score, WORD_PREFIX_SCORE * self._score_words(words + locality_key.split()))
        return score

    def _score_whole_name(self, letters: str) -> float:
        typo_count = OSA.distance(self._letters, letters)
        if typo_count > min(MAX_TYPO_COUNT, MAX_TYPOS_PER_LETTER * len(letters)):
            return 0
        foreign_letter_count = (self._letter_counts - Counter(letters)).total()
        return 1 - TYPO_PENALTY * typo_count - FOREIGN_LETTER_PENALTY * foreign_letter_count

    def _score_words(self, words: list[str]) -> float:
        score = 1.0
        for query_word in self._words:
            score *= max(_score_prefix(query_word, word) for word in words)
            if not score:
                break
        return score


def _score_prefix(prefix: str, text: str) -> float:
    typo_count = OSA.distance(prefix, text[: len(prefix)])
    if typo_count > MAX_PREFIX_TYPOS_PER_LETTER * len(prefix):
        return 0
    return PREFIX_TYPO_FACTOR**typo_count
