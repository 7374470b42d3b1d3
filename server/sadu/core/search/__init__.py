"""Text search in Arabic and English, shared by messages, people, documents and the assistant.

Store `normalize_text(text)` in a column with `build_search_index`, and filter it with
`build_search_condition`.
"""

from sadu.core.search.conditions import build_candidate_condition, build_search_condition, build_search_index
from sadu.core.search.highlights import MatchRange, find_match_ranges
from sadu.core.search.normalization import normalize_text

__all__ = [
    "MatchRange",
    "build_candidate_condition",
    "build_search_condition",
    "build_search_index",
    "find_match_ranges",
    "normalize_text",
]
