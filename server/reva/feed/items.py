from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID, uuid5

from reva.feed.schemas import ItemData

ROW_ID_NAMESPACE = UUID("6b1f6c0e-5d0a-4c56-9d43-2f6f3a8e7b21")

DataT = TypeVar("DataT", bound=ItemData)


def derive_row_id(source_name: str, type_name: str, external_id: str) -> UUID:
    """Return the id of a source's resource. It does not depend on the feed's address."""
    return uuid5(ROW_ID_NAMESPACE, f"{source_name}\n{type_name}\n{external_id}")


def derive_club_id(source_name: str, location_id: str) -> UUID:
    return derive_row_id(source_name, "Place", location_id)


def derive_court_id(source_name: str, individual_facility_use_id: str) -> UUID:
    return derive_row_id(source_name, "IndividualFacilityUse", individual_facility_use_id)


@dataclass(frozen=True, slots=True)
class FeedItem(Generic[DataT]):
    data_type: type[DataT]
    # Derived from the source, the kind and the item's `id`, which is all that a deletion carries.
    row_id: UUID
    modified: str
    # None if the item is deleted.
    data: DataT | None


def filter_items(items: Iterable[FeedItem[Any]], data_type: type[DataT]) -> list[FeedItem[DataT]]:
    return [item for item in items if item.data_type is data_type]
