from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response, WebSocket

from reva.bookings import creation, invitations, queries, schemas
from reva.bookings.events import get_booking_topic
from reva.bookings.listing import render_booking_page
from reva.bookings.rules import MAX_SEATS
from reva.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from reva.live.sockets import serve_topic
from reva.runtime import AppRuntime, IdempotencyKey, Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["bookings"])

InvitationToken = Annotated[str, Path(pattern=invitations.INVITATION_TOKEN_PATTERN)]


@router.get("/slots/{id}/quote")
async def get_slot_quote(
    id: UUID,
    player_count: Annotated[int, Query(alias="playerCount", ge=1, le=MAX_SEATS)],
    _: Caller,
    session: Session,
    now: Now,
) -> schemas.SlotQuote:
    return await creation.quote_slot(session, id, player_count, now)


@router.post("/bookings", status_code=201)
async def create_booking(
    body: schemas.BookingRequest,
    caller: Caller,
    session: Session,
    runtime: AppRuntime,
    idempotency_key: IdempotencyKey = None,
) -> schemas.Booking:
    now = runtime.get_time()
    booking_id = await creation.create_booking(session, caller.user_id, body, idempotency_key, now)
    return await queries.read_booking(session, runtime.settings, caller.user_id, booking_id)


@router.get("/bookings", response_model=Page[schemas.Booking])
async def list_bookings(
    caller: Caller,
    session: Session,
    runtime: AppRuntime,
    scope: schemas.BookingScope = schemas.BookingScope.ALL,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """Upcoming and unpaid bookings come soonest first, the other scopes latest first."""
    body = await render_booking_page(
        session, runtime.settings, caller.user_id, scope, cursor, limit
    )
    return Response(body, media_type="application/json")


@router.get("/bookings/{id}")
async def get_booking(
    id: UUID, caller: Caller, session: Session, runtime: AppRuntime
) -> schemas.Booking:
    await queries.require_booking_access(session, caller.user_id, id)
    return await queries.read_booking(session, runtime.settings, caller.user_id, id)


@router.get("/invitations/{token}")
async def get_invitation(
    token: InvitationToken, caller: Caller, session: Session, runtime: AppRuntime, now: Now
) -> schemas.Invitation:
    return await invitations.get_invitation(session, runtime.settings, token, caller.user_id, now)


@router.post("/invitations/{token}/accept")
async def accept_invitation(
    token: InvitationToken, caller: Caller, session: Session, runtime: AppRuntime, now: Now
) -> schemas.Booking:
    booking_id = await invitations.accept_invitation(session, token, caller.user_id, now)
    return await queries.read_booking(session, runtime.settings, caller.user_id, booking_id)


@router.post("/invitations/{token}/decline", status_code=204)
async def decline_invitation(
    token: InvitationToken, caller: Caller, session: Session, now: Now
) -> None:
    await invitations.decline_invitation(session, token, caller.user_id, now)


@router.websocket("/live/bookings/{id}")
async def stream_booking_events(id: UUID, websocket: WebSocket) -> None:
    await serve_topic(
        websocket,
        get_booking_topic(id),
        lambda session, user_id: queries.require_booking_access(session, user_id, id),
        is_private=True,
    )
