"""Loopback ports that simulate an unavailable service."""

import socket
from contextlib import contextmanager


@contextmanager
def reserve_refusing_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@contextmanager
def reserve_unresponsive_port():
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        yield listening_socket.getsockname()[1]
