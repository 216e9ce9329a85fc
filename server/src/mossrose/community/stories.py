"""Posts and deletes stories."""

from uuid import UUID

from sqlalchemy import Update
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.community.content_check import check_content
from mossrose.community.enums import StoryState
from mossrose.community.errors import (
    PostingSuspendedError,
    RulesNotAcceptedError,
    StoryAlreadyPostedError,
)
from mossrose.community.models import Story
from mossrose.community.schemas import StoryRequest
from mossrose.core.clock import get_current_time
from mossrose.core.database import insert_if_absent
from mossrose.core.errors import NotFoundError
from mossrose.quotas.service import DailyQuota, reserve_quota

STORY_QUOTA = DailyQuota(kind="story", limit=3)
ANONYMOUS_NAME = "anonymous"


def get_public_name(author: User) -> str | None:
    """Return None for the name "Anonymous", whose stories a block must not link to named ones."""
    return None if (author.display_name or "").casefold() == ANONYMOUS_NAME else author.display_name


def check_new_story(story: Story, *, author: User) -> None:
    if author.posting_suspended_at is not None:
        raise PostingSuspendedError
    if not author.has_accepted_community_rules:
        raise RulesNotAcceptedError
    check_content(story.title, field_name="title")
    check_content(story.body, field_name="body")


async def get_original_story(session: AsyncSession, *, repeated_story: Story) -> Story:
    story = await session.get_one(Story, repeated_story.id)
    if story.author_id != repeated_story.author_id:
        raise NotFoundError
    repeated_content = (repeated_story.title, repeated_story.body, repeated_story.show_name)
    if (story.title, story.body, story.show_name) != repeated_content:
        raise StoryAlreadyPostedError
    return story


async def create_story(
    session: AsyncSession, *, author: User, request: StoryRequest
) -> tuple[Story, bool]:
    """Return the story and whether it is new. A repeated request consumes no quota."""
    story = Story(
        id=request.id,
        author_id=author.id,
        author_name=get_public_name(author) if request.show_name else None,
        title=request.title,
        body=request.body,
    )
    # The insert comes first, so that concurrent repeats wait on it. A refusal rolls it back.
    if not await insert_if_absent(session, story):
        return await get_original_story(session, repeated_story=story), False
    check_new_story(story, author=author)
    await reserve_quota(session, user=author, quota=STORY_QUOTA)
    return story, True


def build_erase_statement(author_id: UUID) -> Update:
    return (
        update(Story)
        .where(col(Story.author_id) == author_id, col(Story.deleted_at).is_(None))
        .values(
            state=StoryState.HIDDEN,
            title="",
            body="",
            author_name=None,
            queued_at=None,
            deleted_at=get_current_time(),
        )
    )


async def delete_story(session: AsyncSession, *, author_id: UUID, story_id: UUID) -> bool:
    """Return whether this call deleted the story. A repeated call changes nothing."""
    story = await session.get(Story, story_id)
    if story is None or story.author_id != author_id:
        raise NotFoundError
    result = await session.exec(build_erase_statement(author_id).where(col(Story.id) == story_id))
    return result.rowcount > 0


async def hide_user_stories(session: AsyncSession, *, user_id: UUID) -> None:
    """Hide and erase every story of `user_id`, for account deletion.

    No event is published: a burst of them would link the user's anonymous and named stories.
    """
    await session.exec(build_erase_statement(user_id))
