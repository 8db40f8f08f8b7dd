from datetime import timedelta

from sqlalchemy import delete

from reva.activities.models import ClassSession
from reva.clubs.models import Slot
from reva.core.clock import get_day_bounds, get_local_date
from reva.feed.models import FeedItemVersion
from reva.feed.polling import poll_due_feeds
from reva.runtime import Job, Runtime


async def prune_past_items(runtime: Runtime) -> None:
    """Delete the slots, class sessions and item versions of earlier days. Activities stay."""
    today_start, _ = get_day_bounds(get_local_date(runtime.get_time()))
    async with runtime.database.begin_transaction() as session:
        await session.execute(
            delete(FeedItemVersion).where(FeedItemVersion.expires_at <= today_start)
        )
        await session.execute(delete(Slot).where(Slot.end <= today_start))
        await session.execute(delete(ClassSession).where(ClassSession.start < today_start))


JOBS = [Job(poll_due_feeds, timedelta(seconds=5)), Job(prune_past_items, timedelta(hours=1))]
