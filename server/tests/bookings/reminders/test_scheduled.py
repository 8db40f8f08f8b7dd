import asyncio
from datetime import timedelta

import pytest

from reva.bookings.reminders.scheduled import send_due_reminders
from tests.support.changes import apply_change, build_removal
from tests.support.factory import SLOT_START, START_TIME, parse_local_time
from tests.support.games import create_open_game, request_join
from tests.support.player import read_json
from tests.support.queries import list_notifications

HOLD_UNTIL = START_TIME + timedelta(hours=24)
FIRST_REMINDER_TIME = HOLD_UNTIL - timedelta(hours=12)
SECOND_REMINDER_TIME = HOLD_UNTIL - timedelta(hours=2)
GAME_REMINDER_TIME = SLOT_START - timedelta(hours=2)
SECOND = timedelta(seconds=1)


@pytest.fixture
def run_reminder_job(runtime, clock):
    async def run_job_at(*instants):
        for instant in instants:
            clock.set_time(instant)
            await send_due_reminders(runtime)

    return run_job_at


async def list_reminder_times(runtime, player, kind="payment_reminder"):
    return [item.created_at for item in await list_notifications(runtime, player, kind)]


async def set_preferences(player, **preferences):
    defaults = {"gameReminderMin": 120, "paymentReminders": True}
    read_json(await player.patch("/me", {"notifyPrefs": defaults | preferences}))


def list_surrounding_seconds(instant):
    return [instant - SECOND, instant, instant + SECOND]


async def test_unpaid_player_is_reminded_12_and_2_hours_before_hold_ends(
    factory, runtime, run_reminder_job
):
    game = await factory.create_game(player_count=2, paid_count=1)

    await run_reminder_job(*list_surrounding_seconds(FIRST_REMINDER_TIME))
    await run_reminder_job(*list_surrounding_seconds(SECOND_REMINDER_TIME))

    expected_times = [FIRST_REMINDER_TIME, SECOND_REMINDER_TIME]
    assert await list_reminder_times(runtime, game.players[1]) == expected_times


async def test_payment_reminder_states_amount_and_deadline(factory, runtime, run_reminder_job):
    game = await factory.create_game(player_count=1)

    await run_reminder_job(FIRST_REMINDER_TIME)

    [reminder] = await list_notifications(runtime, game.organiser, "payment_reminder")
    assert "₪62.50" in reminder.title
    assert "by Sun 10 Jan, 10:00" in reminder.body


async def test_reminder_of_invitee_opens_invitation(factory, runtime, run_reminder_job):
    game = await factory.create_game(player_count=2)

    await run_reminder_job(FIRST_REMINDER_TIME)

    invitation, reminder = await list_notifications(runtime, game.players[1])
    assert reminder.route == invitation.route


async def test_paid_player_gets_no_payment_reminder(factory, runtime, run_reminder_job):
    game = await factory.create_game(player_count=2, paid_count=1)

    await run_reminder_job(FIRST_REMINDER_TIME)

    assert await list_reminder_times(runtime, game.organiser) == []


async def test_claimed_seat_gets_no_payment_reminder(
    factory, player, runtime, clock, run_reminder_job
):
    game = await create_open_game(factory)
    clock.set_time(FIRST_REMINDER_TIME - SECOND)
    read_json(await request_join(player, game))

    await run_reminder_job(FIRST_REMINDER_TIME)

    assert await list_reminder_times(runtime, player) == []


async def test_payment_reminders_can_be_turned_off(factory, runtime, run_reminder_job):
    game = await factory.create_game(player_count=1)
    await set_preferences(game.organiser, paymentReminders=False)

    await run_reminder_job(FIRST_REMINDER_TIME)

    assert await list_reminder_times(runtime, game.organiser) == []


async def test_reminder_whose_time_passed_before_booking_is_skipped(
    factory, runtime, clock, run_reminder_job
):
    times = [parse_local_time(f"2027-01-12 {hour}:00") for hour in (15, 16, 17)]
    clock.set_time(times[0])
    slot = await factory.create_slot(start=parse_local_time("2027-01-12 20:00"))
    game = await factory.create_game(player_count=1, slot=slot)

    await run_reminder_job(*times)

    assert await list_reminder_times(runtime, game.organiser) == [times[1]]


async def test_only_latest_payment_reminder_is_sent_after_outage(
    factory, runtime, run_reminder_job
):
    game = await factory.create_game(player_count=1)

    await run_reminder_job(START_TIME, HOLD_UNTIL - timedelta(hours=1))

    assert len(await list_reminder_times(runtime, game.organiser)) == 1


async def test_no_reminder_is_sent_after_its_deadline(factory, runtime, run_reminder_job):
    game = await factory.create_game(player_count=1)

    await run_reminder_job(START_TIME, HOLD_UNTIL)

    assert await list_reminder_times(runtime, game.organiser) == []


async def test_renewed_hold_gets_its_own_reminder(factory, runtime, run_reminder_job):
    game = await factory.create_game(player_count=2, seat_count=2)
    await run_reminder_job(FIRST_REMINDER_TIME)
    for player in game.players:
        await player.pay_share(game.booking)
    await apply_change(game.organiser, game.booking, build_removal(game.booking, 1))
    renewed_reminder_time = SLOT_START - timedelta(hours=24 + 12)

    await run_reminder_job(renewed_reminder_time)

    expected_times = [FIRST_REMINDER_TIME, renewed_reminder_time]
    assert await list_reminder_times(runtime, game.organiser) == expected_times


async def test_concurrent_jobs_send_reminder_once(factory, runtime, clock):
    game = await factory.create_game(player_count=1)
    clock.set_time(FIRST_REMINDER_TIME)

    await asyncio.gather(*(send_due_reminders(runtime) for _ in range(4)))

    assert await list_reminder_times(runtime, game.organiser) == [FIRST_REMINDER_TIME]


async def test_game_reminder_follows_setting_of_each_player(factory, runtime, run_reminder_job):
    game = await factory.create_game(paid_count=4)
    await set_preferences(game.players[1], gameReminderMin=30)
    await set_preferences(game.players[2], gameReminderMin=None)
    late_reminder_time = SLOT_START - timedelta(minutes=30)

    await run_reminder_job(*list_surrounding_seconds(GAME_REMINDER_TIME))
    await run_reminder_job(*list_surrounding_seconds(late_reminder_time))

    assert [
        await list_reminder_times(runtime, player, "game_reminder") for player in game.players[:3]
    ] == [[GAME_REMINDER_TIME], [late_reminder_time], []]


async def test_booking_whose_hold_has_ended_gets_no_game_reminder(
    factory, runtime, run_reminder_job
):
    game = await factory.create_game(player_count=2, paid_count=1)

    await run_reminder_job(GAME_REMINDER_TIME)

    assert await list_reminder_times(runtime, game.organiser, "game_reminder") == []


async def test_removed_player_gets_no_game_reminder(factory, runtime, run_reminder_job):
    game = await factory.create_game(paid_count=4)
    await apply_change(game.organiser, game.booking, build_removal(game.booking, 1))
    await game.organiser.cover_rest(game.booking)

    await run_reminder_job(GAME_REMINDER_TIME)

    assert await list_reminder_times(runtime, game.players[1], "game_reminder") == []


async def test_reminder_of_pending_game_states_payment_deadline(
    factory, runtime, clock, run_reminder_job
):
    clock.set_time(SLOT_START - timedelta(hours=30))
    game = await factory.create_game(player_count=2, paid_count=1)
    await set_preferences(game.organiser, gameReminderMin=24 * 60)

    await run_reminder_job(SLOT_START - timedelta(hours=24))

    [reminder] = await list_notifications(runtime, game.organiser, "game_reminder")
    assert "if every share is paid by Tue 12 Jan, 13:00" in reminder.body


async def test_game_booked_at_short_notice_gets_no_game_reminder(
    factory, runtime, clock, run_reminder_job
):
    clock.set_time(SLOT_START - timedelta(hours=1))
    game = await factory.create_game(player_count=2, seat_count=2, paid_count=2)

    await run_reminder_job(SLOT_START - timedelta(minutes=59))

    assert await list_reminder_times(runtime, game.organiser, "game_reminder") == []
