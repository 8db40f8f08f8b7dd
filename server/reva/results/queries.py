"""Results as the user in the bind parameter `viewer_id` sees them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.models import Share
from reva.bookings.queries import IS_CURRENT_SEAT, IS_VIEWER_SEAT, require_booking_access
from reva.clubs.models import Club
from reva.core.errors import NotFoundError
from reva.core.pagination import Page, SortKey, build_page, paginate_statement
from reva.core.sql_json import aggregate_json_array, build_json_object, format_json_instant
from reva.results import schemas
from reva.results.models import Result, ResultPlayer, ResultState, Team
from reva.results.schemas import ResultScope
from reva.tournaments.models import TournamentMatch
from reva.users.models import User
from reva.users.players import PLAYER_SUMMARY_FIELDS, VIEWER_ID


def aggregate_team_ids(team: Team) -> ColumnElement[Any]:
    user_ids = func.json_agg(aggregate_order_by(ResultPlayer.user_id, ResultPlayer.sort_index))
    return user_ids.filter(ResultPlayer.team == team)


IS_VIEWER_PLAYER = ResultPlayer.user_id == VIEWER_ID
IS_CURRENT_RESULT = Result.replacement_id.is_(None)

PLAYER_JSON = build_json_object(
    **PLAYER_SUMMARY_FIELDS,
    level_before=ResultPlayer.level_before_tenths / 10.0,
    level_after=ResultPlayer.level_after_tenths / 10.0,
)
TEAMS = (
    select(
        aggregate_json_array(PLAYER_JSON, ResultPlayer.team, ResultPlayer.sort_index).label(
            "players"
        ),
        aggregate_team_ids(Team.A).label("team_a"),
        aggregate_team_ids(Team.B).label("team_b"),
        func.bool_or(IS_VIEWER_PLAYER).label("has_viewer"),
        func.bool_or(IS_VIEWER_PLAYER & ResultPlayer.is_reviewer).label("is_viewer_reviewer"),
    )
    .join_from(ResultPlayer, User)
    .where(ResultPlayer.result_id == Result.id)
    .correlate(Result)
    .lateral("teams")
)
RESULT_JSON = build_json_object(
    id=Result.id,
    booking_id=Result.booking_id,
    match_id=Result.match_id,
    activity_id=select(TournamentMatch.activity_id)
    .where(TournamentMatch.id == Result.match_id)
    .scalar_subquery(),
    club_name=Club.name,
    club_name_he=Club.name_he,
    played_at=Result.played_at,
    team_a=TEAMS.c.team_a,
    team_b=TEAMS.c.team_b,
    players=TEAMS.c.players,
    sets=Result.sets,
    winner=Result.winner,
    state=Result.state,
    submitted_by=Result.submitted_by,
    auto_confirm_at=format_json_instant(Result.auto_confirm_at),
    resolved_by=Result.resolved_by,
    replacement_id=Result.replacement_id,
    can_review=TEAMS.c.is_viewer_reviewer & (Result.state == ResultState.SUBMITTED),
)
SELECT_RESULTS = select(RESULT_JSON.label("document")).join_from(Result, Club).join(TEAMS, true())

HAS_VIEWER_SEAT = exists().where(
    Share.booking_id == Result.booking_id, IS_VIEWER_SEAT, IS_CURRENT_SEAT
)
SELECT_RESULT = SELECT_RESULTS.where(
    Result.id == bindparam("result_id"), TEAMS.c.has_viewer | HAS_VIEWER_SEAT
)
SELECT_BOOKING_RESULT = SELECT_RESULTS.where(
    Result.booking_id == bindparam("booking_id"), IS_CURRENT_RESULT
)

SELECT_PLAYED_RESULTS = SELECT_RESULTS.join_from(Result, ResultPlayer).where(
    IS_VIEWER_PLAYER, IS_CURRENT_RESULT
)
STATEMENTS_BY_SCOPE = {
    ResultScope.ALL: SELECT_PLAYED_RESULTS,
    # The condition on game_number lets the index skip the viewer's confirmed results.
    ResultScope.AWAITING_REVIEW: SELECT_PLAYED_RESULTS.where(
        ResultPlayer.game_number.is_(None),
        ResultPlayer.is_reviewer,
        Result.state == ResultState.SUBMITTED,
    ),
}


async def read_result(session: AsyncSession, viewer_id: UUID, result_id: UUID) -> schemas.Result:
    document = await session.scalar(SELECT_RESULT, {"viewer_id": viewer_id, "result_id": result_id})
    if document is None:
        raise NotFoundError(f"Result {result_id} does not exist")
    return schemas.Result.model_validate(document)


async def read_booking_result(
    session: AsyncSession, viewer_id: UUID, booking_id: UUID
) -> schemas.BookingResult:
    await require_booking_access(session, viewer_id, booking_id)
    parameters = {"viewer_id": viewer_id, "booking_id": booking_id}
    return schemas.BookingResult(result=await session.scalar(SELECT_BOOKING_RESULT, parameters))


async def list_results(
    session: AsyncSession, viewer_id: UUID, scope: ResultScope, cursor: str | None, limit: int
) -> Page[schemas.Result]:
    statement = paginate_statement(
        STATEMENTS_BY_SCOPE[scope], ResultPlayer.played_at, ResultPlayer.result_id, cursor, limit
    )
    documents = await session.scalars(statement, {"viewer_id": viewer_id})
    results = [schemas.Result.model_validate(document) for document in documents]
    return build_page(results, limit, lambda result: SortKey(result.played_at, result.id))
