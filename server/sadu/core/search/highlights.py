import re

from sadu.core.schemas import Schema
from sadu.core.search.normalization import FOLDING_TABLE, list_source_indexes, normalize_text
from sadu.core.search.terms import parse_query

# A match of the typed prefix is extended, because a style change inside an Arabic word can break its joining.
REST_OF_WORD = "(?:(?<=[ء-ي])[ء-ي]*)?"


class MatchRange(Schema):
    """Offsets in UTF-16 code units, as JavaScript indexes strings. `end` is exclusive."""

    start: int
    end: int


def find_match_ranges(text: str, query: str) -> list[MatchRange]:
    """Return the ordered, disjoint parts of the original `text` that match a word of `query`."""
    terms = parse_query(query)
    if not terms:
        return []
    pattern = "|".join(term.pattern for term in terms)
    source_indexes = list_source_indexes(text)
    ranges: list[MatchRange] = []
    previous_end = utf16_offset = 0
    for match in re.finditer(f"(?:{pattern}){REST_OF_WORD}", normalize_text(text)):
        # Two matches can come from one source character, such as a ligature.
        start = max(source_indexes[match.start()], previous_end)
        end = skip_marks(text, source_indexes[match.end() - 1] + 1)
        if start < end:
            utf16_start = utf16_offset + count_code_units(text[previous_end:start])
            utf16_offset = utf16_start + count_code_units(text[start:end])
            ranges.append(MatchRange(start=utf16_start, end=utf16_offset))
            previous_end = end
    return ranges


def skip_marks(text: str, index: int) -> int:
    while index < len(text) and not FOLDING_TABLE[ord(text[index])]:
        index += 1
    return index


def count_code_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
