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
    has_substrings = and_(*(build_substring_condition(column, term.substrings) for term in terms))
    has_words = and_(*(column.regexp_match(replace_lookarounds(term.pattern)) for term in terms))
    is_match = case((has_substrings, has_words), else_=false())
    return and_(build_candidate_condition(column, query), is_match) if use_index else is_match


def build_candidate_condition(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """The part of `build_search_condition` that the index serves. It also accepts some other text."""
    terms = parse_query(query)
    return and_(*(build_trigram_condition(column, term) for term in terms)) if terms else false()


def build_substring_condition(
    column: SQLColumnExpression[str], substrings: Sequence[str]
) -> ColumnElement[bool]:
    return or_(*(column.contains(substring, autoescape=True) for substring in substrings))


def build_trigram_condition(column: SQLColumnExpression[str], term: SearchTerm) -> ColumnElement[bool]:
    conditions = []
    for substring in term.substrings:
        if len(substring) == TRIGRAM_LENGTH - 1 and term.preceding_characters:
            # Two letters form a trigram with the character before them, and pg_trgm pads a word with spaces.
            conditions.append(column.regexp_match(f"(?:^| |{term.preceding_characters}){substring}"))
            # Slower, for a word after punctuation or an emoji. It has two of the substring's three padded
            # trigrams, which is above the default pg_trgm.word_similarity_threshold.
            conditions.append(column.bool_op("%>")(substring))
        else:
            conditions.append(column.contains(substring, autoescape=True))
    return or_(*conditions)


def replace_lookarounds(pattern: str) -> str:
    """PostgreSQL evaluates lookarounds slowly. A word boundary may as well consume its character there."""
    return pattern.replace("(?<![", "(?:^|[^").replace("(?![", "(?:$|[^")
