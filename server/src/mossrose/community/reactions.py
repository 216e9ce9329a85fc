"""Roses, care messages and reports. Each is stored at most once per user and story."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.community.enums import CarePhraseId, ReportReason, StoryState
from mossrose.community.errors import OwnStoryError
from mossrose.community.models import CareMessage, Report, Rose, Story
from mossrose.community.storage import get_story
from mossrose.core.database import insert_if_absent
from mossrose.core.errors import NotFoundError

REPORT_THRESHOLD = 3


async def lock_visible_story(session: AsyncSession, *, story_id: UUID) -> Story:
    story = await get_story(session, story_id=story_id, lock=True)
    if story.state != StoryState.VISIBLE:
        raise NotFoundError
    return story


async def give_rose(session: AsyncSession, *, user_id: UUID, story_id: UUID) -> tuple[int, bool]:
    """Return the story's rose count and whether this call increased it."""
    await lock_visible_story(session, story_id=story_id)
    is_new = await insert_if_absent(session, Rose(story_id=story_id, user_id=user_id))
    rose_counts = await session.exec(select(func.count()).where(Rose.story_id == story_id))
    return rose_counts.one(), is_new


async def send_care_message(
    session: AsyncSession, *, user_id: UUID, story_id: UUID, phrase_id: CarePhraseId
) -> None:
    story = await lock_visible_story(session, story_id=story_id)
    if story.author_id == user_id:
        raise OwnStoryError
    await insert_if_absent(
        session, CareMessage(story_id=story_id, from_user_id=user_id, phrase_id=phrase_id.value)
    )


async def report_story(
    session: AsyncSession, *, user_id: UUID, story_id: UUID, reason: ReportReason
) -> bool:
    """Return whether this report removed the story from the feed."""
    story = await get_story(session, story_id=story_id, lock=True)
    if story.author_id == user_id:
        raise OwnStoryError
    report = Report(story_id=story_id, reporter_id=user_id, reason=reason)
    if not await insert_if_absent(session, report) or story.state != StoryState.VISIBLE:
        return False
    story.queued_at = story.queued_at or report.created_at
    report_counts = await session.exec(
        select(func.count()).where(Report.story_id == story_id, col(Report.dismissed_at).is_(None))
    )
    if report_counts.one() < REPORT_THRESHOLD:
        return False
    story.state = StoryState.REPORTED
    return True
