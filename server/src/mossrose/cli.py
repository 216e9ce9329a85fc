"""The `mossrose` command. Feature packages add subcommands in their `commands.py`."""

import json
import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from mossrose.app import create_api
from mossrose.core.discovery import import_feature_modules
from mossrose.core.startup import initialize_process
from mossrose.jobs.queue import CeleryTaskQueue
from mossrose.jobs.scheduler import create_scheduler
from mossrose.jobs.worker import consume_tasks, create_worker_app
from mossrose.migrations.runner import apply_migrations
from mossrose.settings import ConfigurationError

# A client sends only its token.
MAX_SOCKET_MESSAGE_SIZE_BYTES = 4096
# A spawned worker imports the application before it answers uvicorn's first health check. On a
# loaded host that exceeds the default of 5 seconds, and uvicorn then restarts it indefinitely.
WORKER_HEALTH_CHECK_TIMEOUT_SEC = 90

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
for module in import_feature_modules("commands"):
    cli.add_typer(module.cli)


@cli.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the HTTP API."""
    settings = initialize_process()
    uvicorn.run(
        "mossrose.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SEC,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_SIZE_BYTES,
        # Compression keeps a zlib context per socket and compresses each event once per socket.
        ws_per_message_deflate=False,
    )


@cli.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Execute queued tasks."""
    consume_tasks(create_worker_app(initialize_process()), concurrency=concurrency)


@cli.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the scheduled jobs. Run one instance."""
    settings = initialize_process()
    create_scheduler(CeleryTaskQueue(settings)).start()


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    apply_migrations(str(initialize_process().database_url))


@cli.command("openapi")
def write_openapi(
    output_path: Annotated[Path, typer.Argument()] = Path("openapi.json"),
    check: Annotated[bool, typer.Option("--check", help="Compare without writing.")] = False,
) -> None:
    """Write the OpenAPI document from which the app's API types are generated."""
    document = json.dumps(create_api().openapi(), indent=2) + "\n"
    if not check:
        output_path.write_text(document)
    elif not output_path.exists() or output_path.read_text() != document:
        sys.exit(f"{output_path} is out of date. Run `mossrose openapi`.")


def main() -> None:
    try:
        cli()
    except ConfigurationError as error:
        sys.exit(str(error))
