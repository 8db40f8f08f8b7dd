import pytest


@pytest.fixture
async def booking(factory, player):
    return await player.create_booking(await factory.create_slot())


@pytest.fixture
async def card_id(factory, player):
    await player.pay_share(await player.create_booking(await factory.create_slot()), saveCard=True)
    [card] = (await player.get_json("/me/cards"))["items"]
    return card["id"]
