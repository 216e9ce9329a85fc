"""The part of a chat-completions response that is read. A failed completion does not validate."""

from typing import Literal

from pydantic import BaseModel, Field


class CompletionMessage(BaseModel):
    content: str
    refusal: Literal[""] | None = None


class CompletionChoice(BaseModel):
    finish_reason: Literal["stop"]
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)
