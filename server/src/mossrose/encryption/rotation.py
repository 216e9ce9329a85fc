"""Re-encrypts stored values under the active key while the server keeps running."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Column, LargeBinary, Row, func, select, tuple_, type_coerce, update
from sqlalchemy.ext.asyncio import AsyncConnection

from mossrose.core.database import load_metadata
from mossrose.core.resources import Resources
from mossrose.encryption.columns import EncryptedType
from mossrose.encryption.key_ring import KEY_ID_SIZE_BYTES, KeyRing

BATCH_ROW_COUNT = 200


def find_encrypted_columns() -> list[Column[Any]]:
    return [
        column
        for table in load_metadata().sorted_tables
        for column in table.columns
        if isinstance(column.type, EncryptedType)
    ]


async def reencrypt_batch(
    connection: AsyncConnection,
    *,
    column: Column[Any],
    key_ring: KeyRing,
    after_primary_key: Sequence[object] | None,
) -> Sequence[Row[Any]]:
    """Re-encrypt the next rows that use an old key. Return them as `(ciphertext, *primary key)`."""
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
    rows = (await connection.execute(query)).all()
    for ciphertext, *primary_key in rows:
        await connection.execute(
            update(column.table)
            .where(tuple_(*key_columns) == tuple(primary_key))
            .values({column: type_coerce(key_ring.reencrypt_bytes(ciphertext), LargeBinary)})
        )
    return rows


async def reencrypt_column(resources: Resources, column: Column[Any]) -> int:
    row_count = 0
    last_primary_key: Sequence[object] | None = None
    while True:
        async with resources.session_factory.begin() as session:
            rows = await reencrypt_batch(
                await session.connection(),
                column=column,
                key_ring=resources.key_ring,
                after_primary_key=last_primary_key,
            )
        if not rows:
            return row_count
        row_count += len(rows)
        last_primary_key = rows[-1][1:]


async def reencrypt_database(resources: Resources) -> int:
    """Return the number of re-encrypted values. An interrupted run can be repeated."""
    return sum([await reencrypt_column(resources, column) for column in find_encrypted_columns()])
