"""Detects email addresses and links in normalized text."""

import re

MAIL_PROVIDER = r"(?:gmail|hotmail|outlook|yahoo|icloud|proton|protonmail)"
BRACKETED_AT = r" ?[(\[]at[)\]] ?"
BRACKETED_DOT = r" ?[(\[](?:dot|\.)[)\]] ?"
DOT = rf"(?:\.|{BRACKETED_DOT})"
SPACED_DOT = r"(?: dot | ?\. ?)"

TOP_LEVEL_DOMAIN = (
    r"(?:com|net|org|edu|gov|info|biz|xyz|app|dev|blog|io|co|ly|gg|uk|de|fr|nl|ru|ca|au|eu)"
)
# People often omit the space after a full stop, so these match only when a path follows.
AMBIGUOUS_TOP_LEVEL_DOMAIN = r"(?:me|be|to|it|in|us|so|ee|gl|tv|ai|online|shop|site|link)"

EMAIL_ADDRESS_PATTERN = re.compile(
    rf"\w(?:@|{BRACKETED_AT})[a-z][a-z0-9-]*{DOT}[a-z]{{2}}"
    rf"|\w at {MAIL_PROVIDER}(?:{SPACED_DOT}com|\.me)\b"
    rf"|\w(?: ?@ ?|{BRACKETED_AT}){MAIL_PROVIDER}\b"
)
LINK_PATTERN = re.compile(
    r"[a-z]://\w"
    r"|\bwww\.\w"
    rf"|[a-z0-9]{DOT}{TOP_LEVEL_DOMAIN}(?![\w-])"
    rf"|[a-z0-9]{DOT}{AMBIGUOUS_TOP_LEVEL_DOMAIN}/\S"
    rf"|[a-z0-9](?<!\ba)(?<!\bthe){SPACED_DOT}com\b"
)


def contains_email_address(text: str) -> bool:
    return EMAIL_ADDRESS_PATTERN.search(text) is not None


def contains_link(text: str) -> bool:
    return LINK_PATTERN.search(text) is not None
