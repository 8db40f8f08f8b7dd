from datetime import timedelta

import pytest

from tests.support.changes import (
    LEAVE,
    apply_change,
    build_addition,
    build_removal,
    get_quote,
    list_line_values,
    list_share_values,
)
from tests.support.factory import SLOT_START
from tests.support.queries import list_refund_amounts


@pytest.fixture
def imminent_game(singles_game, clock):
    clock.set_time(SLOT_START - timedelta(hours=1))
    return singles_game


@pytest.fixture
async def covered_game(factory):
    """The first two of four players have paid, and the organiser has covered the others."""
    game = await factory.create_game(paid_count=2)
    await game.organiser.cover_rest(game.booking)
    return game


async def test_addition_in_last_two_hours_keeps_booking_confirmed(imminent_game, player):
    change = build_addition(player)

    booking = await apply_change(imminent_game.organiser, imminent_game.booking, change)

    assert booking["state"] == "confirmed"
    assert list_share_values(booking, "isCovered") == [False, False, True]


async def test_quote_defers_refunds_until_covered_player_pays(imminent_game, player):
    quote = await get_quote(imminent_game.organiser, imminent_game.booking, build_addition(player))

    assert quote["refundAgorot"] == 0
    assert list_line_values(quote, "deferredRefundAgorot") == [4166, 4167, 0]


async def test_late_payer_refunds_organiser_last(factory, imminent_game):
    late_players = await factory.create_players(2)
    organiser, friend = imminent_game.players
    await apply_change(organiser, imminent_game.booking, build_addition(*late_players))

    await late_players[0].pay_share(imminent_game.booking)

    assert await list_refund_amounts(friend, imminent_game.payments[1]) == [6250]
    assert await list_refund_amounts(organiser, imminent_game.payments[0]) == []


async def test_removal_of_covered_player_keeps_booking_confirmed(covered_game):
    change = build_removal(covered_game.booking, 3)

    booking = await apply_change(covered_game.organiser, covered_game.booking, change)

    assert (booking["state"], booking["paidAgorot"]) == ("confirmed", 25_000)


async def test_refund_below_price_returns_covered_booking_to_pending(covered_game):
    booking = await apply_change(covered_game.players[1], covered_game.booking, LEAVE)

    assert (booking["state"], booking["remainingAgorot"]) == ("pending", 6250)


async def test_paying_the_difference_confirms_covered_booking_again(covered_game):
    booking = await apply_change(covered_game.players[1], covered_game.booking, LEAVE)

    await covered_game.players[2].pay_share(booking)

    assert (await covered_game.organiser.get_booking(booking))["state"] == "confirmed"


async def test_confirmation_in_last_two_hours_guarantees_booking(factory, clock):
    clock.set_time(SLOT_START - timedelta(hours=1))

    game = await factory.create_game(player_count=2, paid_count=2, seat_count=2)

    assert game.booking["isGuaranteed"]
