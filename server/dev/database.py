"""Creates and drops development and test databases."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from mossrose.core.database import CONNECT_TIMEOUT_SEC


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server in `database_url`."""
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC)


def ensure_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
