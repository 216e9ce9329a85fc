"""Scores a language model's verified reflections against labelled entries."""

import tomllib
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from pydantic import BaseModel

from mossrose.core.schemas import Emotion
from mossrose.language_model.client import LanguageModel
from mossrose.language_model.errors import LanguageModelUnavailableError
from mossrose.reflections.analysis import analyze_entry
from mossrose.reflections.enums import AnxietySignal, Defense, InnerStrength

DEFAULT_ENTRIES_PATH = Path(__file__).with_name("entries.toml")


class LabelledEntry(BaseModel):
    text: str
    labels: frozenset[Emotion | Defense | AnxietySignal | InnerStrength]


@dataclass(frozen=True, kw_only=True)
class Prediction:
    expected_labels: frozenset[StrEnum]
    # Empty after a failed request, so that a failure lowers recall.
    predicted_labels: frozenset[StrEnum] = frozenset()
    has_failed: bool = False


@dataclass(frozen=True, kw_only=True)
class Score:
    expected_count: int
    precision: float
    recall: float
    f1: float


def load_entries(path: Path) -> list[LabelledEntry]:
    document = tomllib.loads(path.read_text(encoding="utf-8"))
    return [LabelledEntry.model_validate(entry) for entry in document["entries"]]


async def predict_labels(language_model: LanguageModel, entry: LabelledEntry) -> Prediction:
    try:
        analysis = await analyze_entry(language_model, text=entry.text)
    except LanguageModelUnavailableError:
        return Prediction(expected_labels=entry.labels, has_failed=True)
    return Prediction(
        expected_labels=entry.labels,
        predicted_labels=frozenset(
            [*analysis.emotions, *(quote.label for quote in analysis.quotes)]
        ),
    )


def compute_score(predictions: list[Prediction], *, labels: frozenset[StrEnum]) -> Score:
    """Micro-average over `labels`. A ratio whose denominator is zero is 0."""
    expected_count = sum(len(item.expected_labels & labels) for item in predictions)
    predicted_count = sum(len(item.predicted_labels & labels) for item in predictions)
    correct_count = sum(
        len(item.expected_labels & item.predicted_labels & labels) for item in predictions
    )
    return Score(
        expected_count=expected_count,
        precision=correct_count / max(predicted_count, 1),
        recall=correct_count / max(expected_count, 1),
        f1=2 * correct_count / max(expected_count + predicted_count, 1),
    )
