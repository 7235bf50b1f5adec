"""An n-gram index that narrows a search to the names that resemble the query."""

from array import array
from collections import defaultdict
from collections.abc import Sequence

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import OSA

from rawan.geo.geocoding.matching import NameKey
from rawan.geo.projection import FloatArray, IndexArray

# A candidate shares at least this fraction of the n-grams that the best candidate shares.
MIN_RELATIVE_OVERLAP = 0.6
LENGTH_WEIGHT = 0.2
# One edit changes at most three bigrams, or two bigrams and both initial n-grams.
MAX_NGRAMS_PER_TYPO = 4


def build_ngrams(letters: str) -> set[str]:
    bigrams = {letters[index : index + 2] for index in range(len(letters) - 1)}
    return bigrams | build_initial_ngrams(letters)


def build_initial_ngrams(word: str) -> set[str]:
    return {f" {word[:1]}", f" {word[:2]}"}


class NameIndex:
    def __init__(self, name_keys: Sequence[NameKey]) -> None:
        self._letters = np.array([key.letters for key in name_keys], dtype=object)
        self._lengths = np.array([len(letters) for letters in self._letters], dtype=np.int32)
        postings: defaultdict[str, array[int]] = defaultdict(lambda: array("i"))
        for name_index, key in enumerate(name_keys):
            initial_ngrams = map(build_initial_ngrams, key.collapsed_text.split())
            for ngram in build_ngrams(key.collapsed_letters).union(*initial_ngrams):
                postings[ngram].append(name_index)
        self._postings = {ngram: np.array(indexes) for ngram, indexes in postings.items()}

    def find_candidates(self, query_key: NameKey) -> tuple[IndexArray, FloatArray]:
        """Return the indexes of similar names, and an approximate score for each."""
        letters = query_key.letters
        ngrams = build_ngrams(query_key.collapsed_letters)
        postings = [self._postings[ngram] for ngram in ngrams if ngram in self._postings]
        if not postings:
            return np.empty(0, np.intp), np.empty(0)
        overlaps = np.bincount(np.concatenate(postings), minlength=len(self._lengths))
        min_overlap = int(np.ceil(MIN_RELATIVE_OVERLAP * overlaps.max()))

        # One typo can change most n-grams of a short name, so such names are compared directly.
        indexes = np.flatnonzero(
            (overlaps >= max(1, len(ngrams) - MAX_NGRAMS_PER_TYPO))
            & (np.abs(self._lengths - len(letters)) <= 1)
        )
        (typo_counts,) = process.cdist(
            [letters], self._letters[indexes].tolist(), scorer=OSA.distance
        )
        overlaps[indexes[typo_counts <= 1]] = len(ngrams)

        indexes = np.flatnonzero(overlaps >= min_overlap)
        lengths = self._lengths[indexes]
        length_ratios = np.minimum(lengths, len(letters)) / np.maximum(lengths, len(letters))
        return indexes, overlaps[indexes] / len(ngrams) + LENGTH_WEIGHT * length_ratios
