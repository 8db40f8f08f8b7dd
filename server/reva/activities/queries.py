"""Activities as one viewer sees them, with the bind parameter `viewer_id`."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from reva.activities import schemas
from reva.activities.models import (
    Activity,
    ActivityState,
    ActivityType,
    Registration,
    RegistrationState,
)
from reva.activities.rules import DRAW_LEAD_TIME, MAX_ACTIVITY_DURATION
from reva.activities.schemas import RegistrationScope
from reva.clubs.models import Club
from reva.clubs.rules import FREE_CANCELLATION_NOTICE
from reva.clubs.service import CLUB_SUMMARY_JSON
from reva.core.clock import get_day_bounds
from reva.core.errors import NotFoundError
from reva.core.pagination import Page, SortKey, build_page, paginate_statement
from reva.core.sql_json import aggregate_json_array, build_json_object, format_json_instant
from reva.payments.models import RefundReason
from reva.users.levels import convert_to_tenths
from reva.users.models import User
from reva.users.players import PLAYER_SUMMARY_FIELDS, VIEWER_ID

IS_OF_ACTIVITY = Registration.activity_id == Activity.id
IS_OF_VIEWER = Registration.user_id == VIEWER_ID
IS_ACTIVE = Registration.state != RegistrationState.CANCELLED

REGISTRATION_JSON = build_json_object(
    id=Registration.id,
    activity_id=Registration.activity_id,
    user_id=Registration.user_id,
    state=Registration.state,
    fee_agorot=Registration.fee_agorot,
    hold_until=format_json_instant(Registration.hold_until),
    cancellation_reason=Registration.cancellation_reason,
    refund_agorot=Registration.refund_agorot,
    partner_id=Registration.partner_id,
)
ACTIVITY_FIELDS = {
    "id": Activity.id,
    "club_id": Activity.club_id,
    "club": CLUB_SUMMARY_JSON,
    "type": Activity.type,
    "state": Activity.state,
    "title": Activity.title,
    "title_he": Activity.title_he,
    "start": format_json_instant(Activity.start),
    "end": format_json_instant(Activity.end),
    "registration_deadline": format_json_instant(
        case(
            (Activity.type == ActivityType.TOURNAMENT, Activity.start - DRAW_LEAD_TIME),
            else_=Activity.start,
        )
    ),
    "capacity": Activity.capacity,
    "registered_count": Activity.external_registration_count
    + select(func.count()).where(IS_OF_ACTIVITY, IS_ACTIVE).scalar_subquery(),
    "fee_agorot": Activity.fee_agorot,
    "level_min": Activity.level_min_tenths / 10.0,
    "level_max": Activity.level_max_tenths / 10.0,
    "registration": select(REGISTRATION_JSON)
    .where(IS_OF_ACTIVITY, IS_OF_VIEWER)
    .order_by(Registration.sequence_number.desc())
    .limit(1)
    .scalar_subquery(),
}
SELECT_ACTIVITIES = select(build_json_object(**ACTIVITY_FIELDS)).join_from(
    Activity, Club, Club.id == Activity.club_id
)

PartnerRegistration = aliased(Registration)
IS_PARTNER_MUTUAL = exists().where(
    PartnerRegistration.activity_id == Registration.activity_id,
    PartnerRegistration.user_id == Registration.partner_id,
    PartnerRegistration.partner_id == Registration.user_id,
    PartnerRegistration.state == RegistrationState.PAID,
)
IS_PARTNER_DISCLOSED = IS_OF_VIEWER | (Registration.partner_id == VIEWER_ID) | IS_PARTNER_MUTUAL
ROSTER_PLAYER_JSON = build_json_object(
    **PLAYER_SUMMARY_FIELDS,
    partner_id=case((IS_PARTNER_DISCLOSED, Registration.partner_id)),
)
SELECT_VIEWER_TIERS = select(Registration.cancellation_tiers).where(
    IS_OF_ACTIVITY, IS_OF_VIEWER, IS_ACTIVE
)
ACTIVITY_DETAIL_JSON = build_json_object(
    **ACTIVITY_FIELDS,
    description=Activity.description,
    description_he=Activity.description_he,
    cancellation_reason=Activity.cancellation_reason,
    free_cancellation_until=format_json_instant(Activity.start - FREE_CANCELLATION_NOTICE),
    cancellation_tiers=case(
        (SELECT_VIEWER_TIERS.exists(), SELECT_VIEWER_TIERS.scalar_subquery()),
        else_=Club.cancellation_tiers,
    ),
    external_registration_count=Activity.external_registration_count,
    held_seat_count=select(func.count())
    .where(IS_OF_ACTIVITY, Registration.state == RegistrationState.PENDING)
    .scalar_subquery(),
    players=select(aggregate_json_array(ROSTER_PLAYER_JSON, Registration.sequence_number))
    .join_from(Registration, User, User.id == Registration.user_id)
    .where(IS_OF_ACTIVITY, Registration.state == RegistrationState.PAID)
    .scalar_subquery(),
)
SELECT_ACTIVITY_DETAIL = (
    select(ACTIVITY_DETAIL_JSON)
    .join_from(Activity, Club, Club.id == Activity.club_id)
    .where(Activity.id == bindparam("activity_id"))
)

SELECT_VIEWER_ACTIVITY_IDS = select(Registration.activity_id).where(IS_OF_VIEWER)
IS_VIEWER_REGISTERED = Activity.id.in_(SELECT_VIEWER_ACTIVITY_IDS.where(IS_ACTIVE))
# A hold that expired unpaid is not part of the player's history.
WAS_VIEWER_REGISTERED = Activity.id.in_(
    SELECT_VIEWER_ACTIVITY_IDS.where(
        Registration.cancellation_reason.is_distinct_from(RefundReason.HOLD_EXPIRED)
    )
)


@dataclass(frozen=True)
class ActivityFilters:
    type: ActivityType | None
    local_date: date | None
    club_id: UUID | None
    level: float | None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = []
        if self.type:
            conditions.append(Activity.type == self.type)
        if self.local_date:
            day_start, day_end = get_day_bounds(self.local_date)
            conditions += [Activity.start >= day_start, Activity.start < day_end]
        if self.club_id:
            conditions.append(Activity.club_id == self.club_id)
        if self.level:
            tenths = convert_to_tenths(self.level)
            conditions += [Activity.level_min_tenths <= tenths, Activity.level_max_tenths >= tenths]
        return conditions


async def read_activity_page(
    session: AsyncSession,
    viewer_id: UUID,
    statement: Select[Any],
    cursor: str | None,
    limit: int,
    *,
    is_ascending: bool,
) -> Page[schemas.Activity]:
    documents = await session.scalars(
        paginate_statement(
            statement, Activity.start, Activity.id, cursor, limit, is_ascending=is_ascending
        ),
        {"viewer_id": viewer_id},
    )
    activities = [schemas.Activity.model_validate(document) for document in documents]
    return build_page(activities, limit, lambda activity: SortKey(activity.start, activity.id))


async def list_activities(
    session: AsyncSession,
    viewer_id: UUID,
    filters: ActivityFilters,
    cursor: str | None,
    limit: int,
    now: datetime,
) -> Page[schemas.Activity]:
    statement = SELECT_ACTIVITIES.where(
        # Implied by the condition on the end. It gives the index scan its lower bound.
        Activity.start > now - MAX_ACTIVITY_DURATION,
        Activity.end > now,
        Activity.state != ActivityState.CANCELLED,
        *filters.build_conditions(),
    )
    return await read_activity_page(session, viewer_id, statement, cursor, limit, is_ascending=True)


async def list_registered_activities(
    session: AsyncSession,
    viewer_id: UUID,
    scope: RegistrationScope,
    cursor: str | None,
    limit: int,
    now: datetime,
) -> Page[schemas.Activity]:
    is_upcoming = IS_VIEWER_REGISTERED & (Activity.end > now)
    is_ascending = scope == RegistrationScope.UPCOMING
    statement = SELECT_ACTIVITIES.where(
        is_upcoming if is_ascending else WAS_VIEWER_REGISTERED & ~is_upcoming
    )
    return await read_activity_page(
        session, viewer_id, statement, cursor, limit, is_ascending=is_ascending
    )


async def get_activity(
    session: AsyncSession, viewer_id: UUID, activity_id: UUID
) -> schemas.ActivityDetail:
    document = await session.scalar(
        SELECT_ACTIVITY_DETAIL, {"viewer_id": viewer_id, "activity_id": activity_id}
    )
    if document is None:
        raise NotFoundError(f"Activity {activity_id} does not exist")
    return schemas.ActivityDetail.model_validate(document)
