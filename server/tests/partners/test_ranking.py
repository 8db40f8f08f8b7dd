import random

import pytest

from tests.support.games import insert_block, update_user_columns
from tests.support.player import read_error

MONDAY_EVENING = [{"weekday": 1, "startMin": 1080, "endMin": 1320}]


async def list_partner_ids(player, **params):
    return [item["userId"] for item in (await player.get_json("/partners", **params))["items"]]


async def list_all_pages(player, limit):
    page = await player.get_json("/partners", limit=limit)
    partners = page["items"]
    while page["nextCursor"]:
        page = await player.get_json("/partners", limit=limit, cursor=page["nextCursor"])
        partners += page["items"]
    return partners


def generate_profile(generator):
    start_min = generator.randrange(900, 1400)
    return {
        "level": generator.choice([1, 3, 3.4, 3.5, 3.5, 3.6, 4, 5, 7]),
        "style": generator.choice(["defensive", "balanced", "balanced", "attacking"]),
        "home_city": generator.choice(["tel-aviv", "herzliya", "haifa"]),
        "availability": [{"weekday": 1, "startMin": start_min, "endMin": start_min + 200}],
    }


async def test_pages_equal_ranking_of_all_players(factory):
    generator = random.Random(1)
    viewer = await factory.create_player(availability=MONDAY_EVENING)
    players = [await factory.create_player(**generate_profile(generator)) for _ in range(60)]
    matches = [(await viewer.get_json(f"/players/{player.id}"))["match"] for player in players]
    matches.sort(key=lambda match: (match["score"], match["userId"]), reverse=True)

    partners = await list_all_pages(viewer, limit=3)

    assert partners == [match for match in matches if match["score"] >= 0.3]


async def test_shared_availability_outranks_identical_level(factory):
    viewer = await factory.create_player(availability=MONDAY_EVENING)
    await factory.create_players(3)
    available = await factory.create_player(level=4.5, availability=MONDAY_EVENING)

    assert await list_partner_ids(viewer, limit=1) == [available.id]


async def test_equal_scores_are_paged_without_gaps_or_repeats(factory, player):
    others = await factory.create_players(5)

    partners = await list_all_pages(player, limit=2)

    assert sorted(item["userId"] for item in partners) == sorted(other.id for other in others)


@pytest.mark.parametrize(
    ("fields", "expected_scores"),
    [
        ({"level": 5.5}, [0.3]),
        ({"level": 5.0, "home_city": "haifa"}, [0.3]),
        ({"level": 4.5, "home_city": "haifa", "style": "attacking"}, [0.3]),
        ({"level": 5.1, "home_city": "haifa"}, []),
        ({"level": 5.5, "home_city": "givatayim"}, []),
    ],
)
async def test_only_scores_below_threshold_are_hidden(factory, player, fields, expected_scores):
    await factory.create_player(**fields)

    partners = (await player.get_json("/partners"))["items"]

    assert [partner["score"] for partner in partners] == expected_scores


async def test_profile_update_changes_score(factory, player):
    await factory.create_player(availability=MONDAY_EVENING)

    await player.patch("/me", {"availability": MONDAY_EVENING})

    assert (await player.get_json("/partners"))["items"][0]["score"] == 1


async def test_viewer_is_not_listed(player):
    assert await list_partner_ids(player) == []


@pytest.mark.parametrize(
    "columns",
    [
        {"state": "suspended"},
        {"state": "deleted"},
        {"display_name": ""},
        {"home_city": None},
        {"is_discoverable": False},
    ],
)
async def test_unavailable_player_is_not_listed(factory, player, columns):
    await update_user_columns(factory, await factory.create_player(), **columns)

    assert await list_partner_ids(player) == []


async def test_block_hides_both_players_from_each_other(factory, player):
    other = await factory.create_player()

    await insert_block(factory, player, other)

    assert (await list_partner_ids(player), await list_partner_ids(other)) == ([], [])


async def test_viewer_without_home_city_is_refused(factory, player):
    await update_user_columns(factory, player, home_city=None)

    assert read_error(await player.get("/partners")) == (409, "profile_incomplete")


async def test_malformed_cursor_is_refused(player):
    assert read_error(await player.get("/partners", cursor="0.5_1")) == (422, "invalid_fields")
