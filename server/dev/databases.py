"""Create and drop databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import create_async_engine

from dev.stand_ins.payment_gateway.models import GatewayBase
from reva.core.database import build_driver_url
from reva.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql:///reva_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


async def execute_admin_statement(database_url: str, statement: str) -> None:
    try:
        connection = await asyncpg.connect(
            replace_database_name(database_url, "postgres"), timeout=5
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at DATABASE_URL={make_url(database_url)}: {error}"
        ) from None
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, migrate it, and add the stand-in gateway's tables."""
    with suppress(asyncpg.DuplicateDatabaseError):
        name = make_url(database_url).database
        await execute_admin_statement(database_url, f'CREATE DATABASE "{name}"')
    await asyncio.to_thread(upgrade_database, database_url)
    engine = create_async_engine(build_driver_url(database_url), poolclass=NullPool)
    async with engine.begin() as connection:
        await connection.execute(text(f"CREATE SCHEMA IF NOT EXISTS {GatewayBase.metadata.schema}"))
        await connection.run_sync(GatewayBase.metadata.create_all)


async def drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    await execute_admin_statement(database_url, f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')


@asynccontextmanager
async def create_temporary_database(template_name: str | None = None) -> AsyncIterator[str]:
    """Yield the URL of a new database: a copy of `template_name`, or else migrated and empty."""
    name = f"reva_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_database_url(), name)
    if template_name:
        statement = f'CREATE DATABASE "{name}" TEMPLATE "{template_name}"'
        await execute_admin_statement(database_url, statement)
    else:
        await prepare_database(database_url)
    try:
        yield database_url
    finally:
        await drop_database(database_url)
