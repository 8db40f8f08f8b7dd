from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.errors import NotOrganiserError
from reva.bookings.lifecycle import lock_booking, require_not_closed
from reva.bookings.queries import require_booking_access
from reva.core.errors import InvalidFieldsError
from reva.results.errors import GameNotStartedError, NotMatchPlayerError, ResultExistsError
from reva.results.models import Result, ResultPlayer, ResultState, Team
from reva.results.notifications import notify_result_state
from reva.results.queries import IS_CURRENT_RESULT
from reva.results.rules import REVIEW_PERIOD
from reva.results.schemas import ResultRequest
from reva.tournaments.matches import lock_match, record_match_score


async def submit_result(
    session: AsyncSession, submitter_id: UUID, request: ResultRequest, now: datetime
) -> UUID:
    result = Result(
        id=uuid4(),
        sets=[item.model_dump() for item in request.sets],
        winner=request.winner,
        state=ResultState.SUBMITTED,
        submitted_by=submitter_id,
        auto_confirm_at=now + REVIEW_PERIOD,
    )
    if request.booking_id:
        await attach_to_booking(session, result, request.booking_id, request, now)
    elif request.match_id:
        await attach_to_match(session, result, request.match_id, request, now)
    result.players = [
        *build_team(result, Team.A, request.team_a),
        *build_team(result, Team.B, request.team_b),
    ]
    session.add(result)
    reviewer_ids = [player.user_id for player in result.players if player.is_reviewer]
    await notify_result_state(session, result, reviewer_ids, now)
    return result.id


async def attach_to_booking(
    session: AsyncSession, result: Result, booking_id: UUID, request: ResultRequest, now: datetime
) -> None:
    await require_booking_access(session, result.submitted_by, booking_id)
    booking = await lock_booking(session, booking_id, now)
    if booking.organiser_id != result.submitted_by:
        raise NotOrganiserError
    require_not_closed(booking)
    if now < booking.start:
        raise GameNotStartedError
    # A phone invitee who has not accepted is refused like a stranger, which discloses nothing.
    player_ids = {share.user_id for share in booking.seats if share.invited_phone is None}
    for field_name, user_ids in (("teamA", request.team_a), ("teamB", request.team_b)):
        if not player_ids.issuperset(user_ids):
            raise InvalidFieldsError({field_name: "must contain only the booking's players"})
    await replace_disputed_result(session, Result.booking_id == booking_id, result.id)
    result.booking_id = booking_id
    result.club_id = booking.club_id
    result.played_at = booking.start


async def attach_to_match(
    session: AsyncSession, result: Result, match_id: UUID, request: ResultRequest, now: datetime
) -> None:
    """Also advance the winner. The request may list the match's two pairs in either order."""
    context = await lock_match(session, match_id)
    if result.submitted_by not in (*context.team_a, *context.team_b):
        raise NotMatchPlayerError
    pairs = [set(context.team_a), set(context.team_b)]
    if set(request.team_a) not in pairs or set(request.team_b) not in pairs:
        raise InvalidFieldsError({"teamA": "teamA and teamB must be the match's two pairs"})
    await replace_disputed_result(session, Result.match_id == match_id, result.id)
    is_swapped = set(request.team_a) != pairs[0]
    await record_match_score(
        session,
        context,
        result.id,
        [(item.b, item.a) if is_swapped else (item.a, item.b) for item in request.sets],
        now,
        has_team_a_won=request.winner == (Team.B if is_swapped else Team.A),
    )
    result.match_id = match_id
    result.club_id = context.activity.club_id
    # A match has no start time of its own. The offset keeps the rounds in order.
    result.played_at = context.activity.start + timedelta(seconds=context.match.round_index)


async def replace_disputed_result(
    session: AsyncSession, is_same_game: ColumnElement[bool], replacement_id: UUID
) -> None:
    """Refuse a second result for one game, unless the first is disputed."""
    previous = await session.scalar(select(Result).where(is_same_game, IS_CURRENT_RESULT))
    if previous is None:
        return
    if previous.state != ResultState.DISPUTED:
        raise ResultExistsError
    previous.replacement_id = replacement_id
    await session.flush()


def build_team(result: Result, team: Team, user_ids: list[UUID]) -> list[ResultPlayer]:
    return [
        ResultPlayer(
            user_id=user_id,
            team=team,
            sort_index=index,
            partner_id=next((other_id for other_id in user_ids if other_id != user_id), None),
            is_winner=team == result.winner,
            is_reviewer=result.submitted_by not in user_ids,
            played_at=result.played_at,
        )
        for index, user_id in enumerate(user_ids)
    ]
