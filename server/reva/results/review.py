"""Confirmation and dispute. Both lock the result first, so only one of them ever takes effect."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from reva.results.errors import NotReviewerError, ResultConfirmedError, ResultDisputedError
from reva.results.models import Result, ResultPlayer, ResultState
from reva.results.notifications import notify_result_state
from reva.results.queries import read_result
from reva.results.rules import compute_level
from reva.tournaments.matches import lock_match, withdraw_match_score
from reva.users.service import lock_user


async def lock_result(session: AsyncSession, result_id: UUID, now: datetime) -> Result:
    """Lock the result, load its players and confirm it if its review period has ended."""
    result = await session.get_one(
        Result,
        result_id,
        options=[selectinload(Result.players)],
        with_for_update={"key_share": True},
        populate_existing=True,
    )
    if result.auto_confirm_at and result.auto_confirm_at <= now:
        await resolve_result(session, result, ResultState.CONFIRMED, None, now)
    return result


async def lock_reviewable_result(
    session: AsyncSession, result_id: UUID, user_id: UUID, now: datetime
) -> Result:
    visible_result = await read_result(session, user_id, result_id)
    result = await lock_result(session, visible_result.id, now)
    if not any(player.user_id == user_id and player.is_reviewer for player in result.players):
        raise NotReviewerError
    return result


async def confirm_result(
    session: AsyncSession, result_id: UUID, user_id: UUID, now: datetime
) -> None:
    result = await lock_reviewable_result(session, result_id, user_id, now)
    if result.state == ResultState.DISPUTED:
        raise ResultDisputedError
    if result.state == ResultState.SUBMITTED:
        await resolve_result(session, result, ResultState.CONFIRMED, user_id, now)


async def dispute_result(
    session: AsyncSession, result_id: UUID, user_id: UUID, now: datetime
) -> None:
    result = await lock_reviewable_result(session, result_id, user_id, now)
    if result.state == ResultState.CONFIRMED:
        raise ResultConfirmedError
    if result.state == ResultState.SUBMITTED:
        if result.match_id:
            withdraw_match_score(await lock_match(session, result.match_id))
        await resolve_result(session, result, ResultState.DISPUTED, user_id, now)


async def resolve_result(
    session: AsyncSession,
    result: Result,
    state: ResultState,
    reviewer_id: UUID | None,
    now: datetime,
) -> None:
    result.state = state
    result.resolved_by = reviewer_id
    result.resolved_at = now
    result.auto_confirm_at = None
    if state == ResultState.CONFIRMED:
        await apply_level_changes(session, result.players)
    user_ids = {result.submitted_by, *(player.user_id for player in result.players)}
    await notify_result_state(session, result, user_ids - {reviewer_id}, now)


async def apply_level_changes(session: AsyncSession, players: list[ResultPlayer]) -> None:
    user_ids = sorted(player.user_id for player in players)
    users = {user_id: await lock_user(session, user_id) for user_id in user_ids}
    previous_tenths = {user_id: user.level_tenths for user_id, user in users.items()}
    for player in players:
        level_tenths = compute_level(
            previous_tenths[player.user_id],
            [previous_tenths[other.user_id] for other in players if other.team != player.team],
            is_winner=player.is_winner,
        )
        player.game_number = await count_confirmed_results(session, player.user_id) + 1
        player.level_before_tenths = previous_tenths[player.user_id]
        player.level_after_tenths = level_tenths
        users[player.user_id].level_tenths = level_tenths


async def count_confirmed_results(session: AsyncSession, user_id: UUID) -> int:
    statement = select(func.max(ResultPlayer.game_number)).where(ResultPlayer.user_id == user_id)
    return await session.scalar(statement) or 0
