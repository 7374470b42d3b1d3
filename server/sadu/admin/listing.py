"""Keyset pages for the console's tables."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import Select, UnaryExpression, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from sadu.admin.context import AdministratorContext
from sadu.core.database import force_custom_plans
from sadu.core.pagination import PAGE_SIZE, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.core.schemas import Title, constrain_text

AnySelect = Select[*tuple[Any, ...]]

NAME_AND_ID_ADAPTER = TypeAdapter(tuple[Title, uuid.UUID])


class ListQuery(BaseModel):
    query: Annotated[str, constrain_text(200, min_length=0)] = ""
    cursor: Annotated[str, constrain_text(2000)] | None = None


@dataclass(frozen=True)
class Listing:
    rows: Sequence[tuple[Any, ...]]
    next_cursor: str | None


@dataclass(frozen=True)
class SortOrder:
    """`columns` together identify a row; `key_adapter` validates their values in a cursor."""

    columns: Sequence[InstrumentedAttribute[Any]]
    key_adapter: TypeAdapter[Any]
    is_descending: bool = False

    def build_clauses(self) -> list[UnaryExpression[Any]]:
        return [column.desc() if self.is_descending else column.asc() for column in self.columns]


async def load_listing(
    context: AdministratorContext, query: AnySelect, order: SortOrder, page_size: int = PAGE_SIZE
) -> Listing:
    """Load the page of `query` that the request's cursor names."""
    await force_custom_plans(context.transaction.session)
    if cursor := context.parse_query(ListQuery).cursor:
        sort_key, last_key = tuple_(*order.columns), decode_cursor(cursor, order.key_adapter)
        query = query.where(sort_key < last_key if order.is_descending else sort_key > last_key)
    result = await context.transaction.session.execute(
        query.add_columns(*order.columns).order_by(*order.build_clauses()).limit(page_size + 1)
    )
    key_length = len(order.columns)
    rows, next_cursor = split_page([tuple(row) for row in result], lambda row: row[-key_length:], page_size)
    return Listing([row[:-key_length] for row in rows], next_cursor)


async def count_rows(transaction: Transaction, query: AnySelect) -> int:
    return (await transaction.session.scalars(select(func.count()).select_from(query.subquery()))).one()
