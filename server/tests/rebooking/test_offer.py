import pytest

from tests.support.factory import parse_local_time
from tests.support.games import insert_block

AFTER_GAME = parse_local_time("2027-01-13 10:00")


async def get_offer(player, booking):
    return await player.get_json(f"/bookings/{booking['id']}/rebooking-offer")


async def list_alternative_ids(game):
    return [slot["id"] for slot in (await get_offer(game.organiser, game.booking))["alternatives"]]


@pytest.fixture
async def club(factory):
    return await factory.create_club()


@pytest.fixture
async def court(factory, club):
    return await factory.create_court(club, number=2)


@pytest.fixture
async def game(factory, court, run_jobs):
    """Played by two on Tuesday 2027-01-12 at 19:00."""
    game = await factory.create_game(2, 2, seat_count=2, slot=await factory.create_slot(court))
    await run_jobs(at=AFTER_GAME)
    return game


@pytest.fixture
def add_slot(factory, court):
    async def create_slot_id(local_time, court=court, **columns):
        return str((await factory.create_slot(court, parse_local_time(local_time), **columns)).id)

    return create_slot_id


async def test_offer_prefers_same_court(factory, club, game, add_slot):
    await add_slot("2027-01-19 19:00", await factory.create_court(club, number=1))
    expected_id = await add_slot("2027-01-19 19:00")

    assert (await get_offer(game.organiser, game.booking))["slot"]["id"] == expected_id


async def test_offer_uses_other_court_if_same_court_is_taken(factory, club, game, add_slot):
    await add_slot("2027-01-19 19:00", is_taken_at_club=True)
    expected_id = await add_slot("2027-01-19 19:00", await factory.create_court(club, number=1))

    assert (await get_offer(game.organiser, game.booking))["slot"]["id"] == expected_id


async def test_alternatives_are_six_nearest_times(game, add_slot):
    times = ("16:30", "17:30", "18:00", "18:30", "19:30", "20:00", "20:30", "21:30")
    slot_ids = [await add_slot(f"2027-01-19 {time}") for time in times]

    assert await list_alternative_ids(game) == slot_ids[1:-1]


async def test_alternatives_include_adjacent_evenings(game, add_slot):
    slot_ids = [await add_slot(f"2027-01-{day} 19:00") for day in (18, 20, 21)]

    assert await list_alternative_ids(game) == slot_ids[:2]


async def test_alternatives_omit_other_durations(game, add_slot):
    await add_slot("2027-01-19 18:00", duration_min=60)

    assert await list_alternative_ids(game) == []


async def test_offer_to_invitee_invites_former_organiser(game):
    offer = await get_offer(game.players[1], game.booking)

    assert offer["playerCount"] == 2
    assert [invitee["id"] for invitee in offer["invitees"]] == [game.organiser.id]


async def test_offer_omits_blocked_player(factory, game):
    await insert_block(factory, *game.players)

    assert (await get_offer(game.organiser, game.booking))["invitees"] == []


async def test_offer_omits_undisclosed_phone_invitee(factory, player):
    invitee = {"phone": (await factory.create_player()).phone, "label": "Dana"}
    booking = await player.create_booking(await factory.create_slot(), [invitee])

    assert (await get_offer(player, booking))["invitees"] == []


async def test_offer_is_hidden_from_other_users(game, player):
    response = await player.get(f"/bookings/{game.booking['id']}/rebooking-offer")

    assert response.status_code == 404
