"""Push stored notifications: claim a batch, call the relay without a lock, record the outcomes."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from reva.integrations.push import MAX_MESSAGES_PER_REQUEST, PushMessage, PushOutcome
from reva.notifications.models import Notification
from reva.runtime import Runtime
from reva.users.models import PushPlatform, UserSession

# Exceeds the relay's timeout, so that attempts never overlap.
MIN_RETRY_DELAY = timedelta(minutes=1)
# An older push could announce a deadline that has passed. It stays in the inbox.
MAX_PUSH_AGE = timedelta(minutes=30)


async def send_due_pushes(runtime: Runtime) -> None:
    relay = runtime.services.push_relay
    while (messages := await claim_due_messages(runtime)) is not None:
        if relay and messages:
            outcomes = await relay.send_messages(messages)
            await record_outcomes(runtime, dict(zip(messages, outcomes, strict=True)))


async def claim_due_messages(runtime: Runtime) -> list[PushMessage] | None:
    """Return the messages of one batch of notifications, or None if no notification is due."""
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        notifications = await lock_due_notifications(session, now)
        if not notifications:
            return None
        messages = []
        if runtime.services.push_relay:
            messages = await build_messages(session, [item.id for item in notifications], now)
        deliverable_ids = {message.notification_id for message in messages}
        for notification in notifications:
            # Waiting for the notification's age doubles the delay with each attempt.
            retry_at = now + max(now - notification.created_at, MIN_RETRY_DELAY)
            notification.next_push_at = retry_at if notification.id in deliverable_ids else None
        return messages


async def lock_due_notifications(session: AsyncSession, now: datetime) -> Sequence[Notification]:
    notifications = await session.scalars(
        select(Notification)
        .where(Notification.next_push_at <= now)
        .order_by(Notification.next_push_at)
        .limit(MAX_MESSAGES_PER_REQUEST)
        .with_for_update(skip_locked=True, key_share=True)
    )
    return notifications.all()


async def build_messages(
    session: AsyncSession, notification_ids: Collection[UUID], now: datetime
) -> list[PushMessage]:
    """Return a message per signed-in device for each notification that is recent and unread."""
    rows = await session.execute(
        select(
            Notification.id.label("notification_id"),
            UserSession.push_token.label("token"),
            (UserSession.push_platform == PushPlatform.IOS).label("is_ios"),
            Notification.title,
            Notification.body,
            Notification.route,
        )
        .join_from(Notification, UserSession, UserSession.user_id == Notification.user_id)
        .where(
            Notification.id.in_(notification_ids),
            Notification.created_at >= now - MAX_PUSH_AGE,
            Notification.read_at.is_(None),
            UserSession.push_token.is_not(None),
            UserSession.expires_at > now,
        )
        .order_by(Notification.created_at)
    )
    return [PushMessage(**row) for row in rows.mappings()]


async def record_outcomes(runtime: Runtime, outcomes: dict[PushMessage, PushOutcome]) -> None:
    """A notification that reached no device keeps its retry time."""
    delivered_ids = {
        message.notification_id
        for message, outcome in outcomes.items()
        if outcome == PushOutcome.DELIVERED
    }
    unregistered_tokens = {
        message.token
        for message, outcome in outcomes.items()
        if outcome == PushOutcome.TOKEN_UNREGISTERED
    }
    # A locked row is being read or deleted, and either ends its retries.
    select_unlocked_ids = (
        select(Notification.id)
        .where(Notification.id.in_(delivered_ids))
        .with_for_update(skip_locked=True, key_share=True)
    )
    async with runtime.database.begin_transaction() as session:
        await session.execute(
            update(UserSession)
            .where(UserSession.push_token.in_(unregistered_tokens))
            .values(push_token=None, push_platform=None)
        )
        await session.execute(
            update(Notification)
            .where(Notification.id.in_(select_unlocked_ids))
            .values(next_push_at=None)
        )
