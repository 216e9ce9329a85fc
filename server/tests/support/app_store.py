"""A generated certificate chain with the structure of the App Store's, and its transactions."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256, SHA384
from cryptography.hazmat.primitives.serialization import Encoding

NOW = datetime.now(UTC).replace(microsecond=0)
CA_KEY_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=True,
    encipher_only=False,
    decipher_only=False,
)


def get_time(day_offset):
    return NOW + timedelta(days=day_offset)


def get_time_ms(day_offset):
    return int(get_time(day_offset).timestamp() * 1000)


def issue_certificate(name, *, issuer=None, marker_oid=None, is_ca=True, expiry_day_offset=365):
    """Return `(certificate, private key)`. `issuer` is such a pair, or `None` for a root."""
    key = ec.generate_private_key(ec.SECP384R1() if is_ca else ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_name, issuer_key = (issuer[0].subject, issuer[1]) if issuer else (subject, key)
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer_name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_time(-365))
        .not_valid_after(get_time(expiry_day_offset))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    )
    if is_ca:
        builder = builder.add_extension(CA_KEY_USAGE, critical=True)
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, SHA384()), key


class SigningChain:
    def __init__(
        self,
        *,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        leaf_expiry_day_offset=365,
    ):
        root = issue_certificate("Root")
        intermediate = issue_certificate("Intermediate", issuer=root, marker_oid=intermediate_oid)
        leaf, self.leaf_key = issue_certificate(
            "Leaf",
            issuer=intermediate,
            marker_oid=leaf_oid,
            is_ca=False,
            expiry_day_offset=leaf_expiry_day_offset,
        )
        self.root_fingerprint = root[0].fingerprint(SHA256()).hex()
        self.x5c = [
            b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in (leaf, intermediate[0], root[0])
        ]

    def sign_transaction(self, *, x5c=None, **overrides):
        payload = {
            "bundleId": "app.mossrose",
            "productId": "app.mossrose.plus.monthly",
            "environment": "Production",
            "originalTransactionId": "2000000000000001",
            "purchaseDate": get_time_ms(-10),
            "signedDate": get_time_ms(-10),
            "expiresDate": get_time_ms(20),
        }
        headers = {"x5c": self.x5c if x5c is None else x5c}
        return jwt.encode(
            payload | overrides, jwt.Key.load(self.leaf_key, "ES256"), "ES256", headers
        )
