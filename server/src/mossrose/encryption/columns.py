"""Column types that encrypt on write and decrypt on read. SQL cannot filter or sort on them."""

from abc import ABC, abstractmethod
from typing import Any, ClassVar, TypeVar

from pydantic_core import from_json, to_json
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from mossrose.encryption.key_ring import KeyRing

ValueT = TypeVar("ValueT")


class EncryptedType(TypeDecorator[ValueT], ABC):
    impl = LargeBinary

    # Column types are created at import time, before settings exist. `open_resources` sets this.
    key_ring: ClassVar[KeyRing]

    @abstractmethod
    def encode_value(self, value: ValueT) -> bytes: ...

    @abstractmethod
    def decode_value(self, plaintext: bytes) -> ValueT: ...

    def process_bind_param(self, value: ValueT | None, _dialect: Dialect) -> bytes | None:
        return None if value is None else self.key_ring.encrypt_bytes(self.encode_value(value))

    def process_result_value(self, value: bytes | None, _dialect: Dialect) -> ValueT | None:
        return None if value is None else self.decode_value(self.key_ring.decrypt_bytes(value))


class EncryptedText(EncryptedType[str]):
    cache_ok = True

    def encode_value(self, value: str) -> bytes:
        return value.encode()

    def decode_value(self, plaintext: bytes) -> str:
        return plaintext.decode()


class EncryptedJson(EncryptedType[Any]):
    """A JSON value. Assign a new value to change it; in-place mutation is not tracked."""

    cache_ok = True

    def encode_value(self, value: object) -> bytes:
        return to_json(value)

    def decode_value(self, plaintext: bytes) -> object:
        return from_json(plaintext)
