from enum import StrEnum
from typing import Annotated

from pydantic import Field

from mossrose.core.schemas import ApiModel, NoNul, NotBlank
from mossrose.entries.schemas import MAX_ENTRY_TEXT_LENGTH, MAX_TRANSCRIPT_LENGTH

# An entry's text and its transcript, joined by a blank line.
MAX_RISK_TEXT_LENGTH = MAX_ENTRY_TEXT_LENGTH + len("\n\n") + MAX_TRANSCRIPT_LENGTH


class RiskCategory(StrEnum):
    SUICIDE = "suicide"
    SELF_HARM = "self-harm"
    ABUSE = "abuse"
    VIOLENCE = "violence"


class RiskRequest(ApiModel):
    text: Annotated[str, Field(max_length=MAX_RISK_TEXT_LENGTH), NoNul, NotBlank]


class RiskResult(ApiModel):
    category: RiskCategory | None
