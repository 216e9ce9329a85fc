"""The reflection evaluation: `npm run evaluate:reflections`."""

import asyncio
import os
from contextlib import aclosing
from enum import StrEnum
from pathlib import Path
from typing import Annotated

import httpx
import typer

from dev.environment import (
    DEFAULT_DATABASE_URL,
    DEFAULT_REDIS_URL,
    apply_environment_defaults,
    build_default_environment,
)
from dev.evaluation.scoring import (
    DEFAULT_ENTRIES_PATH,
    LabelledEntry,
    Prediction,
    compute_score,
    load_entries,
    predict_labels,
)
from dev.language_model.app import create_stand_in_app
from mossrose.core.schemas import Emotion
from mossrose.core.startup import initialize_process
from mossrose.language_model.client import ChatCompletionsClient
from mossrose.reflections.enums import AnxietySignal, Defense, InnerStrength

LABELS_BY_ROW_NAME: dict[str, frozenset[StrEnum]] = {
    "emotions": frozenset(Emotion),
    "anxiety signals": frozenset(AnxietySignal),
    "strengths": frozenset(InnerStrength),
    "defenses": frozenset(Defense),
    **{f"  {defense}": frozenset([defense]) for defense in Defense},
}

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def create_client(*, uses_stand_in: bool) -> ChatCompletionsClient:
    # `Settings` requires these variables, although no database or Redis connection is opened.
    defaults = build_default_environment(
        database_url=DEFAULT_DATABASE_URL, redis_url=DEFAULT_REDIS_URL
    ) | {"LANGUAGE_MODEL_URL": "http://stand-in.invalid/v1"}
    apply_environment_defaults(defaults)
    transport = httpx.ASGITransport(create_stand_in_app()) if uses_stand_in else None
    return ChatCompletionsClient(initialize_process(), transport=transport)


async def predict_entries(entries: list[LabelledEntry], *, uses_stand_in: bool) -> list[Prediction]:
    async with aclosing(create_client(uses_stand_in=uses_stand_in)) as client:
        # Sequential, because time in a model server's queue would count toward the timeout.
        return [await predict_labels(client, entry) for entry in entries]


@cli.command()
def evaluate_reflections(
    entries_path: Annotated[Path, typer.Option(exists=True, dir_okay=False)] = DEFAULT_ENTRIES_PATH,
) -> None:
    """Score the model at LANGUAGE_MODEL_URL, or the stand-in if that variable is unset."""
    uses_stand_in = not os.environ.get("LANGUAGE_MODEL_URL")
    entries = load_entries(entries_path)
    typer.echo(f"Scoring the {'stand-in' if uses_stand_in else 'model'} on {len(entries)} entries.")
    predictions = asyncio.run(predict_entries(entries, uses_stand_in=uses_stand_in))

    typer.echo(f"Failed requests: {sum(prediction.has_failed for prediction in predictions)}")
    typer.echo(f"{'':<16}{'labels':>8}{'precision':>11}{'recall':>8}{'F1':>6}")
    for row_name, labels in LABELS_BY_ROW_NAME.items():
        score = compute_score(predictions, labels=labels)
        typer.echo(
            f"{row_name:<16}{score.expected_count:>8}"
            f"{score.precision:>11.2f}{score.recall:>8.2f}{score.f1:>6.2f}"
        )


if __name__ == "__main__":
    cli()
