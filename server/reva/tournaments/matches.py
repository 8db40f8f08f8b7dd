"""Match scores. The results package calls these functions in its own transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.errors import ActivityCancelledError
from reva.activities.lifecycle import lock_activity_rows
from reva.activities.models import Activity, ActivityState
from reva.activities.notifications import notify_participants
from reva.core.errors import NotFoundError
from reva.tournaments.bracket import find_next_match, set_winner
from reva.tournaments.errors import MatchDecidedError, MatchNotReadyError, NextMatchDecidedError
from reva.tournaments.models import TournamentMatch, TournamentPair
from reva.tournaments.notifications import CHAMPION, NEXT_MATCH_READY


@dataclass(frozen=True)
class MatchContext:
    activity: Activity
    bracket: Sequence[TournamentMatch]
    match: TournamentMatch
    # User ids. A team is empty until its pair is known.
    team_a: list[UUID]
    team_b: list[UUID]

    @property
    def is_next_match_decided(self) -> bool:
        next_match = find_next_match(self.bracket, self.match)
        return next_match is not None and next_match.winner_pair_id is not None


async def get_match_activity_id(session: AsyncSession, match_id: UUID) -> UUID:
    activity_id = await session.scalar(select(TournamentMatch.activity_id).filter_by(id=match_id))
    if activity_id is None:
        raise NotFoundError(f"Tournament match {match_id} does not exist")
    return activity_id


async def list_pair_player_ids(session: AsyncSession, pair_id: UUID | None) -> list[UUID]:
    return (await session.get_one(TournamentPair, pair_id)).player_ids if pair_id else []


async def load_match(session: AsyncSession, match_id: UUID) -> MatchContext:
    """Read a match and its teams without a lock."""
    activity_id = await get_match_activity_id(session, match_id)
    statement = select(TournamentMatch).filter_by(activity_id=activity_id)
    bracket = (await session.scalars(statement.execution_options(populate_existing=True))).all()
    match = next(item for item in bracket if item.id == match_id)
    return MatchContext(
        activity=await session.get_one(Activity, activity_id, populate_existing=True),
        bracket=bracket,
        match=match,
        team_a=await list_pair_player_ids(session, match.pair_a_id),
        team_b=await list_pair_player_ids(session, match.pair_b_id),
    )


async def lock_match(session: AsyncSession, match_id: UUID) -> MatchContext:
    """Lock the match's activity, which guards the whole bracket, and then read the match."""
    await lock_activity_rows(session, [await get_match_activity_id(session, match_id)])
    return await load_match(session, match_id)


async def record_match_score(
    session: AsyncSession,
    context: MatchContext,
    result_id: UUID,
    games_by_set: Sequence[tuple[int, int]],
    now: datetime,
    *,
    has_team_a_won: bool,
) -> None:
    """Store the games of team A and team B in each set, and advance the winner."""
    match = context.match
    if context.activity.state == ActivityState.CANCELLED:
        raise ActivityCancelledError
    if now < context.activity.start or not (context.team_a and context.team_b):
        raise MatchNotReadyError
    if match.winner_pair_id:
        raise MatchDecidedError
    match.result_id = result_id
    match.sets = [{"a": games_a, "b": games_b} for games_a, games_b in games_by_set]
    set_winner(context.bracket, match, match.pair_a_id if has_team_a_won else match.pair_b_id)
    await notify_advancement(session, context, now)


async def notify_advancement(session: AsyncSession, context: MatchContext, now: datetime) -> None:
    next_match = find_next_match(context.bracket, context.match)
    if next_match is None:
        champion_ids = await list_pair_player_ids(session, context.match.winner_pair_id)
        await notify_participants(session, context.activity, champion_ids, CHAMPION, now)
    elif next_match.pair_a_id and next_match.pair_b_id:
        player_ids = [
            *await list_pair_player_ids(session, next_match.pair_a_id),
            *await list_pair_player_ids(session, next_match.pair_b_id),
        ]
        await notify_participants(session, context.activity, player_ids, NEXT_MATCH_READY, now)


def withdraw_match_score(context: MatchContext) -> None:
    """Undo `record_match_score` after a dispute."""
    if context.is_next_match_decided:
        raise NextMatchDecidedError
    context.match.result_id = None
    context.match.sets = []
    set_winner(context.bracket, context.match, None)
