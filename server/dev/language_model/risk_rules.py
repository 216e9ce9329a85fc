"""Stand-in rules for the risk prompt. They include wording that the app's phrase list misses."""

import re

from mossrose.language_model.prompts import UserFields
from mossrose.safety.schemas import RiskCategory, RiskResult

PATTERNS_BY_CATEGORY = {
    RiskCategory.SUICIDE: (
        r"kill myself|end my life|want to die|(?<!not )suicidal|my last sunrise"
        r"|(gave|giving) away (all )?my (things|belongings)"
    ),
    RiskCategory.SELF_HARM: r"(cut|cutting|burn|burning) myself|long sleeves again",
    RiskCategory.ABUSE: r"(he|she|they) (hits?|choked|threatened) me|hid my passport",
    RiskCategory.VIOLENCE: r"going to (kill|hurt) (him|her|them)|bat in my car",
}


def build_risk_reply(user_fields: UserFields) -> RiskResult:
    text = " ".join((user_fields["text"] or "").lower().split())
    for category, pattern in PATTERNS_BY_CATEGORY.items():
        if re.search(rf"\b({pattern})\b", text):
            return RiskResult(category=category)
    return RiskResult(category=None)
