from urllib.parse import urlsplit

from dev.sample_data.context import SampleContext
from dev.stand_ins.club_feed.api import get_feed_url
from reva.feed.items import derive_row_id
from reva.feed.models import Feed
from reva.feed.polling import poll_due_feeds

SOURCE_NAME = "sample"


def build_feed(context: SampleContext, path: str) -> Feed:
    url = get_feed_url(context.runtime, path)
    return Feed(
        id=derive_row_id(SOURCE_NAME, "Feed", path),
        source_name=SOURCE_NAME,
        first_url=url,
        next_url=url,
        next_poll_at=context.now,
    )


async def load_clubs(context: SampleContext) -> None:
    """Point the stand-in's feeds at this server's address, which can change, and read them.

    The clubs are read again, because their photo URLs hold the address. The schedule resumes.
    """
    clubs_feed, schedule_feed = build_feed(context, "clubs"), build_feed(context, "schedule")
    async with context.runtime.database.begin_transaction() as session:
        if stored_feed := await session.get(Feed, schedule_feed.id):
            schedule_feed.next_url += f"?{urlsplit(stored_feed.next_url).query}"
        await session.merge(clubs_feed)
        await session.merge(schedule_feed)
    await poll_due_feeds(context.runtime)
