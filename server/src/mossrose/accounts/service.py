from sqlalchemy import bindparam
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.credentials import compute_auth_id
from mossrose.accounts.errors import (
    CredentialInUseError,
    InvalidTokenError,
    UnderageError,
    UnknownCredentialError,
)
from mossrose.accounts.models import User
from mossrose.accounts.tokens import TokenClaims
from mossrose.core.clock import get_local_date
from mossrose.core.database import insert_if_absent

MIN_AGE_YEARS = 18

IS_ACTIVE_USER = (col(User.id) == bindparam("user_id")) & col(User.deleted_at).is_(None)
IS_TOKEN_CURRENT = col(User.token_version) == bindparam("claimed_version")
# Built once, because every request runs it and `session.get` builds a statement per call.
USER_QUERY = select(User).where(IS_ACTIVE_USER, IS_TOKEN_CURRENT)


async def ensure_account(
    session: AsyncSession, *, credential: str, birth_year: int, time_zone: str
) -> None:
    """Create the account of `credential` unless it exists. Concurrent calls create one."""
    if get_local_date(time_zone).year - birth_year < MIN_AGE_YEARS:
        raise UnderageError
    user = User(auth_id=compute_auth_id(credential), birth_year=birth_year, time_zone=time_zone)
    await insert_if_absent(session, user)


async def authenticate_credential(session: AsyncSession, *, credential: str) -> User:
    user = await session.scalar(select(User).where(User.auth_id == compute_auth_id(credential)))
    if user is None:
        raise UnknownCredentialError
    return user


async def replace_credential(session: AsyncSession, *, user: User, credential: str) -> None:
    """Revoke the old credential and every token. Of concurrent replacements, one succeeds."""
    try:
        result = await session.exec(
            update(User)
            .where(col(User.id) == user.id, col(User.token_version) == user.token_version)
            .values(auth_id=compute_auth_id(credential), token_version=user.token_version + 1)
        )
    except IntegrityError as error:
        raise CredentialInUseError from error
    if result.rowcount == 0:
        raise InvalidTokenError


async def authenticate_claims(session: AsyncSession, *, claims: TokenClaims) -> User:
    parameters = {"user_id": claims.user_id, "claimed_version": claims.token_version}
    user = await session.scalar(USER_QUERY, parameters)
    if user is None:
        raise InvalidTokenError
    return user
