from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.changes import (
    LEAVE,
    apply_change,
    build_removal,
    build_replacement,
    list_share_values,
    request_quote,
)
from tests.support.factory import SLOT_START
from tests.support.player import read_error
from tests.support.queries import list_refund_amounts

ONE_SECOND = timedelta(seconds=1)


async def remove_seat(game, seat_index):
    return await apply_change(game.organiser, game.booking, build_removal(game.booking, seat_index))


async def test_removal_refunds_removed_player(confirmed_game):
    await remove_seat(confirmed_game, 1)

    refunds = await list_refund_amounts(confirmed_game.players[1], confirmed_game.payments[1])
    assert refunds == [6250]


async def test_removal_leaves_part_paid_shares_unpaid_with_top_ups(confirmed_game):
    booking = await remove_seat(confirmed_game, 1)

    assert booking["state"] == "pending"
    assert list_share_values(booking, "state") == ["unpaid"] * 3
    assert list_share_values(booking, "dueAgorot") == [2084, 2083, 2083]


async def test_top_ups_confirm_booking_again(confirmed_game):
    booking = await remove_seat(confirmed_game, 3)

    for player in confirmed_game.players[:3]:
        await player.pay_share(booking)

    assert (await confirmed_game.organiser.get_booking(booking))["state"] == "confirmed"


async def test_removal_deletes_open_seat(factory):
    game = await factory.create_game(player_count=1, seat_count=2)

    booking = await remove_seat(game, 1)

    assert list_share_values(booking, "amountAgorot") == [25_000]


async def test_removed_player_loses_access(singles_game):
    booking = await remove_seat(singles_game, 1)

    response = await singles_game.players[1].get(f"/bookings/{booking['id']}")

    assert response.status_code == 404


async def test_charge_after_removal_is_refunded(factory):
    game = await factory.create_game(player_count=2)
    friend = game.players[1]
    payment = await friend.open_card_form(game.booking)
    await remove_seat(game, 1)

    await friend.submit_card_form(payment)

    assert await list_refund_amounts(friend, payment) == [6250]


async def test_replacement_keeps_seat_order_and_amounts(confirmed_game, player):
    change = build_replacement(confirmed_game.booking, 1, player)

    booking = await apply_change(confirmed_game.organiser, confirmed_game.booking, change)

    assert booking["shares"][1]["userId"] == player.id
    assert list_share_values(booking, "dueAgorot") == [0, 6250, 0, 0]


async def test_replacement_refunds_previous_player(singles_game, player):
    change = build_replacement(singles_game.booking, 1, player)

    await apply_change(singles_game.organiser, singles_game.booking, change)

    assert await list_refund_amounts(singles_game.players[1], singles_game.payments[1]) == [12_500]


async def test_replacement_without_invitee_opens_seat(singles_game):
    change = build_replacement(singles_game.booking, 1)

    booking = await apply_change(singles_game.organiser, singles_game.booking, change)

    assert list_share_values(booking, "seatState") == ["accepted", "open"]


@pytest.mark.parametrize("build_change", [build_removal, build_replacement])
@pytest.mark.parametrize(
    ("notice", "expected"),
    [
        (timedelta(hours=2) + ONE_SECOND, (200, None)),
        (timedelta(hours=2), (409, "too_late_to_remove")),
    ],
)
async def test_removal_limit_is_two_hours(singles_game, clock, build_change, notice, expected):
    clock.set_time(SLOT_START - notice)
    change = build_change(singles_game.booking, 1)

    response = await request_quote(singles_game.organiser, singles_game.booking, change)

    assert read_error(response) == expected


@pytest.mark.parametrize("build_change", [build_removal, build_replacement])
async def test_organiser_cannot_be_removed(singles_game, build_change):
    change = build_change(singles_game.booking, 0)

    response = await request_quote(singles_game.organiser, singles_game.booking, change)

    assert read_error(response) == (409, "organiser_not_removable")


async def test_removal_of_departed_share_is_refused(singles_game):
    await apply_change(singles_game.players[1], singles_game.booking, LEAVE)
    change = build_removal(singles_game.booking, 1)

    response = await request_quote(singles_game.organiser, singles_game.booking, change)

    assert read_error(response) == (409, "seat_changed")


async def test_removal_of_unknown_share_is_not_found(singles_game):
    change = {"type": "remove_player", "shareId": str(uuid4())}

    response = await request_quote(singles_game.organiser, singles_game.booking, change)

    assert read_error(response) == (404, "not_found")


async def test_leaving_opens_seat(singles_game):
    booking = await apply_change(singles_game.players[1], singles_game.booking, LEAVE)

    assert booking["state"] == "pending"
    assert list_share_values(booking, "seatState") == ["accepted", "open"]


async def test_leaving_refunds_player(singles_game):
    await apply_change(singles_game.players[1], singles_game.booking, LEAVE)

    assert await list_refund_amounts(singles_game.players[1], singles_game.payments[1]) == [12_500]


@pytest.mark.parametrize(
    ("paid_count", "notice", "expected"),
    [
        (2, timedelta(hours=24) + ONE_SECOND, (200, None)),
        (2, timedelta(hours=24), (409, "too_late_to_leave")),
        (1, timedelta(hours=2) + ONE_SECOND, (200, None)),
        (1, timedelta(hours=2), (409, "too_late_to_leave")),
    ],
)
async def test_leaving_limit_depends_on_confirmation(factory, clock, paid_count, notice, expected):
    clock.set_time(SLOT_START - notice)
    game = await factory.create_game(player_count=2, paid_count=paid_count, seat_count=2)

    response = await request_quote(game.players[1], game.booking, LEAVE)

    assert read_error(response) == expected


async def test_leaving_limit_stays_24_hours_after_return_to_pending(confirmed_game, clock):
    clock.set_time(SLOT_START - timedelta(hours=10))
    await remove_seat(confirmed_game, 3)

    response = await request_quote(confirmed_game.players[1], confirmed_game.booking, LEAVE)

    assert read_error(response) == (409, "too_late_to_leave")


async def test_organiser_cannot_leave(singles_game):
    response = await request_quote(singles_game.organiser, singles_game.booking, LEAVE)

    assert read_error(response) == (409, "organiser_not_removable")
