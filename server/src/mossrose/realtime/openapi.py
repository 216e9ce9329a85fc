"""Declares the socket's messages as a webhook, because OpenAPI cannot describe a WebSocket."""

from fastapi import APIRouter

from mossrose.realtime.schemas import RealtimeEvent, SocketAuthentication

realtime_webhooks = APIRouter(responses={"4XX": {"description": "The socket closes with 4401."}})


@realtime_webhooks.post(
    "realtime", operation_id="exchangeRealtimeMessages", response_model=RealtimeEvent
)
def exchange_realtime_messages(body: SocketAuthentication) -> None:
    """On `WS /realtime`, the client sends the request body once and then receives events."""
