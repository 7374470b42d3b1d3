from sqlalchemy import ColumnElement, Index, SQLColumnExpression, and_, case, false, func, or_

from sadu.core.search.terms import parse_query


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
    # LIKE finds candidates through the trigram index. The patterns are too complex for the index, so they
    # use a function and not the `~` operator. CASE runs them on candidates only, and is never indexed.
    is_candidate = and_(
        *(
            or_(*(column.contains(substring, autoescape=True) for substring in term.substrings))
            for term in terms
        )
    )
    has_words = and_(
        *(func.regexp_match(column, replace_lookarounds(term.pattern)).is_not(None) for term in terms)
    )
    is_match = case((is_candidate, has_words), else_=false())
    return and_(is_candidate, is_match) if use_index else is_match


def replace_lookarounds(pattern: str) -> str:
    """PostgreSQL evaluates lookarounds slowly. A word boundary may as well consume its character there."""
    return pattern.replace("(?<![", "(?:^|[^").replace("(?![", "(?:$|[^")
