import pytest
from hypothesis import given, strategies

from dev.environment import derive_secret
from mossrose.encryption.key_ring import DecryptionError, parse_key_ring

OLD_KEY = derive_secret("old")
NEW_KEY = derive_secret("new")
KEY_RING = parse_key_ring(f"{NEW_KEY}, {OLD_KEY}")


@given(strategies.binary())
def test_bytes_round_trip(plaintext):
    assert KEY_RING.decrypt_bytes(KEY_RING.encrypt_bytes(plaintext)) == plaintext


def test_equal_plaintexts_have_different_ciphertexts():
    assert KEY_RING.encrypt_bytes(b"text") != KEY_RING.encrypt_bytes(b"text")


def test_first_key_encrypts():
    assert parse_key_ring(NEW_KEY).decrypt_bytes(KEY_RING.encrypt_bytes(b"text")) == b"text"


def test_later_key_decrypts():
    assert KEY_RING.decrypt_bytes(parse_key_ring(OLD_KEY).encrypt_bytes(b"text")) == b"text"


def test_reencryption_switches_to_the_active_key():
    ciphertext = parse_key_ring(OLD_KEY).encrypt_bytes(b"text")

    assert not KEY_RING.uses_active_key(ciphertext)
    assert KEY_RING.uses_active_key(KEY_RING.reencrypt_bytes(ciphertext))


def test_missing_key_is_reported():
    with pytest.raises(DecryptionError, match="ENCRYPTION_KEYS has no key"):
        parse_key_ring(OLD_KEY).decrypt_bytes(KEY_RING.encrypt_bytes(b"text"))


@pytest.mark.parametrize("length", [0, 6, 20, -1])
def test_truncated_ciphertext_is_rejected(length):
    with pytest.raises(DecryptionError):
        KEY_RING.decrypt_bytes(KEY_RING.encrypt_bytes(b"text")[:length])
