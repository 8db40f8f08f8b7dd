"""Apply what clubs publish: new activities, changes and cancellations."""

from collections.abc import Collection, Mapping
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.cancellation import cancel_activity
from reva.activities.lifecycle import lock_activity, lock_activity_rows
from reva.activities.models import Activity, ActivityState, ActivityType
from reva.activities.notifications import CANCELLED_BY_CLUB, RESCHEDULED, notify_participants
from reva.activities.rules import get_registration_deadline
from reva.availability.versions import increment_availability_version
from reva.clubs.models import Club
from reva.payments.models import RefundReason


@dataclass(frozen=True)
class PublishedColumns:
    """The columns of `Activity` that its club decides."""

    club_id: UUID
    external_id: str
    type: ActivityType
    title: str
    title_he: str
    description: str
    description_he: str
    start: datetime
    end: datetime
    capacity: int
    reported_registration_count: int
    fee_agorot: int
    level_min_tenths: int
    level_max_tenths: int


@dataclass(frozen=True)
class Listing:
    columns: PublishedColumns
    is_cancelled: bool


async def apply_listings(
    session: AsyncSession,
    listings_by_id: Mapping[UUID, Listing],
    deleted_ids: Collection[UUID],
    now: datetime,
) -> None:
    """Create, update or cancel each activity. Applying the same listings again changes nothing."""
    stored_activities = await lock_activity_rows(session, [*listings_by_id, *deleted_ids])
    for stored_activity in sorted(stored_activities, key=lambda activity: activity.club_id):
        listing = listings_by_id.get(stored_activity.id)
        # Feeds routinely delete items that have started, which is not a cancellation.
        if listing is None and stored_activity.start <= now:
            continue
        activity = await lock_activity(session, stored_activity.id, now)
        if listing and not listing.is_cancelled:
            await update_activity(session, activity, listing.columns, now)
        elif activity.state != ActivityState.CANCELLED:
            await cancel_activity(
                session, activity, RefundReason.CANCELLED_BY_CLUB, CANCELLED_BY_CLUB, now
            )
    stored_ids = {activity.id for activity in stored_activities}
    session.add_all(
        Activity(
            id=activity_id,
            external_registration_count=listing.columns.reported_registration_count,
            **asdict(listing.columns),
        )
        for activity_id, listing in listings_by_id.items()
        if activity_id not in stored_ids and not listing.is_cancelled
    )


async def update_activity(
    session: AsyncSession, activity: Activity, columns: PublishedColumns, now: datetime
) -> None:
    if columns.club_id != activity.club_id:
        await transfer_registrations(session, activity, columns.club_id, now)
    has_moved = (activity.start, activity.club_id) != (columns.start, columns.club_id)
    # An unchanged count is older than our latest registrations, so it does not include them.
    if columns.reported_registration_count != activity.reported_registration_count:
        activity.external_registration_count = max(
            columns.reported_registration_count - len(activity.active_registrations), 0
        )
    for column_name, value in asdict(columns).items():
        setattr(activity, column_name, value)
    if has_moved:
        await reschedule_registrations(session, activity, now)
    can_reopen = activity.drawn_at is None and now < get_registration_deadline(activity)
    if activity.state == ActivityState.CANCELLED and can_reopen:
        activity.state = ActivityState.SCHEDULED
        activity.cancellation_reason = None


async def transfer_registrations(
    session: AsyncSession, activity: Activity, club_id: UUID, now: datetime
) -> None:
    """Move the registrations to the feed of `club_id`, or refund them if that club is unknown."""
    if await session.get(Club, club_id) is None:
        await cancel_activity(
            session, activity, RefundReason.CANCELLED_BY_CLUB, CANCELLED_BY_CLUB, now
        )
        return
    for registration in activity.active_registrations:
        registration.change_number = await increment_availability_version(session, club_id)
        registration.club_id = club_id


async def reschedule_registrations(
    session: AsyncSession, activity: Activity, now: datetime
) -> None:
    """The players agreed to another time or place, so they may now cancel for a full refund."""
    registrations = activity.active_registrations
    for registration in registrations:
        registration.cancellation_tiers = None
        registration.reminder_scheduled_at = now
        if registration.hold_until:
            deadline = get_registration_deadline(activity)
            registration.hold_until = min(registration.hold_until, deadline)
    user_ids = [registration.user_id for registration in registrations]
    await notify_participants(session, activity, user_ids, RESCHEDULED, now)
