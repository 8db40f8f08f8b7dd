"""Every charge and refund of a booking, as its players see them: without card details."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.changes.schemas import BookingBreakdown, ShareBreakdown
from reva.bookings.models import Booking, Share
from reva.bookings.queries import IS_CURRENT_SEAT, SHARE_JSON, build_viewer_parameters
from reva.core.settings import Settings
from reva.core.sql_json import aggregate_json_array, build_json_object, format_json_instant
from reva.payments.models import CHARGED_STATES, Payment
from reva.payments.queries import PAYMENT_REFUNDS_JSON

CHARGE_JSON = build_json_object(
    amount_agorot=Payment.amount_agorot,
    is_cover=Payment.is_cover,
    charged_at=format_json_instant(Payment.succeeded_at),
    refunds=PAYMENT_REFUNDS_JSON,
)
IS_SHARE_CHARGE = (Payment.share_id == Share.id) & Payment.state.in_(CHARGED_STATES)
SHARE_BREAKDOWN_JSON = build_json_object(
    share=SHARE_JSON,
    has_departed=~IS_CURRENT_SEAT,
    charges=select(aggregate_json_array(CHARGE_JSON, Payment.succeeded_at))
    .where(IS_SHARE_CHARGE)
    .scalar_subquery(),
)
SELECT_SHARE_BREAKDOWNS = (
    select(SHARE_BREAKDOWN_JSON)
    .join_from(Share, Booking)
    .where(Booking.id == bindparam("booking_id"), IS_CURRENT_SEAT | exists().where(IS_SHARE_CHARGE))
    .order_by(Share.seat_index.nulls_last(), Share.id)
)


async def read_breakdown(
    session: AsyncSession, settings: Settings, viewer_id: UUID, booking_id: UUID
) -> BookingBreakdown:
    parameters = {"booking_id": booking_id, **build_viewer_parameters(settings, viewer_id)}
    documents = await session.scalars(SELECT_SHARE_BREAKDOWNS, parameters)
    return BookingBreakdown(shares=[ShareBreakdown.model_validate(item) for item in documents])
