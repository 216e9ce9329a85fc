import asyncio

from typer.testing import CliRunner

from mossrose.cli import cli


async def run_command(*arguments):
    """Run `mossrose` in a thread, where it can start its own event loop."""
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, catch_exceptions=False)
