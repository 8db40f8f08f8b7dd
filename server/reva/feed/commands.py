from typing import Annotated
from uuid import UUID

import typer

from reva.core.clock import SystemClock
from reva.core.commands import run_in_transaction
from reva.feed import service
from reva.feed.models import Feed

commands = typer.Typer(help="Manage club feeds.", no_args_is_help=True)


def describe_status(feed: Feed) -> str:
    if feed.next_poll_at is None:
        return f"stopped: {feed.last_error}"
    if feed.failure_count:
        return f"retrying at {feed.next_poll_at.isoformat(timespec='seconds')}: {feed.last_error}"
    if feed.polled_at is None:
        return "not polled yet"
    return f"polled at {feed.polled_at.isoformat(timespec='seconds')}"


@commands.command("add")
def add_feed(source: str, url: str) -> None:
    """Start polling the RPDE feed at URL, and print its id.

    SOURCE names the booking system. Use one name for all of its feeds, and keep the name if they
    move: the ids of clubs, courts and slots derive from it.
    """
    now = SystemClock().get_time()
    typer.echo(run_in_transaction(lambda session: service.add_feed(session, source, url, now)))


@commands.command("list")
def list_feeds() -> None:
    """Print each feed's id, source, URL and status, separated by tabs."""
    for feed in run_in_transaction(service.list_feeds):
        typer.echo(f"{feed.id}\t{feed.source_name}\t{feed.first_url}\t{describe_status(feed)}")


@commands.command("restart")
def restart_feed(
    feed_id: UUID,
    from_start: Annotated[bool, typer.Option(help="Read the feed from its first page.")] = False,
) -> None:
    """Poll a stopped or failing feed now."""
    now = SystemClock().get_time()
    run_in_transaction(
        lambda session: service.restart_feed(session, feed_id, now, from_start=from_start)
    )


@commands.command("remove")
def remove_feed(feed_id: UUID) -> None:
    """Stop polling a feed. The clubs and slots that it delivered stay."""
    run_in_transaction(lambda session: service.remove_feed(session, feed_id))
