"""The reflection prompt and the reply that it requires."""

from importlib.resources import files
from typing import Annotated, Generic, TypeVar

from pydantic import Field

from mossrose.core.schemas import ApiModel, EmotionTags, NoNul, NotBlank
from mossrose.language_model.prompts import Prompt
from mossrose.reflections.enums import AnxietySignal, Defense, InnerStrength

MAX_QUOTE_LENGTH = 300
MAX_SUMMARY_LENGTH = 500
MAX_NEXT_STEP_LENGTH = 300

LabelT = TypeVar("LabelT", Defense, AnxietySignal, InnerStrength)


class Finding(ApiModel, Generic[LabelT]):
    label: LabelT
    quote: str = Field(max_length=MAX_QUOTE_LENGTH)


class ReflectionReply(ApiModel):
    # A model generates the fields in this order, so the summary can build on the findings.
    defenses: list[Finding[Defense]] = Field(max_length=len(Defense))
    anxiety_signals: list[Finding[AnxietySignal]] = Field(max_length=len(AnxietySignal))
    strengths: list[Finding[InnerStrength]] = Field(max_length=len(InnerStrength))
    emotions: EmotionTags
    summary: Annotated[str, Field(max_length=MAX_SUMMARY_LENGTH), NoNul, NotBlank]
    next_step: Annotated[str, Field(max_length=MAX_NEXT_STEP_LENGTH), NoNul, NotBlank]


REFLECTION_PROMPT = Prompt(
    schema_name="reflection",
    instructions=files("mossrose.reflections").joinpath("prompt.txt").read_text(encoding="utf-8"),
    reply_model=ReflectionReply,
    max_tokens=1000,
    # Above zero, so that a retry after an invalid reply can produce a different one.
    temperature=0.3,
)
