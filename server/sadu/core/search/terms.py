import re
from dataclasses import dataclass
from functools import lru_cache

from sadu.core.search import arabic, english
from sadu.core.search.normalization import normalize_text

# Punctuation that a pasted sentence brings along. Quotes are absent because they match literally.
TRAILING_PUNCTUATION = ".,:;!?،؛؟"
ARTICLE_BEFORE_LATIN = re.compile(f"^{arabic.ARTICLE}(?=[a-z])")


@dataclass(frozen=True)
class SearchTerm:
    """One word of a query. Text that matches `pattern` contains one of `substrings`, which are indexable."""

    substrings: list[str]
    pattern: str


@lru_cache(maxsize=256)
def parse_query(query: str) -> list[SearchTerm]:
    words = (trim_word(word) for word in normalize_text(query).split())
    return [build_term(word) for word in dict.fromkeys(words)]


def trim_word(word: str) -> str:
    """Remove trailing punctuation, unless `word` has nothing else, and the article of a word like الـPDF."""
    return ARTICLE_BEFORE_LATIN.sub("", word.rstrip(TRAILING_PUNCTUATION) or word)


def build_term(word: str) -> SearchTerm:
    if arabic.WORD.fullmatch(word):
        alternatives = arabic.list_patterns(word)
    elif english.WORD.fullmatch(word):
        alternatives = english.list_patterns(word)
    elif english.HYPHENATED_WORD.fullmatch(word):
        alternatives = english.list_hyphenated_patterns(word)
    else:
        alternatives = [(word, re.escape(word))]
    substrings = {substring for substring, _ in alternatives}
    minimal_substrings = [
        substring
        for substring in sorted(substrings)
        if not any(other in substring for other in substrings - {substring})
    ]
    return SearchTerm(minimal_substrings, "|".join(pattern for _, pattern in alternatives))
