"""The language model client, connected to its stand-in in this process."""

from httpx import ASGITransport

from dev.language_model.app import create_stand_in_app
from mossrose.language_model.client import ChatCompletionsClient

MODEL_URL = "http://model.test/v1"


def create_model_client(settings, transport=None):
    return ChatCompletionsClient(
        settings.model_copy(update={"language_model_url": MODEL_URL}),
        transport=transport or ASGITransport(create_stand_in_app()),
    )


def build_completion(content, *, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {"choices": [{"finish_reason": finish_reason, "message": message}]}
