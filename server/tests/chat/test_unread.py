from uuid import uuid4

from tests.support.player import read_error
from tests.support.queries import list_notifications


async def list_chat_notifications(runtime, player):
    return await list_notifications(runtime, player, "chat_message")


async def test_unread_count_excludes_own_messages(chat):
    for author in (chat.organiser, chat.friend, chat.organiser):
        await chat.send_message(author)

    assert await chat.get_unread_count(chat.friend) == 2


async def test_unread_count_starts_after_read_marker(chat):
    messages = [await chat.send_message(chat.organiser) for _ in range(3)]

    await chat.mark_read(chat.friend, messages[1])

    assert await chat.get_unread_count(chat.friend) == 1


async def test_read_marker_never_moves_back(chat):
    first, second = [await chat.send_message(chat.organiser) for _ in range(2)]
    await chat.mark_read(chat.friend, second)

    await chat.mark_read(chat.friend, first)

    assert await chat.get_unread_count(chat.friend) == 0


async def test_read_marker_refuses_unknown_message(chat):
    assert read_error(await chat.mark_read(chat.friend, {"id": str(uuid4())})) == (404, "not_found")


async def test_unread_count_excludes_blocked_author(blocked_chat):
    await blocked_chat.send_message(blocked_chat.organiser)

    assert await blocked_chat.get_unread_count(blocked_chat.friend) == 0


async def test_consecutive_unread_messages_notify_once(runtime, chat):
    for _ in range(3):
        await chat.send_message(chat.organiser)

    notifications = await list_chat_notifications(runtime, chat.friend)
    assert [notification.route for notification in notifications] == [f"{chat.path}/chat"]


async def test_reading_chat_marks_its_notification_read(runtime, chat):
    await chat.mark_read(chat.friend, await chat.send_message(chat.organiser))

    [notification] = await list_chat_notifications(runtime, chat.friend)
    assert notification.read_at is not None


async def test_new_message_replaces_read_notification(runtime, chat):
    await chat.mark_read(chat.friend, await chat.send_message(chat.organiser))

    await chat.send_message(chat.organiser, "Running late")

    [notification] = await list_chat_notifications(runtime, chat.friend)
    assert "Running late" in notification.body


async def test_author_is_not_notified(runtime, chat):
    await chat.send_message(chat.organiser)

    assert await list_chat_notifications(runtime, chat.organiser) == []


async def test_blocked_author_causes_no_notification(runtime, blocked_chat):
    await blocked_chat.send_message(blocked_chat.organiser)

    assert await list_chat_notifications(runtime, blocked_chat.friend) == []


async def test_unaccepted_phone_invitee_is_not_notified(runtime, phone_invitee_chat):
    await phone_invitee_chat.send_message(phone_invitee_chat.organiser)

    assert await list_chat_notifications(runtime, phone_invitee_chat.friend) == []
