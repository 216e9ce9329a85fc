"""Verification and acknowledgement of purchase tokens through the Google Play Developer API."""

import asyncio
from hashlib import sha256
from http import HTTPStatus
from urllib.parse import quote

import httpx
import structlog
from pydantic import AwareDatetime, ValidationError

from mossrose.core.clock import get_current_time
from mossrose.core.logs import log_outbound_failure
from mossrose.core.schemas import ApiModel
from mossrose.subscriptions.errors import InvalidProofError, StoreUnavailableError
from mossrose.subscriptions.google_auth import AccessTokenCache, ServiceAccountKey
from mossrose.subscriptions.verification import PRODUCT_ID, VerifiedPurchase

PLAY_API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
# Shorter than the app's request timeout, so that the app receives the error.
VERIFICATION_TIMEOUT_SEC = 10
INVALID_PROOF_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
# A canceled subscription does not renew, but is paid until its expiryTime.
ENTITLING_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)

logger = structlog.get_logger()


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class PlaySubscription(ApiModel):
    """Google's SubscriptionPurchaseV2. Its times are absent while the first payment is pending."""

    subscription_state: str
    acknowledgement_state: str | None = None
    start_time: AwareDatetime | None = None
    line_items: list[LineItem]


class PlayStoreVerifier:
    def __init__(
        self, *, package_name: str, key: ServiceAccountKey | None, api_url: str = PLAY_API_URL
    ) -> None:
        self.purchases_url = f"{api_url}/applications/{package_name}/purchases"
        self.token_cache = AccessTokenCache(key) if key else None
        # Loading the CA bundle blocks the event loop, so all clients share one context.
        self.ssl_context = httpx.create_ssl_context() if key else True

    async def verify_proof(self, proof: str) -> VerifiedPurchase:
        if self.token_cache is None:
            logger.error("play_service_account_key_missing")
            raise StoreUnavailableError
        try:
            async with (
                asyncio.timeout(VERIFICATION_TIMEOUT_SEC),
                httpx.AsyncClient(base_url=self.purchases_url, verify=self.ssl_context) as client,
            ):
                access_token = await self.token_cache.get_access_token(client)
                client.headers["Authorization"] = f"Bearer {access_token}"
                return await verify_purchase_token(client, proof)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            log_outbound_failure("play_store_unavailable", error)
            # The cause can quote the purchase token.
            raise StoreUnavailableError from None


async def verify_purchase_token(client: httpx.AsyncClient, purchase_token: str) -> VerifiedPurchase:
    token_path = f"tokens/{quote(purchase_token, safe='')}"
    issued_at = get_current_time()
    response = await client.get(f"subscriptionsv2/{token_path}")
    if response.status_code in INVALID_PROOF_STATUSES:
        raise InvalidProofError
    subscription = PlaySubscription.model_validate_json(response.raise_for_status().content)

    expiry_times = {item.product_id: item.expiry_time for item in subscription.line_items}
    expires_at = expiry_times.get(PRODUCT_ID)
    if expires_at is None or subscription.start_time is None:
        raise InvalidProofError
    if subscription.subscription_state not in ENTITLING_STATES:
        expires_at = min(expires_at, issued_at)
    elif subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
        # Play refunds a purchase that is not acknowledged within three days.
        response = await client.post(
            f"subscriptions/{PRODUCT_ID}/{token_path}:acknowledge", json={}
        )
        # On Android, closing the purchase dialog also triggers the app's foreground check, so two
        # requests can acknowledge concurrently. Play answers one of them with a conflict.
        if response.status_code != HTTPStatus.CONFLICT:
            response.raise_for_status()

    return VerifiedPurchase(
        # The token authorizes a restore, so the unencrypted column holds only its digest.
        purchase_id=sha256(purchase_token.encode()).hexdigest(),
        expires_at=expires_at,
        purchased_at=subscription.start_time,
        issued_at=issued_at,
    )
