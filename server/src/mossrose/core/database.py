"""The PostgreSQL engine and the base of all tables."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any

import asyncpg
from sqlalchemy import (
    URL,
    CursorResult,
    Enum,
    ExceptionContext,
    Executable,
    MetaData,
    event,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.core.discovery import import_feature_modules
from mossrose.settings import Settings

CONNECT_TIMEOUT_SEC = 5
POOL_TIMEOUT_SEC = 15
MAX_ENUM_VALUE_LENGTH = 32


class TableModel(SQLModel):
    """Base of all tables. Deterministic constraint names let migrations alter constraints."""

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def load_metadata() -> MetaData:
    """Return the metadata with the tables of every feature package."""
    import_feature_modules("models")
    return TableModel.metadata


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of `enum_class` as VARCHAR, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=MAX_ENUM_VALUE_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


async def execute_statement(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Return plain rows. This skips the ORM's identity map and flush, and is faster."""
    connection = await session.connection()
    return await connection.execute(statement, parameters)


async def insert_if_absent(session: AsyncSession, row: TableModel) -> bool:
    """Insert `row` unless it violates a unique constraint. Return whether it was inserted."""
    statement = insert(type(row)).values(row.model_dump()).on_conflict_do_nothing()
    return await session.scalar(statement.returning(literal(1))) is not None


def build_driver_url(database_url: str) -> URL:
    """Select psycopg 3, the synchronous driver of migrations, whatever the URL's scheme is."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


async def connect_to_database(settings: Settings) -> asyncpg.Connection:
    url = make_url(str(settings.database_url)).set(drivername="postgresql")
    timeout_sec = settings.database_timeout_sec
    try:
        return await asyncpg.connect(
            url.render_as_string(hide_password=False),
            timeout=CONNECT_TIMEOUT_SEC,
            # Connections that stop responding would otherwise exhaust the pool.
            command_timeout=timeout_sec,
            # The transaction of a lost connection would keep its user's row locked.
            server_settings={"idle_in_transaction_session_timeout": f"{timeout_sec}s"},
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise OperationalError(None, None, error) from error


def convert_connection_error(context: ExceptionContext) -> OperationalError | None:
    """Report a timeout or lost connection as `OperationalError`, which asyncpg does not."""
    error = context.original_exception
    context.is_disconnect |= isinstance(error, OSError)
    # A cancellation also counts as a disconnect, and must propagate unchanged.
    if context.is_disconnect and isinstance(error, Exception):
        return OperationalError(None, None, error)
    return None


def create_database_engine(settings: Settings) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: connect_to_database(settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "handle_error", convert_connection_error, retval=True)
    return engine
