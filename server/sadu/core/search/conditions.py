import re
from collections.abc import Sequence

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, and_, case, false, or_

from sadu.core.search.terms import TRIGRAM_LENGTH, SearchTerm, parse_query


def build_search_index(table_name: str, column_name: str = "search_text") -> Index:
    return Index(
        f"ix_{table_name}_{column_name}",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


def build_search_condition(
    column: SQLColumnExpression[str], query: str, *, use_index: bool = True
) -> ColumnElement[bool]:
    """Require every word of `query` in `column`, which holds normalized text.

    Pass `use_index=False` where other conditions leave few rows: for a common word, PostgreSQL would still
    read its whole index entry.
    """
    terms = parse_query(query)
    if not terms:
        return false()
    # CASE runs the patterns only after the cheaper test. It also hides both from the index, for which the
    # patterns are too complex.
    has_substrings = and_(*(build_substring_condition(column, term) for term in terms))
    has_words = and_(*(column.regexp_match(replace_lookarounds(term.pattern)) for term in terms))
    is_match = case((has_substrings, has_words), else_=false())
    return and_(build_candidate_condition(column, query), is_match) if use_index else is_match


def build_candidate_condition(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """The part of `build_search_condition` that the index serves. It also accepts some other text."""
    terms = parse_query(query)
    return and_(*(build_trigram_condition(column, [term]) for term in terms)) if terms else false()


def build_substring_condition(column: SQLColumnExpression[str], term: SearchTerm) -> ColumnElement[bool]:
    return or_(*(column.contains(substring, autoescape=True) for substring in term.substrings))


def build_trigram_condition(
    column: SQLColumnExpression[str], alternatives: Sequence[SearchTerm]
) -> ColumnElement[bool]:
    """The indexed condition that `column` has a substring of any of `alternatives`."""
    substrings, conditions = set(), []
    for term in alternatives:
        for substring in term.substrings:
            if len(substring) == TRIGRAM_LENGTH - 1 and term.preceding_characters:
                conditions.append(build_bigram_condition(column, substring, term.preceding_characters))
            else:
                substrings.add(substring)
    if len(substrings) == 1:
        conditions.append(column.contains(substrings.pop(), autoescape=True))
    elif substrings:
        # One index scan intersects the patterns of several words. With OR, PostgreSQL scans for one word
        # only, and chooses it without statistics when the text is longer than 1 KiB.
        conditions.append(column.regexp_match("|".join(map(re.escape, sorted(substrings)))))
    return or_(*conditions)


def build_bigram_condition(
    column: SQLColumnExpression[str], bigram: str, preceding_characters: str
) -> ColumnElement[bool]:
    """Two letters form a trigram with the character before them, and pg_trgm pads a word with spaces."""
    # pg_trgm takes no trigram from a class as large as "any punctuation or emoji". `%>` finds such a word:
    # it has two of the bigram's three padded trigrams, above the default pg_trgm.word_similarity_threshold.
    # That operator is slow on long text, so it comes last.
    return or_(
        column.regexp_match(f"(?:^| |{preceding_characters}){bigram}"),
        column.regexp_match(f"[^[:alnum:]]{bigram}") & column.bool_op("%>")(bigram),
    )


def replace_lookarounds(pattern: str) -> str:
    """PostgreSQL evaluates lookarounds slowly. A word boundary may as well consume its character there."""
    return pattern.replace("(?<![", "(?:^|[^").replace("(?![", "(?:$|[^")
