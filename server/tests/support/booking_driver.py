from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from reva.bookings.jobs import apply_booking_deadlines
from reva.bookings.models import Share
from reva.payments.models import CHARGED_STATES, Payment
from tests.support.changes import list_share_values, request_change, request_quote
from tests.support.factory import SLOT_START
from tests.support.player import read_json

TIERS = [{"minHoursBefore": 12, "refundPercent": 50}, {"minHoursBefore": 4, "refundPercent": 33}]


def sum_refunds(payment):
    return sum(refund.amount_agorot for refund in payment.refunds)


class BookingDriver:
    """Acts on one booking at a time through the API, and reads its charges from the database."""

    def __init__(self, factory, clock):
        self.factory = factory
        self.clock = clock
        self.players = []
        self.organiser = None
        self.booking = None
        self.charges = []
        self.open_forms = []

    async def create_booking(self, price_agorot, seat_count, paid_count, hours_before):
        """Book for new players, who each open a card form. The first `paid_count` submit it."""
        self.clock.set_time(SLOT_START - timedelta(hours=hours_before))
        self.players = await self.factory.create_players(6)
        self.organiser = self.players[0]
        club = await self.factory.create_club(cancellation_tiers=TIERS)
        court = await self.factory.create_court(club)
        slot = await self.factory.create_slot(court, price_agorot=price_agorot)
        friends = self.players[1:seat_count]
        self.booking = await self.organiser.create_booking(slot, friends, playerCount=seat_count)
        for debtor in self.list_debtors():
            await self.open_card_form(debtor)
        for form in self.open_forms[:paid_count]:
            await self.submit_card_form(form)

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

    async def open_card_form(self, payer, **fields):
        self.open_forms.append((payer, await payer.open_card_form(self.booking, **fields)))

    async def submit_card_form(self, form):
        self.open_forms.remove(form)
        payer, payment = form
        await payer.submit_card_form(payment)

    async def advance_time(self, duration):
        self.clock.advance_time(duration)
        await apply_booking_deadlines(self.factory.runtime)

    async def attempt_change(self, player, change):
        """Assert that the change is either refused or applied exactly as quoted."""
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

    def sum_net_payments(self, share_id=None):
        """Add up the payment and refund rows of one share, or of the whole booking."""
        return sum(
            charge.amount_agorot - sum_refunds(charge)
            for charge in self.charges
            if share_id in (None, str(charge.share_id))
        )

    def get_remaining_time(self):
        """Return the time until the hold ends, or else until the game starts."""
        is_pending = self.booking["state"] == "pending"
        deadline = datetime.fromisoformat(self.booking["holdUntil"]) if is_pending else SLOT_START
        return deadline - self.clock.get_time()

    def list_debtors(self):
        debtor_ids = [share["userId"] for share in self.booking["shares"] if share["dueAgorot"]]
        return [player for player in self.players if player.id in debtor_ids]

    def list_guests(self):
        seated_ids = list_share_values(self.booking, "userId")
        return [player for player in self.players[1:] if player.id in seated_ids]

    def list_unseated_players(self):
        return [player for player in self.players[1:] if player not in self.list_guests()]

    def list_guest_seat_indexes(self):
        return range(1, self.booking["playerCount"])
