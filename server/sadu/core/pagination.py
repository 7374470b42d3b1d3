import base64
import uuid
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json

from sadu.core.errors import InvalidRequestError
from sadu.core.schemas import Schema

PAGE_SIZE = 50

Item = TypeVar("Item")
Row = TypeVar("Row")
Key = TypeVar("Key")

Cursor = Annotated[str | None, Query(max_length=2000)]
# The bounds keep date arithmetic and the conversion to UTC in range for any cursor.
CursorTime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
TIME_KEY_ADAPTER = TypeAdapter(tuple[CursorTime, uuid.UUID])


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


def encode_cursor(sort_key: tuple[Any, ...]) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[Key]) -> Key:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError("cursor: not a value of nextCursor") from error


def split_page(
    rows: Sequence[Row], get_sort_key: Callable[[Row], tuple[Any, ...]], page_size: int = PAGE_SIZE
) -> tuple[Sequence[Row], str | None]:
    """Split the result of a keyset query with `LIMIT page_size + 1` into a page and its next cursor."""
    if len(rows) <= page_size:
        return rows, None
    return rows[:page_size], encode_cursor(get_sort_key(rows[page_size - 1]))
