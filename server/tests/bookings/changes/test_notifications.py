from datetime import timedelta

from tests.support.changes import LEAVE, apply_change, build_addition, build_removal
from tests.support.queries import list_notifications


async def get_change_notification(runtime, player):
    [notification] = await list_notifications(runtime, player, "booking_changed")
    return notification


async def test_addition_tells_players_their_refund(singles_game, player, runtime):
    await apply_change(singles_game.organiser, singles_game.booking, build_addition(player))

    notification = await get_change_notification(runtime, singles_game.players[1])
    assert "₪41.67\u2069 back" in notification.body


async def test_removal_tells_players_their_top_up_and_deadline(confirmed_game, runtime):
    change = build_removal(confirmed_game.booking, 3)

    await apply_change(confirmed_game.organiser, confirmed_game.booking, change)

    notification = await get_change_notification(runtime, confirmed_game.players[1])
    assert "₪20.83\u2069 to pay by Mon 11 Jan, 19:00" in notification.body


async def test_removed_player_is_directed_to_their_refund(singles_game, runtime):
    change = build_removal(singles_game.booking, 1)

    await apply_change(singles_game.organiser, singles_game.booking, change)

    notification = await get_change_notification(runtime, singles_game.players[1])
    assert "removed you" in notification.title
    assert notification.route == "/payments"


async def test_actor_is_not_notified(singles_game, runtime):
    await apply_change(singles_game.players[1], singles_game.booking, LEAVE)

    assert await list_notifications(runtime, singles_game.players[1], "booking_changed") == []


async def test_organiser_is_told_who_left(singles_game, runtime):
    await apply_change(singles_game.players[1], singles_game.booking, LEAVE)

    notification = await get_change_notification(runtime, singles_game.organiser)
    assert "Player 2" in notification.title


async def test_phone_invitee_who_leaves_stays_unnamed(singles_game, player, runtime):
    change = build_addition({"phone": player.phone, "label": "Gil"})
    await apply_change(singles_game.organiser, singles_game.booking, change)

    await apply_change(player, singles_game.booking, LEAVE)

    notification = await get_change_notification(runtime, singles_game.organiser)
    assert notification.title == "A seat in your game is open"


async def test_game_that_becomes_private_publishes_game_update(factory, player, open_socket):
    game = await factory.create_game(player_count=1, visibility="open")
    socket = await open_socket(f"/live/clubs/{game.slot.club_id}", player.token)
    change = {"type": "set_visibility", "visibility": "private"}

    await apply_change(game.organiser, game.booking, change)

    assert (await socket.receive_event())["type"] == "game.updated"


async def test_player_is_told_when_their_claim_expires(factory, player, runtime, run_jobs):
    game = await factory.create_game(player_count=1, paid_count=1, visibility="open")
    await player.post(f"/games/{game.booking['id']}/join")

    await run_jobs(at=runtime.get_time() + timedelta(minutes=10))

    assert (await get_change_notification(runtime, player)).title == "Your seat was released"
