from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import ConfigDict, Field

from mossrose.accounts.schemas import Profile
from mossrose.community.enums import StoryState
from mossrose.core.schemas import ApiModel


class ExportedProfile(Profile):
    posting_suspended_at: datetime | None


class ExportedStory(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    author_name: str | None
    title: str
    body: str
    state: StoryState
    created_at: datetime
    deleted_at: datetime | None


class AccountExport(ApiModel):
    profile: ExportedProfile
    stories: list[ExportedStory]
    activity: dict[str, list[dict[str, Any]]] = Field(
        description="The user's rows in every other table, by section name."
    )
