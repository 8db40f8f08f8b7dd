from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.errors import RegistrationCancelledError
from reva.activities.lifecycle import (
    clear_partner_choices,
    close_registration,
    lock_registration,
)
from reva.activities.models import Activity, ActivityState, Registration, RegistrationState
from reva.activities.notifications import (
    REGISTRATION_CANCELLED_BY_CLUB,
    notify_participants,
)
from reva.activities.rules import require_open_registration
from reva.activities.schemas import RegistrationRefundQuote
from reva.clubs.rules import compute_refund, get_refund_percent, parse_tiers
from reva.core.errors import NotFoundError
from reva.notifications.service import NotificationTemplate
from reva.payments.errors import QuoteChangedError
from reva.payments.ledger import load_ledger
from reva.payments.models import RefundReason


async def get_own_registration(
    session: AsyncSession, registration_id: UUID, user_id: UUID
) -> Registration:
    registration = await session.get(Registration, registration_id)
    if registration is None or registration.user_id != user_id:
        raise NotFoundError(f"Registration {registration_id} does not exist")
    return registration


async def quote_cancellation(
    session: AsyncSession, registration: Registration, now: datetime
) -> RegistrationRefundQuote:
    """Return what the player gets back for cancelling at `now`. Takes no lock."""
    if registration.state == RegistrationState.CANCELLED:
        raise RegistrationCancelledError
    activity = await session.get_one(Activity, registration.activity_id)
    require_open_registration(activity, now)
    paid_agorot = (await load_ledger(session, [registration.id])).get_net_payment(registration.id)
    tiers = parse_tiers(registration.cancellation_tiers)
    refund_percent = get_refund_percent(tiers, activity.start - now)
    refund_agorot = compute_refund(paid_agorot, refund_percent)
    return RegistrationRefundQuote(
        registration_id=registration.id,
        activity_id=activity.id,
        title=activity.title,
        title_he=activity.title_he,
        start=activity.start,
        paid_agorot=paid_agorot,
        refund_percent=refund_percent,
        refund_agorot=refund_agorot,
        cancellation_fee_agorot=paid_agorot - refund_agorot,
    )


async def cancel_registration_by_player(
    session: AsyncSession, registration_id: UUID, expected_refund_agorot: int, now: datetime
) -> None:
    """Cancel for the refund that the player was shown. A repeat changes nothing."""
    activity, registration = await lock_registration(session, registration_id, now)
    if registration.state == RegistrationState.CANCELLED:
        return
    quote = await quote_cancellation(session, registration, now)
    if quote.refund_agorot != expected_refund_agorot:
        raise QuoteChangedError(
            f"expectedRefundAgorot must be {quote.refund_agorot}, got {expected_refund_agorot}"
        )
    await release_partners(session, activity, registration, now)
    await close_registration(
        session, registration, RefundReason.CANCELLED, now, refund_percent=quote.refund_percent
    )


async def cancel_registration_by_club(
    session: AsyncSession, registration_id: UUID, now: datetime
) -> None:
    """Cancel with a full refund. A repeat changes nothing, and a drawn bracket stays as it is."""
    activity, registration = await lock_registration(session, registration_id, now)
    if registration.state == RegistrationState.CANCELLED:
        return
    await release_partners(session, activity, registration, now)
    await revoke_registration(
        session,
        activity,
        registration,
        RefundReason.CANCELLED_BY_CLUB,
        REGISTRATION_CANCELLED_BY_CLUB,
        now,
    )


async def release_partners(
    session: AsyncSession, activity: Activity, registration: Registration, now: datetime
) -> None:
    """Clear the choice of everyone who named the player of `registration`."""
    requests = [
        item for item in activity.active_registrations if item.partner_id == registration.user_id
    ]
    await clear_partner_choices(session, activity, requests, now)


async def revoke_registration(
    session: AsyncSession,
    activity: Activity,
    registration: Registration,
    reason: RefundReason,
    template: NotificationTemplate,
    now: datetime,
) -> None:
    """Cancel without the player's request: refund in full and notify. `activity` is locked."""
    await close_registration(session, registration, reason, now)
    await notify_participants(
        session,
        activity,
        [registration.user_id],
        template,
        now,
        refund_agorot=registration.refund_agorot,
    )


async def cancel_activity(
    session: AsyncSession,
    activity: Activity,
    reason: RefundReason,
    template: NotificationTemplate,
    now: datetime,
) -> None:
    """Cancel a locked activity and revoke all of its registrations."""
    activity.state = ActivityState.CANCELLED
    activity.cancellation_reason = reason
    for registration in activity.active_registrations:
        await revoke_registration(session, activity, registration, reason, template, now)
