"""Re-encrypts stored values under the active key while the server keeps running."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import Column, LargeBinary, Row, func, select, tuple_, type_coerce, update
from sqlalchemy.ext.asyncio import AsyncConnection

from mossrose.core.database import load_metadata
from mossrose.core.resources import Resources
from mossrose.encryption.columns import EncryptedType
from mossrose.encryption.key_ring import KEY_ID_SIZE_BYTES, DecryptionError, KeyRing

BATCH_ROW_COUNT = 200


@dataclass
class DatabaseRotationResult:
    reencrypted_count: int = 0
    # Each is `table.column` and the row's primary key.
    failed_value_names: list[str] = field(default_factory=list)


def find_encrypted_columns() -> list[Column[Any]]:
    return [
        column
        for table in load_metadata().sorted_tables
        for column in table.columns
        if isinstance(column.type, EncryptedType)
    ]


async def lock_batch(
    connection: AsyncConnection,
    *,
    column: Column[Any],
    key_ring: KeyRing,
    after_primary_key: Sequence[object] | None,
) -> Sequence[Row[Any]]:
    """Lock the next rows that use an old key. Return them as `(ciphertext, *primary key)`."""
    key_columns = column.table.primary_key.columns
    raw_column = type_coerce(column, LargeBinary)
    query = (
        select(raw_column, *key_columns)
        .where(func.substr(raw_column, 1, KEY_ID_SIZE_BYTES) != key_ring.active_key_id)
        .order_by(*key_columns)
        .limit(BATCH_ROW_COUNT)
        # The row lock keeps a concurrent edit from being overwritten with its previous value.
        .with_for_update(key_share=True)
    )
    if after_primary_key is not None:
        query = query.where(tuple_(*key_columns) > tuple(after_primary_key))
    return (await connection.execute(query)).all()


async def reencrypt_column(
    resources: Resources, column: Column[Any], result: DatabaseRotationResult
) -> None:
    key_ring = resources.key_ring
    last_primary_key: Sequence[object] | None = None
    while True:
        async with resources.session_factory.begin() as session:
            connection = await session.connection()
            rows = await lock_batch(
                connection, column=column, key_ring=key_ring, after_primary_key=last_primary_key
            )
            for row in rows:
                ciphertext, *primary_key = list(row)
                try:
                    new_ciphertext = key_ring.reencrypt_bytes(ciphertext)
                except DecryptionError:
                    result.failed_value_names.append(" ".join(map(str, [column, *primary_key])))
                    continue
                await connection.execute(
                    update(column.table)
                    .where(tuple_(*column.table.primary_key.columns) == tuple(primary_key))
                    .values({column: type_coerce(new_ciphertext, LargeBinary)})
                )
                result.reencrypted_count += 1
        if not rows:
            return
        last_primary_key = rows[-1][1:]


async def reencrypt_database(resources: Resources) -> DatabaseRotationResult:
    """Continue after an undecryptable value. An interrupted run can be repeated."""
    result = DatabaseRotationResult()
    for column in find_encrypted_columns():
        await reencrypt_column(resources, column, result)
    return result
