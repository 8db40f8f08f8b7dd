import asyncio
import json
from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from reva.core.errors import ServiceUnavailableError
from reva.integrations.push import PushMessage, PushOutcome
from reva.notifications.delivery import send_due_pushes
from reva.notifications.models import Notification
from reva.users.sessions import create_session_token
from tests.support.player import Player, read_json
from tests.support.queries import list_notifications


@pytest.fixture
def pushes(app):
    return app.state.pushes


@pytest.fixture(autouse=True)
async def notification(runtime, player, notify_player):
    await register_token(player, "device")
    await notify_player(player)
    return (await list_notifications(runtime, player))[0]


async def register_token(player, token, platform="ios"):
    read_json(await player.put("/me/push-token", {"token": token, "platform": platform}))


def replace_relay(runtime, relay):
    return replace(runtime, services=replace(runtime.services, push_relay=relay))


async def test_ios_push_has_topic_and_route(runtime, settings, notification, pushes):
    await send_due_pushes(runtime)

    [push] = pushes
    assert (push["platform"], push["topic"]) == (1, settings.app_bundle_id)
    assert push["data"] == {"body": {"notificationId": str(notification.id), "route": "/payments"}}


async def test_android_push_has_string_data_and_no_topic(runtime, player, notification, pushes):
    await register_token(player, "device", "android")

    await send_due_pushes(runtime)

    [push] = pushes
    body = json.dumps({"notificationId": str(notification.id), "route": "/payments"})
    assert (push["platform"], push.get("topic")) == (2, None)
    assert push["data"] == {"body": body, "title": "Title", "message": "Body"}


async def test_delivered_push_is_not_repeated(runtime, clock, pushes):
    await send_due_pushes(runtime)
    clock.advance_time(timedelta(minutes=5))

    await send_due_pushes(runtime)

    assert len(pushes) == 1


async def test_concurrent_jobs_push_once(runtime, pushes):
    await asyncio.gather(*(send_due_pushes(runtime) for _ in range(4)))

    assert len(pushes) == 1


async def test_push_is_retried_after_relay_outage(runtime, player, clock, pushes):
    await register_token(player, "outage")
    with pytest.raises(ServiceUnavailableError):
        await send_due_pushes(runtime)
    await register_token(player, "device")
    clock.advance_time(timedelta(minutes=1))

    await send_due_pushes(runtime)

    assert len(pushes) == 1


@pytest.mark.parametrize(("delay_seconds", "expected_attempt_count"), [(59, 1), (60, 2)])
async def test_failed_delivery_is_retried_after_backoff(
    runtime, player, clock, pushes, delay_seconds, expected_attempt_count
):
    await register_token(player, "throttled")
    await send_due_pushes(runtime)
    clock.advance_time(timedelta(seconds=delay_seconds))

    await send_due_pushes(runtime)

    assert len(pushes) == expected_attempt_count


async def test_unregistered_token_is_dropped(runtime, player, notify_player, pushes):
    await register_token(player, "unregistered")
    await send_due_pushes(runtime)
    await notify_player(player)

    await send_due_pushes(runtime)

    assert len(pushes) == 1


async def test_stale_notification_is_not_pushed(runtime, clock, pushes):
    clock.advance_time(timedelta(minutes=31))

    await send_due_pushes(runtime)

    assert len(pushes) == 0


async def test_read_notification_is_not_pushed(runtime, player, pushes):
    await player.post("/notifications/read")

    await send_due_pushes(runtime)

    assert len(pushes) == 0


async def test_signed_out_device_gets_no_push(runtime, player, pushes):
    await player.post("/auth/sign-out")

    await send_due_pushes(runtime)

    assert len(pushes) == 0


async def test_notification_stays_in_inbox_without_relay(runtime, player):
    await send_due_pushes(replace_relay(runtime, None))

    assert [item.next_push_at for item in await list_notifications(runtime, player)] == [None]


async def test_no_row_is_locked_during_relay_call(runtime, notification):
    unlocked_ids = []

    class LockCheckingRelay:
        async def send_messages(self, messages):
            statement = select(Notification.id).with_for_update(skip_locked=True)
            async with runtime.database.begin_transaction() as session:
                unlocked_ids.extend(await session.scalars(statement))
            return [PushOutcome.DELIVERED] * len(messages)

    await send_due_pushes(replace_relay(runtime, LockCheckingRelay()))

    assert unlocked_ids == [notification.id]


async def test_relay_adapter_splits_messages_into_requests_of_100(runtime):
    tokens = ["device"] * 100 + ["unregistered"]
    messages = [
        PushMessage(uuid4(), token, is_ios=True, title="", body="", route="/") for token in tokens
    ]

    outcomes = await runtime.services.push_relay.send_messages(messages)

    assert outcomes == [PushOutcome.DELIVERED] * 100 + [PushOutcome.TOKEN_UNREGISTERED]


async def test_each_signed_in_device_gets_push(runtime, settings, client, player, pushes):
    async with runtime.database.begin_transaction() as session:
        token = await create_session_token(session, settings, UUID(player.id), runtime.get_time())
    await register_token(Player(client, player.id, player.phone, token), "tablet")

    await send_due_pushes(runtime)

    assert sorted(push["tokens"] for push in pushes) == [["device"], ["tablet"]]
