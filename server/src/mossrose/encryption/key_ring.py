"""AES-256-GCM under rotatable keys. A ciphertext is `key id | nonce | data | tag`."""

import base64
import hashlib
import secrets
from collections.abc import Sequence

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

KEY_SIZE_BYTES = 32
KEY_ID_SIZE_BYTES = 4
NONCE_SIZE_BYTES = 12
HEADER_SIZE_BYTES = KEY_ID_SIZE_BYTES + NONCE_SIZE_BYTES


class DecryptionError(Exception):
    """The ciphertext is corrupt, or its key is not in the key ring."""


class CorruptCiphertextError(DecryptionError):
    """The key is in the key ring, so no configuration makes the ciphertext readable."""


def compute_key_id(key: bytes) -> bytes:
    return hashlib.sha256(key).digest()[:KEY_ID_SIZE_BYTES]


class KeyRing:
    """Encrypts with the first of `keys` and decrypts with any of them."""

    def __init__(self, keys: Sequence[bytes]) -> None:
        self.active_key_id = compute_key_id(keys[0])
        self._ciphers = {compute_key_id(key): AESGCM(key) for key in keys}

    def encrypt_bytes(self, plaintext: bytes) -> bytes:
        nonce = secrets.token_bytes(NONCE_SIZE_BYTES)
        cipher = self._ciphers[self.active_key_id]
        return self.active_key_id + nonce + cipher.encrypt(nonce, plaintext, None)

    def decrypt_bytes(self, ciphertext: bytes) -> bytes:
        key_id = ciphertext[:KEY_ID_SIZE_BYTES]
        if key_id not in self._ciphers:
            raise DecryptionError(f"ENCRYPTION_KEYS has no key with id {key_id.hex()}.")
        nonce = ciphertext[KEY_ID_SIZE_BYTES:HEADER_SIZE_BYTES]
        try:
            return self._ciphers[key_id].decrypt(nonce, ciphertext[HEADER_SIZE_BYTES:], None)
        except (InvalidTag, ValueError) as error:
            raise CorruptCiphertextError("The ciphertext failed authentication.") from error

    def uses_active_key(self, ciphertext: bytes) -> bool:
        return ciphertext.startswith(self.active_key_id)

    def reencrypt_bytes(self, ciphertext: bytes) -> bytes:
        return self.encrypt_bytes(self.decrypt_bytes(ciphertext))


def parse_key_ring(encoded_keys: str) -> KeyRing:
    """Parse comma-separated base64 keys, or raise `ValueError`."""
    keys = [base64.b64decode(key.strip(), validate=True) for key in encoded_keys.split(",")]
    if any(len(key) != KEY_SIZE_BYTES for key in keys):
        raise ValueError(f"each key must be {KEY_SIZE_BYTES} bytes in base64")
    return KeyRing(keys)
