"""The engine, sessions and declarative base.

Every transaction takes its row locks in this order, skipping the ones it does not need:

1. the result that is confirmed or disputed
2. users, by ascending id
3. bookings, then activities, each by ascending id
4. payments, then refunds
5. availability_versions, by ascending club id

No lock is held during a call to an outside service.
"""

from collections.abc import Awaitable, Callable
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    make_url,
    select,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from reva.core.database_errors import is_connection_error
from reva.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 8
# Enforced by the client, so it also ends the wait for a server that has stopped answering.
STATEMENT_TIMEOUT_SECONDS = 8
SERVER_SETTINGS = {
    "application_name": "reva",
    "lock_timeout": "7s",
    # These two release the locks of a process that froze or lost its network.
    "statement_timeout": "30s",
    "idle_in_transaction_session_timeout": "30s",
    # Compiling a query takes longer than running any of ours.
    "jit": "off",
    # Interval arithmetic must not follow a daylight saving change.
    "timezone": "UTC",
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A table with a UUID primary key."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


EntityT = TypeVar("EntityT", bound=Entity)


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def create_engine(settings: DatabaseSettings, isolation_level: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        isolation_level=isolation_level,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": STATEMENT_TIMEOUT_SECONDS,
            "server_settings": SERVER_SETTINGS,
        },
    )


async def claim_next_due_row(
    session: AsyncSession,
    model: type[EntityT],
    due_time: SQLColumnExpression[datetime | None],
    now: datetime,
) -> EntityT | None:
    """Lock the most overdue row that no other process holds, for a job that calls a service.

    The caller moves `due_time` to the retry time and commits before it makes the call.
    """
    statement = select(model).where(due_time <= now).order_by(due_time).limit(1)
    rows = await session.scalars(statement.with_for_update(skip_locked=True, key_share=True))
    return rows.first()


class Database:
    """Two connection pools. Read sessions autocommit, which saves the BEGIN and the COMMIT."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.write_engine = create_engine(settings, "READ COMMITTED")
        self.read_engine = create_engine(settings, "AUTOCOMMIT")
        self.open_write_session = async_sessionmaker(self.write_engine, expire_on_commit=False)
        self.open_read_session = async_sessionmaker(self.read_engine, autoflush=False)
        self.begin_transaction = self.open_write_session.begin

    async def process_due_rows(
        self,
        model: type[EntityT],
        is_due: ColumnElement[bool],
        process_row: Callable[[AsyncSession, EntityT], Awaitable[None]],
    ) -> None:
        """Lock and process each row that matches `is_due`, in a transaction of its own.

        A row that another process holds, or that is no longer due, is skipped. A row that fails
        does not block the rest: the errors are raised together at the end. A lost connection ends
        the pass, since every remaining row would wait for a timeout.
        """
        async with self.open_read_session() as session:
            row_ids = (await session.scalars(select(model.id).where(is_due))).all()
        claim = select(model).where(is_due).with_for_update(skip_locked=True, key_share=True)
        errors = []
        for row_id in row_ids:
            try:
                async with self.begin_transaction() as session:
                    if row := await session.scalar(claim.where(model.id == row_id)):
                        await process_row(session, row)
            except Exception as error:
                if is_connection_error(error):
                    raise
                errors.append(error)
        if errors:
            raise ExceptionGroup(f"{len(errors)} due {model.__name__} rows failed", errors)

    async def close(self) -> None:
        await self.write_engine.dispose()
        await self.read_engine.dispose()
