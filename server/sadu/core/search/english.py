"""Singulars and plurals of a normalized English word. Every pattern is valid in Python and in PostgreSQL."""

import re

from sadu.core.search.lexicon import WORD_FORMS

WORD = re.compile("[a-z]+")
HYPHENATED_WORD = re.compile("[a-z]+(?:-[a-z]+)+")
# Before a two-letter word: a digit or an Arabic letter, as in 10am and الـHR.
PRECEDING_CHARACTERS = "[0-9ء-ي]"
# A word this long is rarely part of an unrelated one, so it also matches inside "AnnualReport".
MIN_INFIX_LENGTH = 6

INFLECTION_RULES = [
    (re.compile("(?<=..[^aeiou])y$"), "ies"),
    (re.compile("(?<=...)ies$"), "y"),
    (re.compile("(?:(?<=ss|ch|sh|us)|(?<=x))es$"), ""),
    (re.compile("(?<=.[^sui])(?<!^new)s$"), ""),
    (re.compile("(?<=^kpi|^api)s$"), ""),
]


def list_patterns(word: str) -> list[tuple[str, str]]:
    """Return the alternatives that match `word`, each with a substring that its matches contain."""
    forms = {suffix.sub(replacement, word) for suffix, replacement in INFLECTION_RULES}
    other_forms = sorted(forms.union(WORD_FORMS.get(word, ())) - {word})
    patterns = [(form, f"(?<![a-z]){form}(?![a-z])") for form in other_forms]
    word_start = "" if len(word) >= MIN_INFIX_LENGTH else "(?<![a-z])"
    return [*patterns, (word, word_start + word)]


def list_hyphenated_patterns(word: str) -> list[tuple[str, str]]:
    """Like `list_patterns`, for a word that is also written with a space or as one word."""
    parts = word.split("-")
    return [(word, word), (max(parts, key=len), "(?<![a-z])" + "[ -]?".join(parts))]
