"""The device credential, which users see as their recovery key."""

import hashlib
import re
from typing import Annotated

from pydantic import AfterValidator, Field

CREDENTIAL_LENGTH = 26
MAX_CREDENTIAL_INPUT_LENGTH = 200

CREDENTIAL_PATTERN = re.compile(rf"[0-9A-HJKMNP-TV-Z]{{{CREDENTIAL_LENGTH}}}")
# Includes U+2010 to U+2015, the dashes that phone keyboards substitute for a hyphen.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")
CROCKFORD_ALIASES = str.maketrans("OIL", "011")


def normalize_credential(text: str) -> str:
    credential = SEPARATOR_PATTERN.sub("", text).upper().translate(CROCKFORD_ALIASES)
    if not CREDENTIAL_PATTERN.fullmatch(credential):
        raise ValueError(f"must have {CREDENTIAL_LENGTH} Crockford base32 characters")
    return credential


def compute_auth_id(credential: str) -> str:
    """Hash a normalized `credential`. Its 128 random bits need no salt or key stretching."""
    return hashlib.sha256(credential.encode()).hexdigest()


Credential = Annotated[
    str,
    Field(max_length=MAX_CREDENTIAL_INPUT_LENGTH, repr=False),
    AfterValidator(normalize_credential),
]
