from typing import Annotated

from pydantic import Field

from mossrose.core.schemas import ApiModel
from mossrose.subscriptions.verification import Store

MAX_PROOF_LENGTH = 16_384
# Covers a compact JWS and a Play purchase token, and excludes URL delimiters and dot segments.
PROOF_PATTERN = r"^[A-Za-z0-9_-][A-Za-z0-9_.:=-]*$"


class SubscriptionUpdate(ApiModel):
    """`proof` is a StoreKit 2 signed transaction or a Play purchase token."""

    store: Store
    proof: Annotated[str, Field(max_length=MAX_PROOF_LENGTH, pattern=PROOF_PATTERN, repr=False)]
    is_restore: bool = False
