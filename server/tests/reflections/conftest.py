from dataclasses import replace

import pytest

from mossrose.language_model.client import ChatCompletionsClient
from tests.support.records import create_entry
from tests.support.reflections import ENTRY_TEXT, ModelTransport, create_subscriber


@pytest.fixture
def settings_overrides(settings_overrides):
    return {"language_model_url": "http://model.test/v1"} | settings_overrides


@pytest.fixture
def model():
    return ModelTransport()


@pytest.fixture
def adapters(adapters, settings, model):
    return replace(adapters, language_model=ChatCompletionsClient(settings, transport=model))


@pytest.fixture
async def subscriber(app):
    return await create_subscriber(app, display_name="Marisol", country="NZ")


@pytest.fixture
async def entry(subscriber):
    return await create_entry(subscriber, text=ENTRY_TEXT)
