from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.orm import aliased

from dev.sample_data.context import SampleContext
from reva.notifications.models import Notification

MAX_AGE = timedelta(days=7)
MAX_UNREAD_AGE = timedelta(hours=12)


async def prune_notifications(context: SampleContext) -> None:
    """Keep each player's latest notification of each kind, and mark the older ones read."""
    later = aliased(Notification)
    is_superseded = (
        (later.user_id == Notification.user_id)
        & (later.kind == Notification.kind)
        & (later.created_at > Notification.created_at)
    )
    async with context.runtime.database.begin_transaction() as session:
        await session.execute(delete(Notification).where(is_superseded))
        await session.execute(
            delete(Notification).where(Notification.created_at < context.now - MAX_AGE)
        )
        await session.execute(
            update(Notification)
            .where(Notification.created_at < context.now - MAX_UNREAD_AGE)
            .values(read_at=context.now)
        )
