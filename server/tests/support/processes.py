"""Production processes. They read their settings from the `environment` fixture."""

import socket
import subprocess
import sys
from contextlib import asynccontextmanager, contextmanager

from httpx import AsyncClient


@contextmanager
def run_process(*arguments, **options):
    """Run a Python module, and end it with SIGKILL when the block exits."""
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, **options) as process:
        try:
            yield
        finally:
            process.kill()


def run_api_process(listening_socket):
    """Serve on `listening_socket`, whose backlog holds requests until the process has started."""
    descriptor = listening_socket.fileno()
    options = ["--factory", f"--fd={descriptor}", "--log-level=warning"]
    return run_process(
        "uvicorn", "mossrose.app:create_production_app", *options, pass_fds=[descriptor]
    )


@asynccontextmanager
async def open_api_socket(token):
    """Yield a socket for `run_api_process`, and a client that sends `token` to it."""
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        async with AsyncClient(
            base_url=f"http://127.0.0.1:{listening_socket.getsockname()[1]}",
            headers={"Authorization": f"Bearer {token}", "Connection": "close"},
            timeout=None,  # noqa: S113 - pytest-timeout ends a test that hangs
            trust_env=False,
        ) as client:
            yield listening_socket, client
