from datetime import timedelta

from sqlalchemy import delete

from reva.core.rate_limits import delete_expired_counters
from reva.runtime import Job, Runtime
from reva.users.models import UserSession


async def delete_expired_records(runtime: Runtime) -> None:
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
        await delete_expired_counters(session, now)


JOBS = [Job(delete_expired_records, timedelta(hours=1))]
