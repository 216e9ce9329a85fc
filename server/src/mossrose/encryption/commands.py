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
    values = run_with_resources(settings, reencrypt_database)
    typer.echo(f"Re-encrypted database values: {values.reencrypted_count}")
    for value_name in values.failed_value_names:
        typer.echo(f"Undecryptable database value: {value_name}", err=True)

    files = run_with_resources(settings, reencrypt_files)
    typer.echo(f"Re-encrypted media files: {files.reencrypted_count}")
    for file_id in files.failed_file_ids:
        typer.echo(f"Missing, corrupt or inaccessible in MEDIA_DIRECTORY: {file_id.hex}", err=True)

    if values.failed_value_names or files.failed_file_ids:
        typer.echo("The listed items may still need an old key.", err=True)
        raise typer.Exit(code=1)
