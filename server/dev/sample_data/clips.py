from datetime import timedelta
from io import BytesIO
from pathlib import Path

from dev.sample_data.context import SampleContext
from reva.bookings.models import Booking
from reva.clips.uploads import Recording, store_clip
from reva.clubs.models import Court

CLIP_DIRECTORY = Path(__file__).parent / "clip_files"
# Each clip is a file name and its duration in seconds.
CLIPS_BY_BOOKING_KEY = {
    "latest": [("rally-3", 7), ("rally-2", 6), ("rally-1", 8)],
    "last_week": [("rally-4", 6), ("rally-5", 8)],
}


async def load_clips(context: SampleContext) -> None:
    for booking_key, clips in CLIPS_BY_BOOKING_KEY.items():
        async with context.runtime.database.open_read_session() as session:
            booking = await session.get_one(Booking, context.booking_ids_by_key[booking_key])
            court = await session.get_one(Court, booking.court_id)
        context.clock.set_time(booking.end)
        for number, (name, duration_sec) in enumerate(clips, start=1):
            recording = Recording(
                court_external_id=court.external_id,
                start=booking.start + timedelta(minutes=23 * number),
                duration_sec=duration_sec,
                video=BytesIO((CLIP_DIRECTORY / f"{name}.mp4").read_bytes()),
                thumbnail=BytesIO((CLIP_DIRECTORY / f"{name}.jpg").read_bytes()),
            )
            await store_clip(context.runtime, booking.club_id, recording)
