from dataclasses import replace

import pytest
from httpx import MockTransport, Response

from dev.purchase_verifier import FAKE_PURCHASE_VERIFIERS
from mossrose.transcription.client import SpeechServerClient
from tests.support.language_model import create_model_client
from tests.support.proxy import POSTGRESQL_PORT, REDIS_PORT, open_proxy
from tests.support.routes import create_entitled_user, create_owned_resources


@pytest.fixture
def adapters(adapters, settings):
    """Every outbound call succeeds without leaving this process."""
    return replace(
        adapters,
        language_model=create_model_client(settings),
        purchase_verifiers=FAKE_PURCHASE_VERIFIERS,
        speech_recognizer=SpeechServerClient(
            settings.model_copy(update={"speech_to_text_url": "http://speech.test/v1"}),
            transport=MockTransport(lambda _request: Response(200, json={"text": "Hello."})),
        ),
    )


@pytest.fixture
async def database_proxy(database_url):
    async with open_proxy(database_url, POSTGRESQL_PORT) as proxy:
        yield proxy


@pytest.fixture
async def redis_proxy(redis_url):
    async with open_proxy(redis_url, REDIS_PORT) as proxy:
        yield proxy


@pytest.fixture
async def owner(app):
    return await create_entitled_user(app)


@pytest.fixture
async def owned_ids(app, owner):
    return await create_owned_resources(app, owner)
