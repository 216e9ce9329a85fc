import sys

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
    result = run_with_resources(settings, reencrypt_files)
    typer.echo(f"Re-encrypted media files: {result.reencrypted_count}")
    if result.failed_file_ids:
        file_names = "\n".join(file_id.hex for file_id in result.failed_file_ids)
        sys.exit(
            "These files in MEDIA_DIRECTORY are missing, corrupt or inaccessible, "
            f"and may still need an old key:\n{file_names}"
        )
