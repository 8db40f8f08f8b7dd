from datetime import datetime
from uuid import UUID

from pydantic import Field

from reva.clubs.schemas import ClubSummary, Court
from reva.core.schemas import Schema


class ClipGame(Schema):
    start: datetime
    club: ClubSummary
    court: Court


class Clip(Schema):
    id: UUID
    booking_id: UUID
    court_id: UUID
    start: datetime
    duration_sec: int
    url: str = Field(description="Presigned, and valid for at least 30 minutes.")
    thumb_url: str
    game: ClipGame
