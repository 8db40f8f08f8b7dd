import pytest


@pytest.fixture
async def confirmed_game(factory):
    return await factory.create_game(paid_count=4)


@pytest.fixture
async def singles_game(factory):
    """Two players who have each paid 12500."""
    return await factory.create_game(player_count=2, paid_count=2, seat_count=2)
