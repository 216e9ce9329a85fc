"""Checks that exit with a message naming what the developer has to start or change."""

import socket
import sys

import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.database import connect_to_server
from mossrose.core.database import CONNECT_TIMEOUT_SEC


def check_postgresql(database_url: str) -> None:
    try:
        connect_to_server(database_url).close()
    except psycopg.OperationalError as error:
        sys.exit(
            f"Cannot reach PostgreSQL at {make_url(database_url)}. "
            f"Start it or set DATABASE_URL.\n{error}"
        )


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_timeout=CONNECT_TIMEOUT_SEC) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(
            f"Cannot reach Redis at {make_url(redis_url)}. Start it or set REDIS_URL.\n{error}"
        )


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}. Free the port or set --port.\n{error}")
