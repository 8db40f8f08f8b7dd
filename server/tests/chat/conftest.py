from dataclasses import dataclass

import pytest

from tests.support.games import insert_block
from tests.support.player import Player, read_json


@dataclass
class Chat:
    booking: dict
    organiser: Player
    friend: Player

    @property
    def path(self):
        return f"/bookings/{self.booking['id']}"

    async def request_message(self, author, text="Hello", key=None):
        headers = {"Idempotency-Key": key} if key else None
        return await author.post(f"{self.path}/messages", {"text": text}, headers)

    async def send_message(self, author, text="Hello", key=None):
        return read_json(await self.request_message(author, text, key))

    async def list_texts(self, viewer, **parameters):
        page = await viewer.get_json(f"{self.path}/messages", **parameters)
        return [message["text"] for message in page["items"]]

    async def get_unread_count(self, viewer):
        return (await viewer.get_json(f"{self.path}/chat"))["unreadCount"]

    async def mark_read(self, viewer, message):
        return await viewer.put(f"{self.path}/chat/read-marker", {"messageId": message["id"]})


@pytest.fixture
async def chat(factory):
    game = await factory.create_game(player_count=2)
    return Chat(game.booking, *game.players)


@pytest.fixture
async def blocked_chat(factory, chat):
    """The friend has blocked the organiser."""
    await insert_block(factory, chat.friend, chat.organiser)
    return chat


@pytest.fixture
async def phone_invitee_chat(factory):
    """The friend is invited by phone number and has not accepted."""
    organiser, friend = await factory.create_players(2)
    invitees = [{"phone": friend.phone, "label": "Guest"}]
    booking = await organiser.create_booking(await factory.create_slot(), invitees)
    return Chat(booking, organiser, friend)
