import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState

from mossrose.realtime.background import run_in_background
from mossrose.realtime.broadcaster import Broadcaster
from mossrose.realtime.connection import serve_socket

CLOSE_TIMEOUT_SEC = 5


@asynccontextmanager
async def run_broadcaster(app: FastAPI) -> AsyncIterator[None]:
    broadcaster = app.state.broadcaster = Broadcaster(app.state.resources)
    async with run_in_background(
        broadcaster.maintain_subscription(), broadcaster.send_heartbeats()
    ):
        yield


router = APIRouter(lifespan=run_broadcaster)


@router.websocket("/realtime")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = await serve_socket(websocket, websocket.app.state.broadcaster)
    if WebSocketState.DISCONNECTED in (websocket.client_state, websocket.application_state):
        return
    # A client that has stopped reading blocks the close frame. uvicorn then closes the transport.
    with suppress(TimeoutError, WebSocketDisconnect):
        async with asyncio.timeout(CLOSE_TIMEOUT_SEC):
            await websocket.close(close_code)
