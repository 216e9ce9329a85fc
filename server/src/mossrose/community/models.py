"""Community tables.

No count is stored. Counts are derived from the rows, so they stay correct when the deletion of a
user cascades.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from mossrose.community.enums import ReportReason, StoryState
from mossrose.core.clock import get_current_time
from mossrose.core.database import TableModel, create_enum_type


class Story(TableModel, table=True):
    __tablename__ = "stories"
    __table_args__ = (
        Index(None, "state", "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "queued_at", postgresql_where=text("queued_at IS NOT NULL")),
    )

    id: UUID = Field(primary_key=True)
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # The display name at the time of posting, or null for an anonymous story. It is a copy, so
    # that a later name never appears on a story for which the author did not choose it.
    author_name: str | None
    title: str
    body: str
    state: StoryState = Field(default=StoryState.VISIBLE, sa_type=create_enum_type(StoryState))
    created_at: datetime = Field(default_factory=get_current_time)
    # The time of the first report since the last review.
    queued_at: datetime | None = None
    has_author_suspension: bool = False
    # A deleted story keeps its row without text, so that a repeated request cannot recreate it.
    deleted_at: datetime | None = None

    @property
    def show_name(self) -> bool:
        return self.author_name is not None


class Rose(TableModel, table=True):
    __tablename__ = "roses"

    story_id: UUID = Field(primary_key=True, foreign_key="stories.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime = Field(default_factory=get_current_time)


class CareMessage(TableModel, table=True):
    __tablename__ = "care_messages"
    __table_args__ = (UniqueConstraint("story_id", "from_user_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    story_id: UUID = Field(foreign_key="stories.id", ondelete="CASCADE")
    from_user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    phrase_id: int
    created_at: datetime = Field(default_factory=get_current_time)


class Report(TableModel, table=True):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("story_id", "reporter_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    story_id: UUID = Field(foreign_key="stories.id", ondelete="CASCADE")
    reporter_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    created_at: datetime = Field(default_factory=get_current_time)
    # A dismissed report no longer counts, and still hides the story from its reporter.
    dismissed_at: datetime | None = None


class AuthorBlock(TableModel, table=True):
    """Hides either the named or the anonymous stories of an author, so it cannot link the two."""

    __tablename__ = "author_blocks"
    __table_args__ = (UniqueConstraint("user_id", "author_id", "show_name"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    show_name: bool
    author_name: str | None
    story_title: str
    created_at: datetime = Field(default_factory=get_current_time)
