from dataclasses import replace

import pytest

from tests.support.language_model import create_model_client
from tests.support.records import create_entry
from tests.support.reflections import ENTRY_TEXT, ModelTransport, create_subscriber


@pytest.fixture
def model_transport():
    return ModelTransport()


@pytest.fixture
def adapters(adapters, settings, model_transport):
    return replace(adapters, language_model=create_model_client(settings, model_transport))


@pytest.fixture
async def subscriber(app):
    return await create_subscriber(app, display_name="Marisol", country="NZ")


@pytest.fixture
async def entry(subscriber):
    return await create_entry(subscriber, text=ENTRY_TEXT)
