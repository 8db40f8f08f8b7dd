from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.events import get_booking_topic
from reva.bookings.lifecycle import lock_booking
from reva.chat.models import Message, ReadMarker
from reva.chat.notifications import mark_chat_notification_read, notify_message
from reva.chat.queries import require_chat_access
from reva.chat.schemas import MessageCreatedEvent
from reva.core.errors import NotFoundError
from reva.core.rate_limits import RateLimit, enforce_rate_limit
from reva.live.events import publish_event

MESSAGES_PER_USER = RateLimit("messages_per_user", 20, timedelta(minutes=1))

SELECT_REPEATED_MESSAGE_ID = select(Message.id).where(
    Message.author_id == bindparam("author_id"),
    Message.booking_id == bindparam("booking_id"),
    Message.idempotency_key == bindparam("key"),
)


async def send_message(
    session: AsyncSession,
    author_id: UUID,
    booking_id: UUID,
    text: str,
    idempotency_key: str | None,
    now: datetime,
) -> UUID:
    # This lock serialises the chat's messages, their repeats and the removal of a player.
    booking = await lock_booking(session, booking_id, now)
    await require_chat_access(session, author_id, booking_id)
    if repeated_id := await session.scalar(
        SELECT_REPEATED_MESSAGE_ID,
        {"author_id": author_id, "booking_id": booking_id, "key": idempotency_key},
    ):
        return repeated_id
    await enforce_rate_limit(session, MESSAGES_PER_USER, str(author_id), now)
    message = Message(
        booking_id=booking_id,
        author_id=author_id,
        idempotency_key=idempotency_key,
        text=text,
        created_at=now,
    )
    session.add(message)
    await session.flush()
    await notify_message(session, booking, message)
    event = MessageCreatedEvent(booking_id=booking_id, message_id=message.id)
    await publish_event(session, get_booking_topic(booking_id), event)
    return message.id


async def advance_read_marker(
    session: AsyncSession, user_id: UUID, booking_id: UUID, message_id: UUID, now: datetime
) -> None:
    await require_chat_access(session, user_id, booking_id)
    sequence_number = await session.scalar(
        select(Message.sequence_number).filter_by(id=message_id, booking_id=booking_id)
    )
    if sequence_number is None:
        raise NotFoundError(f"Message {message_id} does not exist")
    await session.execute(
        insert(ReadMarker)
        .values(booking_id=booking_id, user_id=user_id, sequence_number=sequence_number)
        .on_conflict_do_update(
            index_elements=[ReadMarker.booking_id, ReadMarker.user_id],
            set_={"sequence_number": sequence_number},
            where=ReadMarker.sequence_number < sequence_number,
        )
    )
    await mark_chat_notification_read(session, user_id, booking_id, now)
