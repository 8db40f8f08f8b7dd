import pytest

from tests.support.invitations import get_invitation_path
from tests.support.player import read_error, read_json
from tests.support.queries import list_notifications
from tests.support.sign_in import sign_in_with_sms

NEW_PHONE = "+972522345678"


@pytest.fixture
async def game(factory):
    return await factory.create_game(player_count=2)


@pytest.fixture
def seat_path(game):
    return get_invitation_path(game.booking["shares"][1])


@pytest.fixture
def invite_phone(factory, player):
    async def create_booking(phone):
        slot = await factory.create_slot()
        return await player.create_booking(slot, [{"phone": phone, "label": "Dana from work"}])

    return create_booking


async def test_invitee_accepts_seat(game, seat_path):
    booking = read_json(await game.players[1].post(f"{seat_path}/accept"))

    assert booking["shares"][1]["seatState"] == "accepted"


async def test_decline_opens_seat(game, seat_path):
    read_json(await game.players[1].post(f"{seat_path}/decline"))

    share = (await game.organiser.get_booking(game.booking))["shares"][1]
    assert (share["seatState"], share["amountAgorot"]) == ("open", 6250)


async def test_decline_notifies_organiser(game, seat_path, runtime):
    await game.players[1].post(f"{seat_path}/decline")

    [notification] = await list_notifications(runtime, game.organiser)
    assert notification.kind == "invitation_declined"


async def test_accepted_invitation_cannot_be_declined(game, seat_path):
    await game.players[1].pay_share(game.booking)

    response = await game.players[1].post(f"{seat_path}/decline")

    assert read_error(response) == (409, "invitation_accepted")


async def test_seat_reserved_for_account_is_hidden_from_others(seat_path, player):
    assert (await player.post(f"{seat_path}/accept")).status_code == 404


async def test_booking_link_takes_open_seat(game, player):
    booking = read_json(await player.post(f"{get_invitation_path(game.booking)}/accept"))

    assert booking["shares"][2]["userId"] == player.id


async def test_booking_link_refuses_full_game(factory, player):
    full_game = await factory.create_game(player_count=4)

    response = await player.post(f"{get_invitation_path(full_game.booking)}/accept")

    assert read_error(response) == (409, "game_full")


async def test_invitation_to_expired_booking_is_closed(game, seat_path, run_jobs):
    await run_jobs(at=game.booking["holdUntil"])

    assert (await game.players[1].get_json(seat_path))["status"] == "closed"


async def test_phone_invitation_hides_account_from_organiser(factory, invite_phone):
    friend = await factory.create_player()

    share = (await invite_phone(friend.phone))["shares"][1]

    assert (share["userId"], share["player"], share["label"]) == (None, None, "Dana from work")


async def test_phone_invitation_waits_for_first_sign_in(client, invite_phone):
    booking = await invite_phone(NEW_PHONE)

    friend = await sign_in_with_sms(client, NEW_PHONE)

    assert [item["id"] for item in (await friend.get_json("/bookings"))["items"]] == [booking["id"]]


async def test_phone_invitation_link_works_for_account_without_that_phone(factory, invite_phone):
    share = (await invite_phone(NEW_PHONE))["shares"][1]
    friend = await factory.create_player()

    booking = read_json(await friend.post(f"{get_invitation_path(share)}/accept"))

    assert booking["shares"][1]["userId"] == friend.id
