"""An inbox holds at most one notification per chat. The next one waits until that one is read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import Booking
from reva.chat.models import Message
from reva.clubs.service import describe_club_time
from reva.core.localization import LocalizedText, isolate_name
from reva.notifications.models import Notification, NotificationKind
from reva.notifications.service import NotificationContent, notify_users
from reva.users.models import User
from reva.users.players import build_block_condition

MAX_PREVIEW_LENGTH = 120


def get_deduplication_key(booking_id: UUID) -> str:
    return f"chat:{booking_id}"


def format_preview(author: User, text: str) -> str:
    excerpt = " ".join(text.split())
    if len(excerpt) > MAX_PREVIEW_LENGTH:
        excerpt = f"{excerpt[:MAX_PREVIEW_LENGTH]}…"
    return f"{isolate_name(author.display_name)}: {isolate_name(excerpt)}"


async def notify_message(session: AsyncSession, booking: Booking, message: Message) -> None:
    member_ids = [share.user_id for share in booking.seats if share.invited_phone is None]
    select_recipient_ids = select(User.id).where(
        User.id.in_(member_ids),
        User.id != message.author_id,
        ~build_block_condition(message.author_id, User.id),
    )
    recipient_ids = (await session.scalars(select_recipient_ids)).all()
    key = get_deduplication_key(booking.id)
    await session.execute(
        delete(Notification).where(
            Notification.user_id.in_(recipient_ids),
            Notification.deduplication_key == key,
            Notification.read_at.is_not(None),
        )
    )
    preview = format_preview(await session.get_one(User, message.author_id), message.text)
    content = NotificationContent(
        kind=NotificationKind.CHAT_MESSAGE,
        title=await describe_club_time(session, booking.club_id, booking.start),
        body=LocalizedText(en=preview, he=preview),
        route=f"/bookings/{booking.id}/chat",
        deduplication_key=key,
    )
    await notify_users(session, recipient_ids, content, message.created_at)


async def mark_chat_notification_read(
    session: AsyncSession, user_id: UUID, booking_id: UUID, now: datetime
) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.deduplication_key == get_deduplication_key(booking_id),
            Notification.read_at.is_(None),
        )
        .values(read_at=now)
    )
