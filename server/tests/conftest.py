"""Fixtures on real PostgreSQL and Redis. Each process has its own database and Redis namespace."""

import gc
import io
import os
import secrets
import sys

import hypothesis
import pytest
from asgi_lifespan import LifespanManager
from httpx import AsyncHTTPTransport, create_ssl_context
from pydantic import SecretStr
from redis import Redis
from sqlalchemy import create_engine

from dev.database import drop_database, ensure_database, get_database_name, replace_database_name
from dev.environment import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL, derive_secret
from mossrose.adapters import Adapters
from mossrose.app import create_app
from mossrose.core.database import build_driver_url, load_metadata
from mossrose.core.logs import configure_logging
from mossrose.language_model.client import ChatCompletionsClient
from mossrose.media.storage import DirectoryStorage
from mossrose.migrations.runner import apply_migrations
from mossrose.settings import Settings
from mossrose.subscriptions.verifiers import create_purchase_verifiers
from mossrose.transcription.client import SpeechServerClient
from tests.support.clients import create_client, create_signed_in_user
from tests.support.records import create_entry
from tests.support.sockets import reserve_refusing_port, reserve_unresponsive_port
from tests.support.task_queue import RecordingTaskQueue

# Results must not depend on the speed of the machine.
hypothesis.settings.register_profile(
    "untimed", deadline=None, suppress_health_check=[hypothesis.HealthCheck.too_slow]
)
hypothesis.settings.load_profile("untimed")


def pytest_collection_finish():
    # Garbage collection would otherwise traverse every imported module again and again.
    gc.freeze()


@pytest.fixture(scope="session")
def database_url():
    server_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    url = replace_database_name(server_url, f"mossrose_test_{secrets.token_hex(6)}")
    ensure_database(url)
    try:
        apply_migrations(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def redis_url(database_url):
    url = os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL
    yield url
    with Redis.from_url(url) as redis:
        for key in redis.scan_iter(f"{get_database_name(database_url)}:*"):
            redis.delete(key)


@pytest.fixture(scope="session")
def sync_engine(database_url):
    engine = create_engine(build_driver_url(database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def empty_database(sync_engine):
    # On small tables, DELETE is faster than TRUNCATE.
    with sync_engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def settings_overrides(request):
    """Fields from `@pytest.mark.settings(...)`. Redefine this fixture for computed values."""
    marker = request.node.get_closest_marker("settings")
    return marker.kwargs if marker else {}


@pytest.fixture(params=[reserve_refusing_port, reserve_unresponsive_port])
def redis_outage_overrides(request):
    with request.param() as port:
        yield {"redis_url": f"redis://127.0.0.1:{port}", "redis_timeout_sec": 0.05}


@pytest.fixture
def settings(database_url, redis_url, settings_overrides, tmp_path_factory):
    defaults = {
        "database_url": database_url,
        "database_pool_size": 4,
        "media_directory": tmp_path_factory.mktemp("media"),
        "redis_url": redis_url,
        "redis_namespace": f"{get_database_name(database_url)}:{secrets.token_hex(4)}",
        # At the default, a loaded machine would skip rate limits and drop events.
        "redis_timeout_sec": 60,
        "contact_email": "hello@mossrose.test",
        "jwt_secret": derive_secret("jwt"),
        "encryption_keys": derive_secret("encryption"),
    }
    return Settings(**defaults | settings_overrides)


@pytest.fixture
def log_stream(settings):
    """The output of the production log configuration. pytest shows it when a test fails."""
    stream = io.StringIO()
    configure_logging(settings, stream)
    yield stream
    sys.stdout.write(stream.getvalue())


@pytest.fixture(scope="session")
def ssl_context():
    """Shared, because each HTTP client would otherwise load the CA bundle in every test."""
    return create_ssl_context()


@pytest.fixture
def adapters(settings, ssl_context):
    transport = AsyncHTTPTransport(verify=ssl_context)
    return Adapters(
        task_queue=RecordingTaskQueue(),
        language_model=ChatCompletionsClient(settings, transport=transport),
        speech_recognizer=SpeechServerClient(settings, transport=transport),
        media_storage=DirectoryStorage(settings.media_directory),
        purchase_verifiers=create_purchase_verifiers(settings),
    )


@pytest.fixture
async def app(settings, adapters, empty_database, log_stream):
    app = create_app(settings, adapters)
    async with LifespanManager(app, startup_timeout=None, shutdown_timeout=None):
        yield app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def client(app):
    """A client without a token."""
    return create_client(app)


@pytest.fixture
async def user(app):
    return await create_signed_in_user(app)


@pytest.fixture
async def other_user(app):
    return await create_signed_in_user(app)


@pytest.fixture
async def entry(user):
    return await create_entry(user)


@pytest.fixture
def environment(settings, monkeypatch):
    """Export `settings` as environment variables, for commands and subprocesses."""
    for name in settings.model_fields_set:
        value = getattr(settings, name)
        text = value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        monkeypatch.setenv(name.upper(), text)
