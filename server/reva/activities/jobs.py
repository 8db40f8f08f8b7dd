from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.lifecycle import lock_activity
from reva.activities.models import Activity, Registration
from reva.activities.reminders import send_activity_reminders
from reva.runtime import Job, Runtime


async def release_expired_registration_holds(runtime: Runtime) -> None:
    now = runtime.get_time()

    async def release_holds(session: AsyncSession, activity: Activity) -> None:
        await lock_activity(session, activity.id, now)

    has_expired_hold = Activity.id.in_(
        select(Registration.activity_id).where(Registration.hold_until <= now)
    )
    await runtime.database.process_due_rows(Activity, has_expired_hold, release_holds)


JOBS = [
    Job(release_expired_registration_holds, timedelta(seconds=5)),
    Job(send_activity_reminders, timedelta(seconds=30)),
]
