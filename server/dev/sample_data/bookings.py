from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.context import SampleContext
from dev.sample_data.payments import pay_with_card_form
from reva.availability.models import CourtReservation
from reva.bookings.changes.service import cancel_booking_by_club
from reva.bookings.creation import create_booking
from reva.bookings.lifecycle import lock_booking
from reva.bookings.models import Visibility
from reva.bookings.schemas import BookingRequest, UserInvitee
from reva.checkout.schemas import PaymentRequest
from reva.clubs.models import Club, Court, Slot
from reva.payments.refunds import send_due_refunds

DURATION_MIN = 90
PRICE_AGOROT = 25_000


async def add_temporary_slot(session: AsyncSession, club_name: str, start: datetime) -> Slot:
    """Add a slot on an unreserved court. The feed offers no past slots to book."""
    end = start + timedelta(minutes=DURATION_MIN)
    is_reserved = exists().where(
        CourtReservation.court_id == Court.id,
        CourtReservation.time_range.overlaps(func.tstzrange(start, end)),
    )
    court_ids = await session.scalars(
        select(Court.id)
        .join(Club)
        .where(Club.name == club_name, ~is_reserved)
        .order_by(Court.sort_index)
        .limit(1)
    )
    slot = Slot(
        court_id=court_ids.one(),
        start=start,
        end=end,
        duration_min=DURATION_MIN,
        price_agorot=PRICE_AGOROT,
    )
    session.add(slot)
    await session.flush()
    return slot


async def create_sample_booking(
    context: SampleContext,
    club_name: str,
    start: datetime,
    first_names: Sequence[str],
    *,
    unpaid_names: Sequence[str] = (),
    level_range: tuple[float, float] | None = None,
) -> UUID:
    """Book for `first_names`, the organiser first. A `level_range` makes an open game of 4."""
    database = context.runtime.database
    user_ids = [context.user_ids_by_first_name[name] for name in first_names]
    booked_at = (
        context.now - timedelta(hours=1) if start > context.now else start - timedelta(days=2)
    )
    context.clock.set_time(booked_at)
    level_min, level_max = level_range or (1, 7)
    async with database.begin_transaction() as session:
        slot = await add_temporary_slot(session, club_name, start)
        request = BookingRequest(
            slot_id=slot.id,
            player_count=2 if len(user_ids) == 2 and not level_range else 4,
            visibility=Visibility.OPEN if level_range else Visibility.PRIVATE,
            level_min=level_min,
            level_max=level_max,
            invitees=[UserInvitee(user_id=user_id) for user_id in user_ids[1:]],
            expected_price_agorot=slot.price_agorot,
        )
        booking_id = await create_booking(session, user_ids[0], request, None, booked_at)
        await session.delete(slot)
        seats = (await lock_booking(session, booking_id, booked_at)).seats
    for name, user_id, share in zip(first_names, user_ids, seats, strict=False):
        if name not in unpaid_names:
            context.clock.advance_time(timedelta(minutes=7))
            payment = PaymentRequest(
                share_id=share.id, expected_amount_agorot=share.due_agorot, save_card=True
            )
            await pay_with_card_form(context, user_id, payment)
    return booking_id


async def load_cancelled_booking(context: SampleContext) -> None:
    """Add a paid game that its club cancelled a few hours before the start, with its refunds."""
    start = context.get_local_time(-5, "20:00")
    booking_id = await create_sample_booking(context, "Yarkon Padel", start, ["Dana", "Noa"])
    cancelled_at = start - timedelta(hours=4)
    context.clock.set_time(cancelled_at)
    async with context.runtime.database.begin_transaction() as session:
        booking = await lock_booking(session, booking_id, cancelled_at)
        await cancel_booking_by_club(session, booking, cancelled_at)
    await send_due_refunds(context.runtime)


async def load_bookings(context: SampleContext) -> None:
    regulars = ["Noa", "Omer", "Dana", "Eli"]
    tonight = context.get_local_time(0, "20:30")
    next_start = (
        tonight
        if tonight - context.now > timedelta(hours=3)
        else context.get_local_time(1, "20:30")
    )
    games = [
        (
            "last_week",
            "Yarkon Padel",
            context.get_local_time(-7, "19:00"),
            ["Noa", "Dana", "Shir", "Maya"],
        ),
        ("latest", "Marina Padel", context.get_local_time(-2, "20:00"), regulars),
        ("next", "Marina Padel", next_start, regulars),
        ("singles", "Carmel Courts", context.get_local_time(6, "08:00"), ["Noa", "Omer"]),
    ]
    booking_ids = context.booking_ids_by_key
    for key, club_name, start, first_names in games:
        booking_ids[key] = await create_sample_booking(context, club_name, start, first_names)
    booking_ids["pending"] = await create_sample_booking(
        context,
        "Yarkon Padel",
        context.get_local_time(3, "19:00"),
        ["Omer", "Noa", "Dana", "Eli"],
        unpaid_names=["Noa", "Dana"],
    )
