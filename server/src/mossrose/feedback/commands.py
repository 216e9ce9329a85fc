from collections.abc import Sequence
from datetime import UTC
from functools import partial
from typing import Annotated

import typer
from sqlmodel import col, select

from mossrose.core.resources import Resources, run_with_resources
from mossrose.core.startup import initialize_process
from mossrose.feedback.models import Feedback

cli = typer.Typer()


async def load_recent_feedback(resources: Resources, *, limit: int) -> Sequence[Feedback]:
    statement = select(Feedback).order_by(col(Feedback.created_at).desc()).limit(limit)
    async with resources.session_factory() as session:
        return (await session.exec(statement)).all()


@cli.command()
def list_feedback(
    limit: Annotated[int, typer.Option(min=1, help="The maximum number of messages.")] = 50,
) -> None:
    """Print users' feedback, newest first, one message per line."""
    rows = run_with_resources(initialize_process(), partial(load_recent_feedback, limit=limit))
    for row in rows:
        timestamp = row.created_at.astimezone(UTC).isoformat(timespec="seconds")
        # `repr` escapes line breaks and the control characters that a terminal would execute.
        typer.echo(f"{timestamp}\t{row.user_id}\t{row.topic}\t{row.message!r}")
    if not rows:
        typer.echo("No feedback.", err=True)
