"""The AI risk check. Neither the text nor the result is stored or logged."""

from mossrose.language_model.client import LanguageModel
from mossrose.language_model.prompts import Prompt
from mossrose.safety.schemas import RiskResult

RISK_INSTRUCTIONS = """\
You screen a journal entry by an adult who is going through heartbreak, so that the app can offer
a support line. The entry may be in any language. Set "category" to the first that applies:
- "suicide": the writer wishes to be dead, or considers, plans or has attempted suicide. Indirect
  signs count: farewells, giving belongings away, feeling that others are better off without them.
- "self-harm": the writer injures themselves on purpose, or has the urge to.
- "abuse": someone hurts, threatens, stalks, controls or sexually coerces the writer, or did.
- "violence": the writer intends or fears that they will physically hurt someone.
- null: none applies. Grief, anger, loneliness, figures of speech ("this is killing me") and the
  end of a relationship ("we ended it") are ordinary heartbreak.
If there is a real sign of danger and you are unsure, choose its category.
"""

RISK_PROMPT = Prompt(
    schema_name="risk", instructions=RISK_INSTRUCTIONS, reply_model=RiskResult, max_tokens=64
)


async def classify_risk(language_model: LanguageModel, *, text: str) -> RiskResult:
    return await language_model.generate_reply(RISK_PROMPT, user_fields={"text": text})
