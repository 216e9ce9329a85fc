"""Locates a model's quote in the user's text."""

import unicodedata

# The apostrophe, the quotation mark and their typographic variants.
QUOTATION_MARKS = frozenset("'\"`\u00ab\u00b4\u00bb\u02bc\u2018\u2019\u201a\u201c\u201d\u201e")
# Models add these around a fragment. Folding turns an ellipsis into full stops.
EDGE_PUNCTUATION = ".,;:!?"


def fold_character(character: str) -> str:
    if character.isspace() or character in QUOTATION_MARKS:
        return ""
    return unicodedata.normalize("NFKD", character).casefold()


class QuoteSource:
    """Text that is searched without regard to case, spacing and quotation marks."""

    def __init__(self, text: str) -> None:
        folded_characters = [fold_character(character) for character in text]
        self._text = text
        self._folded_text = "".join(folded_characters)
        # The index in `text` of each character of `_folded_text`.
        self._text_indexes = [
            index for index, folded in enumerate(folded_characters) for _ in folded
        ]

    def find_quote(self, quote: str) -> str | None:
        """Return the first whole-word occurrence of `quote`, as the text spells it."""
        folded_quote = "".join(map(fold_character, quote)).strip(EDGE_PUNCTUATION)
        if not any(character.isalnum() for character in folded_quote):
            return None
        offset = self._folded_text.find(folded_quote)
        while offset != -1:
            start = self._text_indexes[offset]
            end = self._text_indexes[offset + len(folded_quote) - 1] + 1
            if not self._is_inside_word(start) and not self._is_inside_word(end):
                return self._text[start:end]
            offset = self._folded_text.find(folded_quote, offset + 1)
        return None

    def _is_inside_word(self, index: int) -> bool:
        # Only cased letters count, because Chinese, Japanese and Thai do not separate words.
        return 0 < index < len(self._text) and all(
            character.islower() or character.isupper()
            for character in self._text[index - 1 : index + 1]
        )
