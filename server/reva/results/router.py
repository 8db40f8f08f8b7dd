from uuid import UUID

from fastapi import APIRouter

from reva.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from reva.results import queries, review, schemas, submission
from reva.runtime import Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["results"])


@router.post("/results", status_code=201)
async def submit_result(
    body: schemas.ResultRequest, caller: Caller, session: Session, now: Now
) -> schemas.Result:
    """A booking's organiser, or any player of a tournament match, enters the score."""
    result_id = await submission.submit_result(session, caller.user_id, body, now)
    return await queries.read_result(session, caller.user_id, result_id)


@router.get("/results")
async def list_results(
    caller: Caller,
    session: Session,
    scope: schemas.ResultScope = schemas.ResultScope.ALL,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[schemas.Result]:
    """The latest result of each game that the caller played in, latest game first."""
    return await queries.list_results(session, caller.user_id, scope, cursor, limit)


@router.get("/results/{id}")
async def get_result(id: UUID, caller: Caller, session: Session) -> schemas.Result:
    return await queries.read_result(session, caller.user_id, id)


@router.post("/results/{id}/confirm")
async def confirm_result(id: UUID, caller: Caller, session: Session, now: Now) -> schemas.Result:
    """Confirming a confirmed result changes nothing."""
    await review.confirm_result(session, id, caller.user_id, now)
    return await queries.read_result(session, caller.user_id, id)


@router.post("/results/{id}/dispute")
async def dispute_result(id: UUID, caller: Caller, session: Session, now: Now) -> schemas.Result:
    """Disputing a disputed result changes nothing."""
    await review.dispute_result(session, id, caller.user_id, now)
    return await queries.read_result(session, caller.user_id, id)


@router.get("/bookings/{id}/result")
async def get_booking_result(id: UUID, caller: Caller, session: Session) -> schemas.BookingResult:
    return await queries.read_booking_result(session, caller.user_id, id)
