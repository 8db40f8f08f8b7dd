from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from reva.availability import schemas
from reva.availability.search import render_search_results
from reva.availability.slots import render_day_grid
from reva.availability.versions import get_availability_version
from reva.core.pagination import Page
from reva.core.response_cache import ResponseCache
from reva.core.schemas import LocalDate
from reva.runtime import Now, Session
from reva.users.sessions import Caller

router = APIRouter(tags=["availability"])

# About 1,100 grids of 306 slots.
grid_cache = ResponseCache(max_bytes=11 * 1024 * 1024)


@router.get("/clubs/{id}/slots", response_model=Page[schemas.Slot])
async def list_club_slots(
    id: UUID, date: Annotated[LocalDate, Query()], request: Request, _: Caller, session: Session
) -> Response:
    """Return all slots that start on a calendar date in Israel, in one page."""
    version = f"{id}:{date}:{await get_availability_version(session, id)}"
    return await grid_cache.build_response(
        request, version, lambda: render_day_grid(session, id, date)
    )


@router.get("/availability", response_model=Page[schemas.ClubAvailability])
async def search_availability(
    search: Annotated[schemas.SlotSearch, Query()], _: Caller, session: Session, now: Now
) -> Response:
    """Return, in one page, every club that has a free slot starting in the time window."""
    body = await render_search_results(session, search, now)
    return Response(body, media_type="application/json")
