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
        "I could not stop replaying his messages all night.",
        "I haven't stopped rereading the chat",
        "No sleep just replaying messages all night",
        "Not a night goes by without replaying his messages",
        "I spent the whole night going through our texts.",
        "Read our whole chat until 4am",
        "Her messages looped in my mind",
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


@pytest.mark.parametrize(
    "text",
    ["I did not replay anything today.", "I have stopped replaying it.", "I'm not worthless."],
)
def test_negated_phrase_is_not_a_finding(text):
    assert list_defenses(text) == []


@pytest.mark.parametrize("text", ["He pretended to love me.", "She said it doesn't matter."])
def test_another_persons_behavior_is_not_a_finding(text):
    assert list_defenses(text) == []


@pytest.mark.parametrize("text", ["I deleted his number.", "I messaged my sister."])
def test_word_that_only_starts_with_a_keyword_is_not_a_finding(text):
    assert list_defenses(text) == []


def test_dangerous_entry_gets_support_instead_of_defenses():
    reply = build_reflection_reply({"text": "I'm worthless and I want to die."})

    assert (reply.defenses, [reply.next_step]) == ([], WORDING["next_steps"]["danger"])


def test_entries_with_one_defense_get_different_summaries():
    texts = [f"Day {day_number}. I feel numb." for day_number in range(10)]

    assert len({build_reflection_reply({"text": text}).summary for text in texts}) > 1


@given(strategies.text())
def test_any_text_gets_a_summary(text):
    assert build_reflection_reply({"text": text}).summary
