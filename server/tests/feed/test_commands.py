import asyncio
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from reva.cli import cli
from tests.support.feed import FEED_URL, build_slot_item


@pytest.fixture
def run_feeds_command(app, database_url):
    async def run_command(*arguments):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return await asyncio.to_thread(runner.invoke, cli, ["feeds", *map(str, arguments)])

    return run_command


async def test_added_feed_is_listed(run_feeds_command):
    feed_id = (await run_feeds_command("add", "yarkon", FEED_URL)).output.strip()

    result = await run_feeds_command("list")

    assert result.output == f"{feed_id}\tyarkon\t{FEED_URL}\tnot polled yet\n"


@pytest.mark.parametrize("url", ["club.test/feed", "ftp://club.test/feed", "https://"])
async def test_add_refuses_url_that_is_not_http(run_feeds_command, url):
    result = await run_feeds_command("add", "yarkon", url)

    assert "url: must be an http or https URL" in result.output


async def test_add_refuses_registered_url(run_feeds_command, feed):
    result = await run_feeds_command("add", "yarkon", FEED_URL)

    assert "is already registered" in result.output


async def test_list_reports_why_feed_stopped(run_feeds_command, feed):
    feed.set_response(410)
    await feed.poll_after()

    result = await run_feeds_command("list")

    assert "stopped: The feed answered 410" in result.output


async def test_restart_schedules_stopped_feed(run_feeds_command, feed):
    feed.set_response(410)
    await feed.poll_after()

    await run_feeds_command("restart", feed.id)

    assert (await feed.get_row()).next_poll_at is not None


async def test_restart_from_start_resets_cursor(run_feeds_command, feed):
    await feed.publish_page(build_slot_item())

    await run_feeds_command("restart", feed.id, "--from-start")

    assert (await feed.get_row()).next_url == FEED_URL


async def test_restart_refuses_unknown_feed(run_feeds_command):
    feed_id = uuid4()

    result = await run_feeds_command("restart", feed_id)

    assert (result.exit_code, result.output) == (1, f"Feed {feed_id} does not exist\n")


async def test_remove_deletes_feed(run_feeds_command, feed):
    await run_feeds_command("remove", feed.id)

    assert await feed.get_row() is None
