from uuid import uuid4

import pytest

from tests.support.player import read_error, read_json


@pytest.fixture
async def blocked_player(factory, player):
    other_player = await factory.create_player()
    read_json(await player.put(f"/blocks/{other_player.id}"))
    return other_player


async def list_blocked_ids(player, **params):
    return [item["player"]["id"] for item in (await player.get_json("/blocks", **params))["items"]]


async def test_blocked_player_is_listed(player, blocked_player):
    assert await list_blocked_ids(player) == [blocked_player.id]


async def test_blocked_player_does_not_see_block(blocked_player):
    assert await list_blocked_ids(blocked_player) == []


async def test_repeated_block_succeeds(player, blocked_player):
    assert (await player.put(f"/blocks/{blocked_player.id}")).status_code == 204


async def test_unblock_removes_player_from_list(player, blocked_player):
    await player.delete(f"/blocks/{blocked_player.id}")

    assert await list_blocked_ids(player) == []


async def test_blocked_player_cannot_remove_block(player, blocked_player):
    await blocked_player.delete(f"/blocks/{player.id}")

    assert await list_blocked_ids(player) == [blocked_player.id]


async def test_blocked_player_cannot_invite_blocker(factory, player, blocked_player):
    response = await blocked_player.request_booking(await factory.create_slot(), [player])

    assert read_error(response) == (409, "player_unavailable")


async def test_pages_list_each_blocked_player_once(factory, player):
    other_players = await factory.create_players(3)
    for other_player in other_players:
        await player.put(f"/blocks/{other_player.id}")
    cursor = (await player.get_json("/blocks", limit=2))["nextCursor"]

    first_ids = await list_blocked_ids(player, limit=2)
    next_ids = await list_blocked_ids(player, limit=2, cursor=cursor)

    assert sorted(first_ids + next_ids) == sorted(item.id for item in other_players)


async def test_player_cannot_block_own_account(player):
    assert read_error(await player.put(f"/blocks/{player.id}")) == (422, "invalid_fields")


async def test_unknown_player_cannot_be_blocked(player):
    assert read_error(await player.put(f"/blocks/{uuid4()}")) == (404, "not_found")
