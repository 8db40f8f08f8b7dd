import asyncio
from datetime import timedelta

import pytest

from tests.support.changes import (
    CANCEL,
    LEAVE,
    apply_change,
    build_addition,
    build_removal,
    get_quote,
    list_line_values,
    list_share_values,
    request_change,
    request_quote,
)
from tests.support.player import read_error, read_json
from tests.support.queries import list_notifications, list_refund_amounts


def build_phone_addition(player):
    return build_addition({"phone": player.phone, "label": "Gil"})


async def test_quote_lists_top_ups_then_the_refund(confirmed_game):
    change = build_removal(confirmed_game.booking, 1)

    quote = await get_quote(confirmed_game.organiser, confirmed_game.booking, change)

    assert list_line_values(quote, "amountAgorot") == [8334, 8333, 8333, None]
    assert list_line_values(quote, "dueAgorot") == [2084, 2083, 2083, 0]
    assert list_line_values(quote, "refundAgorot") == [0, 0, 0, 6250]


async def test_quote_gives_resulting_state_and_deadline(singles_game):
    friend = singles_game.players[1]
    quote = await get_quote(friend, singles_game.booking, LEAVE)

    booking = read_json(await request_change(friend, singles_game.booking, LEAVE, quote))

    assert (quote["state"], quote["holdUntil"]) == ("pending", booking["holdUntil"])


async def test_quote_changes_nothing(singles_game, player, runtime):
    await get_quote(singles_game.organiser, singles_game.booking, build_addition(player))

    assert await singles_game.organiser.get_booking(singles_game.booking) == singles_game.booking
    assert await list_notifications(runtime, player) == []


async def test_quote_is_same_whether_or_not_phone_has_account(singles_game, player):
    organiser, booking = singles_game.organiser, singles_game.booking
    unknown_invitee = {"phone": "052-234-5678", "label": "Gil"}

    known_quote = await get_quote(organiser, booking, build_phone_addition(player))
    unknown_quote = await get_quote(organiser, booking, build_addition(unknown_invitee))

    assert known_quote["lines"] == unknown_quote["lines"]


async def test_quote_does_not_match_phone_invitee_to_account(singles_game, player):
    organiser, booking = singles_game.organiser, singles_game.booking
    await apply_change(organiser, booking, build_phone_addition(player))

    response = await request_quote(organiser, booking, build_addition(player))

    assert response.status_code == 200


async def test_change_refuses_phone_of_seated_player(singles_game):
    organiser, booking = singles_game.organiser, singles_game.booking
    change = build_phone_addition(singles_game.players[1])
    quote = await get_quote(organiser, booking, change)

    response = await request_change(organiser, booking, change, quote)

    assert read_error(response) == (409, "already_in_booking")


async def test_quote_hides_label_from_other_players(singles_game, player):
    await apply_change(singles_game.organiser, singles_game.booking, build_phone_addition(player))

    quote = await get_quote(singles_game.players[1], singles_game.booking, LEAVE)

    assert set(list_line_values(quote, "label")) == {None}


async def test_stale_quote_is_refused_and_changes_nothing(factory):
    game = await factory.create_game(paid_count=1)
    change = build_removal(game.booking, 1)
    quote = await get_quote(game.organiser, game.booking, change)
    await game.players[1].pay_share(game.booking)
    expected_booking = await game.organiser.get_booking(game.booking)

    response = await request_change(game.organiser, game.booking, change, quote)

    assert read_error(response) == (409, "quote_changed")
    assert await game.organiser.get_booking(game.booking) == expected_booking


async def test_quote_is_stale_once_policy_applies(factory, clock):
    court = await factory.create_court(await factory.create_club(cancellation_tiers=[]))
    game = await factory.create_game(paid_count=4, slot=await factory.create_slot(court))
    quote = await get_quote(game.organiser, game.booking, CANCEL)
    clock.set_time(game.slot.start - timedelta(hours=24))

    response = await request_change(game.organiser, game.booking, CANCEL, quote)

    assert read_error(response) == (409, "quote_changed")


async def test_quote_to_remove_open_seat_is_stale_once_seat_is_taken(factory, player):
    game = await factory.create_game(player_count=3)
    change = build_removal(game.booking, 3)
    quote = await get_quote(game.organiser, game.booking, change)
    token = game.booking["invitationUrl"].rpartition("/")[2]
    read_json(await player.post(f"/invitations/{token}/accept"))

    response = await request_change(game.organiser, game.booking, change, quote)

    assert read_error(response) == (409, "quote_changed")


async def test_quote_does_not_authorise_another_change(singles_game, player):
    organiser, booking = singles_game.organiser, singles_game.booking
    quote = await get_quote(organiser, booking, build_addition(player))

    response = await request_change(organiser, booking, CANCEL, quote)

    assert read_error(response) == (409, "quote_changed")


async def test_quote_stays_valid_while_only_its_deadline_moves(singles_game, player, clock):
    organiser, booking = singles_game.organiser, singles_game.booking
    clock.set_time(singles_game.slot.start - timedelta(hours=30))
    quote = await get_quote(organiser, booking, build_addition(player))
    clock.advance_time(timedelta(minutes=1))

    response = await request_change(organiser, booking, build_addition(player), quote)

    assert response.status_code == 200


async def test_concurrent_requests_apply_change_once(singles_game, player):
    organiser, booking = singles_game.organiser, singles_game.booking
    change = build_addition(player)
    quote = await get_quote(organiser, booking, change)

    responses = await asyncio.gather(
        *(request_change(organiser, booking, change, quote) for _ in range(5))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
    assert await list_refund_amounts(organiser, singles_game.payments[0]) == [4166]


async def test_only_organiser_can_change_booking(singles_game):
    response = await request_quote(singles_game.players[1], singles_game.booking, CANCEL)

    assert read_error(response) == (409, "not_organiser")


async def test_booking_is_not_found_for_unrelated_user(singles_game, player):
    response = await request_quote(player, singles_game.booking, LEAVE)

    assert read_error(response) == (404, "not_found")


async def test_change_is_refused_from_start_time(singles_game, clock):
    clock.set_time(singles_game.slot.start)

    response = await request_quote(singles_game.organiser, singles_game.booking, CANCEL)

    assert read_error(response) == (409, "game_started")


@pytest.mark.parametrize(
    "change",
    [
        {"type": "unknown"},
        {"type": "add_players", "invitees": []},
        {"type": "set_visibility", "visibility": "open", "levelMin": 5, "levelMax": 3},
    ],
)
async def test_malformed_change_is_invalid(factory, change):
    game = await factory.create_game(player_count=1)

    response = await request_quote(game.organiser, game.booking, change)

    assert read_error(response) == (422, "invalid_fields")


async def test_booking_opens_with_level_range_and_same_amounts(factory):
    game = await factory.create_game(player_count=1)
    change = {"type": "set_visibility", "visibility": "open", "levelMin": 3, "levelMax": 4.5}

    booking = await apply_change(game.organiser, game.booking, change)

    assert (booking["visibility"], booking["levelMin"], booking["levelMax"]) == ("open", 3, 4.5)
    assert list_share_values(booking, "amountAgorot") == [6250] * 4
