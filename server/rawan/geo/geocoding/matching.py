"""Similarity between a query and a place name."""

import re
from collections import Counter
from typing import NamedTuple

from rapidfuzz.distance import OSA

from rawan.core.text import build_search_key

# Romanized names double letters freely (Saddar, Sadar). `i` is exempt for Roman numerals.
DOUBLED_LETTERS = re.compile(r"([a-hj-z])\1+")

MAX_TYPOS_PER_LETTER = 0.34
MAX_TYPO_COUNT = 3
TYPO_PENALTY = 0.1
# A letter that is missing or misplaced is a likelier typo than one that the name does not have.
UNMATCHED_LETTER_PENALTY = 0.09

NAME_PREFIX_SCORE = 0.87
WORD_PREFIX_SCORE = 0.85
# Many names start with almost any short string, so a prefix tolerates typos less than a name.
MAX_PREFIX_TYPOS_PER_LETTER = 0.22
PREFIX_TYPO_FACTOR = 0.65


class NameKey(NamedTuple):
    # The search key without spaces. Typos are counted in this spelling.
    letters: str
    # The search key with each doubled letter written once.
    collapsed_text: str

    @property
    def collapsed_letters(self) -> str:
        return self.collapsed_text.replace(" ", "")


def build_name_key(text: str) -> NameKey:
    search_key = build_search_key(text)
    return NameKey(search_key.replace(" ", ""), DOUBLED_LETTERS.sub(r"\1", search_key))


class NameScorer:
    def __init__(self, query: NameKey) -> None:
        self._letters = query.letters
        self._letter_counts = Counter(query.letters)
        self._collapsed_letters = query.collapsed_letters
        # A word keeps the space after it, so only the last word matches as an unfinished one.
        self._words = re.findall(r"\S+ ?", query.collapsed_text)

    def score_name(self, name: NameKey, locality: NameKey) -> float:
        """Return a score from 0 (no match) to 1 (equal apart from spaces and doubled letters).

        The query may be the whole name, a prefix of the name from any word on, or words of the
        name and its locality in any order.
        """
        words, letters = name.collapsed_text.split(), name.collapsed_letters
        if letters == self._collapsed_letters:
            return 1
        score = self._score_whole_name(name.letters)
        prefix_score = NAME_PREFIX_SCORE
        for word in words:
            score = max(score, prefix_score * _score_prefix(self._collapsed_letters, letters))
            letters, prefix_score = letters.removeprefix(word), WORD_PREFIX_SCORE
        if len(self._words) > 1 and score < WORD_PREFIX_SCORE:
            words += locality.collapsed_text.split()
            score = max(score, WORD_PREFIX_SCORE * self._score_words(words))
        return score

    def _score_whole_name(self, letters: str) -> float:
        typo_count = OSA.distance(self._letters, letters)
        if typo_count > min(MAX_TYPO_COUNT, MAX_TYPOS_PER_LETTER * len(letters)):
            return 0
        unmatched_letter_count = (self._letter_counts - Counter(letters)).total()
        return 1 - TYPO_PENALTY * typo_count - UNMATCHED_LETTER_PENALTY * unmatched_letter_count

    def _score_words(self, words: list[str]) -> float:
        score = 1.0
        for query_word in self._words:
            score *= max(_score_prefix(query_word, f"{word} ") for word in words)
            if not score:
                break
        return score


def _score_prefix(prefix: str, text: str) -> float:
    typo_count = OSA.distance(prefix, text[: len(prefix)])
    if typo_count > MAX_PREFIX_TYPOS_PER_LETTER * len(prefix):
        return 0
    return PREFIX_TYPO_FACTOR**typo_count
