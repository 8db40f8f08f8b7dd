"""Random sequences of payments, changes and deadlines, checked against the money invariants.

STATE_MACHINE_EXAMPLES and STATE_MACHINE_SEED select a longer or a different run.
"""

import asyncio
import os
from datetime import datetime, timedelta
from functools import wraps
from uuid import UUID

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from reva.bookings.jobs import apply_booking_deadlines
from reva.bookings.models import Share
from reva.bookings.rules import MAX_SEATS
from reva.payments.models import CHARGED_STATES, Payment
from tests.support.changes import (
    CANCEL,
    LEAVE,
    build_addition,
    build_removal,
    build_replacement,
    list_share_values,
    request_change,
    request_quote,
)
from tests.support.factory import SLOT_START
from tests.support.player import read_json

EXAMPLE_COUNT = int(os.environ.get("STATE_MACHINE_EXAMPLES", "12"))
RANDOM_SEED = int(os.environ.get("STATE_MACHINE_SEED", "1"))
TIERS = [{"minHoursBefore": 12, "refundPercent": 50}, {"minHoursBefore": 4, "refundPercent": 33}]

# Without a minimum, most bookings would close before anything else happens to them.
MIN_STEPS_BEFORE_CLOSING = 6

INDEXES = st.integers(0, 3)
BOOKING_PARAMETERS = {
    "price_agorot": st.sampled_from([25_000, 10_001]) | st.integers(0, 50_000),
    "seat_count": st.sampled_from([2, 4]),
    "paid_count": st.sampled_from([4, 2, 1, 0]),
    "hours_before": st.sampled_from([72, 25, 13, 5, 1]),
}


def wrap_step(method):
    """Run `method` on the app's event loop from Hypothesis's thread, then reload the state."""

    @wraps(method)
    def run_step(self, **arguments):
        self.step_count += 1
        asyncio.run_coroutine_threadsafe(method(self, **arguments), self.loop).result()
        asyncio.run_coroutine_threadsafe(self.reload_state(), self.loop).result()

    return run_step


def sum_refunds(payment):
    return sum(refund.amount_agorot for refund in payment.refunds)


def is_active(machine):
    return machine.booking["state"] in ("pending", "confirmed")


def is_pending(machine):
    return machine.booking["state"] == "pending"


def is_closable(machine):
    return is_active(machine) and machine.step_count >= MIN_STEPS_BEFORE_CLOSING


def has_guest_seat(machine):
    return is_active(machine) and machine.booking["playerCount"] > 1


def has_vacancy(machine):
    user_ids = list(filter(None, list_share_values(machine.booking, "userId")))
    return is_active(machine) and len(user_ids) < MAX_SEATS


class BookingMachine(RuleBasedStateMachine):
    def __init__(self, loop, factory, clock, players):
        super().__init__()
        self.loop = loop
        self.factory = factory
        self.clock = clock
        self.organiser = players[0]
        self.players_by_id = {player.id: player for player in players}
        self.booking = None
        self.charges = []
        self.open_forms = []
        self.step_count = 0

    async def create_booking(self, price_agorot, seat_count, paid_count, hours_before):
        self.clock.set_time(SLOT_START - timedelta(hours=hours_before))
        club = await self.factory.create_club(cancellation_tiers=TIERS)
        court = await self.factory.create_court(club)
        slot = await self.factory.create_slot(court, price_agorot=price_agorot)
        friends = list(self.players_by_id.values())[1:seat_count]
        self.booking = await self.organiser.create_booking(slot, friends, playerCount=seat_count)
        self.step_count = 0
        for debtor in self.list_debtors():
            await self.open_card_form(debtor)
        for _ in range(min(paid_count, len(self.open_forms))):
            await self.submit_card_form(0)

    async def open_card_form(self, payer, **fields):
        self.open_forms.append((payer, await payer.open_card_form(self.booking, **fields)))

    async def submit_card_form(self, index):
        payer, payment = self.open_forms.pop(index % len(self.open_forms))
        await payer.submit_card_form(payment)

    async def reload_state(self):
        self.booking = await self.organiser.get_booking(self.booking)
        statement = (
            select(Payment)
            .join(Share, Share.id == Payment.share_id)
            .where(Share.booking_id == UUID(self.booking["id"]), Payment.state.in_(CHARGED_STATES))
            .options(selectinload(Payment.refunds))
        )
        async with self.factory.runtime.database.open_read_session() as session:
            self.charges = (await session.scalars(statement)).all()

    def sum_net_payments(self, share_id=None):
        """Add up the payment and refund rows of one share, or of the whole booking."""
        return sum(
            charge.amount_agorot - sum_refunds(charge)
            for charge in self.charges
            if share_id in (None, str(charge.share_id))
        )

    def list_debtors(self):
        shares = [share for share in self.booking["shares"] if share["dueAgorot"] > 0]
        return [self.players_by_id[share["userId"]] for share in shares if share["userId"]]

    def list_unseated_players(self):
        seated_ids = list_share_values(self.booking, "userId")
        return [player for player in self.players_by_id.values() if player.id not in seated_ids]

    def get_debtor(self, index):
        debtors = self.list_debtors()
        return debtors[index % len(debtors)]

    def get_guest_seat_index(self, index):
        return 1 + index % (self.booking["playerCount"] - 1)

    async def set_time(self, instant):
        self.clock.set_time(instant)
        await apply_booking_deadlines(self.factory.runtime)

    async def attempt_change(self, player, change):
        """A change is either refused, or applied exactly as quoted."""
        response = await request_quote(player, self.booking, change)
        if response.status_code == 409:
            return
        quote = read_json(response)
        read_json(await request_change(player, self.booking, change, quote))
        await self.reload_state()
        assert self.booking["state"] == quote["state"]
        assert quote["holdUntil"] in (None, self.booking["holdUntil"])
        for line in quote["lines"]:
            if line["shareId"]:
                expected_net = line["paidAgorot"] - line["refundAgorot"]
                assert self.sum_net_payments(line["shareId"]) == expected_net
        for seat_index in range(quote["playerCount"]):
            line, share = quote["lines"][seat_index], self.booking["shares"][seat_index]
            assert share["amountAgorot"] == line["amountAgorot"]
            assert share["dueAgorot"] == line["dueAgorot"]

    @initialize(**BOOKING_PARAMETERS)
    @wrap_step
    async def book_first_court(self, **parameters):
        await self.create_booking(**parameters)

    @precondition(lambda self: not is_active(self) and not self.open_forms)
    @rule(**BOOKING_PARAMETERS)
    @wrap_step
    async def book_next_court(self, **parameters):
        await self.create_booking(**parameters)

    @precondition(list_debtors)
    @rule(index=INDEXES)
    @wrap_step
    async def pay_share(self, index):
        await self.get_debtor(index).pay_share(self.booking)

    @precondition(is_pending)
    @rule()
    @wrap_step
    async def cover_rest(self):
        await self.organiser.cover_rest(self.booking)

    @precondition(list_debtors)
    @rule(index=INDEXES)
    @wrap_step
    async def open_share_form(self, index):
        await self.open_card_form(self.get_debtor(index))

    @precondition(is_pending)
    @rule()
    @wrap_step
    async def open_cover_form(self):
        amount = self.booking["remainingAgorot"]
        await self.open_card_form(
            self.organiser, payRemainingBalance=True, expectedAmountAgorot=amount
        )

    @precondition(lambda self: self.open_forms)
    @rule(index=INDEXES)
    @wrap_step
    async def submit_late_charge(self, index):
        await self.submit_card_form(index)

    @precondition(has_vacancy)
    @rule(invitee_count=st.integers(1, 2))
    @wrap_step
    async def add_players(self, invitee_count):
        invitees = self.list_unseated_players()[:invitee_count]
        await self.attempt_change(self.organiser, build_addition(*invitees))

    @precondition(has_guest_seat)
    @rule(index=INDEXES)
    @wrap_step
    async def remove_player(self, index):
        change = build_removal(self.booking, self.get_guest_seat_index(index))
        await self.attempt_change(self.organiser, change)

    @precondition(has_guest_seat)
    @rule(index=INDEXES, has_invitee=st.booleans())
    @wrap_step
    async def replace_player(self, index, has_invitee):
        invitee = self.list_unseated_players()[0] if has_invitee else None
        change = build_replacement(self.booking, self.get_guest_seat_index(index), invitee)
        await self.attempt_change(self.organiser, change)

    @precondition(has_guest_seat)
    @rule(index=INDEXES)
    @wrap_step
    async def leave_booking(self, index):
        if user_id := self.booking["shares"][self.get_guest_seat_index(index)]["userId"]:
            await self.attempt_change(self.players_by_id[user_id], LEAVE)

    @precondition(is_closable)
    @rule()
    @wrap_step
    async def cancel_booking(self):
        await self.attempt_change(self.organiser, CANCEL)

    @precondition(is_pending)
    @precondition(is_closable)
    @rule()
    @wrap_step
    async def expire_hold(self):
        await self.set_time(datetime.fromisoformat(self.booking["holdUntil"]))

    @precondition(is_active)
    @rule()
    @wrap_step
    async def advance_time(self):
        """Use up most of the time until the hold ends, or else until the game starts."""
        deadline = self.booking["holdUntil"] if is_pending(self) else self.booking["slot"]["start"]
        now = self.clock.get_time()
        await self.set_time(now + (datetime.fromisoformat(deadline) - now) * 0.7)

    @precondition(lambda self: is_closable(self) and not is_pending(self))
    @rule()
    @wrap_step
    async def finish_game(self):
        await self.set_time(SLOT_START + timedelta(days=1))

    @invariant()
    def check_shares_add_up_to_price(self):
        amounts = list_share_values(self.booking, "amountAgorot")
        assert sum(amounts) == self.booking["slot"]["priceAgorot"]

    @invariant()
    def check_held_amount_matches_state(self):
        held_agorot, price_agorot = self.sum_net_payments(), self.booking["slot"]["priceAgorot"]
        match self.booking["state"]:
            case "confirmed" | "played":
                assert held_agorot == price_agorot
            case "pending":
                assert held_agorot < price_agorot
            case "expired":
                assert held_agorot == 0

    @invariant()
    def check_no_payment_is_over_refunded(self):
        assert all(sum_refunds(charge) <= charge.amount_agorot for charge in self.charges)

    @invariant()
    def check_seats_hold_all_net_payments(self):
        assert self.booking["paidAgorot"] == self.sum_net_payments()
        for share in self.booking["shares"]:
            assert share["paidAgorot"] == self.sum_net_payments(share["id"])


async def test_money_invariants_hold_after_every_step(factory, clock):
    loop = asyncio.get_running_loop()
    players = await factory.create_players(6)

    @seed(RANDOM_SEED)
    def create_machine():
        return BookingMachine(loop, factory, clock, players)

    run_settings = settings(
        max_examples=EXAMPLE_COUNT,
        stateful_step_count=25,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=run_settings)
