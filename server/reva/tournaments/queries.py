from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from reva.activities.models import Activity, ActivityType
from reva.clubs.models import Club
from reva.clubs.service import CLUB_SUMMARY_JSON
from reva.core.errors import NotFoundError
from reva.core.sql_json import aggregate_json_array, build_json_object, format_json_instant
from reva.tournaments import schemas
from reva.tournaments.models import TournamentMatch, TournamentPair
from reva.users.models import User
from reva.users.players import PLAYER_SUMMARY_JSON


def select_pair_players(pair_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    pair = aliased(TournamentPair)
    return (
        select(aggregate_json_array(PLAYER_SUMMARY_JSON, User.id == pair.second_player_id))
        .join_from(pair, User, User.id.in_([pair.first_player_id, pair.second_player_id]))
        .where(pair.id == pair_id)
        .scalar_subquery()
    )


PAIR_JSON = build_json_object(
    id=TournamentPair.id, seed=TournamentPair.seed, players=select_pair_players(TournamentPair.id)
)
BRACKET_MATCH_JSON = build_json_object(
    id=TournamentMatch.id,
    round_index=TournamentMatch.round_index,
    match_index=TournamentMatch.match_index,
    pair_a_id=TournamentMatch.pair_a_id,
    pair_b_id=TournamentMatch.pair_b_id,
    winner_pair_id=TournamentMatch.winner_pair_id,
    is_bye=(TournamentMatch.round_index == 0) & TournamentMatch.pair_b_id.is_(None),
    sets=TournamentMatch.sets,
    result_id=TournamentMatch.result_id,
)
BRACKET_JSON = build_json_object(
    pairs=select(aggregate_json_array(PAIR_JSON, TournamentPair.seed))
    .where(TournamentPair.activity_id == Activity.id)
    .scalar_subquery(),
    matches=select(
        aggregate_json_array(
            BRACKET_MATCH_JSON, TournamentMatch.round_index, TournamentMatch.match_index
        )
    )
    .where(TournamentMatch.activity_id == Activity.id)
    .scalar_subquery(),
    champion_pair_id=select(TournamentMatch.winner_pair_id)
    .where(TournamentMatch.activity_id == Activity.id)
    .order_by(TournamentMatch.round_index.desc())
    .limit(1)
    .scalar_subquery(),
)
SELECT_BRACKET = select(BRACKET_JSON).where(
    Activity.id == bindparam("activity_id"), Activity.type == ActivityType.TOURNAMENT
)

OtherMatch = aliased(TournamentMatch)
MATCH_JSON = build_json_object(
    id=TournamentMatch.id,
    activity_id=Activity.id,
    title=Activity.title,
    title_he=Activity.title_he,
    start=format_json_instant(Activity.start),
    club=CLUB_SUMMARY_JSON,
    round_index=TournamentMatch.round_index,
    round_count=select(func.max(OtherMatch.round_index) + 1)
    .where(OtherMatch.activity_id == Activity.id)
    .scalar_subquery(),
    team_a=select_pair_players(TournamentMatch.pair_a_id),
    team_b=select_pair_players(TournamentMatch.pair_b_id),
    result_id=TournamentMatch.result_id,
)
SELECT_MATCH = (
    select(MATCH_JSON)
    .join_from(TournamentMatch, Activity)
    .join(Club, Club.id == Activity.club_id)
    .where(TournamentMatch.id == bindparam("match_id"))
)


async def get_bracket(session: AsyncSession, activity_id: UUID) -> schemas.Bracket:
    document = await session.scalar(SELECT_BRACKET, {"activity_id": activity_id})
    if document is None:
        raise NotFoundError(f"Tournament {activity_id} does not exist")
    return schemas.Bracket.model_validate(document)


async def get_match(session: AsyncSession, match_id: UUID) -> schemas.TournamentMatch:
    document = await session.scalar(SELECT_MATCH, {"match_id": match_id})
    if document is None:
        raise NotFoundError(f"Tournament match {match_id} does not exist")
    return schemas.TournamentMatch.model_validate(document)
