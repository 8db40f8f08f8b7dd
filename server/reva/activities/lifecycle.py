"""The activity's lock, and the changes of a registration's state that need it."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from reva.activities.models import Activity, Registration, RegistrationState
from reva.activities.notifications import PARTNER_WITHDREW, REGISTERED, notify_participants
from reva.availability.versions import increment_availability_version
from reva.clubs.rules import compute_refund
from reva.core.errors import NotFoundError
from reva.payments.ledger import load_ledger
from reva.payments.models import RefundReason


async def lock_activity(session: AsyncSession, activity_id: UUID, now: datetime) -> Activity:
    """Lock the activity, load its registrations and release the holds that have expired."""
    await session.flush()
    activity = await session.get(
        Activity,
        activity_id,
        options=[selectinload(Activity.registrations)],
        with_for_update={"key_share": True},
        populate_existing=True,
    )
    if activity is None:
        raise NotFoundError(f"Activity {activity_id} does not exist")
    for registration in activity.registrations:
        if registration.hold_until and registration.hold_until <= now:
            await close_registration(session, registration, RefundReason.HOLD_EXPIRED, now)
    return activity


async def lock_activity_rows(
    session: AsyncSession, activity_ids: Collection[UUID]
) -> Sequence[Activity]:
    """Lock the activities that exist, in id order, without loading their registrations."""
    statement = select(Activity).where(Activity.id.in_(activity_ids)).order_by(Activity.id)
    return (await session.scalars(statement.with_for_update(key_share=True))).all()


async def lock_registration(
    session: AsyncSession, registration_id: UUID, now: datetime
) -> tuple[Activity, Registration]:
    registration = await session.get(Registration, registration_id)
    if registration is None:
        raise NotFoundError(f"Registration {registration_id} does not exist")
    return await lock_activity(session, registration.activity_id, now), registration


async def confirm_registration(
    session: AsyncSession, activity: Activity, registration: Registration, now: datetime
) -> None:
    await set_registration_state(session, registration, RegistrationState.PAID)
    await notify_participants(session, activity, [registration.user_id], REGISTERED, now)


async def close_registration(
    session: AsyncSession,
    registration: Registration,
    reason: RefundReason,
    now: datetime,
    *,
    refund_percent: int = 100,
) -> None:
    """Release the seat and refund `refund_percent` of what the player paid."""
    ledger = await load_ledger(session, [registration.id])
    refund_agorot = compute_refund(ledger.get_net_payment(registration.id), refund_percent)
    ledger.refund_amount(registration.id, refund_agorot, reason, now)
    registration.refund_agorot = refund_agorot
    registration.cancellation_reason = reason
    await set_registration_state(session, registration, RegistrationState.CANCELLED)


async def set_registration_state(
    session: AsyncSession, registration: Registration, state: RegistrationState
) -> None:
    registration.change_number = await increment_availability_version(session, registration.club_id)
    registration.state = state
    registration.hold_until = None


async def clear_partner_choices(
    session: AsyncSession, activity: Activity, registrations: Sequence[Registration], now: datetime
) -> None:
    """Tell the players of `registrations` that the partner whom they named is unavailable."""
    for registration in registrations:
        registration.partner_id = None
    user_ids = [registration.user_id for registration in registrations]
    await notify_participants(session, activity, user_ids, PARTNER_WITHDREW, now)
