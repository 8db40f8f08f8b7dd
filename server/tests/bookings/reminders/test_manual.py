from datetime import timedelta

import pytest

from tests.support.games import insert_block
from tests.support.player import read_error, read_json
from tests.support.queries import list_notifications


@pytest.fixture
async def game(factory):
    return await factory.create_game(paid_count=1)


async def send_reminder(sender, booking, recipient, **fields):
    body = {"userId": recipient.id, **fields}
    return await sender.post(f"/bookings/{booking['id']}/reminders", body)


async def test_reminder_names_sender_and_amount(game, runtime):
    read_json(await send_reminder(game.organiser, game.booking, game.players[1]))

    [reminder] = await list_notifications(runtime, game.players[1], "payment_reminder")
    assert reminder.title == "\u2068Player 1\u2069 reminds you to pay \u2066₪62.50\u2069"


async def test_reminder_of_covered_share_explains_repayment(game, runtime):
    await game.organiser.cover_rest(game.booking)

    await send_reminder(game.organiser, game.booking, game.players[1])

    [reminder] = await list_notifications(runtime, game.players[1], "payment_reminder")
    assert "whoever covered your share" in reminder.body


async def test_caller_cannot_supply_text(game):
    response = await send_reminder(game.organiser, game.booking, game.players[1], body="Pay me")

    assert response.status_code == 422


async def test_sender_must_be_in_booking(game, player):
    assert (await send_reminder(player, game.booking, game.players[1])).status_code == 404


async def test_recipient_must_be_in_booking(game, player):
    assert (await send_reminder(game.organiser, game.booking, player)).status_code == 404


async def test_caller_cannot_be_recipient(game):
    assert (await send_reminder(game.players[1], game.booking, game.players[1])).status_code == 422


async def test_reminder_does_not_disclose_owner_of_invited_number(factory, player):
    invitee = await factory.create_player()
    booking = await player.create_booking(
        await factory.create_slot(), [{"phone": invitee.phone, "label": "Shir"}]
    )

    assert (await send_reminder(player, booking, invitee)).status_code == 404


async def test_paid_player_cannot_be_reminded(game):
    response = await send_reminder(game.players[1], game.booking, game.organiser)

    assert read_error(response) == (409, "nothing_due")


async def test_player_who_turned_reminders_off_cannot_be_reminded(game):
    preferences = {"gameReminderMin": 120, "paymentReminders": False}
    await game.players[1].patch("/me", {"notifyPrefs": preferences})

    response = await send_reminder(game.organiser, game.booking, game.players[1])

    assert read_error(response) == (409, "reminders_disabled")


async def test_blocked_player_cannot_send_reminder(game, factory):
    sender, recipient = game.players[:2]
    await insert_block(factory, recipient, sender)

    response = await send_reminder(sender, game.booking, recipient)

    assert read_error(response) == (409, "reminders_disabled")


@pytest.mark.parametrize(("delay_minutes", "expected_status"), [(59, 429), (60, 204)])
async def test_share_gets_one_reminder_per_hour_from_all_senders(
    game, clock, delay_minutes, expected_status
):
    await send_reminder(game.organiser, game.booking, game.players[1])
    clock.advance_time(timedelta(minutes=delay_minutes))

    response = await send_reminder(game.players[2], game.booking, game.players[1])

    assert response.status_code == expected_status


async def test_sender_is_limited_to_20_reminders_per_day(game, clock):
    statuses = []
    for _ in range(7):
        clock.advance_time(timedelta(hours=1))
        for recipient in game.players[1:]:
            response = await send_reminder(game.organiser, game.booking, recipient)
            statuses.append(response.status_code)

    assert statuses == [204] * 20 + [429]
