from typing import Annotated
from uuid import UUID

from cachetools import LRUCache
from fastapi import APIRouter, Query, Request, Response

from reva.availability import schemas
from reva.availability.slots import render_day_grid
from reva.availability.versions import get_availability_version
from reva.core.pagination import Page
from reva.core.schemas import LocalDate
from reva.runtime import Session
from reva.users.sessions import Caller

router = APIRouter(tags=["availability"])

MAX_GRID_CACHE_BYTES = 24 * 1024 * 1024

grids_by_etag: LRUCache[str, bytes] = LRUCache(MAX_GRID_CACHE_BYTES, getsizeof=len)


@router.get("/clubs/{id}/slots", response_model=Page[schemas.Slot])
async def list_club_slots(
    id: UUID, date: Annotated[LocalDate, Query()], request: Request, _: Caller, session: Session
) -> Response:
    """Return all slots that start on a calendar date in Israel, in one page."""
    etag = f'"{id}:{date}:{await get_availability_version(session, id)}"'
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if request.headers.get("If-None-Match") == etag:
        return Response(status_code=304, headers=headers)
    grid = grids_by_etag.get(etag)
    if grid is None:
        grid = grids_by_etag[etag] = await render_day_grid(session, id, date)
    return Response(grid, media_type="application/json", headers=headers)
