from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.lifecycle import clear_partner_choices, lock_activity
from reva.activities.models import Activity, ActivityType, Registration, RegistrationState
from reva.activities.notifications import notify_participants
from reva.activities.rules import require_open_registration
from reva.core.errors import NotFoundError
from reva.tournaments.errors import NotRegisteredError, PartnerUnavailableError
from reva.tournaments.notifications import PARTNER_CONFIRMED, PARTNER_REQUESTED
from reva.users.models import User
from reva.users.players import is_blocked


async def choose_partner(
    session: AsyncSession, activity_id: UUID, user_id: UUID, partner_id: UUID | None, now: datetime
) -> None:
    """Replace the user's choice. A `partner_id` of None leaves the pairing to the draw."""
    activity = await lock_activity(session, activity_id, now)
    if activity.type != ActivityType.TOURNAMENT:
        raise NotFoundError(f"Tournament {activity_id} does not exist")
    require_open_registration(activity, now)
    registration = find_paid_registration(activity, user_id)
    if registration is None:
        raise NotRegisteredError
    if registration.partner_id == partner_id:
        return
    if previous_partner := find_mutual_partner(activity, registration):
        await clear_partner_choices(session, activity, [previous_partner], now)
    if partner_id:
        partner = await get_available_partner(session, activity, user_id, partner_id)
        await notify_partner(session, activity, user_id, partner, now)
    registration.partner_id = partner_id
    if find_mutual_partner(activity, registration):
        pair_ids = {user_id, partner_id}
        other_requests = [
            item
            for item in activity.active_registrations
            if item.partner_id in pair_ids and item.user_id not in pair_ids
        ]
        await clear_partner_choices(session, activity, other_requests, now)


def find_paid_registration(activity: Activity, user_id: UUID) -> Registration | None:
    registration = activity.find_registration(user_id)
    return registration if registration and registration.state == RegistrationState.PAID else None


def find_mutual_partner(activity: Activity, registration: Registration) -> Registration | None:
    if registration.partner_id is None:
        return None
    partner = activity.find_registration(registration.partner_id)
    return partner if partner and partner.partner_id == registration.user_id else None


async def get_available_partner(
    session: AsyncSession, activity: Activity, user_id: UUID, partner_id: UUID
) -> Registration:
    partner = find_paid_registration(activity, partner_id)
    if (
        partner is None
        or partner_id == user_id
        or find_mutual_partner(activity, partner)
        or await is_blocked(session, user_id, partner_id)
    ):
        raise PartnerUnavailableError
    return partner


async def notify_partner(
    session: AsyncSession, activity: Activity, user_id: UUID, partner: Registration, now: datetime
) -> None:
    user = await session.get_one(User, user_id)
    is_mutual = partner.partner_id == user_id
    await notify_participants(
        session,
        activity,
        [partner.user_id],
        PARTNER_CONFIRMED if is_mutual else PARTNER_REQUESTED,
        now,
        player_name=user.display_name,
        # Withdrawing and repeating a request must not send it again.
        deduplication_key=None if is_mutual else f"partner-request:{activity.id}:{user_id}",
    )
