import typer

from mossrose.core.resources import run_with_resources
from mossrose.core.startup import initialize_process
from mossrose.sync.epoch import start_new_epoch

cli = typer.Typer()


@cli.command()
def reset_sync_epoch() -> None:
    """Make devices upload what a restored backup lacks. Run it before starting the API."""
    user_count = run_with_resources(initialize_process(), start_new_epoch)
    typer.echo(f"Users with a new sync epoch: {user_count}")
