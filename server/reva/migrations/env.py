import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

import reva
from reva.core.database import Base, build_driver_url
from reva.core.settings import DatabaseSettings, load_settings


def import_models() -> None:
    """Register the tables of every package on `Base.metadata`."""
    for path in sorted(Path(reva.__file__).parent.glob("*/models.py")):
        import_module(f"reva.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_async_engine(build_driver_url(database_url), poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


import_models()
configured_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(configured_url or load_settings(DatabaseSettings).database_url))
