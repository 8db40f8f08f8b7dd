from dataclasses import dataclass
from datetime import timedelta

from dev.sample_data.clips import CLIP_DIRECTORY
from reva.club_api.keys import issue_key
from reva.clubs.models import Club, Court
from tests.support.factory import SLOT_START

VIDEO = (CLIP_DIRECTORY / "rally-1.mp4").read_bytes()
THUMBNAIL = (CLIP_DIRECTORY / "rally-1.jpg").read_bytes()


@dataclass
class ClubSystem:
    """The booking and replay system of a club with one court."""

    client: object
    club: Club
    court: Court
    key: str

    async def request(self, method, url, **options):
        return await self.client.request(
            method, url, headers={"Authorization": f"Bearer {self.key}"}, **options
        )

    async def upload_clip(self, video=VIDEO, thumbnail=THUMBNAIL, **fields):
        start = SLOT_START + timedelta(minutes=10)
        data = {
            "courtId": self.court.external_id,
            "start": start.isoformat(),
            "durationSec": 8,
            **fields,
        }
        files = {"video": ("clip.mp4", video, "video/mp4"), "thumbnail": ("clip.jpg", thumbnail)}
        return await self.request("POST", "/club-api/clips", data=data, files=files)


async def create_club_system(factory, has_replay=True):
    club = await factory.create_club(has_replay=has_replay)
    court = await factory.create_court(club)
    async with factory.runtime.database.begin_transaction() as session:
        return ClubSystem(factory.client, club, court, await issue_key(session, court.club_id))
