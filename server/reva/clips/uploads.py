from dataclasses import dataclass
from datetime import UTC, datetime
from typing import BinaryIO
from uuid import UUID, uuid5

import filetype
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from reva.availability.slots import MAX_SLOT_DURATION
from reva.bookings.models import Booking, BookingState, Share
from reva.bookings.notifications import notify_players
from reva.clips.errors import ReplayDisabledError, UnsupportedFileTypeError
from reva.clips.files import get_thumbnail_key, get_video_key
from reva.clips.models import Clip
from reva.clips.queries import IS_ENTITLED_SHARE
from reva.clubs.models import Club, Court
from reva.core.errors import NotFoundError
from reva.core.localization import LocalizedText
from reva.notifications.models import NotificationKind
from reva.notifications.service import NotificationTemplate
from reva.runtime import Runtime

VIDEO_TYPES = ("video/mp4",)
THUMBNAIL_TYPES = ("image/jpeg", "image/png", "image/webp")

CLIPS_READY = NotificationTemplate(
    NotificationKind.CLIPS_READY,
    LocalizedText(en="Your moves are ready to watch", he="המהלכים שלך מוכנים לצפייה"),
    LocalizedText(en="{game}", he="{game}"),
)


@dataclass(frozen=True)
class Recording:
    court_external_id: str
    start: datetime
    duration_sec: int
    video: BinaryIO
    thumbnail: BinaryIO


def require_media_type(field_name: str, file: BinaryIO, accepted_types: tuple[str, ...]) -> str:
    """Return the type that the file's first bytes show, whatever the client declared."""
    media_type: str = filetype.guess_mime(file) or "an unknown type"
    if media_type not in accepted_types:
        raise UnsupportedFileTypeError(
            f"{field_name} must be {' or '.join(accepted_types)}, got {media_type}"
        )
    return media_type


async def get_recorded_booking(
    session: AsyncSession, club_id: UUID, recording: Recording
) -> Booking:
    if not await session.scalar(select(Club.has_replay).where(Club.id == club_id)):
        raise ReplayDisabledError
    booking = await session.scalar(
        select(Booking)
        .join(Court)
        .where(
            Court.club_id == club_id,
            Court.external_id == recording.court_external_id,
            Booking.start.between(recording.start - MAX_SLOT_DURATION, recording.start),
            Booking.end > recording.start,
            Booking.state.in_([BookingState.CONFIRMED, BookingState.PLAYED]),
        )
    )
    if booking is None:
        raise NotFoundError(
            f"This club has no confirmed booking on court {recording.court_external_id}"
            f" at {recording.start.isoformat()}"
        )
    return booking


async def store_clip(runtime: Runtime, club_id: UUID, recording: Recording) -> UUID:
    """Store the files, then the row. An upload with the same court and start replaces the clip."""
    video_type = require_media_type("video", recording.video, VIDEO_TYPES)
    thumbnail_type = require_media_type("thumbnail", recording.thumbnail, THUMBNAIL_TYPES)
    async with runtime.database.open_read_session() as session:
        booking = await get_recorded_booking(session, club_id, recording)
    clip_id = uuid5(booking.id, recording.start.astimezone(UTC).isoformat())
    storage = runtime.services.clip_storage
    await storage.upload_file(get_thumbnail_key(clip_id), recording.thumbnail, thumbnail_type)
    await storage.upload_file(get_video_key(clip_id), recording.video, video_type)
    async with runtime.database.begin_transaction() as session:
        duration = {"duration_sec": recording.duration_sec}
        await session.execute(
            insert(Clip)
            .values(id=clip_id, booking_id=booking.id, start=recording.start, **duration)
            .on_conflict_do_update(index_elements=[Clip.id], set_=duration)
        )
        await notify_entitled_players(session, booking, runtime.get_time())
    return clip_id


async def notify_entitled_players(session: AsyncSession, booking: Booking, now: datetime) -> None:
    user_ids = await session.scalars(
        select(Share.user_id).where(Share.booking_id == booking.id, IS_ENTITLED_SHARE)
    )
    await notify_players(
        session,
        booking,
        [user_id for user_id in user_ids if user_id],
        CLIPS_READY,
        now,
        route=f"/moves?bookingId={booking.id}",
        deduplication_key=f"clips:{booking.id}",
    )
