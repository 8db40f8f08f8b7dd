import asyncio
import socket
import struct

import uvloop

from dev.processes import LOOPBACK_HOST, build_loopback_url
from reva.core.errors import ServiceUnavailableError
from reva.integrations.http import create_http_client, send_request

# A reset races with the client's connection set-up, so one request does not cover each order.
REQUEST_COUNT = 100
RESET_ON_CLOSE = struct.pack("ii", 1, 0)


def reset_connections(listener):
    listener.settimeout(30)
    for _ in range(REQUEST_COUNT):
        connection, _ = listener.accept()
        connection.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, RESET_ON_CLOSE)
        connection.close()


async def collect_request_errors(url):
    errors = []
    async with create_http_client() as client:
        for _ in range(REQUEST_COUNT):
            try:
                await send_request(client, client.build_request("GET", url), "service")
            except Exception as error:
                errors.append(error)
    return errors


async def test_reset_connection_is_an_outage_on_production_event_loop():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        url = build_loopback_url(listener.getsockname()[1])
        _, errors = await asyncio.gather(
            asyncio.to_thread(reset_connections, listener),
            asyncio.to_thread(uvloop.run, collect_request_errors(url)),
        )

    assert {type(error) for error in errors} == {ServiceUnavailableError}
