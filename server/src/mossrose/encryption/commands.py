import typer

from mossrose.core.resources import run_with_resources
from mossrose.core.startup import initialize_process
from mossrose.encryption.rotation import reencrypt_database
from mossrose.media.rotation import reencrypt_files

cli = typer.Typer()


@cli.command()
def rotate_keys() -> None:
    """Re-encrypt all stored data under the first key of ENCRYPTION_KEYS."""
    settings = initialize_process()
    value_count = run_with_resources(settings, reencrypt_database)
    typer.echo(f"Re-encrypted database values: {value_count}")
    file_count = run_with_resources(settings, reencrypt_files)
    typer.echo(f"Re-encrypted media files: {file_count}")
