from uuid import UUID

from fastapi import APIRouter, Request, Response, WebSocket

from reva.clubs import schemas, service
from reva.core.pagination import Page
from reva.core.response_cache import ResponseCache
from reva.live.sockets import serve_topic
from reva.runtime import Session
from reva.users.sessions import Caller

router = APIRouter(tags=["clubs"])

club_list_cache = ResponseCache(max_bytes=2 * 1024 * 1024)


@router.get("/clubs", response_model=Page[schemas.Club])
async def list_clubs(request: Request, _: Caller, session: Session) -> Response:
    """Return every club in one page. The app sorts them by distance."""
    version = str(await service.get_catalogue_version(session))
    return await club_list_cache.build_response(
        request, version, lambda: service.render_club_list(session)
    )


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
