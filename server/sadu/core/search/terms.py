import re
from dataclasses import dataclass
from functools import lru_cache

from sadu.core.search import arabic, english
from sadu.core.search.normalization import normalize_text

TRIGRAM_LENGTH = 3
# Punctuation that a pasted sentence brings along. Quotes are absent because they match literally.
TRAILING_PUNCTUATION = ".,:;!?،؛؟"
ARTICLE_BEFORE_LATIN = re.compile(f"^{arabic.ARTICLE}(?=[a-z])")


@dataclass(frozen=True)
class SearchTerm:
    """One word of a query. Text that matches `pattern` contains one of `substrings`, which are indexable."""

    substrings: list[str]
    pattern: str
    # A character class of the letters and digits that can directly precede a two-letter substring.
    # None allows any.
    preceding_characters: str | None


@lru_cache(maxsize=256)
def parse_query(query: str) -> list[SearchTerm]:
    words = (trim_word(word) for word in normalize_text(query).split())
    return [build_term(word) for word in dict.fromkeys(words)]


def trim_word(word: str) -> str:
    """Remove trailing punctuation, unless `word` has nothing else, and the article of a word like الـPDF."""
    return ARTICLE_BEFORE_LATIN.sub("", word.rstrip(TRAILING_PUNCTUATION) or word)


def build_term(word: str) -> SearchTerm:
    if arabic.WORD.fullmatch(word):
        return combine_alternatives(arabic.list_patterns(word), arabic.PRECEDING_CHARACTERS)
    if english.WORD.fullmatch(word):
        return combine_alternatives(english.list_patterns(word), english.PRECEDING_CHARACTERS)
    if english.HYPHENATED_WORD.fullmatch(word):
        return combine_alternatives(english.list_hyphenated_patterns(word))
    return combine_alternatives([(word, re.escape(word))])


def combine_alternatives(
    alternatives: list[tuple[str, str]], preceding_characters: str | None = None
) -> SearchTerm:
    substrings = {substring for substring, _ in alternatives}
    # A shorter substring is found only near the start of a word, so it cannot stand for one that contains it.
    long_substrings = {substring for substring in substrings if len(substring) >= TRIGRAM_LENGTH}
    minimal_substrings = [
        substring
        for substring in sorted(substrings)
        if not any(other in substring for other in long_substrings - {substring})
    ]
    pattern = "|".join(dict.fromkeys(pattern for _, pattern in alternatives))
    return SearchTerm(minimal_substrings, pattern, preceding_characters)
