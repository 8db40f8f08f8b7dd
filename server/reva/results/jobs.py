from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from reva.results.models import Result
from reva.results.review import lock_result
from reva.runtime import Job, Runtime


async def confirm_overdue_results(runtime: Runtime) -> None:
    now = runtime.get_time()

    async def apply_deadline(session: AsyncSession, result: Result) -> None:
        await lock_result(session, result.id, now)

    await runtime.database.process_due_rows(Result, Result.auto_confirm_at <= now, apply_deadline)


JOBS = [Job(confirm_overdue_results, timedelta(seconds=30))]
