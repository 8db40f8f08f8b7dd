"""Build JSON in PostgreSQL, which is several times faster than rows and models for long lists."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    ColumnElement,
    LargeBinary,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by


def build_json_object(**fields: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Return an object whose keys are the argument names in camelCase."""
    arguments: list[SQLColumnExpression[Any]] = []
    for name, value in fields.items():
        arguments += [literal_column(f"'{to_camel(name)}'"), value]
    return func.json_build_object(*arguments, type_=JSON)


def aggregate_json_array(
    item: ColumnElement[Any], *order_by: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Return the array of `item` over the selected rows, which is empty if there are none."""
    items = func.json_agg(aggregate_order_by(item, *order_by))
    return func.coalesce(items, literal_column("'[]'"), type_=JSON)


def encode_json(document: ColumnElement[Any]) -> ColumnElement[bytes]:
    """Return `document` in UTF-8, for a response that Python need not decode."""
    return func.convert_to(cast(document, Text), literal_column("'UTF8'"), type_=LargeBinary)


def format_json_instant(instant: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return func.to_char(
        func.timezone(literal_column("'UTC'"), instant),
        literal_column("""'YYYY-MM-DD"T"HH24:MI:SS"Z"'"""),
    )
