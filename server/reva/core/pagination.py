import base64
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, Generic, NamedTuple, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select, SQLColumnExpression, tuple_

from reva.core.errors import InvalidFieldsError
from reva.core.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")
Cursor = Annotated[str | None, Query(max_length=200)]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class InvalidCursorError(InvalidFieldsError):
    def __init__(self) -> None:
        super().__init__({"cursor": "must be the nextCursor of a page"})


class SortKey(NamedTuple):
    """The position of an item in a list that is ordered by a time, then by id."""

    time: datetime
    id: UUID


def encode_cursor(key: SortKey) -> str:
    return base64.urlsafe_b64encode(f"{key.time.isoformat()} {key.id}".encode()).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        time_text, id_text = base64.urlsafe_b64decode(cursor).decode().split()
        return SortKey(datetime.fromisoformat(time_text).astimezone(UTC), UUID(id_text))
    except (ValueError, OverflowError):
        raise InvalidCursorError from None


def paginate_statement(
    statement: Select[*ColumnTs],
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
    cursor: str | None,
    limit: int,
    *,
    is_ascending: bool = False,
) -> Select[*ColumnTs]:
    """Select the `limit + 1` rows after `cursor`, for `build_page`."""
    if cursor:
        row_key, cursor_key = tuple_(time_column, id_column), tuple(decode_cursor(cursor))
        statement = statement.where(row_key > cursor_key if is_ascending else row_key < cursor_key)
    if is_ascending:
        return statement.order_by(time_column, id_column).limit(limit + 1)
    return statement.order_by(time_column.desc(), id_column.desc()).limit(limit + 1)


def build_page(
    items: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], SortKey]
) -> Page[ItemT]:
    """Build a page from up to `limit + 1` items. The extra item shows that a next page exists."""
    next_cursor = encode_cursor(get_sort_key(items[limit - 1])) if len(items) > limit else None
    return Page(items=list(items[:limit]), next_cursor=next_cursor)
