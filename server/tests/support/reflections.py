"""Requests for reflections, and a model transport that records what it receives."""

import json
from datetime import timedelta

import httpx

from dev.language_model.app import create_stand_in_app
from mossrose.core.clock import get_current_time
from tests.support.clients import create_signed_in_user
from tests.support.language_model import build_completion
from tests.support.records import create_entry, get_change_page

ENTRY_TEXT = "Replayed our messages all night. My chest was tight. But I didn\u2019t text."


class ModelTransport(httpx.ASGITransport):
    """Answers with `reply` if it is set, and otherwise with the stand-in."""

    def __init__(self):
        super().__init__(create_stand_in_app())
        self.requests = []
        self.reply = None
        self.before_reply = None

    def set_reply(self, **fields):
        lists = {"defenses": [], "anxietySignals": [], "strengths": [], "emotions": []}
        self.reply = lists | {"summary": "It sounds heavy.", "nextStep": "Rest."} | fields

    def get_user_fields(self):
        return json.loads(json.loads(self.requests[-1].content)["messages"][-1]["content"])

    async def handle_async_request(self, request):
        self.requests.append(request)
        if self.before_reply:
            await self.before_reply()
        if self.reply is None:
            return await super().handle_async_request(request)
        return httpx.Response(200, json=build_completion(json.dumps(self.reply)))


async def create_subscriber(app, **columns):
    expires_at = get_current_time() + timedelta(days=30)
    return await create_signed_in_user(
        app, **{"has_ai_consent": True, "subscription_expires_at": expires_at} | columns
    )


async def post_reflection(user, entry, **overrides):
    body = {"entryId": entry["id"], "text": entry["text"], "transcript": None}
    return await user.client.post("/reflections", json=body | overrides)


async def create_reflection(user, text=ENTRY_TEXT, **entry_fields):
    """Store an entry and return the JSON of its reflection."""
    response = await post_reflection(user, await create_entry(user, text=text, **entry_fields))
    return response.raise_for_status().json()


async def list_reflections(user):
    page = await get_change_page(user, limit=200)
    return [item["record"] for item in page["items"] if item["type"] == "reflection"]
