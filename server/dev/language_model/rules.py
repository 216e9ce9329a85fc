"""The function that answers each prompt, by the prompt's `schema_name`."""

from collections.abc import Callable

from pydantic import BaseModel

from dev.language_model.reflection_rules import build_reflection_reply
from dev.language_model.risk_rules import build_risk_reply
from mossrose.language_model.prompts import UserFields

RULES_BY_SCHEMA_NAME: dict[str, Callable[[UserFields], BaseModel]] = {
    "reflection": build_reflection_reply,
    "risk": build_risk_reply,
}
