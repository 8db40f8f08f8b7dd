from datetime import timedelta

from tests.support.factory import Game
from tests.support.player import read_json

STRAIGHT_SETS = {
    "A": [{"a": 6, "b": 4}, {"a": 6, "b": 3}],
    "B": [{"a": 4, "b": 6}, {"a": 3, "b": 6}],
}


async def create_started_game(factory, players, phone_invitees=()):
    """Book a free court for `players`, and move the clock to its start."""
    clock = factory.runtime.services.clock
    slot = await factory.create_slot(start=clock.get_time() + timedelta(hours=3), price_agorot=0)
    booking = await players[0].create_booking(slot, [*players[1:], *phone_invitees])
    clock.set_time(slot.start)
    return Game(booking, slot, players, [])


def build_result_body(game, winner="A", **fields):
    """The first half of the game's players is team A."""
    user_ids = [player.id for player in game.players]
    team_size = len(user_ids) // 2
    return {
        "bookingId": game.booking["id"],
        "teamA": user_ids[:team_size],
        "teamB": user_ids[team_size:],
        "sets": STRAIGHT_SETS[winner],
        "winner": winner,
        **fields,
    }


async def submit_result(game, **fields):
    return read_json(await game.organiser.post("/results", build_result_body(game, **fields)))


async def request_confirmation(player, result):
    return await player.post(f"/results/{result['id']}/confirm")


async def request_dispute(player, result):
    return await player.post(f"/results/{result['id']}/dispute")


async def create_confirmed_result(factory, players, winner="A"):
    result = await submit_result(await create_started_game(factory, players), winner=winner)
    return read_json(await request_confirmation(players[-1], result))


async def list_levels(players):
    return [(await player.get_json("/me"))["level"] for player in players]
