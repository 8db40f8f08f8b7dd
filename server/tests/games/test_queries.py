from datetime import datetime

import pytest

from tests.support.factory import parse_local_time
from tests.support.games import create_open_game, insert_block, request_join, update_user_columns
from tests.support.player import read_error


async def create_game_at(factory, local_time):
    slot = await factory.create_slot(start=parse_local_time(local_time))
    return await create_open_game(factory, slot=slot, paid_count=0)


async def list_game_ids(player, **params):
    return [item["id"] for item in (await player.get_json("/games", **params))["items"]]


def get_ids(*games):
    return [game.booking["id"] for game in games]


async def test_games_are_listed_soonest_first(factory, player):
    later = await create_game_at(factory, "2027-01-13 19:00")
    sooner = await create_game_at(factory, "2027-01-12 19:00")

    assert await list_game_ids(player) == get_ids(sooner, later)


async def test_full_game_stays_listed(factory, player):
    game = await create_open_game(factory, player_count=2, seat_count=2)

    assert await list_game_ids(player) == get_ids(game)


async def test_private_booking_is_not_listed(factory, player):
    await factory.create_game(player_count=1)

    assert await list_game_ids(player) == []


async def test_game_is_not_listed_once_hold_has_ended(factory, player, clock):
    game = await create_open_game(factory)
    clock.set_time(datetime.fromisoformat(game.booking["holdUntil"]))

    assert await list_game_ids(player) == []


async def test_expired_game_is_not_listed(factory, player, run_jobs):
    game = await create_open_game(factory)

    await run_jobs(at=game.booking["holdUntil"])

    assert await list_game_ids(player) == []


async def test_started_game_is_not_listed(factory, player, clock):
    game = await create_open_game(factory)
    await game.organiser.cover_rest(game.booking)
    clock.set_time(game.slot.start)

    assert await list_game_ids(player) == []


async def test_game_of_suspended_organiser_is_not_listed(factory, player):
    game = await create_open_game(factory)
    await update_user_columns(factory, game.organiser, state="suspended")

    assert await list_game_ids(player) == []


@pytest.mark.parametrize("seat_index", [0, 1])
@pytest.mark.parametrize("is_viewer_blocker", [True, False])
async def test_block_hides_game_in_both_directions(factory, player, seat_index, is_viewer_blocker):
    game = await create_open_game(factory, player_count=2)
    other = game.players[seat_index]

    await insert_block(factory, *((player, other) if is_viewer_blocker else (other, player)))

    assert await list_game_ids(player) == []


async def test_block_leaves_other_games_listed(factory, player):
    game = await create_open_game(factory)

    await insert_block(factory, player, await factory.create_player())

    assert await list_game_ids(player) == get_ids(game)


@pytest.mark.parametrize(
    ("level_min", "level_max", "expected_count"),
    [(1, 2.9, 0), (1, 3, 1), (3.5, 3.5, 1), (4, 7, 1), (4.1, 7, 0)],
)
async def test_level_filter_matches_overlapping_range(
    factory, player, level_min, level_max, expected_count
):
    await create_open_game(factory, level_range=(3, 4), paid_count=0)

    game_ids = await list_game_ids(player, levelMin=level_min, levelMax=level_max)

    assert len(game_ids) == expected_count


async def test_date_filter_uses_israeli_calendar_date(factory, player):
    times = ["2027-01-11 23:30", "2027-01-12 00:00", "2027-01-12 23:30", "2027-01-13 00:00"]
    games = [await create_game_at(factory, time) for time in times]

    assert await list_game_ids(player, date="2027-01-12") == get_ids(*games[1:3])


async def test_club_filter_applies_across_pages(factory, player):
    games = [await create_game_at(factory, f"2027-01-12 {hour}:00") for hour in range(15, 20)]
    params = {"clubId": [str(game.slot.club_id) for game in games[::2]], "limit": 2}

    first_page = await player.get_json("/games", **params)
    second_page_ids = await list_game_ids(player, **params, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"]] + second_page_ids == get_ids(*games[::2])


async def test_joinable_filter_omits_full_own_and_out_of_range_games(factory, player):
    await create_open_game(factory, player_count=2, seat_count=2)
    await request_join(player, await create_open_game(factory))
    await create_open_game(factory, level_range=(4, 5))
    joinable = await create_open_game(factory)

    assert await list_game_ids(player, isJoinable=True) == get_ids(joinable)


@pytest.mark.parametrize(
    "params", [{"levelMin": "nan"}, {"levelMax": 8}, {"clubId": "1"}, {"cursor": "1"}, {"limit": 0}]
)
async def test_invalid_filter_is_refused(player, params):
    assert read_error(await player.get("/games", **params)) == (422, "invalid_fields")


async def test_detail_shows_non_member_only_accepted_players(factory, player):
    game = await create_open_game(factory, player_count=2, paid_count=1)

    response = await player.get(f"/games/{game.booking['id']}")

    assert response.json()["shares"][0]["player"]["id"] == game.organiser.id
    assert game.players[1].id not in response.text


async def test_detail_of_private_booking_is_not_found(factory, player):
    game = await factory.create_game(player_count=1)

    assert read_error(await player.get(f"/games/{game.booking['id']}")) == (404, "not_found")


async def test_detail_is_not_found_for_blocked_player(factory, player):
    game = await create_open_game(factory)
    await insert_block(factory, game.organiser, player)

    assert read_error(await player.get(f"/games/{game.booking['id']}")) == (404, "not_found")


@pytest.mark.parametrize("route", ["GET /games", "GET /games/{id}", "POST /games/{id}/join"])
async def test_response_holds_no_private_data(factory, player, route):
    organiser = await factory.create_player(location={"lat": 31.23, "lng": 35.67})
    await update_user_columns(factory, organiser, email="organiser@example.com")
    invitee = {"phone": "+972522345678", "label": "My dentist"}
    booking = await organiser.create_booking(
        await factory.create_slot(), [invitee], visibility="open"
    )
    invitation_token = booking["invitationUrl"].split("/")[-1]

    response = await player.request(*route.format(id=booking["id"]).split())

    assert organiser.id in response.text
    for value in (organiser.phone, "@", "31.23", "35.67", invitation_token, *invitee.values()):
        assert value not in response.text
