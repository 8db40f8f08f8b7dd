"""Classes and tournaments: the SessionSeries, ScheduledSession and Event items."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.listings import Listing, PublishedColumns, apply_listings
from reva.activities.models import ActivityType, ClassSeries, ClassSession
from reva.core.locks import acquire_advisory_lock
from reva.feed.activity_schemas import (
    EventData,
    Occurrence,
    Programme,
    ScheduledSessionData,
    SessionSeriesData,
)
from reva.feed.bulk import upsert_rows
from reva.feed.items import FeedItem, derive_club_id, derive_row_id, filter_items
from reva.feed.schemas import ItemData
from reva.users.levels import convert_to_tenths

ACTIVITY_DATA_TYPES_BY_KIND: dict[str, type[ItemData]] = {
    "SessionSeries": SessionSeriesData,
    "ScheduledSession": ScheduledSessionData,
    "Event": EventData,
}

IS_SESSION_OF_SERIES = ClassSession.series_key == ClassSeries.key

SeriesItems = Sequence[FeedItem[SessionSeriesData]]
SessionItems = Sequence[FeedItem[ScheduledSessionData]]


async def store_activity_items(
    session: AsyncSession, source_name: str, items: Sequence[FeedItem[Any]], now: datetime
) -> None:
    """Store the classes and tournaments among a page's `items`, after its clubs are stored."""
    event_items = filter_items(items, EventData)
    series_items = filter_items(items, SessionSeriesData)
    session_items = filter_items(items, ScheduledSessionData)
    listings_by_id = {
        item.row_id: build_listing(source_name, ActivityType.TOURNAMENT, item.data, item.data)
        for item in event_items
        if item.data
    }
    deleted_ids = list_deleted_ids(event_items)
    if series_items or session_items:
        # A series and its session can arrive in two feeds at once, and neither may miss the other.
        await acquire_advisory_lock(session, source_name)
        await upsert_class_items(session, source_name, series_items, session_items)
        deleted_ids += await delete_class_items(session, series_items, session_items)
        listings_by_id |= await build_class_listings(
            session, source_name, series_items, session_items, now
        )
    if listings_by_id or deleted_ids:
        await apply_listings(session, listings_by_id, deleted_ids, now)


def list_deleted_ids(items: Sequence[FeedItem[Any]]) -> list[UUID]:
    return [item.row_id for item in items if item.data is None]


def derive_series_key(source_name: str, series_id: str) -> UUID:
    return derive_row_id(source_name, "superEvent", series_id)


async def upsert_class_items(
    session: AsyncSession, source_name: str, series_items: SeriesItems, session_items: SessionItems
) -> None:
    series_rows = [
        {
            "id": item.row_id,
            "key": derive_series_key(source_name, item.data.id),
            "document": item.data.model_dump(mode="json", by_alias=True),
        }
        for item in series_items
        if item.data
    ]
    session_rows = [
        {
            "id": item.row_id,
            "series_key": derive_series_key(source_name, item.data.super_event),
            "start": item.data.start_date,
            "document": item.data.model_dump(mode="json", by_alias=True),
        }
        for item in session_items
        if item.data
    ]
    await upsert_rows(session, ClassSeries, series_rows)
    await upsert_rows(session, ClassSession, session_rows)


async def delete_class_items(
    session: AsyncSession, series_items: SeriesItems, session_items: SessionItems
) -> list[UUID]:
    """Return the ids of the deleted sessions, and of the sessions of the deleted series."""
    is_deleted_series = ClassSeries.id.in_(list_deleted_ids(series_items))
    deleted_session_ids = list_deleted_ids(session_items)
    orphaned_session_ids = await session.scalars(
        select(ClassSession.id).where(IS_SESSION_OF_SERIES, is_deleted_series)
    )
    await session.execute(delete(ClassSeries).where(is_deleted_series))
    await session.execute(delete(ClassSession).where(ClassSession.id.in_(deleted_session_ids)))
    return [*deleted_session_ids, *orphaned_session_ids]


async def build_class_listings(
    session: AsyncSession,
    source_name: str,
    series_items: SeriesItems,
    session_items: SessionItems,
    now: datetime,
) -> dict[UUID, Listing]:
    """Combine each of the page's sessions with its series, and each series with its future ones."""
    is_page_session = ClassSession.id.in_([item.row_id for item in session_items])
    is_page_series = ClassSeries.id.in_([item.row_id for item in series_items])
    select_documents = select(ClassSession.id, ClassSeries.document, ClassSession.document).where(
        IS_SESSION_OF_SERIES
    )
    rows = await session.execute(
        select_documents.where(is_page_session).union(
            select_documents.where(is_page_series, ClassSession.start > now)
        )
    )
    return {
        activity_id: build_listing(
            source_name,
            ActivityType.CLASS,
            SessionSeriesData.model_validate(series_document),
            ScheduledSessionData.model_validate(session_document),
        )
        for activity_id, series_document, session_document in rows
    }


def build_listing(
    source_name: str, activity_type: ActivityType, programme: Programme, occurrence: Occurrence
) -> Listing:
    """An activity that states no capacity gets 0, so that no seat is sold without a known limit."""
    capacity = occurrence.maximum_attendee_capacity or programme.maximum_attendee_capacity or 0
    remaining_count = occurrence.remaining_attendee_capacity
    reported_count = 0 if remaining_count is None else max(capacity - remaining_count, 0)
    columns = PublishedColumns(
        club_id=derive_club_id(source_name, programme.location.id),
        external_id=occurrence.id,
        type=activity_type,
        title=programme.name,
        title_he=programme.name_he or programme.name,
        description=programme.description,
        description_he=programme.description_he or programme.description,
        start=occurrence.start_date,
        end=occurrence.get_end_time(),
        capacity=capacity,
        reported_registration_count=reported_count,
        fee_agorot=programme.offers[0].price_agorot,
        level_min_tenths=convert_to_tenths(programme.level_min),
        level_max_tenths=convert_to_tenths(programme.level_max),
    )
    return Listing(columns, occurrence.is_cancelled)
