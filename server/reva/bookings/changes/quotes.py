"""Say who would pay or receive what under a plan. Nothing here writes."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from reva.bookings.changes.plans import ChangePlan
from reva.bookings.changes.schemas import Change, ChangeFigures, ChangeQuoteLine
from reva.bookings.models import Booking, BookingState, SeatState, Share
from reva.bookings.rules import Settlement
from reva.bookings.settlement import (
    compute_seat_settlement,
    get_pending_deadline,
    load_booking_ledger,
)
from reva.clubs.rules import compute_refund
from reva.payments.ledger import Ledger
from reva.users.players import get_player_summaries


@dataclass(frozen=True)
class ShareOutcome:
    share: Share
    paid_agorot: int
    refund_agorot: int
    # None if the share loses its seat.
    amount_agorot: int | None = None
    due_agorot: int = 0

    @property
    def deferred_refund_agorot(self) -> int:
        if self.amount_agorot is None:
            return 0
        return max(self.paid_agorot - self.refund_agorot - self.amount_agorot, 0)


async def compute_figures(
    session: AsyncSession, booking: Booking, viewer_id: UUID, plan: ChangePlan, now: datetime
) -> ChangeFigures:
    ledger = await load_booking_ledger(session, booking)
    outcomes = list_departure_outcomes(booking, plan, ledger)
    if plan.is_cancellation:
        state = BookingState.CANCELLED
    else:
        settlement = compute_seat_settlement(booking, plan.seats, ledger)
        state = BookingState.CONFIRMED if settlement.is_fully_paid else BookingState.PENDING
        outcomes = list_seat_outcomes(plan, settlement, ledger) + outcomes
    paid_agorot = sum(outcome.paid_agorot for outcome in outcomes)
    refund_agorot = sum(outcome.refund_agorot for outcome in outcomes)
    is_expiry_better = (
        plan.is_cancellation
        and booking.state == BookingState.PENDING
        and refund_agorot < paid_agorot
    )
    return ChangeFigures(
        state=state,
        hold_until=get_pending_deadline(booking, now) if state == BookingState.PENDING else None,
        player_count=len(plan.seats),
        lines=await build_lines(session, booking, viewer_id, outcomes),
        refund_percent=plan.refund_percent,
        refund_agorot=refund_agorot,
        expiry_refund_agorot=paid_agorot if is_expiry_better else None,
    )


def list_seat_outcomes(
    plan: ChangePlan, settlement: Settlement, ledger: Ledger
) -> list[ShareOutcome]:
    return [
        ShareOutcome(
            share,
            paid_agorot=ledger.get_net_payment(share.id),
            refund_agorot=settlement.refunds[seat_index],
            amount_agorot=settlement.share_amounts[seat_index],
            due_agorot=settlement.due_amounts[seat_index],
        )
        for seat_index, share in enumerate(plan.seats)
    ]


def list_departure_outcomes(
    booking: Booking, plan: ChangePlan, ledger: Ledger
) -> list[ShareOutcome]:
    outcomes = []
    for share in booking.seats:
        if share not in plan.seats and share.seat_state != SeatState.OPEN:
            paid_agorot = ledger.get_net_payment(share.id)
            refund_agorot = compute_refund(paid_agorot, plan.refund_percent)
            outcomes.append(ShareOutcome(share, paid_agorot, refund_agorot))
    return outcomes


async def build_lines(
    session: AsyncSession, booking: Booking, viewer_id: UUID, outcomes: list[ShareOutcome]
) -> list[ChangeQuoteLine]:
    user_ids = [outcome.share.disclosed_user_id for outcome in outcomes]
    players_by_id = await get_player_summaries(session, filter(None, user_ids))
    lines = []
    for outcome, user_id in zip(outcomes, user_ids, strict=True):
        share = outcome.share
        is_new = share not in booking.shares
        lines.append(
            ChangeQuoteLine(
                share_id=None if is_new else share.id,
                seat_state=share.seat_state,
                player=players_by_id[user_id] if user_id else None,
                label=share.label if viewer_id == booking.organiser_id else None,
                previous_amount_agorot=None if is_new else share.amount_agorot,
                amount_agorot=outcome.amount_agorot,
                paid_agorot=outcome.paid_agorot,
                due_agorot=outcome.due_agorot,
                refund_agorot=outcome.refund_agorot,
                deferred_refund_agorot=outcome.deferred_refund_agorot,
            )
        )
    return lines


def compute_quote_id(change: Change, figures: ChangeFigures) -> str:
    """Return a digest of the change and its figures, so that no quote has to be stored.

    It omits names, and also hold_until, which the passing of time can only postpone.
    """
    figures_json = figures.model_dump_json(
        exclude={"hold_until": True, "lines": {"__all__": {"player", "label"}}}
    )
    return hashlib.sha256((change.model_dump_json() + figures_json).encode()).hexdigest()
