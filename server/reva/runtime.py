"""What one server process shares, and the dependencies through which routes reach it."""

from collections.abc import AsyncIterator, Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.database import Database
from reva.core.settings import Settings
from reva.integrations.services import Services


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    services: Services
    database: Database

    def get_time(self) -> datetime:
        return self.services.clock.get_time()


@dataclass(frozen=True)
class Job:
    """Periodic work. Every server process runs it, so `run` must claim the rows that it handles."""

    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def get_request_time(request: Request) -> datetime:
    return (await get_runtime(request)).get_time()


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Give a GET a read session, and any other request one transaction."""
    database = (await get_runtime(request)).database
    if request.method == "GET":
        async with database.open_read_session() as session:
            yield session
    else:
        async with database.open_write_session() as session:
            yield session
            await session.commit()


AppRuntime = Annotated[Runtime, Depends(get_runtime)]
Now = Annotated[datetime, Depends(get_request_time)]
# The function scope commits before the response is sent.
Session = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
IdempotencyKey = Annotated[
    str | None, Header(alias="Idempotency-Key", max_length=100, pattern=r"^[!-~]+$")
]
