import asyncio
from functools import wraps

import httpx
from fastapi import APIRouter, FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import AwareDatetime, BaseModel

from dev.clock import AdjustableClock, FrozenClock
from dev.stand_ins import add_stand_ins
from dev.stand_ins.mail_inbox import MailInbox
from reva.app import create_app
from reva.core.settings import Settings
from reva.integrations.services import create_services
from reva.runtime import AppRuntime, Job, Runtime
from reva.scheduler import JOBS

clock_router = APIRouter(prefix="/dev")


class ClockTime(BaseModel):
    now: AwareDatetime


async def run_due_jobs(runtime: Runtime) -> None:
    for job in JOBS:
        await job.run(runtime)


@clock_router.get("/clock")
async def get_clock_time(runtime: AppRuntime) -> ClockTime:
    return ClockTime(now=runtime.get_time())


@clock_router.post("/clock")
async def set_clock_time(body: ClockTime, request: Request, runtime: AppRuntime) -> ClockTime:
    # The lock excludes the scheduler, which could still be processing a due row at the response.
    async with request.app.state.job_lock:
        request.app.state.clock.set_time(body.now)
        await run_due_jobs(runtime)
    return ClockTime(now=runtime.get_time())


def wrap_with_job_lock(app: FastAPI, job: Job) -> Job:
    @wraps(job.run)
    async def run_exclusively(runtime: Runtime) -> None:
        async with app.state.job_lock:
            await job.run(runtime)

    return Job(run_exclusively, job.interval)


def create_dev_app(
    settings: Settings,
    clock: AdjustableClock | FrozenClock,
    http_client: httpx.AsyncClient,
    mail_inbox: MailInbox,
) -> FastAPI:
    """Return the production app with the stand-ins under /dev. The caller starts the jobs."""
    app = create_app(settings, create_services(settings, clock, http_client), jobs=[])
    app.state.clock = clock
    app.state.job_lock = asyncio.Lock()
    app.include_router(clock_router)
    add_stand_ins(app, app.state.runtime.database, http_client, mail_inbox)
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
