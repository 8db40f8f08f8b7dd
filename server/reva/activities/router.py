from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from reva.activities import cancellation, queries, schemas
from reva.activities.models import ActivityType
from reva.activities.registration import register_player
from reva.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from reva.core.schemas import LocalDate
from reva.runtime import Now, Session
from reva.users.levels import Level
from reva.users.sessions import Caller

router = APIRouter(tags=["activities"])


async def parse_filters(
    type: ActivityType | None = None,
    date: LocalDate | None = None,
    club_id: Annotated[UUID | None, Query(alias="clubId")] = None,
    level: Level | None = None,
) -> queries.ActivityFilters:
    return queries.ActivityFilters(type, date, club_id, level)


@router.get("/activities")
async def list_activities(
    filters: Annotated[queries.ActivityFilters, Depends(parse_filters)],
    caller: Caller,
    session: Session,
    now: Now,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[schemas.Activity]:
    """Return the classes and tournaments that have not ended, soonest first."""
    return await queries.list_activities(session, caller.user_id, filters, cursor, limit, now)


@router.get("/activities/{id}")
async def get_activity(id: UUID, caller: Caller, session: Session) -> schemas.ActivityDetail:
    return await queries.get_activity(session, caller.user_id, id)


@router.post("/activities/{id}/registrations", status_code=201)
async def create_registration(
    id: UUID, caller: Caller, session: Session, now: Now
) -> schemas.Registration:
    """Hold a seat until holdUntil, or confirm it at once if it is free. A repeat is harmless."""
    registration = await register_player(session, id, caller.user_id, now)
    return schemas.Registration.model_validate(registration)


@router.get("/me/activities")
async def list_registered_activities(
    caller: Caller,
    session: Session,
    now: Now,
    scope: schemas.RegistrationScope = schemas.RegistrationScope.UPCOMING,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[schemas.Activity]:
    """Upcoming ones come soonest first. Past ones include cancellations, and come latest first."""
    return await queries.list_registered_activities(
        session, caller.user_id, scope, cursor, limit, now
    )


@router.get("/registrations/{id}/cancellation-quote")
async def get_registration_refund_quote(
    id: UUID, caller: Caller, session: Session, now: Now
) -> schemas.RegistrationRefundQuote:
    registration = await cancellation.get_own_registration(session, id, caller.user_id)
    return await cancellation.quote_cancellation(session, registration, now)


@router.post("/registrations/{id}/cancel")
async def cancel_registration(
    id: UUID, body: schemas.RegistrationCancellation, caller: Caller, session: Session, now: Now
) -> schemas.Registration:
    registration = await cancellation.get_own_registration(session, id, caller.user_id)
    await cancellation.cancel_registration_by_player(session, id, body.expected_refund_agorot, now)
    return schemas.Registration.model_validate(registration)
