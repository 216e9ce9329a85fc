import json
from functools import partial
from typing import Annotated

import typer

from mossrose.core.resources import run_with_resources
from mossrose.core.startup import initialize_process
from mossrose.reflections.reports import list_reports

cli = typer.Typer()


@cli.command()
def list_reflection_reports(limit: Annotated[int, typer.Option(min=1)] = 100) -> None:
    """Print the reported reflections, newest first, as one JSON object per line."""
    for report in run_with_resources(initialize_process(), partial(list_reports, limit=limit)):
        fields = {"reportedAt": report.created_at.isoformat(), "reason": report.reason}
        typer.echo(json.dumps(fields | report.analysis, ensure_ascii=False))
