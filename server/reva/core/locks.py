from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Serialise the transactions that use `key`, where no row exists that they could lock."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key))))
