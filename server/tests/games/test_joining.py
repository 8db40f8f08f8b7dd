import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from reva.games.joining import CLAIMS_PER_USER
from tests.support.factory import START_TIME
from tests.support.games import create_open_game, insert_block, request_join, update_user_columns
from tests.support.player import read_error, read_json
from tests.support.queries import list_refund_amounts

CLAIM_END = START_TIME + timedelta(minutes=10)


@pytest.fixture
async def game(factory):
    """An open game for levels 3.0 to 4.0 with one open seat, which costs 12500."""
    return await create_open_game(factory, seat_count=2)


async def get_last_seat(game):
    return (await game.organiser.get_booking(game.booking))["shares"][-1]


async def test_join_claims_open_seat_for_10_minutes(game, player):
    seat = read_json(await request_join(player, game))["shares"][-1]

    assert (seat["userId"], seat["dueAgorot"]) == (player.id, 12_500)
    assert seat["claimExpiresAt"] == "2027-01-09T08:10:00Z"


@pytest.mark.parametrize(("offset_seconds", "expected_state"), [(-1, "accepted"), (0, "open")])
async def test_unpaid_claim_is_released_at_its_deadline(
    game, player, run_jobs, offset_seconds, expected_state
):
    await request_join(player, game)

    await run_jobs(at=CLAIM_END + timedelta(seconds=offset_seconds))

    assert (await get_last_seat(game))["seatState"] == expected_state


async def test_paid_seat_is_kept_after_claim_deadline(game, player, run_jobs):
    await request_join(player, game)
    await player.pay_share(game.booking)

    await run_jobs(at=CLAIM_END)

    assert (await player.get_booking(game.booking))["state"] == "confirmed"


async def test_expired_claim_can_be_taken_before_job_runs(factory, game, player, clock):
    await request_join(await factory.create_player(), game)
    clock.set_time(CLAIM_END)

    await request_join(player, game)

    assert (await get_last_seat(game))["userId"] == player.id


async def test_payment_after_claim_deadline_is_refunded(game, player, run_jobs):
    await request_join(player, game)
    payment = await player.open_card_form(game.booking)
    await run_jobs(at=CLAIM_END)

    await player.submit_card_form(payment)

    assert await list_refund_amounts(player, payment) == [12_500]


async def test_repeated_join_changes_nothing(factory, player, clock):
    game = await create_open_game(factory)
    first_result = read_json(await request_join(player, game))
    clock.set_time(START_TIME + timedelta(minutes=5))

    assert read_json(await request_join(player, game)) == first_result


async def test_concurrent_joins_by_one_player_take_one_seat(factory, player):
    game = await create_open_game(factory)

    await asyncio.gather(*(request_join(player, game) for _ in range(3)))

    shares = (await player.get_booking(game.booking))["shares"]
    assert [share["userId"] for share in shares] == [game.organiser.id, player.id, None, None]


@pytest.mark.parametrize(("player_count", "open_seat_count"), [(2, 1), (20, 1), (20, 3)])
async def test_concurrent_joins_fill_each_seat_once(factory, player_count, open_seat_count):
    game = await create_open_game(factory, player_count=4 - open_seat_count)
    players = await factory.create_players(player_count)

    responses = await asyncio.gather(*(request_join(player, game) for player in players))

    assert Counter(map(read_error, responses)) == {
        (200, None): open_seat_count,
        (409, "game_full"): player_count - open_seat_count,
    }


@pytest.mark.parametrize("level", [3.0, 4.0])
async def test_level_range_includes_its_bounds(factory, game, level):
    response = await request_join(await factory.create_player(level=level), game)

    assert response.status_code == 200


@pytest.mark.parametrize("level", [2.9, 4.1])
async def test_level_outside_range_is_refused(factory, game, level):
    response = await request_join(await factory.create_player(level=level), game)

    assert read_error(response) == (409, "level_out_of_range")


async def test_reserved_seat_cannot_be_claimed(factory, player):
    game = await create_open_game(factory, player_count=4, paid_count=0)

    assert read_error(await request_join(player, game)) == (409, "game_full")


async def test_invitee_takes_reserved_seat_without_deadline(factory):
    game = await create_open_game(factory, player_count=2, paid_count=0)

    seat = read_json(await request_join(game.players[1], game))["shares"][1]

    assert (seat["seatState"], seat["claimExpiresAt"]) == ("accepted", None)


async def test_seat_of_free_court_has_no_deadline(factory, player):
    slot = await factory.create_slot(price_agorot=0)
    game = await create_open_game(factory, slot=slot, paid_count=0)

    await request_join(player, game)

    assert (await player.get_share(game.booking))["claimExpiresAt"] is None


async def test_payment_for_covered_seat_refunds_organiser(game, player):
    cover = await game.organiser.cover_rest(game.booking)
    await request_join(player, game)

    await player.pay_share(game.booking)

    assert await list_refund_amounts(game.organiser, cover) == [12_500]


async def test_unpaid_claim_on_covered_seat_is_released(game, player, run_jobs):
    await game.organiser.cover_rest(game.booking)
    read_json(await request_join(player, game))

    await run_jobs(at=CLAIM_END)

    booking = await game.organiser.get_booking(game.booking)
    assert (booking["state"], booking["shares"][-1]["seatState"]) == ("confirmed", "open")


async def test_private_booking_is_not_found(factory, player):
    game = await factory.create_game(player_count=1)

    assert read_error(await request_join(player, game)) == (404, "not_found")


async def test_game_with_blocked_player_is_not_found(factory, player):
    game = await create_open_game(factory, player_count=2)
    await insert_block(factory, game.players[1], player)

    assert read_error(await request_join(player, game)) == (404, "not_found")


async def test_started_game_is_refused(game, player, clock):
    await game.organiser.cover_rest(game.booking)
    clock.set_time(game.slot.start)

    assert read_error(await request_join(player, game)) == (409, "game_started")


async def test_expired_game_is_refused(game, player, run_jobs):
    await run_jobs(at=game.booking["holdUntil"])

    assert read_error(await request_join(player, game)) == (409, "booking_closed")


async def test_incomplete_profile_is_refused(factory, game, player):
    await update_user_columns(factory, player, display_name="")

    assert read_error(await request_join(player, game)) == (409, "profile_incomplete")


async def test_claims_are_rate_limited(factory, game, player):
    for _ in range(CLAIMS_PER_USER.max_requests):
        read_json(await request_join(player, await create_open_game(factory, paid_count=0)))

    assert read_error(await request_join(player, game)) == (429, "rate_limited")


async def test_join_publishes_game_update_to_club_socket(game, player, open_socket):
    socket = await open_socket(f"/live/clubs/{game.slot.club_id}", game.organiser.token)

    await request_join(player, game)

    assert await socket.receive_event() == {
        "type": "game.updated",
        "bookingId": game.booking["id"],
        "clubId": str(game.slot.club_id),
    }
