"""Allocates the revision of a write, and locks the user's row until the transaction ends.

The lock makes a user's writes commit in revision order, so a cursor skips none. Allocate before
reading the rows that the write depends on.
"""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.errors import InvalidTokenError
from mossrose.accounts.models import User
from mossrose.accounts.service import IS_ACTIVE_USER, IS_TOKEN_CURRENT
from mossrose.core.database import execute_statement

INCREMENT_REVISION = (
    update(User)
    .where(IS_ACTIVE_USER)
    .values(
        revision=User.revision + 1,
        estimated_record_bytes=User.estimated_record_bytes + bindparam("size_bytes"),
    )
    .returning(col(User.revision), col(User.estimated_record_bytes))
)
INCREMENT_REVISION_FOR_TOKEN = INCREMENT_REVISION.where(IS_TOKEN_CURRENT)


class RevisionAllocation(NamedTuple):
    revision: int
    estimated_record_bytes: int


async def allocate_revision(
    session: AsyncSession, *, user_id: UUID, size_bytes: int, token_version: int | None = None
) -> RevisionAllocation:
    """Raise 401 for a deleted account, and for a `token_version` that is revoked."""
    statement = INCREMENT_REVISION if token_version is None else INCREMENT_REVISION_FOR_TOKEN
    parameters = {"user_id": user_id, "size_bytes": size_bytes, "claimed_version": token_version}
    row = (await execute_statement(session, statement, parameters)).first()
    if row is None:
        raise InvalidTokenError
    return RevisionAllocation(*row)
