"""The development entry: `uv run --directory server python -m dev`."""

import os
import sys
from typing import Annotated

import typer

from dev.database import drop_database, ensure_database, get_database_name
from dev.demo.loader import load_demo_data
from dev.environment import (
    DEFAULT_DATABASE_URL,
    DEFAULT_REDIS_URL,
    apply_environment_defaults,
    build_default_environment,
)
from dev.preflight import check_port, check_postgresql, check_redis
from dev.processes import run_processes
from dev.stand_in_servers import STAND_IN_SERVERS
from mossrose.core.resources import run_with_resources
from mossrose.core.startup import initialize_process
from mossrose.migrations.runner import apply_migrations

ALL_INTERFACES = "0.0.0.0"  # noqa: S104 - a phone reaches the API over the local network
LOOPBACK = "127.0.0.1"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def build_uvicorn_command(app_factory: str, *, host: str, port: int) -> list[str]:
    options = ["--factory", f"--host={host}", f"--port={port}", "--log-level=warning"]
    return ["uvicorn", app_factory, *options]


def configure_stand_in_servers(api_port: int) -> dict[str, list[str]]:
    """Point each unset URL variable at its stand-in, and return the commands that start them."""
    commands = {}
    for server in STAND_IN_SERVERS:
        if not os.environ.get(server.url_variable):
            port = api_port + server.port_offset
            os.environ[server.url_variable] = f"http://{LOOPBACK}:{port}{server.url_path}"
            commands[server.name] = build_uvicorn_command(
                server.app_factory, host=LOOPBACK, port=port
            )
    return commands


@cli.command()
def run_dev_server(
    host: str = ALL_INTERFACES,
    port: int = 8000,
    reset: Annotated[bool, typer.Option("--reset", help="Recreate a test database.")] = False,
) -> None:
    """Prepare the database, then run the API, worker, scheduler and stand-in servers."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    redis_url = os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL
    database_name = get_database_name(database_url)
    if not database_name:
        sys.exit("DATABASE_URL must include a database name.")
    if reset and "test" not in database_name:
        sys.exit(f'--reset requires a database whose name contains "test", not "{database_name}".')
    check_postgresql(database_url)
    check_redis(redis_url)
    check_port(host, port)

    defaults = build_default_environment(database_url=database_url, redis_url=redis_url)
    apply_environment_defaults(defaults)
    stand_in_commands = configure_stand_in_servers(port)

    if reset:
        drop_database(database_url)
    ensure_database(database_url)
    apply_migrations(database_url)
    run_with_resources(initialize_process(), load_demo_data)

    typer.echo(f"Starting the API at http://{host}:{port} with the database {database_name}.")
    run_processes(
        {
            "API": build_uvicorn_command("dev.app:create_dev_app", host=host, port=port),
            "worker": ["dev.worker"],
            "scheduler": ["mossrose", "scheduler"],
            **stand_in_commands,
        }
    )


if __name__ == "__main__":
    cli()
