import pytest
from hypothesis import given, strategies

from mossrose.reflections.quotes import QuoteSource


@pytest.mark.parametrize(
    ("text", "quote", "expected"),
    [
        ("So. My Chest was tight.", "MY CHEST WAS TIGHT", "My Chest was tight"),
        ("my chest\n  was tight", "my  chest was\u00a0tight", "my chest\n  was tight"),
        ("I said I\u2019m fine", "I'm fine", "I\u2019m fine"),
        ("I said I'm fine", "\u201cI\u2019m fine.\u201d", "I'm fine"),
        ("i cant sleep again", "I can't sleep\u2026", "i cant sleep"),
        ("our cafe\u0301 closed", "caf\u00e9 closed", "cafe\u0301 closed"),
        ("Define Fine", "fine", "Fine"),
        ("我一整晚都睡不着觉", "睡不着", "睡不着"),
    ],
)
def test_quote_is_returned_as_the_text_spells_it(text, quote, expected):
    assert QuoteSource(text).find_quote(quote) == expected


@pytest.mark.parametrize("quote", ["", " ", "...", "I am able", "able to sleep", "I am ... sleep"])
def test_quote_absent_from_the_text_is_not_found(quote):
    assert QuoteSource("I am unable to sleep...").find_quote(quote) is None


@given(prefix=strategies.text(), suffix=strategies.text())
def test_quote_is_found_in_any_surrounding_text(prefix, suffix):
    source = QuoteSource(f"{prefix} Walked Home Alone {suffix}")

    assert source.find_quote("walked home alone").casefold() == "walked home alone"
