from pydantic import Field

from mossrose.community.enums import ReportReason, StoryState
from mossrose.community.schemas import StoryContent
from mossrose.core.schemas import ApiModel


class ReportReasonCount(ApiModel):
    reason: ReportReason
    count: int


class ModerationStory(StoryContent):
    state: StoryState
    reason_counts: list[ReportReasonCount] = Field(default_factory=list)
    has_author_suspension: bool = Field(
        description="Whether the author is suspended for this story. It is false on the author's "
        "other stories, which it would otherwise link.",
    )


class ModerationPage(ApiModel):
    items: list[ModerationStory]
    next_cursor: str | None
