"""Community bodies. None of them has a user id."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from mossrose.accounts.schemas import DisplayName
from mossrose.community.enums import CarePhraseId, ReportReason, StoryState
from mossrose.core.schemas import ApiModel, NoNul, NotBlank

MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 2000


class StoryRequest(ApiModel):
    id: UUID
    title: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_TITLE_LENGTH), NoNul, NotBlank
    ]
    body: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_BODY_LENGTH), NoNul, NotBlank
    ]
    show_name: bool = False


class StoryContent(ApiModel):
    id: UUID
    author_name: str | None = Field(description="Null for an anonymous story.")
    title: str
    body: str
    created_at: datetime


class FeedStory(StoryContent):
    """A story as one reader sees it."""

    rose_count: int = 0
    care_count: int = 0
    top_care_phrase_id: CarePhraseId | None = None
    is_own: bool = False
    has_given_rose: bool = False
    sent_care_phrase_id: CarePhraseId | None = None


class FeedPage(ApiModel):
    items: list[FeedStory]
    next_cursor: str | None


class CarePhraseCount(ApiModel):
    phrase_id: CarePhraseId
    count: int


class OwnStory(StoryContent):
    state: StoryState
    rose_count: int
    care_phrase_counts: list[CarePhraseCount]


class OwnStoryPage(ApiModel):
    items: list[OwnStory]
    next_cursor: str | None


class RoseResult(ApiModel):
    rose_count: int


class CareMessageRequest(ApiModel):
    phrase_id: CarePhraseId


class ReportRequest(ApiModel):
    reason: ReportReason


class BlockedAuthor(ApiModel):
    id: UUID = Field(description="The id of the block.")
    author_name: str | None
    story_title: str
    created_at: datetime


class BlockedAuthorPage(ApiModel):
    items: list[BlockedAuthor]
    next_cursor: str | None


class DisplayNameCheckRequest(ApiModel):
    display_name: DisplayName
