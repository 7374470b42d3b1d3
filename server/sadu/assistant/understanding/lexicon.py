"""The word lists of the data directory, normalized like questions."""

import re
import tomllib
from collections import defaultdict
from functools import cache, lru_cache
from pathlib import Path
from typing import Any

from sadu.assistant.understanding.words import list_word_forms
from sadu.core.search import normalize_text
from sadu.core.search.terms import build_term

DATA_DIRECTORY = Path(__file__).parent / "data"


def load_table(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def parse_word_list(text: str) -> frozenset[str]:
    return frozenset(normalize_text(text).split())


def load_concepts_by_entry() -> dict[str, set[str]]:
    concepts_by_entry = defaultdict(set)
    for concept, entries in load_table("concepts").items():
        for entry in parse_word_list(entries):
            concepts_by_entry[entry].add(concept)
    return dict(concepts_by_entry)


WORD_LISTS = load_table("words")
FUNCTION_WORDS = parse_word_list(WORD_LISTS["function_words"])
FOLLOW_UP_WORDS = parse_word_list(WORD_LISTS["follow_up_words"])
CONNECTIVES = parse_word_list(WORD_LISTS["connectives"])
PERIOD_WORDS = parse_word_list(WORD_LISTS["period_words"])
PAST_TENSE_WORDS = parse_word_list(WORD_LISTS["past_tense_words"])
PASSAGE_FRAME_WORDS = parse_word_list(WORD_LISTS["passage_frame_words"])
SYNONYM_GROUPS = [parse_word_list(group) for group in WORD_LISTS["synonyms"]]
EXPANSIONS: dict[str, str] = WORD_LISTS["expansions"]
FILLER_WORDS = parse_word_list(WORD_LISTS["filler_words"])
GENERIC_WORDS = parse_word_list(WORD_LISTS["generic_words"])
GIVEN_NAMES = sorted(parse_word_list(WORD_LISTS["given_names"]))
CONCEPTS_BY_ENTRY = load_concepts_by_entry()


@lru_cache(maxsize=20_000)
def find_concepts(word: str) -> frozenset[str]:
    """Return the concepts of the least-stripped form of `word` that has any."""
    for form in list_word_forms(word):
        entries = [form, *(f"{form[:length]}*" for length in range(2, len(form) + 1))]
        concepts = frozenset(concept for entry in entries for concept in CONCEPTS_BY_ENTRY.get(entry, ()))
        if concepts:
            return concepts
    return frozenset()


@lru_cache(maxsize=20_000)
def find_synonyms(word: str) -> frozenset[str]:
    """Return the group that has `word` in any inflection, or an empty set."""
    for group, pattern in compile_synonym_patterns():
        if pattern.fullmatch(word):
            return group
    return frozenset()


@cache
def compile_synonym_patterns() -> list[tuple[frozenset[str], re.Pattern[str]]]:
    return [
        (group, re.compile("|".join(f"{build_term(word).pattern}|{word}(?:s|ing|ed)" for word in group)))
        for group in SYNONYM_GROUPS
    ]


def is_generic_word(word: str) -> bool:
    return not GENERIC_WORDS.isdisjoint({*list_word_forms(word), *find_synonyms(word)})


def is_listed(word: str, word_list: frozenset[str]) -> bool:
    """Whether `word_list` has `word`, with or without the conjunction و."""
    return word in word_list or word.removeprefix("و") in word_list
