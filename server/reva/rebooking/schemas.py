from datetime import datetime
from typing import Literal

from pydantic import Field

from reva.availability.schemas import Slot
from reva.core.schemas import Schema
from reva.users.schemas import PlayerSummary


class RebookingOffer(Schema):
    start: datetime = Field(description="The next occurrence of the game's weekday and time.")
    slot: Slot | None = Field(description="A free slot at start, on the same court if possible.")
    alternatives: list[Slot] = Field(description="The nearest free times, if slot is null.")
    player_count: Literal[2, 4]
    invitees: list[PlayerSummary]
