from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.cancellation import cancel_registration_by_club
from reva.activities.models import Activity, Registration, RegistrationState
from reva.bookings.changes.service import cancel_booking_by_club
from reva.bookings.lifecycle import lock_booking
from reva.bookings.models import Booking, BookingState
from reva.club_api.schemas import Reservation, ReservationItem, ReservationKind, ReservationStatus
from reva.clubs.models import Court
from reva.core.errors import NotFoundError
from reva.users.models import User

PAGE_SIZE = 500

# Every other state means that the court or the seat is free again.
STATUS_BY_STATE: Mapping[str, ReservationStatus] = {
    BookingState.PENDING: ReservationStatus.HELD,
    BookingState.CONFIRMED: ReservationStatus.CONFIRMED,
    BookingState.PLAYED: ReservationStatus.CONFIRMED,
    RegistrationState.PENDING: ReservationStatus.HELD,
    RegistrationState.PAID: ReservationStatus.CONFIRMED,
}

SELECT_CHANGED_BOOKINGS = (
    select(
        literal(ReservationKind.BOOKING.value).label("kind"),
        Booking.id,
        Booking.change_number.label("modified"),
        cast(Booking.state, Text).label("state"),
        Court.external_id.label("resource_id"),
        Booking.start.label("start_date"),
        Booking.end.label("end_date"),
        Booking.price_agorot,
        User.display_name.label("customer_name"),
    )
    .join_from(Booking, Court)
    .join(User, User.id == Booking.organiser_id)
    .where(Booking.club_id == bindparam("club_id"), Booking.change_number > bindparam("after"))
    .order_by(Booking.change_number)
    .limit(PAGE_SIZE)
)
SELECT_CHANGED_REGISTRATIONS = (
    select(
        literal(ReservationKind.REGISTRATION.value),
        Registration.id,
        Registration.change_number,
        cast(Registration.state, Text),
        Activity.external_id,
        Activity.start,
        Activity.end,
        Registration.fee_agorot,
        User.display_name,
    )
    .join_from(Registration, Activity)
    .join(User, User.id == Registration.user_id)
    .where(
        Registration.club_id == bindparam("club_id"),
        Registration.change_number > bindparam("after"),
    )
    .order_by(Registration.change_number)
    .limit(PAGE_SIZE)
)
# One statement sees one snapshot, and a club's change numbers commit in order. So a client that
# continues after the last number it saw misses nothing.
SELECT_CHANGES = (
    union_all(SELECT_CHANGED_BOOKINGS, SELECT_CHANGED_REGISTRATIONS)
    .order_by("modified")
    .limit(PAGE_SIZE)
)


async def list_changed_reservations(
    session: AsyncSession, club_id: UUID, after_change_number: int
) -> list[ReservationItem]:
    rows = await session.execute(SELECT_CHANGES, {"club_id": club_id, "after": after_change_number})
    items = []
    for row in rows.mappings():
        status = STATUS_BY_STATE.get(row["state"], ReservationStatus.CANCELLED)
        data = Reservation.model_validate({**row, "status": status})
        items.append(
            ReservationItem(kind=row["kind"], id=row["id"], modified=row["modified"], data=data)
        )
    return items


async def cancel_reservation(
    session: AsyncSession, club_id: UUID, reservation_id: UUID, now: datetime
) -> None:
    if await session.scalar(select(Booking.id).filter_by(id=reservation_id, club_id=club_id)):
        booking = await lock_booking(session, reservation_id, now)
        if not booking.is_cancelled_by_club:
            await cancel_booking_by_club(session, booking, now)
    elif await session.scalar(
        select(Registration.id).filter_by(id=reservation_id, club_id=club_id)
    ):
        await cancel_registration_by_club(session, reservation_id, now)
    else:
        raise NotFoundError(f"Reservation {reservation_id} does not exist")
