"""The life cycle of one socket. It holds a database connection only while it checks the token."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from mossrose.accounts.dependencies import get_detached_user
from mossrose.accounts.errors import InvalidTokenError
from mossrose.accounts.tokens import decode_token
from mossrose.core.clock import get_current_time
from mossrose.core.resources import Resources
from mossrose.realtime.background import run_in_background
from mossrose.realtime.broadcaster import Broadcaster, CloseCode, Subscriber
from mossrose.realtime.schemas import ReadyEvent, SocketAuthentication

AUTHENTICATION_TIMEOUT_SEC = 10
SUBSCRIPTION_TIMEOUT_SEC = 5
REVOCATION_CHECK_INTERVAL_SEC = 300


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SEC):
            message = await websocket.receive()
        return SocketAuthentication.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError from error


async def monitor_token(resources: Resources, token: str) -> None:
    """Raise `InvalidTokenError` once `token` has expired or is revoked."""
    while True:
        lifetime = decode_token(resources.settings, token).expires_at - get_current_time()
        await asyncio.sleep(min(lifetime.total_seconds(), REVOCATION_CHECK_INTERVAL_SEC))
        await get_detached_user(decode_token(resources.settings, token), resources)


async def monitor_client(websocket: WebSocket, subscriber: Subscriber) -> None:
    """Close on a disconnect, or on a second message, which the protocol does not have."""
    await websocket.receive()
    subscriber.request_close(CloseCode.NORMAL)


async def send_events(websocket: WebSocket, subscriber: Subscriber) -> None:
    await websocket.send_text(ReadyEvent().model_dump_json())
    while True:
        await websocket.send_text(await subscriber.messages.get())


async def serve_socket(websocket: WebSocket, broadcaster: Broadcaster) -> CloseCode:
    """Authenticate `websocket` and send it events until it must close. Return the reason."""
    resources = broadcaster.resources
    try:
        token = await receive_token(websocket)
        user = await get_detached_user(decode_token(resources.settings, token), resources)
        async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SEC):
            await broadcaster.is_listening.wait()
        with broadcaster.add_subscriber(user.id) as subscriber:
            async with run_in_background(
                send_events(websocket, subscriber),
                monitor_client(websocket, subscriber),
                monitor_token(resources, token),
            ):
                close_code = await subscriber.close_code
    except* InvalidTokenError:
        close_code = CloseCode.UNAUTHENTICATED
    except* (TimeoutError, SQLAlchemyError):
        close_code = CloseCode.SERVICE_UNAVAILABLE
    except* WebSocketDisconnect:
        close_code = CloseCode.NORMAL
    return close_code
