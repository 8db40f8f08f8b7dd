"""Classes and tournaments: the SessionSeries, ScheduledSession and Event items."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from reva.feed.items import FeedItem
from reva.feed.schemas import ItemData

ACTIVITY_DATA_TYPES_BY_KIND: dict[str, type[ItemData]] = {}


async def store_activity_items(
    session: AsyncSession, source_name: str, items: Sequence[FeedItem[Any]], now: datetime
) -> None:
    """Store the classes and tournaments among a page's `items`, after its clubs are stored."""
