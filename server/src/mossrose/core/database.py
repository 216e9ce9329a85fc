"""The PostgreSQL engine and the base of all tables."""

import asyncio
from enum import StrEnum
from typing import Any

import psycopg
from sqlalchemy import URL, Enum, MetaData, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel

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


def build_driver_url(database_url: str) -> URL:
    """Select psycopg 3, whichever PostgreSQL scheme `database_url` has."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


class TimeLimitedConnection(psycopg.AsyncConnection):
    """Closes when PostgreSQL stops responding, which would otherwise exhaust the pool for good.

    libpq has no response timeout, and `statement_timeout` cannot end a wait on a dead connection.
    """

    response_timeout_sec: int

    async def wait(self, *args: Any, **kwargs: Any) -> Any:  # noqa: ANN401 - passed through
        try:
            async with asyncio.timeout(self.response_timeout_sec):
                return await super().wait(*args, **kwargs)
        except TimeoutError as error:
            await self.close()
            raise psycopg.OperationalError("No response within DATABASE_TIMEOUT_SEC.") from error


async def connect_to_database(settings: Settings) -> TimeLimitedConnection:
    url = make_url(str(settings.database_url)).set(drivername="postgresql")
    connection = await TimeLimitedConnection.connect(
        url.render_as_string(hide_password=False),
        connect_timeout=CONNECT_TIMEOUT_SEC,
        # The transaction of a lost connection would keep its user's row locked against all writes.
        options=f"-c idle_in_transaction_session_timeout={settings.database_timeout_sec}s",
    )
    connection.response_timeout_sec = settings.database_timeout_sec
    return connection


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        "postgresql+psycopg://",
        async_creator=lambda: connect_to_database(settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        hide_parameters=True,
    )
