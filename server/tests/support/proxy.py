import asyncio
from contextlib import asynccontextmanager, suppress
from enum import StrEnum

from dev.processes import LOOPBACK_HOST

CHUNK_BYTES = 64 * 1024


class Outage(StrEnum):
    # Open connections are reset, and new ones are refused.
    REFUSING = "refusing"
    # Open and new connections never carry data again, even after the outage.
    UNRESPONSIVE = "unresponsive"


class TcpProxy:
    """Simulate the outage of a server without stopping it."""

    def __init__(self, connect_upstream):
        self.port = 0
        self._connect_upstream = connect_upstream
        self._outage = None
        self._writers = set()
        self._forwarding_writers = set()

    async def start_listening(self):
        self._server = await asyncio.start_server(self._handle_connection, LOOPBACK_HOST, self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_listening(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    def start_outage(self, outage):
        self._outage = outage
        self._forwarding_writers.clear()
        if outage == Outage.REFUSING:
            self.stop_listening()

    async def end_outage(self):
        if self._outage == Outage.REFUSING:
            await self.start_listening()
        self._outage = None

    async def _handle_connection(self, client_reader, client_writer):
        self._writers.add(client_writer)
        upstream_reader, upstream_writer = await self._connect_upstream()
        self._writers.add(upstream_writer)
        if self._outage is None:
            self._forwarding_writers |= {client_writer, upstream_writer}
        await asyncio.gather(
            self._forward_data(client_reader, upstream_writer),
            self._forward_data(upstream_reader, client_writer),
        )

    async def _forward_data(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                if writer in self._forwarding_writers:
                    writer.write(chunk)
                    await writer.drain()
        writer.close()


@asynccontextmanager
async def run_proxy(connect_upstream):
    proxy = TcpProxy(connect_upstream)
    await proxy.start_listening()
    try:
        yield proxy
    finally:
        proxy.stop_listening()
