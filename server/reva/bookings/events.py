from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import Booking, Visibility
from reva.bookings.schemas import BookingUpdatedEvent, GameUpdatedEvent
from reva.clubs.service import get_club_topic
from reva.live.events import publish_event


def get_booking_topic(booking_id: UUID) -> str:
    return f"bookings/{booking_id}"


async def publish_game_update(session: AsyncSession, booking: Booking) -> None:
    event = GameUpdatedEvent(booking_id=booking.id, club_id=booking.club_id)
    await publish_event(session, get_club_topic(booking.club_id), event)


async def publish_booking_update(session: AsyncSession, booking: Booking) -> None:
    event = BookingUpdatedEvent(booking_id=booking.id)
    await publish_event(session, get_booking_topic(booking.id), event)
    if booking.visibility == Visibility.OPEN:
        await publish_game_update(session, booking)
