import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from reva.core.database import Database
from reva.core.errors import ApiError
from reva.core.settings import DatabaseSettings, load_settings

ResultT = TypeVar("ResultT")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run an operator command against DATABASE_URL. A refusal exits with its message."""

    async def run_operation() -> ResultT:
        database = Database(load_settings(DatabaseSettings))
        try:
            async with database.begin_transaction() as session:
                return await operation(session)
        finally:
            await database.close()

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        raise SystemExit(error.message) from None
