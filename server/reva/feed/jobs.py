from datetime import timedelta

from sqlalchemy import delete

from reva.clubs.models import Slot
from reva.core.clock import get_day_bounds, get_local_date
from reva.feed.models import FeedItemVersion
from reva.feed.polling import poll_due_feeds
from reva.runtime import Job, Runtime


async def prune_past_slots(runtime: Runtime) -> None:
    """Delete the slots, and the versions of items, that ended before today."""
    today_start, _ = get_day_bounds(get_local_date(runtime.get_time()))
    async with runtime.database.begin_transaction() as session:
        await session.execute(
            delete(FeedItemVersion).where(FeedItemVersion.expires_at <= today_start)
        )
        await session.execute(delete(Slot).where(Slot.end <= today_start))


JOBS = [Job(poll_due_feeds, timedelta(seconds=5)), Job(prune_past_slots, timedelta(hours=1))]
