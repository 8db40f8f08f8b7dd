"""Pages and files for browsers, crawlers and phones. The app itself calls none of them."""

import re
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from reva.app_links import association, previews
from reva.app_links.landing_page import render_landing_page
from reva.bookings.invitations import INVITATION_TOKEN_PATTERN
from reva.runtime import AppRuntime, Now, Session

router = APIRouter(include_in_schema=False)


def parse_uuid(text: str) -> UUID | None:
    try:
        return UUID(text)
    except ValueError:
        return None


# Path parameters are plain strings, so that a truncated link gets the 404 page instead of JSON.
@router.get("/invite/{token}")
async def show_invitation_page(
    token: str, request: Request, session: Session, runtime: AppRuntime, now: Now
) -> HTMLResponse:
    preview = None
    if re.fullmatch(INVITATION_TOKEN_PATTERN, token):
        preview = await previews.find_invitation_preview(session, token, now)
    return render_landing_page(request, runtime.settings, preview)


@router.get("/open/{kind}/{id}")
async def show_shared_link_page(
    kind: str, id: str, request: Request, session: Session, runtime: AppRuntime, now: Now
) -> HTMLResponse:
    match kind, parse_uuid(id):
        case "clubs", UUID() as club_id:
            preview = await previews.find_club_preview(session, club_id)
        case "games", UUID() as booking_id:
            preview = await previews.find_game_preview(session, booking_id, now)
        case "activities", UUID() as activity_id:
            preview = await previews.find_activity_preview(session, activity_id)
        case _:
            preview = None
    return render_landing_page(request, runtime.settings, preview)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(runtime: AppRuntime) -> dict[str, object]:
    return association.build_apple_association(runtime.settings)


@router.get("/.well-known/assetlinks.json")
async def get_android_association(runtime: AppRuntime) -> list[dict[str, object]]:
    return association.build_android_association(runtime.settings)
