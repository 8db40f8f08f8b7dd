import asyncio
from datetime import timedelta

from tests.support.player import read_error
from tests.support.queries import list_notifications
from tests.support.results import (
    build_result_body,
    create_confirmed_result,
    create_started_game,
    request_dispute,
    submit_result,
)


async def list_result_ids(player, **parameters):
    return [item["id"] for item in (await player.get_json("/results", **parameters))["items"]]


async def test_submission_stores_tiebreak(game):
    sets = [{"a": 7, "b": 6, "tbA": 9, "tbB": 7}]

    result = await submit_result(game, sets=sets)

    assert (result["state"], result["sets"]) == ("submitted", sets)


async def test_submission_notifies_only_opponents(runtime, game, result):
    inboxes = [await list_notifications(runtime, item, "result_submitted") for item in game.players]

    assert [len(inbox) for inbox in inboxes] == [0, 0, 1, 1]


async def test_result_awaits_review_by_opponents_only(game, result):
    result_ids = [await list_result_ids(item, scope="awaiting_review") for item in game.players]

    assert result_ids == [[], [], [result["id"]], [result["id"]]]


async def test_submission_is_published_on_booking_socket(game, open_socket):
    socket = await open_socket(f"/live/bookings/{game.booking['id']}", game.players[2].token)

    await submit_result(game)

    assert (await socket.receive_event())["type"] == "booking.updated"


async def test_invalid_set_is_reported_by_index(game):
    body = build_result_body(game, sets=[{"a": 6, "b": 4}, {"a": 7, "b": 3}])

    response = await game.organiser.post("/results", body)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["sets.1"])


async def test_submission_requires_booking_or_match(game):
    response = await game.organiser.post("/results", build_result_body(game, bookingId=None))

    assert read_error(response) == (422, "invalid_fields")


async def test_only_organiser_submits(game):
    response = await game.players[1].post("/results", build_result_body(game))

    assert read_error(response) == (409, "not_organiser")


async def test_unrelated_user_cannot_submit(game, player):
    assert read_error(await player.post("/results", build_result_body(game))) == (404, "not_found")


async def test_submission_is_refused_before_start(game, clock):
    clock.advance_time(timedelta(seconds=-1))

    response = await game.organiser.post("/results", build_result_body(game))

    assert read_error(response) == (409, "game_not_started")


async def test_submission_is_refused_for_expired_booking(factory, clock):
    game = await factory.create_game()
    clock.set_time(game.slot.start)

    response = await game.organiser.post("/results", build_result_body(game))

    assert read_error(response) == (409, "booking_closed")


async def test_team_cannot_contain_unrelated_user(game, player):
    response = await game.organiser.post("/results", build_result_body(game, teamB=[player.id]))

    assert list(response.json()["fields"]) == ["teamB"]


async def test_team_cannot_contain_unaccepted_phone_invitee(factory, player):
    invitees = [{"phone": player.phone, "label": "Guest"}]
    game = await create_started_game(factory, await factory.create_players(2), invitees)

    response = await game.organiser.post("/results", build_result_body(game, teamB=[player.id]))

    assert list(response.json()["fields"]) == ["teamB"]


async def test_concurrent_submissions_store_one_result(game):
    requests = [game.organiser.post("/results", build_result_body(game)) for _ in range(4)]

    responses = await asyncio.gather(*requests)

    assert sorted(map(read_error, responses)) == [(201, None), *[(409, "result_exists")] * 3]


async def test_new_result_replaces_disputed_result_in_list(game, result):
    await request_dispute(game.players[2], result)

    replacement = await submit_result(game, winner="B")

    assert await list_result_ids(game.organiser) == [replacement["id"]]


async def test_disputed_result_refers_to_its_replacement(game, result):
    await request_dispute(game.players[2], result)

    replacement = await submit_result(game, winner="B")

    disputed = await game.organiser.get_json(f"/results/{result['id']}")
    assert disputed["replacementId"] == replacement["id"]


async def test_booking_player_outside_the_teams_sees_result(game):
    result = await submit_result(game, teamB=[game.players[2].id])

    current = await game.players[3].get_json(f"/bookings/{game.booking['id']}/result")

    assert current["result"]["id"] == result["id"]


async def test_booking_without_score_has_null_result(game):
    current = await game.organiser.get_json(f"/bookings/{game.booking['id']}/result")

    assert current == {"result": None}


async def test_unrelated_user_cannot_read_result(result, player):
    assert read_error(await player.get(f"/results/{result['id']}")) == (404, "not_found")


async def test_list_pages_from_latest_game(factory):
    players = await factory.create_players(2)
    results = [await create_confirmed_result(factory, players) for _ in range(3)]

    first_page = await players[0].get_json("/results", limit=2)
    remaining_ids = await list_result_ids(players[0], cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"]] + remaining_ids
    assert listed_ids == [result["id"] for result in reversed(results)]
