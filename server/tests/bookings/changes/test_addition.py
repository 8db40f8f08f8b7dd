from datetime import datetime, timedelta

import pytest

from tests.support.changes import (
    apply_change,
    build_addition,
    build_removal,
    list_share_values,
    request_quote,
)
from tests.support.player import read_error
from tests.support.queries import get_slot_state, list_notifications, list_refund_amounts


async def test_addition_fills_open_seat_and_keeps_amounts(factory, player):
    game = await factory.create_game(player_count=2, paid_count=2)

    booking = await apply_change(game.organiser, game.booking, build_addition(player))

    assert list_share_values(booking, "seatState") == ["accepted", "accepted", "invited", "open"]
    assert list_share_values(booking, "amountAgorot") == [6250] * 4


async def test_added_seats_are_unpaid_quarters(factory, singles_game):
    change = build_addition(*await factory.create_players(2))

    booking = await apply_change(singles_game.organiser, singles_game.booking, change)

    assert list_share_values(booking, "amountAgorot") == [6250] * 4
    assert list_share_values(booking, "state") == ["paid", "paid", "unpaid", "unpaid"]


async def test_addition_refunds_overpayments(factory, singles_game):
    change = build_addition(*await factory.create_players(2))

    await apply_change(singles_game.organiser, singles_game.booking, change)

    for player, payment in zip(singles_game.players, singles_game.payments, strict=True):
        assert await list_refund_amounts(player, payment) == [6250]


async def test_addition_returns_confirmed_booking_to_pending(singles_game, player):
    booking = await apply_change(
        singles_game.organiser, singles_game.booking, build_addition(player)
    )

    assert booking["state"] == "pending"
    assert await get_slot_state(player, singles_game.slot) == "held"


@pytest.mark.parametrize(("hours_before", "expected_hours_before"), [(72, 24), (30, 6), (5, 2)])
async def test_renewed_hold_deadline(
    singles_game, player, clock, hours_before, expected_hours_before
):
    start = singles_game.slot.start
    clock.set_time(start - timedelta(hours=hours_before))

    booking = await apply_change(
        singles_game.organiser, singles_game.booking, build_addition(player)
    )

    expected_deadline = start - timedelta(hours=expected_hours_before)
    assert datetime.fromisoformat(booking["holdUntil"]) == expected_deadline


async def test_pending_booking_keeps_its_deadline(factory, player, clock):
    game = await factory.create_game(player_count=2, seat_count=2)
    clock.advance_time(timedelta(hours=5))

    booking = await apply_change(game.organiser, game.booking, build_addition(player))

    assert booking["holdUntil"] == game.booking["holdUntil"]


@pytest.fixture
async def uneven_game(factory, player):
    """Three unpaid players who split 10001."""
    slot = await factory.create_slot(price_agorot=10_001)
    game = await factory.create_game(player_count=2, seat_count=2, slot=slot)
    game.booking = await apply_change(game.organiser, game.booking, build_addition(player))
    game.players.append(player)
    return game


async def test_remainder_goes_to_first_seats(uneven_game):
    assert list_share_values(uneven_game.booking, "amountAgorot") == [3334, 3334, 3333]


async def test_fourth_player_refunds_uneven_shares_exactly(factory, uneven_game):
    payments = {
        player: await player.pay_share(uneven_game.booking) for player in uneven_game.players
    }
    change = build_addition(await factory.create_player())

    booking = await apply_change(uneven_game.organiser, uneven_game.booking, change)

    refunds = [await list_refund_amounts(player, payment) for player, payment in payments.items()]
    assert list_share_values(booking, "amountAgorot") == [2501, 2500, 2500, 2500]
    assert refunds == [[833], [834], [833]]


async def test_form_opened_before_addition_refunds_the_excess(factory):
    game = await factory.create_game(player_count=2, seat_count=2)
    friend = game.players[1]
    payment = await friend.open_card_form(game.booking)
    change = build_addition(*await factory.create_players(2))
    await apply_change(game.organiser, game.booking, change)

    await friend.submit_card_form(payment)

    share = await friend.get_share(game.booking)
    assert (share["state"], share["paidAgorot"]) == ("paid", 6250)
    assert await list_refund_amounts(friend, payment) == [6250]


async def test_removed_player_is_added_again_with_new_share(confirmed_game):
    organiser, old_booking = confirmed_game.organiser, confirmed_game.booking
    await apply_change(organiser, old_booking, build_removal(old_booking, 3))

    booking = await apply_change(organiser, old_booking, build_addition(confirmed_game.players[3]))

    assert booking["shares"][3]["userId"] == confirmed_game.players[3].id
    assert booking["shares"][3]["id"] != old_booking["shares"][3]["id"]


async def test_added_player_is_invited_with_new_amount(singles_game, player, runtime):
    await apply_change(singles_game.organiser, singles_game.booking, build_addition(player))

    [invitation] = await list_notifications(runtime, player)
    assert invitation.kind == "invitation"
    assert "₪83.33" in invitation.body


async def test_fifth_player_is_refused(confirmed_game, player):
    response = await request_quote(
        confirmed_game.organiser, confirmed_game.booking, build_addition(player)
    )

    assert read_error(response) == (409, "too_many_players")


async def test_seated_player_is_refused(singles_game):
    change = build_addition(singles_game.players[1])

    response = await request_quote(singles_game.organiser, singles_game.booking, change)

    assert read_error(response) == (409, "already_in_booking")


async def test_invalid_phone_names_its_field(singles_game):
    change = build_addition({"phone": "12345", "label": "Gil"})

    response = await request_quote(singles_game.organiser, singles_game.booking, change)

    assert list(response.json()["fields"]) == ["change.invitees.0.phone"]
