from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import literal, select

from sadu.core.search import build_search_condition, find_match_ranges, normalize_text
from sadu.core.search.lexicon import WORD_FORMS
from sadu.core.search.normalization import list_source_indexes
from sadu.core.search.terms import build_term


def load_pairs(file_name):
    """The pairs are model-labelled. Each line is a label, a query and a text."""
    return [line.split("\t") for line in Path(__file__).with_name(file_name).read_text().splitlines()[1:]]


PAIRS = load_pairs("pairs.tsv")
HARD_PAIRS = load_pairs("hard_pairs.tsv")
MIXED_TEXT = st.text("اأبلوئةهعدًَّـﻻﷺ \n١1,aAsß😀%_\\", max_size=30) | st.text(max_size=30)


async def is_match(runtime, query, text):
    async with runtime.engine.connect() as connection:
        return await connection.scalar(select(build_search_condition(literal(normalize_text(text)), query)))


async def list_mislabelled_pairs(runtime, label, labelled_pairs=PAIRS):
    pairs = [(query, text) for pair_label, query, text in labelled_pairs if pair_label == label]
    return [pair for pair in pairs if await is_match(runtime, *pair) != (label == "match")]


def list_highlights(text, query):
    code_units = text.encode("utf-16-le")
    return [
        code_units[part.start * 2 : part.end * 2].decode("utf-16-le")
        for part in find_match_ranges(text, query)
    ]


async def test_related_pairs_match(runtime):
    assert await list_mislabelled_pairs(runtime, "match") == []


async def test_unrelated_pairs_match_only_by_the_typed_prefix(runtime):
    assert await list_mislabelled_pairs(runtime, "no_match") == [("رقم", "رقمنة")]


@pytest.mark.parametrize(("label", "max_error_count"), [("match", 15), ("no_match", 9)])
async def test_hard_pairs_stay_within_the_documented_error_count(runtime, label, max_error_count):
    assert len(await list_mislabelled_pairs(runtime, label, HARD_PAIRS)) <= max_error_count


@pytest.mark.parametrize("query", ["%", "_", '"', "'", "\\", "***", "(?", "[a", "a{2}", "$1"])
async def test_special_characters_match_themselves(runtime, query):
    assert await is_match(runtime, query, f"before {query} after")


@pytest.mark.parametrize(
    ("query", "text"),
    [
        ("hr", "Ask HR first"),
        ("hr", "(HRIS)"),
        ("hr", "راجع الـHR"),
        ("am", "at 10am"),
        ("ok", "👍okay"),
        ("تم", "✅تمام"),
        ("رد", "وصل الرد"),
        ("حقوق", "«حق» الموظف"),
        ("e-id", "Your eID"),
        ("42", "INV0042"),
    ],
)
async def test_two_letters_are_found_after_any_character_that_the_pattern_allows(runtime, query, text):
    assert await is_match(runtime, query, text)


async def test_query_of_only_diacritics_matches_nothing(runtime):
    assert not await is_match(runtime, "ًّ", "مُهِمٌّ")


def test_each_listed_form_contains_an_indexed_substring_of_its_other_forms():
    unindexed_pairs = [
        (word, form)
        for word, forms in WORD_FORMS.items()
        for form in forms
        if not any(substring in form for substring in build_term(word).substrings)
    ]

    assert unindexed_pairs == []


@pytest.mark.parametrize("word", ["خطة", "المدة", "ماء"])
def test_word_with_a_two_letter_base_has_trigrams(word):
    assert min(map(len, build_term(normalize_text(word)).substrings)) == 3


def test_every_matching_pair_has_a_highlight():
    assert [pair for pair in PAIRS if pair[0] == "match" and not find_match_ranges(pair[2], pair[1])] == []


@pytest.mark.parametrize(
    ("text", "query", "expected_highlights"),
    [
        ("وبالإدارةِ ١٢٣", "اداره 123", ["وبالإدارةِ", "١٢٣"]),
        ("😀  مع عبد  الله", "عبدالله", ["عبد  الله"]),
        ("قبل الاجتماع", "اجتم", ["الاجتماع"]),
        ("INV-2027-0042", "0042", ["0042"]),
        ("Reports, report and a port", "report", ["Report", "report"]),
    ],
)
def test_highlights_are_ranges_of_the_original_text(text, query, expected_highlights):
    assert list_highlights(text, query) == expected_highlights


@given(MIXED_TEXT)
def test_each_normalized_character_has_a_source_index(text):
    assert len(list_source_indexes(text)) == len(normalize_text(text))


@given(MIXED_TEXT)
def test_text_is_highlighted_by_itself_in_disjoint_ranges(text):
    offsets = [offset for part in find_match_ranges(text, text) for offset in (part.start, part.end)]

    assert offsets == sorted(offsets)
    assert bool(offsets) == bool(normalize_text(text))
