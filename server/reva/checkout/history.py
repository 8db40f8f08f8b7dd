"""A player's charges and refunds, each with the booking or activity that it was for."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, case, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.activities.models import Activity, Registration
from reva.bookings.models import Booking, Share
from reva.checkout.schemas import PaymentFilter, PaymentRecord, PaymentSubjectType
from reva.clubs.models import Club
from reva.core.pagination import Page, SortKey, build_page, paginate_statement
from reva.core.sql_json import build_json_object, format_json_instant
from reva.payments.models import Payment, Refund
from reva.payments.queries import IS_REFUND_OF_PAYMENT, PAYMENT_REFUNDS_JSON

IS_OWN_PAYMENT = Payment.user_id == bindparam("user_id")

BOOKING_SUBJECT = (
    select(
        build_json_object(
            type=literal(PaymentSubjectType.BOOKING.value),
            id=case((Share.seat_index.is_not(None), Booking.id)),
            name=Club.name,
            name_he=Club.name_he,
            start=format_json_instant(Booking.start),
        )
    )
    .join_from(Share, Booking)
    .join(Club, Club.id == Booking.club_id)
    .where(Share.id == Payment.share_id)
    .scalar_subquery()
)
ACTIVITY_SUBJECT = (
    select(
        build_json_object(
            type=Activity.type,
            id=Activity.id,
            name=Activity.title,
            name_he=Activity.title_he,
            start=format_json_instant(Activity.start),
        )
    )
    .join_from(Registration, Activity)
    .where(Registration.id == Payment.registration_id)
    .scalar_subquery()
)
LAST_REFUND_AT = select(func.max(Refund.created_at)).where(IS_REFUND_OF_PAYMENT).scalar_subquery()
PAYMENT_JSON = build_json_object(
    id=Payment.id,
    user_id=Payment.user_id,
    share_id=Payment.share_id,
    registration_id=Payment.registration_id,
    amount_agorot=Payment.amount_agorot,
    is_cover=Payment.is_cover,
    method=Payment.method,
    state=Payment.state,
    failure_reason=Payment.failure_reason,
    card_form_url=Payment.card_form_url,
    processor_ref=Payment.processor_ref,
    card_brand=Payment.card_brand,
    card_last_digits=Payment.card_last_digits,
    created_at=Payment.created_at,
    refunds=PAYMENT_REFUNDS_JSON,
    subject=case((Payment.share_id.is_(None), ACTIVITY_SUBJECT), else_=BOOKING_SUBJECT),
)
SORT_TIMES: dict[PaymentFilter, SQLColumnExpression[datetime]] = {
    PaymentFilter.ALL: func.coalesce(LAST_REFUND_AT, Payment.created_at),
    PaymentFilter.CHARGES: Payment.created_at,
    # Null for a payment without refunds, which excludes it.
    PaymentFilter.REFUNDS: LAST_REFUND_AT,
}
STATEMENTS_BY_FILTER: dict[PaymentFilter, Select[UUID, datetime, Any]] = {
    kind: select(Payment.id, sort_time.label("sort_time"), PAYMENT_JSON.label("document")).where(
        IS_OWN_PAYMENT, sort_time.is_not(None)
    )
    for kind, sort_time in SORT_TIMES.items()
}


async def list_payments(
    session: AsyncSession, user_id: UUID, kind: PaymentFilter, cursor: str | None, limit: int
) -> Page[PaymentRecord]:
    statement = paginate_statement(
        STATEMENTS_BY_FILTER[kind], SORT_TIMES[kind], Payment.id, cursor, limit
    )
    rows = (await session.execute(statement, {"user_id": user_id})).all()
    page = build_page(rows, limit, lambda row: SortKey(row.sort_time, row.id))
    documents = [row.document for row in page.items]
    return Page[PaymentRecord](items=documents, next_cursor=page.next_cursor)
