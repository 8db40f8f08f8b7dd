from datetime import datetime
from uuid import UUID

from pydantic import Field

from reva.clubs.schemas import ClubSummary
from reva.core.schemas import RequestSchema, Schema
from reva.users.schemas import PlayerSummary


class TournamentPartnerChoice(RequestSchema):
    partner_id: UUID | None


class BracketPair(Schema):
    id: UUID
    seed: int
    players: list[PlayerSummary]


class BracketSet(Schema):
    a: int
    b: int


class BracketMatch(Schema):
    id: UUID
    round_index: int
    match_index: int
    pair_a_id: UUID | None
    pair_b_id: UUID | None
    winner_pair_id: UUID | None
    is_bye: bool
    sets: list[BracketSet]
    result_id: UUID | None


class Bracket(Schema):
    """Empty until the draw. The winner of match i plays match i // 2 of the next round."""

    pairs: list[BracketPair] = Field(description="The top seed is first.")
    matches: list[BracketMatch] = Field(description="Ordered by roundIndex, then matchIndex.")
    champion_pair_id: UUID | None


class TournamentMatch(Schema):
    id: UUID
    activity_id: UUID
    title: str
    title_he: str
    start: datetime = Field(description="The start of the tournament.")
    club: ClubSummary
    round_index: int
    round_count: int
    team_a: list[PlayerSummary] = Field(description="Empty until the pair is known.")
    team_b: list[PlayerSummary] = Field(description="Empty until the pair is known, or for a bye.")
    result_id: UUID | None = Field(description="Null until a score is entered, or after a dispute.")
