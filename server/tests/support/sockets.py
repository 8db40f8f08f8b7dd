import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

from reva.live.sockets import MAX_SOCKET_MESSAGE_BYTES

EVENT_TIMEOUT_SECONDS = 10


class LiveSocket:
    def __init__(self, connection):
        self.connection = connection

    async def receive_event(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), EVENT_TIMEOUT_SECONDS))


@asynccontextmanager
async def serve_sockets(app):
    listener = socket.create_server(("127.0.0.1", 0))
    base_url = f"ws://127.0.0.1:{listener.getsockname()[1]}"
    server = uvicorn.Server(
        uvicorn.Config(app, log_config=None, ws_max_size=MAX_SOCKET_MESSAGE_BYTES)
    )
    serving = asyncio.create_task(server.serve([listener]))
    await app.state.live_hub.listening.wait()

    async with AsyncExitStack() as connections:

        async def connect_socket(path, token):
            """Return a subscribed socket. A refusal raises ConnectionClosedError."""
            connection = await connections.enter_async_context(connect(base_url + path))
            await connection.send(json.dumps({"token": token}))
            live_socket = LiveSocket(connection)
            assert await live_socket.receive_event() == {"type": "ready"}
            return live_socket

        yield connect_socket
    server.should_exit = True
    await serving
