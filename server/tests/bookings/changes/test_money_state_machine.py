"""Random sequences of payments, changes and deadlines, checked against the money invariants.

STATE_MACHINE_EXAMPLES and STATE_MACHINE_SEED select a longer or a different run.
"""

import asyncio
import os
from datetime import timedelta

from hypothesis import HealthCheck, seed, settings, stateful
from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, precondition, rule

from reva.bookings.rules import MAX_SEATS
from tests.support.booking_driver import BookingDriver, sum_refunds
from tests.support.changes import CANCEL, LEAVE, build_addition, build_removal, build_replacement

EXAMPLE_COUNT = int(os.environ.get("STATE_MACHINE_EXAMPLES", "8"))
RANDOM_SEED = int(os.environ.get("STATE_MACHINE_SEED", "1"))
# Without a minimum, most bookings would close before anything else happens to them.
MIN_STEPS_BEFORE_CLOSING = 5
TIME_PAST_EVERY_SLOT = timedelta(days=4)

INDEXES = st.integers(0, MAX_SEATS - 1)
BOOKING_PARAMETERS = {
    "price_agorot": st.sampled_from([25_000, 10_001]) | st.integers(0, 50_000),
    "seat_count": st.sampled_from([2, 4]),
    "paid_count": st.sampled_from([1, 2, 4, 0]),
    "hours_before": st.sampled_from([72, 25, 13, 5, 1]),
}


def select_item(items, index):
    return items[index % len(items)]


class BookingMachine(stateful.RuleBasedStateMachine):
    def __init__(self, loop, driver):
        super().__init__()
        self.loop = loop
        self.driver = driver
        self.step_count = 0

    @property
    def booking(self):
        return self.driver.booking

    def run_step(self, coroutine):
        """Hypothesis runs in a worker thread, and the app on the test's event loop."""
        self.step_count += 1
        asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()
        asyncio.run_coroutine_threadsafe(self.driver.reload_state(), self.loop).result()

    def run_organiser_change(self, change):
        self.run_step(self.driver.attempt_change(self.driver.organiser, change))

    def is_pending(self):
        return self.booking["state"] == "pending"

    def is_active(self):
        return self.booking["state"] in ("pending", "confirmed")

    def is_closable(self):
        return self.is_active() and self.step_count >= MIN_STEPS_BEFORE_CLOSING

    def has_guest_seat(self):
        return self.is_active() and self.booking["playerCount"] > 1

    def can_open_form(self):
        return len(self.driver.open_forms) < MAX_SEATS

    @initialize(**BOOKING_PARAMETERS)
    def book_first_court(self, **parameters):
        self.run_step(self.driver.create_booking(**parameters))

    @precondition(lambda self: not self.is_active() and not self.driver.open_forms)
    @rule(**BOOKING_PARAMETERS)
    def book_next_court(self, **parameters):
        self.step_count = 0
        self.run_step(self.driver.create_booking(**parameters))

    @precondition(lambda self: self.driver.list_debtors())
    @rule(index=INDEXES)
    def pay_share(self, index):
        self.run_step(select_item(self.driver.list_debtors(), index).pay_share(self.booking))

    @precondition(is_pending)
    @rule()
    def cover_rest(self):
        self.run_step(self.driver.organiser.cover_rest(self.booking))
        assert self.booking["state"] == "confirmed"

    @precondition(lambda self: self.is_active() and self.driver.list_debtors())
    @precondition(can_open_form)
    @rule(index=INDEXES)
    def open_share_form(self, index):
        self.run_step(self.driver.open_card_form(select_item(self.driver.list_debtors(), index)))

    @precondition(is_pending)
    @precondition(can_open_form)
    @rule()
    def open_cover_form(self):
        amount = self.booking["remainingAgorot"]
        fields = {"payRemainingBalance": True, "expectedAmountAgorot": amount}
        self.run_step(self.driver.open_card_form(self.driver.organiser, **fields))

    @precondition(lambda self: self.driver.open_forms)
    @rule(index=INDEXES)
    def submit_late_charge(self, index):
        self.run_step(self.driver.submit_card_form(select_item(self.driver.open_forms, index)))

    @precondition(lambda self: self.is_active() and len(self.driver.list_guests()) < MAX_SEATS - 1)
    @rule(invitee_count=st.integers(1, 2))
    def add_players(self, invitee_count):
        invitees = self.driver.list_unseated_players()[:invitee_count]
        self.run_organiser_change(build_addition(*invitees))

    @precondition(has_guest_seat)
    @rule(index=INDEXES)
    def remove_player(self, index):
        seat_index = select_item(self.driver.list_guest_seat_indexes(), index)
        self.run_organiser_change(build_removal(self.booking, seat_index))

    @precondition(has_guest_seat)
    @rule(index=INDEXES, has_invitee=st.booleans())
    def replace_player(self, index, has_invitee):
        seat_index = select_item(self.driver.list_guest_seat_indexes(), index)
        invitee = self.driver.list_unseated_players()[0] if has_invitee else None
        self.run_organiser_change(build_replacement(self.booking, seat_index, invitee))

    @precondition(lambda self: self.is_active() and self.driver.list_guests())
    @rule(index=INDEXES)
    def leave_booking(self, index):
        guest = select_item(self.driver.list_guests(), index)
        self.run_step(self.driver.attempt_change(guest, LEAVE))

    @precondition(is_closable)
    @rule()
    def cancel_booking(self):
        self.run_organiser_change(CANCEL)

    @precondition(lambda self: self.is_closable() and self.is_pending())
    @rule()
    def expire_hold(self):
        self.run_step(self.driver.advance_time(self.driver.get_remaining_time()))
        assert self.booking["state"] == "expired"

    @precondition(lambda self: self.is_closable() and not self.is_pending())
    @rule()
    def finish_game(self):
        self.run_step(self.driver.advance_time(TIME_PAST_EVERY_SLOT))
        assert self.booking["state"] == "played"

    @precondition(is_active)
    @precondition(lambda self: self.driver.get_remaining_time() > timedelta(hours=2))
    @rule()
    def advance_time(self):
        self.run_step(self.driver.advance_time(self.driver.get_remaining_time() * 0.8))

    @invariant()
    def check_shares_add_up_to_price(self):
        total_agorot = sum(share["amountAgorot"] for share in self.booking["shares"])
        assert total_agorot == self.booking["slot"]["priceAgorot"]

    @invariant()
    def check_held_amount_matches_state(self):
        held_agorot = self.driver.sum_net_payments()
        match self.booking["state"]:
            case "confirmed" | "played":
                assert held_agorot == self.booking["slot"]["priceAgorot"]
            case "pending":
                assert held_agorot < self.booking["slot"]["priceAgorot"]
            case "expired":
                assert held_agorot == 0

    @invariant()
    def check_no_payment_is_over_refunded(self):
        assert all(sum_refunds(charge) <= charge.amount_agorot for charge in self.driver.charges)

    @invariant()
    def check_seats_hold_all_net_payments(self):
        assert self.booking["paidAgorot"] == self.driver.sum_net_payments()
        for share in self.booking["shares"]:
            assert share["paidAgorot"] == self.driver.sum_net_payments(share["id"])


async def test_money_invariants_hold_after_every_step(factory, clock):
    loop = asyncio.get_running_loop()

    @seed(RANDOM_SEED)
    def create_machine():
        return BookingMachine(loop, BookingDriver(factory, clock))

    run_settings = settings(
        max_examples=EXAMPLE_COUNT,
        stateful_step_count=25,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    await asyncio.to_thread(
        stateful.run_state_machine_as_test, create_machine, settings=run_settings
    )
