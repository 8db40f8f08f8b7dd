from datetime import timedelta

from sqlalchemy import Interval, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.models import Activity, Registration, RegistrationState
from reva.activities.notifications import REMINDER, notify_participants
from reva.runtime import Runtime
from reva.users.models import User

# The largest gameReminderMin that a profile accepts.
MAX_REMINDER_LEAD_TIME = timedelta(days=2)
# NULL for a user who has turned game reminders off.
REMINDER_TIME = Activity.start - User.game_reminder_min * literal(timedelta(minutes=1), Interval)


async def send_activity_reminders(runtime: Runtime) -> None:
    """Remind each player once per start, unless the time had passed when that start was set."""
    now = runtime.get_time()
    select_due_registrations = (
        select(Registration)
        .join(User, User.id == Registration.user_id)
        .where(
            Registration.activity_id == Activity.id,
            Registration.state == RegistrationState.PAID,
            REMINDER_TIME.between(Registration.reminder_scheduled_at, now),
        )
    )

    async def remind_players(session: AsyncSession, activity: Activity) -> None:
        statement = select_due_registrations.where(Activity.id == activity.id)
        registrations = (await session.scalars(statement)).all()
        for registration in registrations:
            registration.reminder_scheduled_at = None
        user_ids = [registration.user_id for registration in registrations]
        await notify_participants(session, activity, user_ids, REMINDER, now)

    starts_soon = (Activity.start > now) & (Activity.start <= now + MAX_REMINDER_LEAD_TIME)
    await runtime.database.process_due_rows(
        Activity, starts_soon & select_due_registrations.exists(), remind_players
    )
