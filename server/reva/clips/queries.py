from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import Booking, SeatState, Share, ShareState
from reva.bookings.queries import IS_CURRENT_SEAT, IS_VIEWER_SEAT
from reva.clips import schemas
from reva.clips.files import get_download_url, get_thumbnail_key, get_video_key
from reva.clips.models import Clip
from reva.clubs.models import Club, Court
from reva.clubs.service import CLUB_SUMMARY_JSON, COURT_JSON
from reva.core.errors import NotFoundError
from reva.core.pagination import Page, SortKey, build_page, paginate_statement
from reva.core.sql_json import build_json_object
from reva.integrations.clip_storage import ClipStorage

# A covered share counts as paid, but not for an invitee who never accepted the seat.
IS_ENTITLED_SHARE = (
    IS_CURRENT_SEAT & (Share.state == ShareState.PAID) & (Share.seat_state == SeatState.ACCEPTED)
)
SELECT_VIEWER_CLIPS = (
    select(
        Clip.id,
        Clip.booking_id,
        Booking.court_id,
        Clip.start,
        Clip.duration_sec,
        build_json_object(start=Booking.start, club=CLUB_SUMMARY_JSON, court=COURT_JSON).label(
            "game"
        ),
    )
    .join_from(Clip, Booking)
    .join(Share)
    .join(Club, Club.id == Booking.club_id)
    .join(Court, Court.id == Booking.court_id)
    .where(IS_VIEWER_SEAT, IS_ENTITLED_SHARE, Club.has_replay)
)


async def read_clips(
    session: AsyncSession,
    storage: ClipStorage,
    viewer_id: UUID,
    statement: Select[*tuple[Any, ...]],
) -> list[schemas.Clip]:
    rows = await session.execute(statement, {"viewer_id": viewer_id})
    return [
        schemas.Clip(
            **row,
            url=get_download_url(storage, get_video_key(row["id"])),
            thumb_url=get_download_url(storage, get_thumbnail_key(row["id"])),
        )
        for row in rows.mappings()
    ]


async def list_clips(
    session: AsyncSession,
    storage: ClipStorage,
    viewer_id: UUID,
    booking_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> Page[schemas.Clip]:
    statement = paginate_statement(SELECT_VIEWER_CLIPS, Clip.start, Clip.id, cursor, limit)
    if booking_id:
        statement = statement.where(Clip.booking_id == booking_id)
    clips = await read_clips(session, storage, viewer_id, statement)
    return build_page(clips, limit, lambda clip: SortKey(clip.start, clip.id))


async def get_clip(
    session: AsyncSession, storage: ClipStorage, viewer_id: UUID, clip_id: UUID
) -> schemas.Clip:
    clips = await read_clips(
        session, storage, viewer_id, SELECT_VIEWER_CLIPS.where(Clip.id == clip_id)
    )
    if not clips:
        raise NotFoundError(f"Clip {clip_id} does not exist")
    return clips[0]
