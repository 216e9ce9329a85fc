from dataclasses import replace

import pytest
import respx

from mossrose.subscriptions.app_store import AppStoreVerifier
from mossrose.subscriptions.google_auth import ServiceAccountKey
from mossrose.subscriptions.play_store import PlayStoreVerifier
from mossrose.subscriptions.verification import Store
from tests.support.app_store import SigningChain
from tests.support.play_store import API_URL, SERVICE_ACCOUNT_KEY, MockPlayApi


@pytest.fixture
def chain():
    """The chain whose root the server trusts."""
    return SigningChain()


@pytest.fixture(scope="session")
def service_account_key():
    return ServiceAccountKey(**SERVICE_ACCOUNT_KEY)


@pytest.fixture
def play_api():
    with respx.mock(assert_all_called=False) as router:
        yield MockPlayApi(router)


@pytest.fixture
def adapters(adapters, settings, chain, service_account_key):
    app_id = settings.store_app_id
    verifiers = {
        Store.APP_STORE: AppStoreVerifier(
            bundle_id=app_id, root_fingerprint=chain.root_fingerprint
        ),
        Store.PLAY_STORE: PlayStoreVerifier(
            package_name=app_id, key=service_account_key, api_url=API_URL
        ),
    }
    return replace(adapters, purchase_verifiers=verifiers)
