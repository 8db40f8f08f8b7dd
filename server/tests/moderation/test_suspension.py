import pytest

from reva.users.models import UserState
from tests.support.changes import LEAVE, apply_change
from tests.support.games import update_user_columns
from tests.support.player import read_error
from tests.support.queries import list_refund_amounts


@pytest.fixture
async def game(factory):
    """Two of four seats are paid, and the organiser is suspended."""
    game = await factory.create_game(player_count=2, paid_count=2)
    await update_user_columns(factory, game.organiser, state=UserState.SUSPENDED)
    return game


async def test_link_of_suspended_organiser_takes_no_seat(game, player):
    token = game.booking["invitationUrl"].rpartition("/")[2]

    assert read_error(await player.post(f"/invitations/{token}/accept")) == (404, "not_found")


async def test_link_of_suspended_organiser_has_no_preview(game, client):
    assert (await client.get(game.booking["invitationUrl"])).status_code == 404


async def test_player_can_leave_game_of_suspended_organiser(game):
    await apply_change(game.players[1], game.booking, LEAVE)

    assert await list_refund_amounts(game.players[1], game.payments[1]) == [6250]
