import pytest

from tests.support.games import insert_block, update_user_columns
from tests.support.player import read_error


async def test_profile_counts_played_and_shared_games(factory, run_jobs):
    shared_game = await factory.create_game(player_count=2, paid_count=2, seat_count=2)
    subject, viewer = shared_game.players
    await subject.cover_rest(await subject.create_booking(await factory.create_slot()))
    await subject.create_booking(await factory.create_slot(), [viewer])
    await run_jobs(at=shared_game.slot.end)

    profile = await viewer.get_json(f"/players/{subject.id}")

    assert (profile["gameCount"], profile["sharedGameCount"]) == (2, 1)


async def test_non_discoverable_profile_has_no_match(factory, player):
    other = await factory.create_player(display_name="Shir Oz", is_discoverable=False)

    profile = await player.get_json(f"/players/{other.id}")

    assert (profile["displayName"], profile["match"]) == ("Shir Oz", None)


async def test_own_profile_has_no_match(player):
    assert (await player.get_json(f"/players/{player.id}"))["match"] is None


async def test_profile_of_blocker_is_not_found(factory, player):
    other = await factory.create_player()
    await insert_block(factory, other, player)

    assert read_error(await player.get(f"/players/{other.id}")) == (404, "not_found")


@pytest.mark.parametrize("state", ["suspended", "deleted"])
async def test_profile_of_inactive_account_is_not_found(factory, player, state):
    other = await factory.create_player()
    await update_user_columns(factory, other, state=state)

    assert read_error(await player.get(f"/players/{other.id}")) == (404, "not_found")


@pytest.mark.parametrize("path", ["/partners", "/partners/saved", "/players/{id}"])
async def test_response_holds_no_phone_email_or_coordinates(factory, player, path):
    other = await factory.create_player(location={"lat": 32.13, "lng": 34.87})
    await update_user_columns(factory, other, email="other@example.com")
    await player.put(f"/partners/saved/{other.id}")

    response = await player.get(path.format(id=other.id))

    assert other.id in response.text
    for value in (other.phone, "@", "32.13", "34.87", '"lat"', '"lng"'):
        assert value not in response.text


async def test_unaccepted_phone_invitation_is_no_shared_game(factory, player, run_jobs):
    invitee = await factory.create_player()
    slot = await factory.create_slot(price_agorot=0)
    await player.create_booking(slot, [{"phone": invitee.phone, "label": "Dana"}])
    await run_jobs(at=slot.end)

    assert (await player.get_json(f"/players/{invitee.id}"))["sharedGameCount"] == 0
