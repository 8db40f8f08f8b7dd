"""Two RPDE feeds: the sample clubs, and their schedule from the dev clock's date on."""

from datetime import date, timedelta
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, JSONResponse

from dev.stand_ins.club_feed.activities import build_activity_items, build_series_items
from dev.stand_ins.club_feed.clubs import CLUBS_BY_KEY
from dev.stand_ins.club_feed.facilities import build_facility_item
from dev.stand_ins.club_feed.items import Item
from dev.stand_ins.club_feed.slots import build_slot_items
from reva.core.clock import get_local_date
from reva.core.errors import NotFoundError
from reva.runtime import AppRuntime, Runtime

router = APIRouter(prefix="/feed")

ONE_DAY = timedelta(days=1)
SCHEDULE_HORIZON = timedelta(days=14)
PHOTO_PATHS_BY_NAME = {path.name: path for path in Path(__file__).with_name("photos").iterdir()}


def get_feed_url(runtime: Runtime, path: str) -> str:
    return f"{runtime.settings.public_url}/dev/feed/{path}"


def build_day_items(local_date: date) -> list[Item]:
    items = build_activity_items(local_date)
    for club in CLUBS_BY_KEY.values():
        for court_number in range(1, club.court_count + 1):
            items += build_slot_items(club, court_number, local_date)
    return items


@router.get("/clubs")
async def get_clubs_page(runtime: AppRuntime, page: int = 1) -> JSONResponse:
    items = []
    if page == 1:
        photos_url = get_feed_url(runtime, "photos")
        items = [build_facility_item(club, photos_url) for club in CLUBS_BY_KEY.values()]
        items += build_series_items()
    return JSONResponse({"next": get_feed_url(runtime, "clubs?page=2"), "items": items})


@router.get("/schedule")
async def get_schedule_page(
    runtime: AppRuntime, first_date: date = date.max, last_date: date = date.min
) -> JSONResponse:
    """Publish one day that the reader lacks.

    The cursor is the range of dates already published, so the clock can move in both directions.
    """
    today = get_local_date(runtime.get_time())
    first_date, last_date = max(first_date, today), min(last_date, today + SCHEDULE_HORIZON)
    items = []
    if first_date > last_date:
        first_date = last_date = today
        items = build_day_items(today)
    elif first_date > today:
        first_date -= ONE_DAY
        items = build_day_items(first_date)
    elif last_date < today + SCHEDULE_HORIZON:
        last_date += ONE_DAY
        items = build_day_items(last_date)
    next_url = get_feed_url(runtime, f"schedule?first_date={first_date}&last_date={last_date}")
    return JSONResponse({"next": next_url, "items": items})


@router.get("/photos/{name}")
async def get_club_photo(name: str) -> FileResponse:
    if name not in PHOTO_PATHS_BY_NAME:
        raise NotFoundError(f"Photo {name} does not exist")
    return FileResponse(PHOTO_PATHS_BY_NAME[name])
