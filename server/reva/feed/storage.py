from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.schemas import SlotUpdatedEvent
from reva.availability.versions import increment_availability_version
from reva.clubs.service import get_club_topic
from reva.feed.activities import store_activity_items
from reva.feed.bulk import build_bulk_insert
from reva.feed.clubs import store_facility_items, store_slot_items
from reva.feed.items import FeedItem, filter_items
from reva.feed.models import FeedItemVersion
from reva.feed.schemas import FacilityUseData, SlotData
from reva.live.events import publish_event

DELETED_ITEM_RETENTION = timedelta(days=30)


async def record_item_versions(
    session: AsyncSession, items: Sequence[FeedItem[Any]], now: datetime
) -> list[FeedItem[Any]]:
    """Store each item's `modified`, and return the items that are not older than the stored one."""
    rows = [
        {
            "id": item.row_id,
            "modified": item.modified,
            "expires_at": item.data.get_end_time() if item.data else now + DELETED_ITEM_RETENTION,
        }
        for item in items
    ]
    statement = build_bulk_insert(FeedItemVersion, rows)
    new_row = statement.excluded
    upsert = statement.on_conflict_do_update(
        index_elements=[FeedItemVersion.id],
        set_={"modified": new_row.modified, "expires_at": new_row.expires_at},
        # The C collation compares by code point, as Python does.
        where=new_row.modified.collate("C") >= FeedItemVersion.modified,
    )
    current_ids = set(await session.scalars(upsert.returning(FeedItemVersion.id)))
    return [item for item in items if item.row_id in current_ids]


async def store_items(
    session: AsyncSession, source_name: str, page_items: Sequence[FeedItem[Any]], now: datetime
) -> None:
    if not page_items:
        return
    items = await record_item_versions(session, page_items, now)
    club_ids = await store_facility_items(
        session, source_name, filter_items(items, FacilityUseData)
    )
    club_ids |= await store_slot_items(session, source_name, filter_items(items, SlotData))
    await store_activity_items(session, source_name, items, now)
    for club_id in sorted(club_ids):
        await increment_availability_version(session, club_id)
        event = SlotUpdatedEvent(club_id=club_id, slots=None)
        await publish_event(session, get_club_topic(club_id), event)
