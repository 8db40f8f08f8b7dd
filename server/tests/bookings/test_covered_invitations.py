"""A covered seat whose invitation is still unanswered when the game has ended."""

from datetime import datetime, timedelta

import pytest

from tests.support.invitations import get_invitation_path
from tests.support.player import read_error, read_json


def get_start(booking):
    return datetime.fromisoformat(booking["slot"]["start"])


@pytest.fixture
async def booking(factory, player, clock):
    invitee = {"phone": "+972522345678", "label": "Guy"}
    booking = await player.create_booking(await factory.create_slot(), [invitee])
    await player.cover_rest(booking)
    clock.set_time(get_start(booking) + timedelta(days=1))
    return booking


@pytest.fixture
def seat_path(booking):
    return get_invitation_path(booking["shares"][1])


@pytest.fixture
async def friend(factory, booking):
    return await factory.create_player()


async def test_link_keeps_its_landing_page(client, booking):
    response = await client.get(booking["shares"][1]["invitationUrl"])

    assert response.status_code == 200


async def test_invitation_stays_available(friend, seat_path):
    assert (await friend.get_json(seat_path))["status"] == "available"


async def test_accepting_and_paying_repays_organiser(player, friend, booking, seat_path):
    read_json(await friend.post(f"{seat_path}/accept"))

    await friend.pay_share(booking)

    assert (await player.get_share(booking))["paidAgorot"] == 25_000 - 6250


async def test_accepting_is_refused_after_repayment_period(friend, booking, seat_path, clock):
    clock.set_time(get_start(booking) + timedelta(days=30, hours=2))

    assert read_error(await friend.post(f"{seat_path}/accept")) == (409, "game_started")


async def test_booking_link_takes_no_covered_open_seat(friend, booking):
    response = await friend.post(f"{get_invitation_path(booking)}/accept")

    assert read_error(response) == (409, "game_started")
