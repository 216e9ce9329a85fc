"""A loopback TCP proxy that simulates an outage without stopping the shared service."""

import asyncio
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

from sqlalchemy import make_url

CHUNK_SIZE_BYTES = 65_536
POSTGRESQL_PORT = 5432
REDIS_PORT = 6379


@dataclass
class ProxyConnection:
    writers: list[asyncio.StreamWriter]
    is_stalled: bool = False

    def abort(self):
        for writer in self.writers:
            writer.transport.abort()


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.target_address = (target_host, target_port)
        self.url = None
        self.is_accepting = True
        self.connections = []
        self.forwarded_bytes = bytearray()

    def stop_service(self):
        """Close every connection, and each new one until `start_service`."""
        self.is_accepting = False
        for connection in self.connections:
            connection.abort()

    def start_service(self):
        self.is_accepting = True

    def stall_connections(self):
        """Discard all traffic of the open connections, including a close. New ones work."""
        for connection in self.connections:
            connection.is_stalled = True

    async def handle_connection(self, client_reader, client_writer):
        connection = ProxyConnection([client_writer])
        self.connections.append(connection)
        if not self.is_accepting:
            connection.abort()
            return
        server_reader, server_writer = await asyncio.open_connection(*self.target_address)
        connection.writers.append(server_writer)
        await asyncio.gather(
            self.forward_stream(connection, client_reader, server_writer),
            self.forward_stream(connection, server_reader, client_writer),
        )

    async def forward_stream(self, connection, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_SIZE_BYTES):
                if not connection.is_stalled:
                    self.forwarded_bytes += chunk
                    writer.write(chunk)
        if not connection.is_stalled:
            connection.abort()


@asynccontextmanager
async def open_proxy(service_url, default_port):
    """Yield a proxy whose `url` replaces `service_url`."""
    url = make_url(service_url)
    proxy = TcpProxy(url.host, url.port or default_port)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        host, port = server.sockets[0].getsockname()
        proxy.url = url.set(host=host, port=port).render_as_string(hide_password=False)
        try:
            yield proxy
        finally:
            proxy.stop_service()
