"""A mock of Google's token endpoint and the Play Developer API."""

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.support.app_store import get_time

API_URL = "https://play.test/androidpublisher/v3"
PURCHASES_URL = f"{API_URL}/applications/app.mossrose/purchases"
PURCHASE_TOKEN = "purchase-token.AO-J1_x"
PRODUCT_ID = "app.mossrose.plus.monthly"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
SERVICE_ACCOUNT_KEY = {
    "type": "service_account",
    "client_email": "billing@mossrose.test",
    "token_uri": "https://oauth.test/token",
    "private_key": PRIVATE_KEY.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    ).decode(),
}


class MockPlayApi:
    def __init__(self, router):
        self.token_route = router.post(SERVICE_ACCOUNT_KEY["token_uri"]).respond(
            json={"access_token": "access-token", "expires_in": 3599, "token_type": "Bearer"}
        )
        self.subscription_route = router.get(
            f"{PURCHASES_URL}/subscriptionsv2/tokens/{PURCHASE_TOKEN}",
            headers={"Authorization": "Bearer access-token"},
        )
        self.acknowledge_route = router.post(
            f"{PURCHASES_URL}/subscriptions/{PRODUCT_ID}/tokens/{PURCHASE_TOKEN}:acknowledge"
        ).respond(204)
        self.set_subscription()

    def set_subscription(
        self, *, state="ACTIVE", expiry_day_offset=20, product_id=PRODUCT_ID, is_acknowledged=True
    ):
        acknowledgement_state = "ACKNOWLEDGED" if is_acknowledged else "PENDING"
        line_item = {"productId": product_id, "expiryTime": get_time(expiry_day_offset).isoformat()}
        self.subscription_route.respond(
            json={
                "startTime": get_time(-10).isoformat(),
                "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
                "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement_state}",
                "lineItems": [line_item],
            }
        )
