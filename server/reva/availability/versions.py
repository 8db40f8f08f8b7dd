from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.models import AvailabilityVersion
from reva.clubs.models import Club
from reva.core.errors import NotFoundError

SELECT_VERSION = (
    select(func.coalesce(AvailabilityVersion.version, 0))
    .outerjoin_from(Club, AvailabilityVersion)
    .where(Club.id == bindparam("club_id"))
)
INCREMENT_VERSION = (
    insert(AvailabilityVersion)
    .on_conflict_do_update(
        index_elements=[AvailabilityVersion.club_id],
        set_={"version": AvailabilityVersion.version + 1},
    )
    .returning(AvailabilityVersion.version)
    # The default strategy, a bulk insert, builds the statement again on each execution.
    .execution_options(dml_strategy="raw")
)


async def get_availability_version(session: AsyncSession, club_id: UUID) -> int:
    version = await session.scalar(SELECT_VERSION, {"club_id": club_id})
    if version is None:
        raise NotFoundError(f"Club {club_id} does not exist")
    return version


async def increment_availability_version(session: AsyncSession, club_id: UUID) -> int:
    """Return the club's next version. Its row stays locked, so versions commit in order.

    Call this before writing a reservation. Without the lock, concurrent inserts deadlock while
    they check the exclusion constraint against each other.
    """
    versions = await session.scalars(INCREMENT_VERSION, {"club_id": club_id, "version": 1})
    return versions.one()
