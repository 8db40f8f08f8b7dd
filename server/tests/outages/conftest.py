import asyncio

import pytest

from tests.support.proxy import Outage

# REQUEST_TIMEOUT_MS in the app's API client. A later answer reaches nobody.
APP_TIMEOUT_SECONDS = 15


@pytest.fixture(params=list(Outage))
def outage(request):
    return request.param


@pytest.fixture
def wait_with_app_timeout():
    return lambda operation: asyncio.wait_for(operation, APP_TIMEOUT_SECONDS)
