from datetime import timedelta
from uuid import UUID

import pytest

from reva.bookings.changes.service import cancel_booking_by_club
from reva.bookings.lifecycle import lock_booking
from tests.support.changes import CANCEL, apply_change, get_quote, request_quote
from tests.support.factory import SLOT_START
from tests.support.player import read_error
from tests.support.queries import get_slot_state, list_notifications, list_refund_amounts

TIERS = [{"minHoursBefore": 12, "refundPercent": 50}, {"minHoursBefore": 6, "refundPercent": 25}]


@pytest.fixture
def create_game(factory, clock):
    """Book 25000 among 4, `hours_before` the start."""

    async def create_game_at(hours_before, paid_count=4, tiers=TIERS):
        clock.set_time(SLOT_START - timedelta(hours=hours_before))
        court = await factory.create_court(await factory.create_club(cancellation_tiers=tiers))
        slot = await factory.create_slot(court)
        return await factory.create_game(paid_count=paid_count, slot=slot)

    return create_game_at


async def cancel_by_club(runtime, booking):
    now = runtime.get_time()
    async with runtime.database.begin_transaction() as session:
        locked_booking = await lock_booking(session, UUID(booking["id"]), now)
        await cancel_booking_by_club(session, locked_booking, now)


@pytest.mark.parametrize(
    ("hours_before", "tiers", "expected_refunds"),
    [
        pytest.param(24.01, TIERS, [6250], id="more than 24 hours"),
        pytest.param(24, TIERS, [3125], id="exactly 24 hours"),
        pytest.param(7, TIERS, [1563], id="rounded up"),
        pytest.param(3, TIERS, [], id="no matching tier"),
        pytest.param(3, None, [6250], id="no policy"),
    ],
)
async def test_cancellation_refund(create_game, hours_before, tiers, expected_refunds):
    game = await create_game(hours_before, tiers=tiers)

    await apply_change(game.organiser, game.booking, CANCEL)

    assert await list_refund_amounts(game.players[1], game.payments[1]) == expected_refunds


async def test_quote_shows_refund_under_policy(create_game):
    game = await create_game(hours_before=7)

    quote = await get_quote(game.organiser, game.booking, CANCEL)

    assert (quote["refundPercent"], quote["refundAgorot"]) == (25, 4 * 1563)


async def test_cancellation_frees_slot(singles_game):
    booking = await apply_change(singles_game.organiser, singles_game.booking, CANCEL)

    assert booking["state"] == "cancelled"
    assert await get_slot_state(singles_game.organiser, singles_game.slot) == "free"


@pytest.mark.parametrize(
    ("hours_before", "paid_count", "expected_refund"),
    [
        pytest.param(13, 2, 12_500, id="pending under the policy"),
        pytest.param(48, 2, None, id="pending with a full refund"),
        pytest.param(13, 0, None, id="nothing paid"),
        pytest.param(13, 4, None, id="confirmed"),
    ],
)
async def test_quote_says_when_expiry_refunds_more(
    create_game, hours_before, paid_count, expected_refund
):
    game = await create_game(hours_before, paid_count)

    quote = await get_quote(game.organiser, game.booking, CANCEL)

    assert quote["expiryRefundAgorot"] == expected_refund


async def test_charge_after_cancellation_is_refunded_in_full(create_game):
    game = await create_game(hours_before=3, paid_count=1)
    friend = game.players[1]
    payment = await friend.open_card_form(game.booking)
    await apply_change(game.organiser, game.booking, CANCEL)

    await friend.submit_card_form(payment)

    assert await list_refund_amounts(friend, payment) == [6250]


async def test_cancelled_booking_cannot_be_cancelled_again(singles_game):
    await apply_change(singles_game.organiser, singles_game.booking, CANCEL)

    response = await request_quote(singles_game.organiser, singles_game.booking, CANCEL)

    assert read_error(response) == (409, "booking_closed")


@pytest.mark.parametrize(("hours_before", "expected_text"), [(13, "₪31.25"), (3, "no refund")])
async def test_cancellation_tells_players_their_refund(
    create_game, runtime, hours_before, expected_text
):
    game = await create_game(hours_before)

    await apply_change(game.organiser, game.booking, CANCEL)

    [notification] = await list_notifications(runtime, game.players[1], "booking_cancelled")
    assert expected_text in notification.body


async def test_club_cancellation_refunds_in_full_despite_policy(create_game, runtime):
    game = await create_game(hours_before=3)

    await cancel_by_club(runtime, game.booking)

    booking = await game.organiser.get_booking(game.booking)
    assert (booking["isCancelledByClub"], booking["paidAgorot"]) == (True, 0)


async def test_club_cancellation_notifies_organiser_too(singles_game, runtime):
    await cancel_by_club(runtime, singles_game.booking)

    [notification] = await list_notifications(runtime, singles_game.organiser, "booking_cancelled")
    assert notification.title == "The club cancelled your game"
