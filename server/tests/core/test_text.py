import pytest
from hypothesis import given
from hypothesis import strategies as st

from rawan.core.text import LETTER_GROUPS, build_search_key


@pytest.mark.parametrize(
    ("variant", "plain"),
    [
        ("كرك", "کرک"),
        ("پِشَاوَر", "پشاور"),
        ("پشـــاور", "پشاور"),
        ("\u200fصدر\u200e", "صدر"),
        ("Qissa-Khwani,  BAZAAR!", "qissa khwani bazaar"),
        ("Dean's", "deans"),
        ("فیز ۳", "فیز 3"),
    ],
)
def test_spelling_variants_share_a_search_key(variant, plain):
    assert build_search_key(variant) == build_search_key(plain)


@pytest.mark.parametrize("group", LETTER_GROUPS)
def test_letters_of_a_group_share_a_search_key(group):
    assert {build_search_key(letter) for letter in group} == {group[0]}


@given(st.text())
def test_search_key_contains_no_sql_wildcard(text):
    assert not set(build_search_key(text)) & set("%_\\\x00")
