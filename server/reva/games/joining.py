from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.errors import GameFullError
from reva.bookings.lifecycle import lock_booking, require_changeable
from reva.bookings.models import Booking, SeatState, Share
from reva.bookings.seats import occupy_seat
from reva.bookings.settlement import settle_booking
from reva.core.rate_limits import RateLimit, enforce_rate_limits
from reva.games.queries import require_visible_game
from reva.payments.models import RefundReason
from reva.users.models import User
from reva.users.service import lock_user, require_complete_profile, require_level_in_range

CLAIM_DURATION = timedelta(minutes=10)
# A claim costs nothing, so without a limit one account could occupy every open seat.
CLAIMS_PER_USER = RateLimit("claims_per_user", 20, timedelta(hours=1))
CLAIMS_PER_GAME = RateLimit("claims_per_game", 5, timedelta(days=1))


async def join_game(session: AsyncSession, booking_id: UUID, user_id: UUID, now: datetime) -> None:
    """Seat the user. An invitee takes their reserved seat, and a repeat changes nothing."""
    user = await lock_user(session, user_id)
    require_complete_profile(user)
    booking = await lock_booking(session, booking_id, now)
    seat = booking.find_seat(user_id)
    if seat is None:
        await require_visible_game(session, user_id, booking_id)
    require_changeable(booking, now)
    seat = seat or await claim_open_seat(session, booking, user, now)
    if seat.seat_state != SeatState.ACCEPTED:
        occupy_seat(seat, user_id)
        await settle_booking(session, booking, RefundReason.NOT_OWED, now)


async def claim_open_seat(
    session: AsyncSession, booking: Booking, user: User, now: datetime
) -> Share:
    require_level_in_range(user, booking.level_min_tenths, booking.level_max_tenths)
    seat = booking.find_open_seat()
    if seat is None:
        raise GameFullError
    limits = [(CLAIMS_PER_USER, str(user.id)), (CLAIMS_PER_GAME, f"{user.id}:{booking.id}")]
    await enforce_rate_limits(session, limits, now)
    if seat.due_agorot > 0:
        seat.claim_expires_at = (now + CLAIM_DURATION).replace(microsecond=0)
    return seat
