"""Refuses public text that has contact details or a slur.

The patterns prefer a miss to a false refusal, because readers can report what they miss.
"""

import unicodedata

from mossrose.community.content_check.addresses import contains_email_address, contains_link
from mossrose.community.content_check.phone_numbers import contains_phone_number
from mossrose.community.content_check.slurs import contains_slur
from mossrose.community.errors import RefusedContentError

# Unicode categories: combining marks, and invisible format characters.
IGNORED_CATEGORIES = frozenset({"Mn", "Cf"})
DASH_CATEGORY = "Pd"

# An email address contains a domain, so it is checked before links.
DETECTOR_BY_CONTENT_KIND = {
    "slur": contains_slur,
    "email_address": contains_email_address,
    "link": contains_link,
    "phone_number": contains_phone_number,
}


def normalize_character(character: str) -> str:
    category = unicodedata.category(character)
    if category in IGNORED_CATEGORIES:
        return ""
    return "-" if category == DASH_CATEGORY else character


def normalize_text(text: str) -> str:
    """Fold case, accents, dashes, character width and the spacing within each line."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    lines = "".join(map(normalize_character, decomposed)).splitlines()
    return "\n".join(" ".join(line.split()) for line in lines)


def check_content(text: str, *, field_name: str) -> None:
    """Raise `RefusedContentError` if `text` must not be shown to other users."""
    normalized_text = normalize_text(text)
    for content_kind, is_detected in DETECTOR_BY_CONTENT_KIND.items():
        if is_detected(normalized_text):
            raise RefusedContentError(field_name=field_name, content_kind=content_kind)
