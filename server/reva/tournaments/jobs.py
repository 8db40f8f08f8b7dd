from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.models import Activity, ActivityState, ActivityType
from reva.activities.rules import DRAW_LEAD_TIME
from reva.runtime import Job, Runtime
from reva.tournaments.draw import draw_tournament


async def draw_due_tournaments(runtime: Runtime) -> None:
    now = runtime.get_time()

    async def make_draw(session: AsyncSession, activity: Activity) -> None:
        await draw_tournament(session, activity.id, now)

    is_due = (
        (Activity.type == ActivityType.TOURNAMENT)
        & (Activity.state == ActivityState.SCHEDULED)
        & (Activity.start <= now + DRAW_LEAD_TIME)
    )
    await runtime.database.process_due_rows(Activity, is_due, make_draw)


JOBS = [Job(draw_due_tournaments, timedelta(seconds=5))]
