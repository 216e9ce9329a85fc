"""A chat-completions server that applies rules to the text that it receives.

`PUT /mode` sets the behavior of all requests. A marker in the text, such as `[model:slow]`, sets
the behavior of one request.
"""

import asyncio
import json
from enum import StrEnum
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import Body, FastAPI, HTTPException

from dev.language_model.rules import RULES_BY_SCHEMA_NAME
from mossrose.language_model.prompts import UserFields

# Longer than the default `language_model_timeout_sec`.
SLOW_REPLY_DELAY_SEC = 25


class Mode(StrEnum):
    NORMAL = "normal"
    SLOW = "slow"
    INVALID = "invalid"
    REFUSING = "refusing"


def find_marked_mode(user_fields: UserFields) -> Mode | None:
    text = " ".join(filter(None, user_fields.values()))
    return next((mode for mode in Mode if f"[model:{mode}]" in text), None)


def build_message(mode: Mode, *, schema_name: str, user_fields: UserFields) -> dict[str, object]:
    if mode is Mode.REFUSING:
        return {"content": None, "refusal": "The request is refused."}
    if mode is Mode.INVALID:
        return {"content": "This reply is not JSON."}
    if schema_name not in RULES_BY_SCHEMA_NAME:
        raise HTTPException(HTTPStatus.BAD_REQUEST, f"No rules for schema name {schema_name!r}.")
    return {"content": RULES_BY_SCHEMA_NAME[schema_name](user_fields).model_dump_json()}


def create_stand_in_app() -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.mode = Mode.NORMAL

    @app.put("/mode", status_code=HTTPStatus.NO_CONTENT)
    async def set_mode(mode: Annotated[Mode, Body(embed=True)]) -> None:
        app.state.mode = mode

    @app.post("/v1/chat/completions")
    async def create_completion(body: dict[str, Any]) -> dict[str, object]:
        schema_name = body["response_format"]["json_schema"]["name"]
        user_fields = json.loads(body["messages"][-1]["content"])
        mode = find_marked_mode(user_fields) or app.state.mode
        if mode is Mode.SLOW:
            await asyncio.sleep(SLOW_REPLY_DELAY_SEC)
        message = build_message(mode, schema_name=schema_name, user_fields=user_fields)
        choice = {"index": 0, "finish_reason": "stop", "message": {"role": "assistant", **message}}
        return {"object": "chat.completion", "model": body["model"], "choices": [choice]}

    return app
