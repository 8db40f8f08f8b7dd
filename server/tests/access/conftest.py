from dataclasses import replace

import pytest

from tests.access.route_table import list_calls
from tests.access.scenario import Scenario


class DiscardingClipStorage:
    async def upload_file(self, key, file, content_type):
        pass

    def create_download_url(self, key, lifetime):
        return f"https://clips.test/{key}"


@pytest.fixture
async def scenario(app, runtime, factory):
    services = replace(runtime.services, clip_storage=DiscardingClipStorage())
    app.state.runtime = replace(runtime, services=services)
    try:
        scenario = Scenario(factory)
        await scenario.create_resources()
        yield scenario
    finally:
        app.state.runtime = runtime


@pytest.fixture
def calls(scenario):
    return list_calls(scenario)
