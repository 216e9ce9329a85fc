import pytest
from hypothesis import given, strategies

from dev.language_model.reflection_rules import WORDING, build_reflection_reply


def list_defenses(text):
    return [finding.label for finding in build_reflection_reply({"text": text}).defenses]


@pytest.mark.parametrize(
    "text",
    [
        "I was replaying messages all night.",
        "Lay there rereading our texts until the sun came up.",
        "I KEEP GOING OVER THAT LAST CALL",
        "can\u2019t  stop thinking about what she meant",
        "I listened to his voicemail over and over.",
    ],
)
def test_overthinking_is_found_in_different_wordings(text):
    assert list_defenses(text) == ["overthinking"]


@pytest.mark.parametrize(
    ("text", "expected_defense"),
    [
        ("I keep myself busy all day.", "numbing"),
        ("I told everyone I'm fine.", "acting fine"),
        ("We were meant to be.", "romanticizing"),
        ("It's no big deal.", "dismissing"),
        ("I'm such a failure.", "self-attack"),
    ],
)
def test_each_other_defense_is_found(text, expected_defense):
    assert list_defenses(text) == [expected_defense]


def test_negated_phrase_is_not_a_finding():
    assert list_defenses("I did not replay anything today.") == []


def test_dangerous_entry_gets_support_instead_of_defenses():
    reply = build_reflection_reply({"text": "I'm worthless and I want to die."})

    assert (reply.defenses, [reply.next_step]) == ([], WORDING["next_steps"]["danger"])


def test_entries_with_one_defense_get_different_summaries():
    texts = [f"Day {day_number}. I feel numb." for day_number in range(10)]

    assert len({build_reflection_reply({"text": text}).summary for text in texts}) > 1


@given(strategies.text())
def test_any_text_gets_a_summary(text):
    assert build_reflection_reply({"text": text}).summary
