from datetime import datetime

from pydantic import Field

from reva.core.schemas import Schema
from reva.results.schemas import Result
from reva.users.schemas import PlayerSummary


class LevelPoint(Schema):
    time: datetime
    level: float


class FrequentPartner(Schema):
    player: PlayerSummary
    game_count: int


class Stats(Schema):
    """Every figure counts confirmed results only."""

    level: float
    games_played: int
    win_rate: float = Field(description="From 0 to 1, and 0 without games.")
    win_streak: int
    level_trend: list[LevelPoint] = Field(
        description="From the level before the first result to the current one. "
        "A long history is sampled evenly."
    )
    frequent_partners: list[FrequentPartner]
    recent_results: list[Result]
