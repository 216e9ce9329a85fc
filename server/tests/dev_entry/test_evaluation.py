from dev.evaluation.scoring import (
    DEFAULT_ENTRIES_PATH,
    LabelledEntry,
    Prediction,
    Score,
    compute_score,
    load_entries,
    predict_labels,
)
from mossrose.core.schemas import Emotion
from mossrose.reflections.enums import AnxietySignal, Defense, InnerStrength


def test_data_set_has_at_least_60_entries():
    assert len(load_entries(DEFAULT_ENTRIES_PATH)) >= 60


def test_data_set_covers_every_label():
    labels = {label for entry in load_entries(DEFAULT_ENTRIES_PATH) for label in entry.labels}

    assert labels == {*Emotion, *Defense, *AnxietySignal, *InnerStrength}


def test_score_counts_only_the_selected_labels():
    predictions = [
        Prediction(expected_labels={"numbing", "anger"}, predicted_labels={"numbing", "anger"}),
        Prediction(expected_labels={"numbing", "dismissing"}, predicted_labels={"self-attack"}),
    ]

    score = compute_score(predictions, labels=frozenset(Defense))

    assert score == Score(expected_count=3, precision=1 / 2, recall=1 / 3, f1=2 / 5)


async def test_unavailable_model_counts_as_a_failure(adapters):
    entry = LabelledEntry(text="I feel numb.", labels={"numbing"})

    prediction = await predict_labels(adapters.language_model, entry)

    assert prediction == Prediction(expected_labels={"numbing"}, has_failed=True)
