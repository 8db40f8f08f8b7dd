from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from reva.clubs import schemas
from reva.clubs.models import Club, Court
from reva.core.errors import NotFoundError
from reva.core.localization import LocalizedText, format_date_time
from reva.core.pagination import Page
from reva.core.sql_json import aggregate_json_array, build_json_object

SUMMARY_FIELDS = {
    "id": Club.id,
    "name": Club.name,
    "name_he": Club.name_he,
    "city": Club.city,
    "city_he": Club.city_he,
    "address": Club.address,
    "address_he": Club.address_he,
    "lat": Club.lat,
    "lng": Club.lng,
    "has_replay": Club.has_replay,
    "photo_url": Club.photo_urls[0],
}
CLUB_SUMMARY_JSON = build_json_object(**SUMMARY_FIELDS)
COURT_JSON = build_json_object(court_id=Court.id, name=Court.name, name_he=Court.name_he)
IS_ACTIVE_CLUB_COURT = (Court.club_id == Club.id) & Court.is_active
CLUB_JSON = build_json_object(
    **SUMMARY_FIELDS,
    external_id=Club.external_id,
    indoor=Club.indoor,
    phone=Club.phone,
    photo_urls=Club.photo_urls,
    cancellation_tiers=Club.cancellation_tiers,
    courts=select(aggregate_json_array(COURT_JSON, Court.sort_index, Court.name))
    .where(IS_ACTIVE_CLUB_COURT)
    .scalar_subquery(),
)
SELECT_CATALOGUE_VERSION = select(func.coalesce(func.sum(Club.revision), 0))


def get_club_topic(club_id: UUID) -> str:
    return f"clubs/{club_id}"


async def get_catalogue_version(session: AsyncSession) -> int:
    """Return a number that increases with every change to the club list."""
    return int((await session.scalars(SELECT_CATALOGUE_VERSION)).one())


async def increment_club_revisions(session: AsyncSession, club_ids: Collection[UUID]) -> None:
    await session.execute(
        update(Club).where(Club.id.in_(club_ids)).values(revision=text("DEFAULT"))
    )


async def render_club_list(session: AsyncSession) -> bytes:
    """Return the JSON of a page that holds every club with an active court."""
    documents = await session.scalars(
        select(CLUB_JSON).where(exists().where(IS_ACTIVE_CLUB_COURT)).order_by(Club.name)
    )
    return Page[schemas.Club](items=list(documents)).model_dump_json().encode()


async def get_club(session: AsyncSession, club_id: UUID) -> schemas.Club:
    document = await session.scalar(select(CLUB_JSON).where(Club.id == club_id))
    if document is None:
        raise NotFoundError(f"Club {club_id} does not exist")
    return schemas.Club.model_validate(document)


async def describe_club_time(
    session: AsyncSession, club_id: UUID, start: datetime
) -> LocalizedText:
    """Return a text such as "Yarkon Padel, Tue 12 Jan, 19:00"."""
    club = await session.get_one(Club, club_id)
    time = format_date_time(start)
    return LocalizedText(en=f"{club.name}, {time.en}", he=f"{club.name_he}, {time.he}")
