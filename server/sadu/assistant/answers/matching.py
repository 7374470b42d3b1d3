"""Matches the words of a question, or their synonyms, in SQL and in text."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import lru_cache

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, literal, or_, true

from sadu.assistant.understanding.lexicon import find_synonyms, is_generic_word
from sadu.core.search import build_search_condition
from sadu.core.search.conditions import build_trigram_condition
from sadu.core.search.terms import build_term

GENERIC_WEIGHT = 0.3
# Shares of the terms' weight that a match must have. The strict one is above a half, so that "leave" alone
# does not answer a question about "maternity leave", nor any contract one about the "maintenance contract".
STRICT_COVERAGE = 0.6
LOOSE_COVERAGE = 0.5
# A search word also matches longer words, so "reimburs" finds "reimbursed" for "reimbursable".
DERIVATIONAL_SUFFIX = re.compile("(?<=[a-z]{5})(?:able|e?ment|(?:(?<=t)t)?(?:ing|ed))$")


@dataclass(frozen=True)
class Term:
    """A word of the question with its synonyms."""

    words: tuple[str, ...]
    weight: float
    typed_word: str = field(compare=False)

    def build_condition(self, column: SQLColumnExpression[str]) -> ColumnElement[bool]:
        """No index serves it. Add `build_candidate_condition` for that."""
        return or_(*(build_search_condition(column, word, use_index=False) for word in self.words))

    def build_candidate_condition(self, column: SQLColumnExpression[str]) -> ColumnElement[bool]:
        """A cheaper, indexed condition that also accepts some text without the word."""
        return build_trigram_condition(column, [build_term(word) for word in self.words])

    def may_be_in(self, normalized_text: str) -> bool:
        """A test that is many times faster than the pattern, and also accepts some text without the word."""
        return any(substring in normalized_text for substring in list_substrings(self.words))

    def is_in(self, normalized_text: str) -> bool:
        return self.may_be_in(normalized_text) and bool(compile_pattern(self.words).search(normalized_text))

    def is_typed_word_in(self, normalized_text: str) -> bool:
        return compile_pattern((self.typed_word,)).search(normalized_text) is not None


@lru_cache(maxsize=2000)
def list_substrings(words: tuple[str, ...]) -> list[str]:
    return sorted({substring for word in words for substring in build_term(word).substrings})


@lru_cache(maxsize=2000)
def compile_pattern(words: tuple[str, ...]) -> re.Pattern[str]:
    return re.compile("|".join(build_term(word).pattern for word in words))


def build_terms(words: Sequence[str]) -> list[Term]:
    terms = (
        Term(
            tuple(sorted(find_synonyms(word) or {DERIVATIONAL_SUFFIX.sub("", word)})),
            GENERIC_WEIGHT if is_generic_word(word) else 1,
            word,
        )
        for word in words
    )
    return list(dict.fromkeys(terms))


def build_all_terms_condition(
    column: SQLColumnExpression[str], terms: Sequence[Term], *, use_index: bool = True
) -> ColumnElement[bool]:
    candidate_conditions = [term.build_candidate_condition(column) for term in terms] if use_index else []
    return and_(true(), *candidate_conditions, *(term.build_condition(column) for term in terms))


def build_coverage(column: SQLColumnExpression[str], terms: Sequence[Term]) -> ColumnElement[float]:
    """The share of the weight of `terms` that `column` has."""
    total_weight = sum(term.weight for term in terms)
    shares = (case((term.build_condition(column), term.weight / total_weight), else_=0.0) for term in terms)
    return sum(shares, start=literal(0.0))


def build_candidate_weight(column: SQLColumnExpression[str], terms: Sequence[Term]) -> ColumnElement[float]:
    weights = (
        case((term.build_candidate_condition(column), float(term.weight)), else_=0.0) for term in terms
    )
    return sum(weights, start=literal(0.0))


def build_match_condition(
    column: SQLColumnExpression[str], terms: Sequence[Term], min_coverage: float, *, use_index: bool = True
) -> ColumnElement[bool]:
    has_any_term = or_(*(term.build_candidate_condition(column) for term in terms)) if use_index else true()
    return and_(has_any_term, build_coverage(column, terms) >= min_coverage)
