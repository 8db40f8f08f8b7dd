from datetime import timedelta

import pytest

from tests.support.activities import ACTIVITY_START, create_activity, create_registration
from tests.support.queries import list_notifications


@pytest.fixture
def register_with_setting(factory):
    async def register_player(game_reminder_min):
        preferences = {"gameReminderMin": game_reminder_min, "paymentReminders": True}
        player = await factory.create_player()
        await player.patch("/me", {"notifyPrefs": preferences})
        await create_registration(player, await create_activity(factory, fee_agorot=0))
        return player

    return register_player


@pytest.mark.parametrize(("minutes_before", "expected_count"), [(31, 0), (30, 1), (0, 0)])
async def test_reminder_is_due_from_setting_until_start(
    register_with_setting, run_jobs, runtime, minutes_before, expected_count
):
    player = await register_with_setting(30)

    await run_jobs(at=ACTIVITY_START - timedelta(minutes=minutes_before))

    assert len(await list_notifications(runtime, player, "game_reminder")) == expected_count


async def test_reminder_is_sent_once(register_with_setting, run_jobs, runtime):
    player = await register_with_setting(30)

    await run_jobs(at=ACTIVITY_START - timedelta(minutes=30))
    await run_jobs(at=ACTIVITY_START - timedelta(minutes=29))

    assert len(await list_notifications(runtime, player, "game_reminder")) == 1


async def test_reminder_can_be_turned_off(register_with_setting, run_jobs, runtime):
    player = await register_with_setting(None)

    await run_jobs(at=ACTIVITY_START - timedelta(minutes=5))

    assert await list_notifications(runtime, player, "game_reminder") == []


async def test_reminder_before_registration_is_skipped(
    register_with_setting, run_jobs, runtime, clock
):
    clock.set_time(ACTIVITY_START - timedelta(minutes=20))
    player = await register_with_setting(30)

    await run_jobs()

    assert await list_notifications(runtime, player, "game_reminder") == []
