"""Real WebSocket connections on loopback."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

# Only ends a test that would otherwise hang.
RECEIVE_TIMEOUT_SEC = 60


@asynccontextmanager
async def serve_app(app):
    """Serve the already started `app` in this process, and yield its port."""
    config = uvicorn.Config(app, lifespan="off", log_config=None, ws_per_message_deflate=False)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        server_task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield listening_socket.getsockname()[1]
        finally:
            server.should_exit = True
            await server_task


def open_socket(port):
    return connect(f"ws://127.0.0.1:{port}/realtime", proxy=None, open_timeout=RECEIVE_TIMEOUT_SEC)


async def receive_event(websocket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SEC):
        while (event := json.loads(await websocket.recv()))["type"] == "heartbeat":
            continue
        return event


async def wait_for_close_code(websocket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SEC):
        await websocket.wait_closed()
    return websocket.close_code


@asynccontextmanager
async def open_authenticated_socket(port, token):
    async with open_socket(port) as websocket:
        await websocket.send(json.dumps({"token": token}))
        assert await receive_event(websocket) == {"type": "ready"}
        yield websocket
