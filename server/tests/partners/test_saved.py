from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.games import insert_block
from tests.support.player import read_error, read_json


@pytest.fixture
async def partner(factory, player):
    """A player whom `player` has saved."""
    partner = await factory.create_player()
    await save_partner(player, partner)
    return partner


async def save_partner(player, partner):
    read_json(await player.put(f"/partners/saved/{partner.id}"))


async def list_saved_ids(player, **params):
    page = await player.get_json("/partners/saved", **params)
    return [item["userId"] for item in page["items"]]


async def test_ranking_marks_saved_players(factory, player, partner):
    other = await factory.create_player()

    items = (await player.get_json("/partners"))["items"]

    assert {item["userId"]: item["isSaved"] for item in items} == {
        partner.id: True,
        other.id: False,
    }


async def test_repeated_save_keeps_one_entry(player, partner):
    await save_partner(player, partner)

    assert await list_saved_ids(player) == [partner.id]


async def test_saved_list_belongs_to_one_player(factory, partner):
    assert await list_saved_ids(await factory.create_player()) == []


async def test_saved_list_is_paged_latest_first(factory, player, partner, clock):
    latest = await factory.create_player()
    clock.advance_time(timedelta(minutes=1))
    await save_partner(player, latest)

    first_page = await player.get_json("/partners/saved", limit=1)

    assert first_page["items"][0]["userId"] == latest.id
    assert await list_saved_ids(player, cursor=first_page["nextCursor"]) == [partner.id]


async def test_saved_player_stays_listed_below_threshold(player, partner):
    await partner.patch("/me", {"level": 7, "homeCity": "haifa"})

    assert await list_saved_ids(player) == [partner.id]


async def test_delete_removes_saved_player(player, partner):
    await player.delete(f"/partners/saved/{partner.id}")

    assert await list_saved_ids(player) == []


async def test_block_hides_saved_player(factory, player, partner):
    await insert_block(factory, partner, player)

    assert await list_saved_ids(player) == []


async def test_non_discoverable_saved_player_is_hidden(player, partner):
    await partner.patch("/me", {"isDiscoverable": False})

    assert await list_saved_ids(player) == []


async def test_unknown_player_cannot_be_saved(player):
    assert read_error(await player.put(f"/partners/saved/{uuid4()}")) == (404, "not_found")


async def test_viewer_cannot_be_saved(player):
    assert read_error(await player.put(f"/partners/saved/{player.id}")) == (404, "not_found")
