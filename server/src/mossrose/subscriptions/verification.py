"""The interface that each store's verifier implements."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

# The subscription's id in both stores. src/services/billing.ts holds the same value.
PRODUCT_ID = "app.mossrose.plus.monthly"


class Store(StrEnum):
    APP_STORE = "app-store"
    PLAY_STORE = "play-store"


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    # Constant across renewals.
    purchase_id: str
    # The end of the entitlement, which a revocation moves into the past.
    expires_at: datetime
    # When the transaction was made, and when the store issued this data about it.
    purchased_at: datetime
    issued_at: datetime


class PurchaseVerifier(Protocol):
    async def verify_proof(self, proof: str) -> VerifiedPurchase:
        """Raise `InvalidProofError` or `StoreUnavailableError` unless `proof` is authentic."""
