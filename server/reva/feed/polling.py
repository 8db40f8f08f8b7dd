"""Read each due feed page by page. A page and the cursor after it commit together."""

import asyncio
from dataclasses import asdict
from datetime import timedelta

import httpx
import structlog
from sqlalchemy import Update, select, update

from reva.core.database_errors import describe_database_error, is_transient_database_error
from reva.core.errors import ServiceUnavailableError
from reva.feed.models import Feed
from reva.feed.parsing import FeedFormatError, FeedPage, parse_page
from reva.feed.storage import store_items
from reva.integrations.club_feed import PermanentFeedError
from reva.runtime import Runtime

logger = structlog.get_logger()

POLL_INTERVAL = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(hours=1)
# Another process resumes a feed whose reader has stored no page for this long.
LEASE_DURATION = timedelta(minutes=2)
# A long feed continues at its next poll, so that it cannot starve the others.
MAX_PAGES_PER_POLL = 200


def get_retry_delay(failure_count: int) -> timedelta:
    multiplier: int = min(2**failure_count, MAX_RETRY_DELAY // POLL_INTERVAL)
    return POLL_INTERVAL * multiplier


def is_same_origin(first_url: str, second_url: str) -> bool:
    try:
        first, second = httpx.URL(first_url), httpx.URL(second_url)
    except httpx.InvalidURL:
        return False
    return (first.scheme, first.netloc) == (second.scheme, second.netloc)


def build_feed_update(feed: Feed) -> Update:
    """Return an UPDATE that matches no row if another process has moved the feed's cursor."""
    return update(Feed).where(Feed.id == feed.id, Feed.next_url == feed.next_url)


async def claim_due_feed(runtime: Runtime, polled_feeds: list[Feed]) -> Feed | None:
    now = runtime.get_time()
    # A poll time in the future means that the clock was set back.
    is_due = (Feed.next_poll_at <= now) | (Feed.next_poll_at.is_not(None) & (Feed.polled_at > now))
    async with runtime.database.begin_transaction() as session:
        feed = await session.scalar(
            select(Feed)
            .where(is_due, Feed.id.not_in([feed.id for feed in polled_feeds]))
            .order_by(Feed.next_poll_at, Feed.first_url)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if feed:
            feed.polled_at = now
            feed.next_poll_at = now + LEASE_DURATION
        return feed


async def fetch_next_page(runtime: Runtime, feed: Feed) -> FeedPage:
    body = await runtime.services.club_feed.fetch_page(feed.next_url)
    page = await asyncio.to_thread(parse_page, feed.source_name, body)
    if not is_same_origin(feed.first_url, page.next_url):
        raise PermanentFeedError("page.next: must have the same origin as the feed")
    return page


async def commit_page(runtime: Runtime, feed: Feed, page: FeedPage, poll_delay: timedelta) -> bool:
    """Return False, and store nothing, if another process has moved the feed's cursor."""
    now = runtime.get_time()
    advance_cursor = build_feed_update(feed).values(
        next_url=page.next_url, next_poll_at=now + poll_delay, failure_count=0, last_error=None
    )
    async with runtime.database.begin_transaction() as session:
        if await session.scalar(advance_cursor.returning(Feed.id)) is None:
            return False
        await store_items(session, feed.source_name, page.items, now)
    feed.next_url, feed.failure_count = page.next_url, 0
    for skipped_item in page.skipped_items:
        logger.warning("feed_item_skipped", **asdict(skipped_item))
    return True


async def read_feed_pages(runtime: Runtime, feed: Feed) -> None:
    for page_number in range(1, MAX_PAGES_PER_POLL + 1):
        page = await fetch_next_page(runtime, feed)
        is_last_page = page.next_url == feed.next_url or page_number == MAX_PAGES_PER_POLL
        poll_delay = POLL_INTERVAL if is_last_page else LEASE_DURATION
        is_committed = await commit_page(runtime, feed, page, poll_delay)
        if is_last_page or not is_committed:
            return


async def record_failure(runtime: Runtime, feed: Feed, reason: str, *, can_retry: bool) -> None:
    failure_count = feed.failure_count + 1
    retry_at = runtime.get_time() + get_retry_delay(failure_count) if can_retry else None
    async with runtime.database.begin_transaction() as session:
        await session.execute(
            build_feed_update(feed).values(
                next_poll_at=retry_at, failure_count=failure_count, last_error=reason
            )
        )


async def poll_feed(runtime: Runtime, feed: Feed) -> None:
    try:
        await read_feed_pages(runtime, feed)
    except PermanentFeedError as error:
        logger.error("feed_stopped", reason=str(error))
        await record_failure(runtime, feed, str(error), can_retry=False)
    except (ServiceUnavailableError, FeedFormatError) as error:
        logger.warning("feed_postponed", reason=str(error))
        await record_failure(runtime, feed, str(error), can_retry=True)
    except Exception as error:
        if is_transient_database_error(error):
            logger.warning("feed_postponed", reason=describe_database_error(error))
        else:
            logger.exception("feed_failed")
        await record_failure(runtime, feed, type(error).__name__, can_retry=True)


async def poll_due_feeds(runtime: Runtime) -> None:
    polled_feeds: list[Feed] = []
    while feed := await claim_due_feed(runtime, polled_feeds):
        polled_feeds.append(feed)
        with structlog.contextvars.bound_contextvars(feed_id=str(feed.id), source=feed.source_name):
            await poll_feed(runtime, feed)
