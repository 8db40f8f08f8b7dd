from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import httpx
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import InvalidFieldsError, NotFoundError
from reva.feed.models import Feed


def is_web_url(url: str) -> bool:
    try:
        parsed_url = httpx.URL(url)
    except httpx.InvalidURL:
        return False
    return parsed_url.scheme in ("http", "https") and bool(parsed_url.netloc)


async def add_feed(session: AsyncSession, source_name: str, url: str, now: datetime) -> UUID:
    if not is_web_url(url):
        raise InvalidFieldsError({"url": f"must be an http or https URL, got {url}"})
    feed_id = await session.scalar(
        insert(Feed)
        .values(source_name=source_name, first_url=url, next_url=url, next_poll_at=now)
        .on_conflict_do_nothing()
        .returning(Feed.id)
    )
    if feed_id is None:
        raise InvalidFieldsError({"url": f"{url} is already registered"})
    return feed_id


async def list_feeds(session: AsyncSession) -> Sequence[Feed]:
    return (await session.scalars(select(Feed).order_by(Feed.source_name, Feed.first_url))).all()


async def lock_feed(session: AsyncSession, feed_id: UUID) -> Feed:
    feed = await session.get(Feed, feed_id, with_for_update=True)
    if feed is None:
        raise NotFoundError(f"Feed {feed_id} does not exist")
    return feed


async def restart_feed(
    session: AsyncSession, feed_id: UUID, now: datetime, *, from_start: bool = False
) -> None:
    feed = await lock_feed(session, feed_id)
    feed.next_poll_at = now
    feed.failure_count = 0
    feed.last_error = None
    if from_start:
        feed.next_url = feed.first_url


async def remove_feed(session: AsyncSession, feed_id: UUID) -> None:
    await session.delete(await lock_feed(session, feed_id))
