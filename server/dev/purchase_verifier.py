"""Accepts the Billing fake's proofs: `active.<purchase id>` and `lapsed.<purchase id>`."""

from datetime import timedelta

from mossrose.core.clock import get_current_time
from mossrose.subscriptions.errors import InvalidProofError
from mossrose.subscriptions.verification import Store, VerifiedPurchase
from mossrose.subscriptions.verifiers import PurchaseVerifiers

REMAINING_DURATIONS = {"active": timedelta(days=30), "lapsed": timedelta(days=-2)}


class FakePurchaseVerifier:
    async def verify_proof(self, proof: str) -> VerifiedPurchase:
        state, _, purchase_id = proof.partition(".")
        if state not in REMAINING_DURATIONS:
            raise InvalidProofError
        now = get_current_time()
        return VerifiedPurchase(
            purchase_id=purchase_id,
            expires_at=now + REMAINING_DURATIONS[state],
            purchased_at=now,
            issued_at=now,
        )


FAKE_PURCHASE_VERIFIERS: PurchaseVerifiers = dict.fromkeys(Store, FakePurchaseVerifier())
