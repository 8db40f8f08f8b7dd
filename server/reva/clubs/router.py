from uuid import UUID

from fastapi import APIRouter, WebSocket

from reva.clubs import schemas, service
from reva.core.pagination import Page
from reva.live.sockets import serve_topic
from reva.runtime import Session
from reva.users.sessions import Caller

router = APIRouter(tags=["clubs"])


@router.get("/clubs")
async def list_clubs(_: Caller, session: Session) -> Page[schemas.Club]:
    """Return every club in one page. The app sorts them by distance."""
    return Page(items=await service.list_clubs(session))


@router.get("/clubs/{id}")
async def get_club(id: UUID, _: Caller, session: Session) -> schemas.Club:
    return await service.get_club(session, id)


@router.websocket("/live/clubs/{id}")
async def stream_club_events(id: UUID, websocket: WebSocket) -> None:
    await serve_topic(
        websocket,
        service.get_club_topic(id),
        lambda session, _: service.get_club(session, id),
        is_private=False,
    )
