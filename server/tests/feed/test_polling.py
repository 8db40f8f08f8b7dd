import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from reva.feed.models import Feed
from reva.feed.polling import (
    LEASE_DURATION,
    MAX_PAGES_PER_POLL,
    get_retry_delay,
    poll_due_feeds,
)
from tests.support.feed import FEED_URL, build_slot_item


async def test_empty_page_is_not_end_of_feed(feed):
    feed.pages = [[], [build_slot_item()]]

    await feed.poll_after()

    assert await feed.list_prices() == [25_000]


async def test_next_poll_requests_last_page_only(feed):
    await feed.publish_page(build_slot_item())
    feed.requested_urls.clear()

    await feed.poll_after()

    assert feed.requested_urls == [f"{FEED_URL}?page=1"]


async def test_feed_is_not_polled_before_interval_ends(feed):
    await feed.poll_after()

    await feed.poll_after(timedelta(seconds=14))

    assert len(feed.requested_urls) == 1


async def test_one_poll_reads_limited_number_of_pages(feed):
    feed.pages = [[]] * (MAX_PAGES_PER_POLL + 1)

    await feed.poll_after()

    assert len(feed.requested_urls) == MAX_PAGES_PER_POLL


async def test_invalid_item_does_not_block_rest_of_page(feed):
    await feed.publish_page(build_slot_item("pounds", currency="GBP"), build_slot_item())

    assert await feed.list_prices() == [25_000]


async def test_invalid_item_is_logged_with_id_and_field(feed):
    with capture_logs() as entries:
        await feed.publish_page(build_slot_item("short", duration="PT30M"))

    assert [(entry["item_id"], entry["field"]) for entry in entries] == [("short", "data.duration")]


@pytest.mark.parametrize(
    ("failure_count", "expected_seconds"), [(1, 30), (2, 60), (3, 120), (8, 3600), (5000, 3600)]
)
def test_retry_delay_doubles_up_to_one_hour(failure_count, expected_seconds):
    assert get_retry_delay(failure_count).total_seconds() == expected_seconds


@pytest.mark.parametrize(("status_code", "text"), [(503, ""), (200, "<html>")])
async def test_failing_feed_backs_off(feed, clock, status_code, text):
    feed.set_response(status_code, text=text)

    await feed.poll_after()
    await feed.poll_after(get_retry_delay(1))

    assert (await feed.get_row()).next_poll_at == clock.get_time() + get_retry_delay(2)


async def test_feed_recovers_after_timeout(feed):
    async def raise_timeout(_request):
        raise httpx.ReadTimeout("timed out")

    feed.intercept_request = raise_timeout
    await feed.publish_page(build_slot_item())
    feed.intercept_request = None

    await feed.poll_after(get_retry_delay(1))

    assert await feed.list_prices() == [25_000]
    assert (await feed.get_row()).failure_count == 0


@pytest.mark.parametrize("status_code", [404, 410])
async def test_missing_feed_is_not_polled_again(feed, status_code):
    feed.set_response(status_code)
    await feed.poll_after()

    await feed.poll_after(timedelta(days=1))

    assert feed.requested_urls == [FEED_URL]


@pytest.mark.parametrize(
    "next_url", ["https://other.test/feed", "http://club.test/feed", "https://club.test:8443/feed"]
)
async def test_next_url_of_another_origin_stops_feed(feed, next_url):
    feed.set_response(200, json={"next": next_url, "items": []})

    await feed.poll_after()

    assert feed.requested_urls == [FEED_URL]
    assert (await feed.get_row()).next_poll_at is None


async def test_feed_row_is_not_locked_during_fetch(feed, runtime):
    locked_ids = []

    async def lock_feed_row(_request):
        async with runtime.database.begin_transaction() as session:
            locked_ids.append(await session.scalar(select(Feed.id).with_for_update(nowait=True)))

    feed.intercept_request = lock_feed_row

    await feed.poll_after()

    assert locked_ids == [feed.id]


async def test_concurrent_processes_fetch_each_page_once(feed):
    feed.pages = [[build_slot_item()]]

    await asyncio.gather(*(poll_due_feeds(feed.runtime) for _ in range(3)))

    assert feed.requested_urls == [FEED_URL, f"{FEED_URL}?page=1"]


async def test_process_that_lost_its_lease_stores_nothing(feed):
    async def stall_past_lease(_request):
        feed.intercept_request = None
        await feed.poll_after(LEASE_DURATION)
        return httpx.Response(200, json={"next": FEED_URL, "items": [build_slot_item(price=100)]})

    feed.intercept_request = stall_past_lease

    await feed.publish_page(build_slot_item(price=300))

    assert await feed.list_prices() == [30_000]
