from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.changes.notifications import (
    CLUB_CANCELLED_TITLE,
    get_change_title,
    notify_affected_players,
)
from reva.bookings.changes.plans import ChangePlan, plan_change
from reva.bookings.changes.quotes import compute_figures, compute_quote_id
from reva.bookings.changes.schemas import Change, ChangeQuote, SetVisibilityChange
from reva.bookings.errors import GameStartedError
from reva.bookings.events import publish_game_update
from reva.bookings.lifecycle import require_not_closed
from reva.bookings.models import Booking, BookingState, Visibility
from reva.bookings.notifications import notify_invitees
from reva.bookings.rate_limits import list_invitation_limits
from reva.bookings.seats import assign_seats, require_distinct_accounts
from reva.bookings.settlement import close_booking, settle_booking
from reva.core.localization import LocalizedText
from reva.core.rate_limits import enforce_rate_limits
from reva.payments.errors import QuoteChangedError
from reva.payments.models import RefundReason
from reva.users.levels import convert_to_tenths


async def quote_change(
    session: AsyncSession, booking: Booking, actor_id: UUID, change: Change, now: datetime
) -> ChangeQuote:
    """Return the change's figures, or raise its refusal. `booking` needs its shares but no lock."""
    plan = await plan_change(session, booking, actor_id, change, now)
    figures = await compute_figures(session, booking, actor_id, plan, now)
    return ChangeQuote(**dict(figures), quote_id=compute_quote_id(change, figures))


async def apply_change(
    session: AsyncSession,
    booking: Booking,
    actor_id: UUID,
    change: Change,
    quote_id: str,
    now: datetime,
) -> None:
    """Change the locked `booking`, provided that the figures are still those of `quote_id`."""
    plan = await plan_change(session, booking, actor_id, change, now)
    figures = await compute_figures(session, booking, actor_id, plan, now)
    if compute_quote_id(change, figures) != quote_id:
        raise QuoteChangedError
    if invitation_limits := list_invitation_limits(actor_id, plan.list_new_shares(booking)):
        await enforce_rate_limits(session, invitation_limits, now)
    require_distinct_accounts(plan.seats)
    if isinstance(change, SetVisibilityChange):
        await set_visibility(session, booking, change)
    [actor_share] = (share for share in booking.seats if share.user_id == actor_id)
    await execute_plan(session, booking, plan, get_change_title(change, actor_share), actor_id, now)


async def cancel_booking_by_club(session: AsyncSession, booking: Booking, now: datetime) -> None:
    """Cancel the locked `booking`, refund its players in full and notify them.

    Unlike a player, a club can cancel a game in progress, as it must when rain starts.
    """
    require_not_closed(booking)
    if booking.state == BookingState.PLAYED:
        raise GameStartedError("A club can cancel a booking only until its slot ends")
    plan = ChangePlan([], RefundReason.CANCELLED_BY_CLUB)
    await execute_plan(session, booking, plan, CLUB_CANCELLED_TITLE, actor_id=None, now=now)


async def set_visibility(
    session: AsyncSession, booking: Booking, change: SetVisibilityChange
) -> None:
    # A settlement publishes game.updated only for a game that is still open.
    if booking.visibility == Visibility.OPEN and change.visibility == Visibility.PRIVATE:
        await publish_game_update(session, booking)
    booking.visibility = change.visibility
    booking.level_min_tenths = convert_to_tenths(change.level_min)
    booking.level_max_tenths = convert_to_tenths(change.level_max)


async def execute_plan(
    session: AsyncSession,
    booking: Booking,
    plan: ChangePlan,
    notification_title: LocalizedText,
    actor_id: UUID | None,
    now: datetime,
) -> None:
    previous_payments = {share: share.paid_agorot for share in booking.seats}
    new_shares = plan.list_new_shares(booking)
    if plan.is_cancellation:
        await close_booking(session, booking, plan.refund_reason, now, plan.refund_percent)
    else:
        assign_seats(booking, plan.seats)
        await settle_booking(session, booking, plan.refund_reason, now)
        await notify_invitees(session, booking, new_shares, now)
    await notify_affected_players(
        session, booking, previous_payments, notification_title, actor_id, now
    )
