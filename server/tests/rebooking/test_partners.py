import pytest

from tests.support.games import insert_block, update_user_columns


async def list_partner_ids(player):
    return [partner["id"] for partner in (await player.get_json("/me/past-partners"))["items"]]


@pytest.fixture
async def players(factory):
    return (await factory.create_game(player_count=2, paid_count=2, seat_count=2)).players


async def test_players_of_one_game_list_each_other(players):
    organiser, friend = players

    assert await list_partner_ids(organiser) == [friend.id]
    assert await list_partner_ids(friend) == [organiser.id]


async def test_most_frequent_partner_comes_first(factory):
    organiser, guest, regular = (await factory.create_game(player_count=3, paid_count=3)).players
    await regular.pay_share(await organiser.create_booking(await factory.create_slot(), [regular]))

    assert await list_partner_ids(organiser) == [regular.id, guest.id]


async def test_block_hides_partner_in_both_directions(factory, players):
    await insert_block(factory, *players)

    assert [await list_partner_ids(player) for player in players] == [[], []]


@pytest.mark.parametrize("state", ["deleted", "suspended"])
async def test_inactive_account_is_omitted(factory, players, state):
    await update_user_columns(factory, players[1], state=state)

    assert await list_partner_ids(players[0]) == []


async def test_unanswered_phone_invitation_discloses_no_partner(factory, player):
    friend = await factory.create_player()
    invitee = {"phone": friend.phone, "label": "Dana"}
    await player.create_booking(await factory.create_slot(), [invitee])

    assert await list_partner_ids(player) == []
