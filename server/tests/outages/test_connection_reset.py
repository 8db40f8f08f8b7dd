import httpx
import pytest

from reva.core.errors import ServiceUnavailableError
from reva.integrations.http import ServiceClient, send_request


async def send_request_that_raises(error):
    def raise_error(_request):
        raise error

    async with ServiceClient(transport=httpx.MockTransport(raise_error)) as client:
        await send_request(client, client.build_request("GET", "http://127.0.0.1"), "service")


async def test_socket_discarded_by_uvloop_is_an_outage():
    with pytest.raises(ServiceUnavailableError):
        await send_request_that_raises(AttributeError(name="getpeername"))


async def test_other_attribute_error_propagates():
    with pytest.raises(AttributeError):
        await send_request_that_raises(AttributeError(name="headers"))
