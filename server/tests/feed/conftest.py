import pytest

from tests.support.feed import MockFeed


@pytest.fixture
async def feed(runtime):
    return await MockFeed.register(runtime)
