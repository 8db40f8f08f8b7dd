"""What a link shows to anyone who has it, without sign-in."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from reva.activities.models import Activity, ActivityState
from reva.bookings.invitations import find_invited_booking_id, is_awaiting_repayment, is_upcoming
from reva.bookings.models import Booking, Share, Visibility
from reva.clubs.models import Club
from reva.core.localization import LocalizedText, format_amount, format_date_time, isolate_name
from reva.users.models import User, UserState

INVITATION_TITLE = LocalizedText("{name} invited you to play padel", "הזמנה למשחק פאדל מאת {name}")
OPEN_GAME_TITLE = LocalizedText("Join an open padel game", "מצטרפים למשחק פאדל פתוח")
SHARE_PRICE = LocalizedText("Your share: {amount}", "החלק שלך: {amount}")
ACTIVITY_PRICE = LocalizedText("{amount} per player", "{amount} לאדם")
FREE_ACTIVITY = LocalizedText("Free to join", "ההשתתפות בחינם")
GAME_FULL = LocalizedText("Game is full", "המשחק מלא")


@dataclass(frozen=True)
class LinkPreview:
    title: LocalizedText
    details: list[LocalizedText]
    highlight: LocalizedText | None = None
    photo_url: str | None = None


UNAVAILABLE_PREVIEW = LinkPreview(
    LocalizedText("This link is no longer available", "הקישור הזה כבר לא זמין"),
    [
        LocalizedText(
            "Ask for a new link, or find a court and a game in Reva.",
            "אפשר לבקש קישור חדש, או למצוא מגרש ומשחק ברבע.",
        )
    ],
)


def get_photo_url(club: Club) -> str | None:
    return club.photo_urls[0] if club.photo_urls else None


def describe_club(club: Club) -> LocalizedText:
    return LocalizedText(f"{club.name}, {club.city}", f"{club.name_he}, {club.city_he}")


async def find_booking(session: AsyncSession, booking_id: UUID) -> Booking | None:
    """The booking of a suspended or deleted organiser has no preview."""
    bookings = await session.scalars(
        select(Booking)
        .join(User, User.id == Booking.organiser_id)
        .where(Booking.id == booking_id, User.state == UserState.ACTIVE)
        .options(selectinload(Booking.shares))
    )
    return bookings.first()


async def build_booking_preview(
    session: AsyncSession, booking: Booking, title: LocalizedText, seat: Share | None
) -> LinkPreview:
    club = await session.get_one(Club, booking.club_id)
    highlight = GAME_FULL
    if seat:
        highlight = SHARE_PRICE.fill_placeholders({"amount": format_amount(seat.amount_agorot)})
    details = [format_date_time(booking.start), describe_club(club)]
    return LinkPreview(title, details, highlight, get_photo_url(club))


async def find_invitation_preview(
    session: AsyncSession, token: str, now: datetime
) -> LinkPreview | None:
    booking_id = await find_invited_booking_id(session, token)
    booking = await find_booking(session, booking_id) if booking_id else None
    if booking is None:
        return None
    reserved_seats = (share for share in booking.seats if share.invitation_token == token)
    seat = next(reserved_seats, booking.find_open_seat())
    if not (is_upcoming(booking, now) or is_awaiting_repayment(seat)):
        return None
    organiser = await session.get_one(User, booking.organiser_id)
    first_name = organiser.display_name.split(" ")[0]
    title = INVITATION_TITLE.fill_placeholders({"name": isolate_name(first_name)})
    return await build_booking_preview(session, booking, title, seat)


async def find_game_preview(
    session: AsyncSession, booking_id: UUID, now: datetime
) -> LinkPreview | None:
    booking = await find_booking(session, booking_id)
    if booking is None or booking.visibility != Visibility.OPEN or not is_upcoming(booking, now):
        return None
    return await build_booking_preview(session, booking, OPEN_GAME_TITLE, booking.find_open_seat())


async def find_club_preview(session: AsyncSession, club_id: UUID) -> LinkPreview | None:
    club = await session.get(Club, club_id)
    if club is None:
        return None
    address = LocalizedText(f"{club.address}, {club.city}", f"{club.address_he}, {club.city_he}")
    return LinkPreview(
        LocalizedText(club.name, club.name_he), [address], photo_url=get_photo_url(club)
    )


async def find_activity_preview(session: AsyncSession, activity_id: UUID) -> LinkPreview | None:
    activity = await session.get(Activity, activity_id)
    if activity is None or activity.state == ActivityState.CANCELLED:
        return None
    club = await session.get(Club, activity.club_id)
    if club is None:
        return None
    price = ACTIVITY_PRICE.fill_placeholders({"amount": format_amount(activity.fee_agorot)})
    return LinkPreview(
        title=LocalizedText(activity.title, activity.title_he),
        details=[format_date_time(activity.start), describe_club(club)],
        highlight=price if activity.fee_agorot else FREE_ACTIVITY,
        photo_url=get_photo_url(club),
    )
