from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.localization import LocalizedText
from reva.notifications.models import Notification, NotificationKind
from reva.users.models import User, UserState


@dataclass(frozen=True)
class NotificationContent:
    kind: NotificationKind
    title: LocalizedText
    body: LocalizedText
    route: str
    # A user receives at most one notification with a given key.
    deduplication_key: str | None = None


@dataclass(frozen=True)
class NotificationTemplate:
    kind: NotificationKind
    title: LocalizedText
    body: LocalizedText

    def build_content(
        self,
        values: Mapping[str, LocalizedText | str],
        route: str,
        deduplication_key: str | None = None,
    ) -> NotificationContent:
        title, body = self.title.fill_placeholders(values), self.body.fill_placeholders(values)
        return NotificationContent(self.kind, title, body, route, deduplication_key)


async def notify_users(
    session: AsyncSession, user_ids: Collection[UUID], content: NotificationContent, now: datetime
) -> None:
    """Store `content` in each user's inbox, in their language. A job pushes it after the commit."""
    if not user_ids:
        return
    recipients = await session.execute(
        select(User.id, User.language).where(User.id.in_(user_ids), User.state != UserState.DELETED)
    )
    rows = [
        {
            "user_id": user_id,
            "kind": content.kind,
            "title": content.title.get_text(language),
            "body": content.body.get_text(language),
            "route": content.route,
            "deduplication_key": content.deduplication_key,
            "created_at": now,
            "next_push_at": now,
        }
        for user_id, language in recipients
    ]
    if rows:
        await session.execute(insert(Notification).on_conflict_do_nothing(), rows)
