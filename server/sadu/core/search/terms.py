import re
from dataclasses import dataclass
from functools import lru_cache

from sadu.core.search import arabic, english
from sadu.core.search.normalization import normalize_text


@dataclass(frozen=True)
class SearchTerm:
    """One word of a query. Text that matches `pattern` contains one of `substrings`, which are indexable."""

    substrings: list[str]
    pattern: str


@lru_cache(maxsize=256)
def parse_query(query: str) -> list[SearchTerm]:
    return [build_term(word) for word in dict.fromkeys(normalize_text(query).split())]


def build_term(word: str) -> SearchTerm:
    if arabic.WORD.fullmatch(word):
        alternatives = arabic.list_patterns(word)
    elif english.WORD.fullmatch(word):
        alternatives = english.list_patterns(word)
    else:
        alternatives = [(word, re.escape(word))]
    substrings = {substring for substring, _ in alternatives}
    minimal_substrings = [
        substring
        for substring in sorted(substrings)
        if not any(other in substring for other in substrings - {substring})
    ]
    return SearchTerm(minimal_substrings, "|".join(pattern for _, pattern in alternatives))
