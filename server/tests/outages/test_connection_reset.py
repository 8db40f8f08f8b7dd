import asyncio
import socket
import struct

import pytest
import uvloop

from dev.processes import LOOPBACK_HOST, build_loopback_url
from reva.core.errors import ServiceUnavailableError
from reva.integrations.http import create_http_client, send_request

RESET_ON_CLOSE = struct.pack("ii", 1, 0)


async def send_request_with_reset_after_connect(listener):
    async def reset_connection(event_name, _details):
        if event_name == "connection.connect_tcp.complete":
            connection, _ = listener.accept()
            connection.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, RESET_ON_CLOSE)
            connection.close()
            # Lets the event loop receive the reset before the request continues.
            await asyncio.sleep(0.1)

    url = build_loopback_url(listener.getsockname()[1])
    async with create_http_client() as client:
        request = client.build_request("GET", url, extensions={"trace": reset_connection})
        await send_request(client, request, "service")


async def test_reset_after_connect_is_an_outage_on_production_event_loop():
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        pytest.raises(ServiceUnavailableError),
    ):
        await asyncio.to_thread(uvloop.run, send_request_with_reset_after_connect(listener))
