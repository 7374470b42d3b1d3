from sqlalchemy import ColumnElement, Index, SQLColumnExpression, and_, false

from sadu.core.search.normalization import normalize_text


def build_search_index(table_name: str, column_name: str = "search_text") -> Index:
    return Index(
        f"ix_{table_name}_{column_name}",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


def build_search_condition(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Require every word of `query` in `column`, which holds normalized text."""
    words = normalize_text(query).split()
    return and_(*(column.contains(word, autoescape=True) for word in words)) if words else false()
