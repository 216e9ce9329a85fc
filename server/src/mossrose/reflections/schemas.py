from datetime import datetime
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from mossrose.core.schemas import ApiModel, Emotion
from mossrose.entries.schemas import EntryText, Transcript
from mossrose.reflections.enums import AnxietySignal, Defense, InnerStrength, ReflectionReportReason
from mossrose.sync.schemas import SyncedRecord


class ReflectionRequest(ApiModel):
    id: UUID = Field(
        default_factory=uuid4,
        description="The reflection's id. A repeated id returns the stored reflection at no cost.",
    )
    entry_id: UUID
    text: EntryText
    transcript: Transcript | None = None

    @model_validator(mode="after")
    def reject_blank_source(self) -> Self:
        if not (self.text + (self.transcript or "")).strip():
            raise ValueError("text and transcript must not both be blank")
        return self


class ReflectionQuote(ApiModel):
    label: Defense | AnxietySignal | InnerStrength
    text: str = Field(description="An exact substring of the request's text or transcript.")


class ReflectionAnalysis(ApiModel):
    summary: str
    emotions: list[Emotion]
    defenses: list[Defense]
    anxiety_signals: list[AnxietySignal]
    strengths: list[InnerStrength]
    quotes: list[ReflectionQuote]
    next_step: str


class ReflectionContent(ReflectionAnalysis):
    entry_id: UUID
    source_digest: str = Field(
        description="The hexadecimal SHA-256 of the request's text, a line feed and its transcript."
    )
    created_at: datetime


class Reflection(ReflectionContent, SyncedRecord):
    pass


class ReflectionReportRequest(ApiModel):
    reason: ReflectionReportReason
