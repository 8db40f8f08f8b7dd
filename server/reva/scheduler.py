import asyncio
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from reva.account import jobs as account_jobs
from reva.activities import jobs as activities_jobs
from reva.bookings import jobs as bookings_jobs
from reva.bookings.reminders import jobs as reminders_jobs
from reva.checkout import jobs as checkout_jobs
from reva.core.database_errors import describe_database_error, is_transient_database_error
from reva.core.errors import ServiceUnavailableError
from reva.feed import jobs as feed_jobs
from reva.notifications import jobs as notifications_jobs
from reva.payments import jobs as payments_jobs
from reva.results import jobs as results_jobs
from reva.runtime import Job, Runtime
from reva.slot_alerts import jobs as slot_alerts_jobs
from reva.tournaments import jobs as tournaments_jobs
from reva.users import jobs as users_jobs

logger = structlog.get_logger()

# Without this limit, processes that restart often would never run the hourly jobs.
MAX_FIRST_RUN_DELAY = timedelta(seconds=15)
# A job comes after those that create its work, so that one pass in order leaves nothing due.
JOBS = [
    *feed_jobs.JOBS,
    *checkout_jobs.JOBS,
    *bookings_jobs.JOBS,
    *reminders_jobs.JOBS,
    *activities_jobs.JOBS,
    *tournaments_jobs.JOBS,
    *results_jobs.JOBS,
    *slot_alerts_jobs.JOBS,
    *account_jobs.JOBS,
    *users_jobs.JOBS,
    *payments_jobs.JOBS,
    *notifications_jobs.JOBS,
]


async def run_job(job: Job, runtime: Runtime) -> None:
    job_logger = logger.bind(job=job.run.__name__)
    try:
        await job.run(runtime)
    except ServiceUnavailableError as error:
        job_logger.warning("job_postponed", reason=error.message)
    except asyncio.CancelledError:
        job_logger.info("job_interrupted_by_shutdown")
    except Exception as error:
        if is_transient_database_error(error):
            job_logger.warning("job_postponed", reason=describe_database_error(error))
        else:
            job_logger.exception("job_failed")


@contextmanager
def run_scheduler(runtime: Runtime, jobs: Sequence[Job]) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=[job, runtime],
            name=job.run.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC) + min(job.interval, MAX_FIRST_RUN_DELAY),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
