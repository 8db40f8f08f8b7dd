import asyncio
from datetime import timedelta

import pytest

from tests.support.changes import apply_change, build_removal
from tests.support.player import read_error


async def test_history_pages_from_latest_message(chat):
    for text in ("one", "two", "three"):
        await chat.send_message(chat.organiser, text)

    page = await chat.friend.get_json(f"{chat.path}/messages", limit=2)
    earlier_texts = await chat.list_texts(chat.friend, cursor=page["nextCursor"])

    assert [item["text"] for item in page["items"]] + earlier_texts == ["three", "two", "one"]


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 19])
async def test_malformed_cursor_is_refused(chat, cursor):
    assert (await chat.friend.get(f"{chat.path}/messages", cursor=cursor)).status_code == 422


async def test_socket_event_has_ids_only(chat, open_socket):
    socket = await open_socket(f"/live{chat.path}", chat.friend.token)

    message = await chat.send_message(chat.organiser)

    assert await socket.receive_event() == {
        "type": "message.created",
        "bookingId": chat.booking["id"],
        "messageId": message["id"],
    }


async def test_concurrent_repeats_post_one_message(chat):
    await asyncio.gather(*(chat.send_message(chat.organiser, key="key") for _ in range(4)))

    assert await chat.list_texts(chat.friend) == ["Hello"]


async def test_idempotency_key_is_hidden_from_other_players(chat):
    await chat.send_message(chat.organiser, key="key")

    [message] = (await chat.friend.get_json(f"{chat.path}/messages"))["items"]

    assert message["idempotencyKey"] is None


async def test_message_of_maximum_length_is_accepted(chat):
    assert (await chat.request_message(chat.friend, "א" * 1000)).status_code == 201


@pytest.mark.parametrize("text", ["", " \n ", "a" * 1001, "a\x00"], ids=len)
async def test_invalid_text_is_refused(chat, text):
    assert read_error(await chat.request_message(chat.friend, text)) == (422, "invalid_fields")


async def test_unpaired_surrogate_is_refused(chat):
    response = await chat.friend.request(
        "POST",
        f"{chat.path}/messages",
        {"Content-Type": "application/json"},
        content=r'{"text": "\ud83c"}',
    )

    assert read_error(response) == (422, "invalid_fields")


async def test_21st_message_in_one_minute_is_refused(chat):
    for _ in range(20):
        await chat.send_message(chat.friend)

    assert read_error(await chat.request_message(chat.friend)) == (429, "rate_limited")


async def test_rate_limit_resets_after_one_minute(chat, clock):
    for _ in range(20):
        await chat.send_message(chat.friend)

    clock.advance_time(timedelta(minutes=1))

    assert (await chat.request_message(chat.friend)).status_code == 201


async def test_unrelated_user_cannot_post(chat, player):
    assert read_error(await chat.request_message(player)) == (404, "not_found")


@pytest.mark.parametrize("resource", ["messages", "chat"])
async def test_removed_player_loses_access(chat, resource):
    await apply_change(chat.organiser, chat.booking, build_removal(chat.booking, seat_index=1))

    assert read_error(await chat.friend.get(f"{chat.path}/{resource}")) == (404, "not_found")


async def test_blocked_players_see_only_their_own_messages(blocked_chat):
    players = [blocked_chat.organiser, blocked_chat.friend]
    for player, text in zip(players, ["one", "two"], strict=True):
        await blocked_chat.send_message(player, text)

    assert [await blocked_chat.list_texts(player) for player in players] == [["one"], ["two"]]


async def test_phone_invitee_cannot_post_before_accepting(phone_invitee_chat):
    response = await phone_invitee_chat.request_message(phone_invitee_chat.friend)

    assert read_error(response) == (409, "chat_requires_acceptance")


async def test_phone_invitee_can_post_after_accepting(phone_invitee_chat):
    invitee = phone_invitee_chat.friend
    token = (await invitee.get_share(phone_invitee_chat.booking))["invitationToken"]
    await invitee.post(f"/invitations/{token}/accept")

    assert (await phone_invitee_chat.request_message(invitee)).status_code == 201
