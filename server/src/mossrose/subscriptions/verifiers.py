from collections.abc import Mapping

from mossrose.settings import Settings
from mossrose.subscriptions.app_store import AppStoreVerifier
from mossrose.subscriptions.play_store import PlayStoreVerifier
from mossrose.subscriptions.verification import PurchaseVerifier, Store

PurchaseVerifiers = Mapping[Store, PurchaseVerifier]


def create_purchase_verifiers(settings: Settings) -> PurchaseVerifiers:
    return {
        Store.APP_STORE: AppStoreVerifier(bundle_id=settings.store_app_id),
        Store.PLAY_STORE: PlayStoreVerifier(
            package_name=settings.store_app_id, key=settings.play_service_account_key
        ),
    }
