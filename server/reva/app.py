from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import FastAPI

from reva.core.database import Database
from reva.core.error_handlers import register_error_handlers
from reva.core.middleware import BodyLimitMiddleware, RequestContextMiddleware
from reva.core.settings import Settings
from reva.integrations.services import Services
from reva.live.hub import LiveHub
from reva.routers import ROUTERS
from reva.runtime import Job, Runtime
from reva.scheduler import JOBS, run_scheduler


def create_app(settings: Settings, services: Services, jobs: Sequence[Job] = JOBS) -> FastAPI:
    runtime = Runtime(settings, services, Database(settings))
    live_hub = LiveHub(settings.database_url)

    @asynccontextmanager
    async def run_background_tasks(_: FastAPI) -> AsyncIterator[None]:
        async with live_hub.run_listener():
            with run_scheduler(runtime, jobs):
                yield
        await runtime.database.close()

    app = FastAPI(lifespan=run_background_tasks, openapi_url=None)
    app.state.runtime = runtime
    app.state.live_hub = live_hub
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestContextMiddleware, clock=services.clock)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
