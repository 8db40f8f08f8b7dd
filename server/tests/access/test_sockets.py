import pytest
from websockets.exceptions import ConnectionClosedError

from reva.live.hub import MAX_SUBSCRIPTIONS_PER_USER
from reva.live.sockets import MAX_SOCKET_MESSAGE_BYTES
from tests.access.route_table import SOCKET_PATHS


@pytest.fixture
async def club_path(factory):
    return f"/live/clubs/{(await factory.create_club()).id}"


@pytest.mark.parametrize("token", [None, "invalid"])
@pytest.mark.parametrize("template", sorted(SOCKET_PATHS))
async def test_socket_refuses_anonymous_caller(factory, open_socket, template, token):
    game = await factory.create_game()
    resource_id = game.slot.club_id if "clubs" in template else game.booking["id"]

    with pytest.raises(ConnectionClosedError, match="4401"):
        await open_socket(template.format(id=resource_id), token)


async def test_booking_socket_refuses_unrelated_user(factory, player, open_socket):
    game = await factory.create_game()

    with pytest.raises(ConnectionClosedError, match="4404"):
        await open_socket(f"/live/bookings/{game.booking['id']}", player.token)


async def test_booking_socket_sends_nothing_after_sign_out(factory, open_socket):
    game = await factory.create_game()
    socket = await open_socket(f"/live/bookings/{game.booking['id']}", game.organiser.token)
    await game.organiser.post("/auth/sign-out")

    await game.players[1].pay_share(game.booking)

    with pytest.raises(ConnectionClosedError, match="4401"):
        await socket.receive_event()


async def test_socket_refuses_oversized_message(club_path, open_socket):
    with pytest.raises(ConnectionClosedError, match="1009"):
        await open_socket(club_path, "x" * MAX_SOCKET_MESSAGE_BYTES)


async def test_socket_refuses_second_message(club_path, player, open_socket):
    socket = await open_socket(club_path, player.token)

    await socket.connection.send("{}")

    with pytest.raises(ConnectionClosedError, match="4400"):
        await socket.receive_event()


async def test_sockets_of_one_user_are_limited(club_path, player, open_socket):
    for _ in range(MAX_SUBSCRIPTIONS_PER_USER):
        await open_socket(club_path, player.token)

    with pytest.raises(ConnectionClosedError, match="4429"):
        await open_socket(club_path, player.token)


async def test_closed_sockets_do_not_count_toward_limit(club_path, player, open_socket):
    for _ in range(MAX_SUBSCRIPTIONS_PER_USER):
        await (await open_socket(club_path, player.token)).connection.close()

    assert await open_socket(club_path, player.token)
