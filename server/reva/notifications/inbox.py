from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.errors import NotFoundError
from reva.core.pagination import SortKey, build_page, paginate_statement
from reva.notifications import schemas
from reva.notifications.models import Notification

IS_IN_INBOX = Notification.user_id == bindparam("user_id")
UNREAD_COUNT = (
    select(func.count())
    .where(IS_IN_INBOX, Notification.read_at.is_(None))
    .correlate(None)
    .scalar_subquery()
)
SELECT_INBOX = select(
    Notification.id,
    Notification.kind,
    Notification.title,
    Notification.body,
    Notification.route,
    Notification.read_at.is_not(None).label("is_read"),
    Notification.created_at,
    UNREAD_COUNT.label("unread_count"),
).where(IS_IN_INBOX)


async def list_notifications(
    session: AsyncSession, user_id: UUID, cursor: str | None, limit: int
) -> schemas.NotificationPage:
    statement = paginate_statement(
        SELECT_INBOX, Notification.created_at, Notification.id, cursor, limit
    )
    rows = (await session.execute(statement, {"user_id": user_id})).all()
    page = build_page(rows, limit, lambda row: SortKey(row.created_at, row.id))
    return schemas.NotificationPage(
        items=[row._asdict() for row in page.items],
        next_cursor=page.next_cursor,
        unread_count=rows[0].unread_count if rows else 0,
    )


async def mark_notification_read(
    session: AsyncSession, user_id: UUID, notification_id: UUID, now: datetime
) -> None:
    updated_id = await session.scalar(
        update(Notification)
        .filter_by(id=notification_id, user_id=user_id)
        .values(read_at=func.coalesce(Notification.read_at, now))
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError(f"Notification {notification_id} does not exist")


async def mark_inbox_read(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await session.execute(
        update(Notification).filter_by(user_id=user_id, read_at=None).values(read_at=now)
    )
