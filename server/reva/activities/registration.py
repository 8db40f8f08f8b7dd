from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.errors import ActivityFullError
from reva.activities.lifecycle import confirm_registration, lock_activity
from reva.activities.models import Activity, Registration, RegistrationState
from reva.activities.rules import (
    HOLD_DURATION,
    get_registration_deadline,
    require_open_registration,
)
from reva.availability.versions import increment_availability_version
from reva.clubs.models import Club
from reva.core.errors import NotFoundError
from reva.core.rate_limits import RateLimit, enforce_rate_limits
from reva.users.models import User
from reva.users.service import lock_user, require_complete_profile, require_level_in_range

# A hold costs nothing, so without a limit one account could keep a seat in every activity.
REGISTRATIONS_PER_USER = RateLimit("registrations_per_user", 20, timedelta(hours=1))
REGISTRATIONS_PER_ACTIVITY = RateLimit("registrations_per_activity", 5, timedelta(days=1))


async def register_player(
    session: AsyncSession, activity_id: UUID, user_id: UUID, now: datetime
) -> Registration:
    """Take a seat, or return the registration that the player already has."""
    user = await lock_user(session, user_id)
    require_complete_profile(user)
    activity = await lock_activity(session, activity_id, now)
    if existing_registration := activity.find_registration(user_id):
        return existing_registration
    club = await session.get(Club, activity.club_id)
    if club is None:
        raise NotFoundError(f"The club of activity {activity_id} does not exist")
    require_available_seat(activity, user, now)
    limits = [
        (REGISTRATIONS_PER_USER, str(user_id)),
        (REGISTRATIONS_PER_ACTIVITY, f"{user_id}:{activity_id}"),
    ]
    await enforce_rate_limits(session, limits, now)
    registration = Registration(
        user_id=user_id,
        created_at=now,
        sequence_number=len(activity.registrations),
        club_id=club.id,
        fee_agorot=activity.fee_agorot,
        cancellation_tiers=club.cancellation_tiers,
        state=RegistrationState.PENDING,
        hold_until=min(now + HOLD_DURATION, get_registration_deadline(activity)),
        change_number=await increment_availability_version(session, club.id),
        reminder_scheduled_at=now,
    )
    activity.registrations.append(registration)
    if registration.fee_agorot == 0:
        await confirm_registration(session, activity, registration, now)
    await session.flush()
    return registration


def require_available_seat(activity: Activity, user: User, now: datetime) -> None:
    require_open_registration(activity, now)
    require_level_in_range(user, activity.level_min_tenths, activity.level_max_tenths)
    registered_count = len(activity.active_registrations) + activity.external_registration_count
    if registered_count >= activity.capacity:
        raise ActivityFullError
