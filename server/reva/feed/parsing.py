import json
from dataclasses import dataclass
from decimal import Decimal, InvalidOperation
from typing import Any, TypeVar
from uuid import UUID

from pydantic import ValidationError

from reva.feed.activities import ACTIVITY_DATA_TYPES_BY_KIND
from reva.feed.items import FeedItem, derive_row_id
from reva.feed.schemas import (
    FacilityUseData,
    FeedSchema,
    ItemData,
    ItemEnvelope,
    PageEnvelope,
    SlotData,
)

DATA_TYPES_BY_KIND: dict[str, type[ItemData]] = {
    "FacilityUse": FacilityUseData,
    "Slot": SlotData,
    **ACTIVITY_DATA_TYPES_BY_KIND,
}
MAX_LOGGED_ID_LENGTH = 200

SchemaT = TypeVar("SchemaT", bound=FeedSchema)


class FeedFormatError(Exception):
    def __init__(self, field: str, reason: str) -> None:
        super().__init__(f"{field}: {reason}")
        self.field = field
        self.reason = reason


@dataclass(frozen=True)
class SkippedItem:
    item_id: str | None
    field: str
    reason: str


@dataclass(frozen=True)
class FeedPage:
    next_url: str
    # The newest version of each valid item.
    items: list[FeedItem[Any]]
    skipped_items: list[SkippedItem]


def validate_document(schema: type[SchemaT], document: object, root_name: str) -> SchemaT:
    try:
        return schema.model_validate(document)
    except ValidationError as error:
        first_error = error.errors()[0]
        field = ".".join([root_name, *map(str, first_error["loc"])])
        raise FeedFormatError(field, first_error["msg"]) from None


def parse_item(source_name: str, document: object) -> FeedItem[Any]:
    envelope = validate_document(ItemEnvelope, document, "item")
    # A kind can start with its parent's type, as in "IndividualFacilityUse/Slot".
    kind = envelope.kind.rpartition("/")[2]
    data_type = DATA_TYPES_BY_KIND.get(kind)
    if data_type is None:
        raise FeedFormatError("item.kind", f"{envelope.kind} is not supported")
    is_deleted = envelope.state == "deleted"
    return FeedItem(
        data_type=data_type,
        row_id=derive_row_id(source_name, kind, envelope.id),
        modified=envelope.modified,
        data=None if is_deleted else validate_document(data_type, envelope.data, "data"),
    )


def format_item_id(document: object) -> str | None:
    """Return the id of an invalid item in a form that can be logged."""
    if not isinstance(document, dict) or "id" not in document:
        return None
    return str(document["id"])[:MAX_LOGGED_ID_LENGTH].encode(errors="replace").decode()


def parse_page(source_name: str, body: bytes) -> FeedPage:
    """Raise FeedFormatError if `body` is not an RPDE page. An invalid item is only skipped."""
    try:
        page_document = json.loads(body, parse_float=Decimal)
    except (ValueError, InvalidOperation, RecursionError):
        raise FeedFormatError("page", "must be valid JSON") from None
    envelope = validate_document(PageEnvelope, page_document, "page")
    items_by_id: dict[UUID, FeedItem[Any]] = {}
    skipped_items = []
    for document in envelope.items:
        try:
            item = parse_item(source_name, document)
        except FeedFormatError as error:
            skipped_items.append(SkippedItem(format_item_id(document), error.field, error.reason))
            continue
        if item.modified >= items_by_id.get(item.row_id, item).modified:
            items_by_id[item.row_id] = item
    return FeedPage(envelope.next, list(items_by_id.values()), skipped_items)
