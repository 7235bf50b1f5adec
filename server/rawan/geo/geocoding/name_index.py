"""An n-gram index that narrows a search to the names that resemble the query."""

from array import array
from collections import defaultdict
from collections.abc import Sequence

import numpy as np

from rawan.geo.geocoding.matching import remove_spaces
from rawan.geo.projection import FloatArray, IndexArray

# A candidate shares at least this fraction of the n-grams that the best candidate shares.
MIN_RELATIVE_OVERLAP = 0.5
LENGTH_WEIGHT = 0.2


def build_ngrams(key: str) -> set[str]:
    """Return the bigrams of `key` without its spaces, and its first letters marked as such."""
    letters = remove_spaces(key)
    bigrams = {letters[index : index + 2] for index in range(len(letters) - 1)}
    return bigrams | _build_initial_ngrams(letters)


def _build_initial_ngrams(word: str) -> set[str]:
    return {f" {word[:1]}", f" {word[:2]}"}


class NameIndex:
    def __init__(self, name_keys: Sequence[str]) -> None:
        postings: defaultdict[str, array[int]] = defaultdict(lambda: array("i"))
        for name_index, key in enumerate(name_keys):
            for ngram in build_ngrams(key).union(*map(_build_initial_ngrams, key.split()[1:])):
                postings[ngram].append(name_index)
        self._postings = {ngram: np.array(indexes) for ngram, indexes in postings.items()}
        self._lengths = np.array([len(remove_spaces(key)) for key in name_keys])

    def find_candidates(self, query_key: str) -> tuple[IndexArray, FloatArray]:
        """Return the indexes of similar names, and an approximate score for each."""
        ngrams = build_ngrams(query_key)
        postings = [self._postings[ngram] for ngram in ngrams if ngram in self._postings]
        if not postings:
            return np.empty(0, np.intp), np.empty(0)
        overlaps = np.bincount(np.concatenate(postings))
        indexes = np.flatnonzero(overlaps >= MIN_RELATIVE_OVERLAP * overlaps.max())
        lengths, query_length = self._lengths[indexes], len(remove_spaces(query_key))
        length_ratios = np.minimum(lengths, query_length) / np.maximum(lengths, query_length)
        return indexes, overlaps[indexes] / len(ngrams) + LENGTH_WEIGHT * length_ratios
