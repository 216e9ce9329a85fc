"""Offline verification of StoreKit 2 signed transactions."""

from base64 import b64decode
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from cryptography.x509 import verification
from pydantic import AwareDatetime, BaseModel

from mossrose.core.schemas import ApiModel
from mossrose.subscriptions.errors import InvalidProofError
from mossrose.subscriptions.verification import PRODUCT_ID, VerifiedPurchase

# SHA-256 of https://www.apple.com/certificateauthority/AppleRootCA-G3.cer, valid until April 2039.
APPLE_ROOT_CA_G3_FINGERPRINT = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# That root also anchors developers' certificates. These extensions mark the App Store's own chain.
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class JwsHeader(BaseModel):
    # The leaf, intermediate and root certificates, as base64 DER.
    x5c: tuple[str, str, str]


class SignedTransaction(ApiModel):
    """Apple's JWSTransactionDecodedPayload. Its dates are Unix times in milliseconds."""

    bundle_id: str
    product_id: str
    # App Review buys in the sandbox, with the production app and server.
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    signed_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


@dataclass(frozen=True, kw_only=True)
class AppStoreVerifier:
    bundle_id: str
    root_fingerprint: str = APPLE_ROOT_CA_G3_FINGERPRINT

    async def verify_proof(self, proof: str) -> VerifiedPurchase:
        try:
            transaction = self.decode_transaction(proof)
        except (
            ValueError,
            jwt.PyJWTError,
            x509.ExtensionNotFound,
            x509.InvalidVersion,
            verification.VerificationError,
        ) as error:
            raise InvalidProofError(
                "proof is not a transaction signed by the App Store."
            ) from error
        if (transaction.bundle_id, transaction.product_id) != (self.bundle_id, PRODUCT_ID):
            raise InvalidProofError
        expires_date = transaction.expires_date
        return VerifiedPurchase(
            purchase_id=transaction.original_transaction_id,
            expires_at=min(expires_date, transaction.revocation_date or expires_date),
            purchased_at=transaction.purchase_date,
            issued_at=transaction.signed_date,
        )

    def decode_transaction(self, proof: str) -> SignedTransaction:
        unverified = jwt.decode_complete(proof, options={"verify_signature": False})
        # A proof can outlive its leaf certificate, so the chain is checked at the time of signing.
        public_key = self.verify_chain(
            JwsHeader.model_validate(unverified["header"]),
            signed_at=SignedTransaction.model_validate(unverified["payload"]).signed_date,
        )
        return SignedTransaction.model_validate(jwt.decode(proof, public_key, algorithms=["ES256"]))

    def verify_chain(self, header: JwsHeader, *, signed_at: datetime) -> jwt.Key:
        """Return the leaf's public key, if `header.x5c` is the App Store's chain."""
        leaf, intermediate, root = (
            x509.load_der_x509_certificate(b64decode(encoded)) for encoded in header.x5c
        )
        if root.fingerprint(SHA256()).hex() != self.root_fingerprint:
            raise ValueError("The root certificate does not match root_fingerprint.")
        policy = (
            verification.PolicyBuilder()
            .store(verification.Store([root]))
            .time(signed_at)
            .extension_policies(
                ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
                # The leaf is not a TLS certificate, so it has no subjectAltName.
                ee_policy=verification.ExtensionPolicy.permit_all(),
            )
        )
        chain = policy.build_client_verifier().verify(leaf, [intermediate]).chain
        chain[0].extensions.get_extension_for_oid(LEAF_MARKER_OID)
        chain[1].extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)
        pem = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return jwt.Key.load(pem, "ES256")
