from datetime import timedelta

import pytest

from reva.club_api.keys import issue_key
from tests.support.activities import create_activity, create_registration
from tests.support.club_api import create_club_system
from tests.support.player import read_error, read_json
from tests.support.queries import get_gateway_totals

FEED_PATH = "/club-api/reservations"


@pytest.fixture
async def club_system(factory):
    return await create_club_system(factory)


@pytest.fixture
async def game(factory, club_system):
    return await factory.create_game(
        paid_count=3, slot=await factory.create_slot(club_system.court)
    )


@pytest.fixture
async def registration(factory, club_system, player):
    return await create_registration(player, await create_activity(factory, club_system.club))


async def read_page(club_system, url=FEED_PATH):
    return read_json(await club_system.request("GET", url))


async def cancel_reservation(club_system, reservation):
    return await club_system.request("POST", f"{FEED_PATH}/{reservation['id']}/cancel")


def list_statuses(page):
    return [(item["id"], item["data"]["status"]) for item in page["items"]]


async def test_feed_lists_holds_and_registrations_in_order(club_system, game, registration):
    page = await read_page(club_system)

    assert list_statuses(page) == [(game.booking["id"], "held"), (registration["id"], "held")]


@pytest.mark.usefixtures("game")
async def test_last_page_is_empty_and_links_to_itself(club_system):
    last_url = (await read_page(club_system))["next"]

    assert await read_page(club_system, last_url) == {"items": [], "next": last_url}


async def test_confirmation_appears_after_cursor(club_system, game):
    last_url = (await read_page(club_system))["next"]

    await game.players[3].pay_share(game.booking)

    assert list_statuses(await read_page(club_system, last_url)) == [
        (game.booking["id"], "confirmed")
    ]


async def test_expired_hold_appears_as_cancelled(club_system, game, run_jobs):
    await run_jobs(at=game.booking["holdUntil"])

    assert list_statuses(await read_page(club_system)) == [(game.booking["id"], "cancelled")]


@pytest.mark.usefixtures("game", "registration")
async def test_feed_omits_other_clubs(factory):
    assert (await read_page(await create_club_system(factory)))["items"] == []


async def test_repeated_cancellation_refunds_everyone_once(club_system, game, client, run_jobs):
    for _ in range(2):
        read_json(await cancel_reservation(club_system, game.booking))
    await run_jobs()

    assert await get_gateway_totals(client) == (18_750, 18_750)


async def test_club_cancels_registration(club_system, registration):
    await cancel_reservation(club_system, registration)

    assert list_statuses(await read_page(club_system)) == [(registration["id"], "cancelled")]


async def test_another_club_cannot_cancel(factory, game):
    response = await cancel_reservation(await create_club_system(factory), game.booking)

    assert read_error(response) == (404, "not_found")


async def test_new_key_revokes_previous_key(club_system, runtime):
    async with runtime.database.begin_transaction() as session:
        await issue_key(session, club_system.court.club_id)

    assert read_error(await club_system.request("GET", FEED_PATH)) == (401, "unauthorized")


async def test_club_can_cancel_game_in_progress(club_system, game, clock):
    await game.organiser.cover_rest(game.booking)
    clock.set_time(game.slot.end - timedelta(minutes=1))

    await club_system.request("POST", f"{FEED_PATH}/{game.booking['id']}/cancel")

    booking = await game.organiser.get_booking(game.booking)
    assert (booking["state"], booking["paidAgorot"]) == ("cancelled", 0)


async def test_club_cannot_cancel_played_game(club_system, game, clock):
    await game.organiser.cover_rest(game.booking)
    clock.set_time(game.slot.end)

    response = await club_system.request("POST", f"{FEED_PATH}/{game.booking['id']}/cancel")

    assert read_error(response) == (409, "game_started")
