from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.clubs.models import Club, Court
from reva.clubs.service import CLUB_SUMMARY_JSON, COURT_JSON
from reva.core.clock import get_local_date
from reva.core.errors import InvalidFieldsError, NotFoundError
from reva.core.sql_json import aggregate_json_array, build_json_object
from reva.slot_alerts import schemas
from reva.slot_alerts.errors import (
    AlertWindowEndedError,
    SlotAlreadyFreeError,
    TooManySlotAlertsError,
)
from reva.slot_alerts.matching import IS_ACTIVE_ALERT, MATCHING_SLOT_ID
from reva.slot_alerts.models import SlotAlert
from reva.users.sessions import lock_active_user

MAX_DAYS_AHEAD = 60

ALERT_JSON = build_json_object(
    id=SlotAlert.id,
    clubs=select(aggregate_json_array(CLUB_SUMMARY_JSON, Club.name))
    .where(Club.id == any_(SlotAlert.club_ids))
    .scalar_subquery(),
    court=select(COURT_JSON).where(Court.id == SlotAlert.court_id).scalar_subquery(),
    date=SlotAlert.local_date,
    from_min=SlotAlert.from_min,
    to_min=SlotAlert.to_min,
    duration_min=SlotAlert.duration_min,
)
IS_USER_ALERT = (SlotAlert.user_id == bindparam("user_id")) & IS_ACTIVE_ALERT
SELECT_USER_ALERTS = (
    select(ALERT_JSON).where(IS_USER_ALERT).order_by(SlotAlert.window_start, SlotAlert.id)
)


async def list_alerts(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[schemas.SlotAlert]:
    documents = await session.scalars(SELECT_USER_ALERTS, {"user_id": user_id, "now": now})
    return [schemas.SlotAlert.model_validate(document) for document in documents]


async def validate_request(
    session: AsyncSession, request: schemas.SlotAlertRequest, now: datetime
) -> None:
    if request.date > get_local_date(now) + timedelta(days=MAX_DAYS_AHEAD):
        raise InvalidFieldsError({"date": f"must be at most {MAX_DAYS_AHEAD} days ahead"})
    _, window_end = request.get_window()
    if window_end <= now:
        raise AlertWindowEndedError
    statement = select(Court.club_id).where(Court.club_id.in_(request.club_ids))
    if request.court_id:
        statement = statement.where(Court.id == request.court_id)
    if set(await session.scalars(statement)) != set(request.club_ids):
        raise NotFoundError("A club in clubIds does not exist, or does not have courtId")


async def insert_alert(session: AsyncSession, alert: SlotAlert, now: datetime) -> None:
    alert_counts = await session.scalars(
        select(func.count()).where(IS_USER_ALERT), {"user_id": alert.user_id, "now": now}
    )
    if alert_counts.one() >= schemas.MAX_ALERTS_PER_USER:
        raise TooManySlotAlertsError
    session.add(alert)
    await session.flush()
    if await session.scalar(select(MATCHING_SLOT_ID).where(SlotAlert.id == alert.id), {"now": now}):
        raise SlotAlreadyFreeError


async def create_alert(
    session: AsyncSession, user_id: UUID, request: schemas.SlotAlertRequest, now: datetime
) -> schemas.SlotAlert:
    """Return the new alert, or the user's existing one with the same criteria."""
    await validate_request(session, request, now)
    await lock_active_user(session, user_id)
    window_start, window_end = request.get_window()
    columns = {
        "user_id": user_id,
        "club_ids": sorted(set(request.club_ids)),
        "court_id": request.court_id,
        "local_date": request.date,
        "from_min": request.from_min,
        "to_min": request.to_min,
        "duration_min": request.duration_min,
        "window_start": window_start,
        "window_end": window_end,
    }
    select_alert = select(ALERT_JSON).select_from(SlotAlert).filter_by(**columns)
    document = await session.scalar(select_alert)
    if document is None:
        await insert_alert(session, SlotAlert(**columns), now)
        document = await session.scalar(select_alert)
    return schemas.SlotAlert.model_validate(document)


async def delete_alert(session: AsyncSession, user_id: UUID, alert_id: UUID) -> None:
    statement = delete(SlotAlert).filter_by(id=alert_id, user_id=user_id).returning(SlotAlert.id)
    if await session.scalar(statement) is None:
        raise NotFoundError(f"Slot alert {alert_id} does not exist")
