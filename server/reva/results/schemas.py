from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator, model_validator

from reva.core.schemas import RequestSchema, Schema
from reva.results import rules
from reva.results.models import ResultState, Team
from reva.users.schemas import PlayerSummary

Games = Annotated[int, Field(ge=0, le=rules.MAX_GAMES)]
TiebreakPoints = Annotated[int, Field(ge=0, le=rules.MAX_TIEBREAK_POINTS)]
TeamUserIds = Annotated[list[UUID], Field(min_length=1, max_length=rules.MAX_TEAM_SIZE)]


class ResultSetRequest(RequestSchema):
    a: Games
    b: Games
    tb_a: TiebreakPoints | None = None
    tb_b: TiebreakPoints | None = None

    @model_validator(mode="after")
    def validate_set(self) -> Self:
        rules.validate_set(self.a, self.b, self.tb_a, self.tb_b)
        return self


class ResultRequest(RequestSchema):
    """Exactly one of bookingId and matchId is required."""

    booking_id: UUID | None = None
    match_id: UUID | None = None
    team_a: TeamUserIds
    team_b: TeamUserIds
    sets: list[ResultSetRequest] = Field(min_length=1, max_length=rules.MAX_SET_COUNT)
    winner: Team

    @field_validator("team_a", "team_b")
    @classmethod
    def validate_distinct_players(cls, user_ids: list[UUID], info: ValidationInfo) -> list[UUID]:
        listed_ids = [*info.data.get("team_a", []), *user_ids]
        if len(set(listed_ids)) < len(listed_ids):
            raise ValueError("a player must not appear twice in teamA and teamB")
        return user_ids

    @field_validator("winner")
    @classmethod
    def validate_winner(cls, winner: Team, info: ValidationInfo) -> Team:
        set_winners = [Team.A if item.a > item.b else Team.B for item in info.data.get("sets", [])]
        if set_winners and 2 * set_winners.count(winner) <= len(set_winners):
            raise ValueError(f"must be the team that won more sets, got {winner}")
        return winner

    @model_validator(mode="after")
    def validate_source(self) -> Self:
        if (self.booking_id is None) == (self.match_id is None):
            raise ValueError("exactly one of bookingId and matchId is required")
        return self


class ResultSet(Schema):
    a: int
    b: int
    tb_a: int | None
    tb_b: int | None


class ResultPlayer(PlayerSummary):
    level_before: float | None = Field(description="Null unless the result is confirmed.")
    level_after: float | None


class Result(Schema):
    id: UUID
    booking_id: UUID | None
    match_id: UUID | None
    activity_id: UUID | None = Field(description="The tournament of matchId.")
    club_name: str
    club_name_he: str
    played_at: datetime
    team_a: list[UUID]
    team_b: list[UUID]
    players: list[ResultPlayer]
    sets: list[ResultSet]
    winner: Team
    state: ResultState
    submitted_by: UUID
    auto_confirm_at: datetime | None
    resolved_by: UUID | None = Field(description="Who confirmed or disputed it; null if automatic.")
    replacement_id: UUID | None = Field(description="The result entered after this one's dispute.")
    can_review: bool = Field(description="The caller may confirm or dispute it.")


class BookingResult(Schema):
    """The latest result of a booking, or null if it has none."""

    result: Result | None


class ResultScope(StrEnum):
    ALL = "all"
    AWAITING_REVIEW = "awaiting_review"
