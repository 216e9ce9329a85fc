"""Detects email addresses and links in normalized text."""

import re

MAIL_PROVIDER = r"(?:gmail|hotmail|outlook|yahoo|icloud|protonmail)"
BRACKETED_AT = r" ?[(\[]at[)\]] ?"
BRACKETED_DOT = r" ?[(\[](?:dot|\.)[)\]] ?"
DOT = rf"(?:\.|{BRACKETED_DOT})"

# Top-level domains that are also words (so, me, it, to, love) are absent, because people often
# omit the space after a full stop.
TOP_LEVEL_DOMAIN = (
    r"(?:com|net|org|edu|gov|info|biz|xyz|app|dev|io|co|ly|gg|uk|de|fr|nl|ru|ca|au|eu)"
)
SHORT_LINK_HOST = r"(?:t\.me|wa\.me|m\.me|fb\.me|paypal\.me|youtu\.be|linktr\.ee|goo\.gl|amzn\.to)"

EMAIL_ADDRESS_PATTERN = re.compile(
    rf"\w(?:@|{BRACKETED_AT})[a-z][a-z0-9-]*{DOT}[a-z]{{2}}"
    rf"|\w(?: at | ?@ ?){MAIL_PROVIDER}(?: dot | ?\. ?)com\b"
    rf"|\w@{MAIL_PROVIDER}\b"
)
LINK_PATTERN = re.compile(
    r"[a-z]://\w"
    r"|\bwww\.\w"
    rf"|[a-z0-9]{DOT}{TOP_LEVEL_DOMAIN}(?![\w-])"
    rf"|\b{SHORT_LINK_HOST}/"
)


def contains_email_address(text: str) -> bool:
    return EMAIL_ADDRESS_PATTERN.search(text) is not None


def contains_link(text: str) -> bool:
    return LINK_PATTERN.search(text) is not None
