"""Moderators' actions. Each is recorded in the transaction that applies it."""

from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.community.enums import StoryState
from mossrose.community.models import Report, Story
from mossrose.community.storage import get_story
from mossrose.core.clock import get_current_time
from mossrose.moderation.models import ActionKind, ModerationAction


async def record_action(
    session: AsyncSession, kind: ActionKind, *, moderator: User, story_id: UUID
) -> Story:
    """Add a row to the audit log, and return the locked story."""
    # Account deletion also locks the author before the story. The reverse order can deadlock.
    author_query = select(User.id).join(Story).where(Story.id == story_id)
    await session.exec(author_query.with_for_update(of=User, key_share=True))
    story = await get_story(session, story_id=story_id, lock=True)
    session.add(ModerationAction(kind=kind, story_id=story_id, moderator_id=moderator.id))
    return story


async def hide_story(session: AsyncSession, *, moderator: User, story_id: UUID) -> None:
    story = await record_action(session, ActionKind.HIDE, moderator=moderator, story_id=story_id)
    story.state = StoryState.HIDDEN
    story.queued_at = None


async def restore_story(session: AsyncSession, *, moderator: User, story_id: UUID) -> None:
    """Make the story visible and dismiss its reports, so that only new reporters count.

    A suspension for this story is lifted, because the story leaves the lists that offer that.
    """
    story = await record_action(session, ActionKind.RESTORE, moderator=moderator, story_id=story_id)
    story.state = StoryState.VISIBLE
    story.queued_at = None
    await session.exec(
        update(Report)
        .where(col(Report.story_id) == story_id, col(Report.dismissed_at).is_(None))
        .values(dismissed_at=get_current_time())
    )
    if story.has_author_suspension:
        await set_author_suspension(
            session, moderator=moderator, story_id=story_id, is_suspended=False
        )


async def set_author_suspension(
    session: AsyncSession, *, moderator: User, story_id: UUID, is_suspended: bool
) -> None:
    """Add or lift this story's suspension. The author can post once none of theirs has one."""
    kind = ActionKind.SUSPEND_AUTHOR if is_suspended else ActionKind.LIFT_SUSPENSION
    story = await record_action(session, kind, moderator=moderator, story_id=story_id)
    story.has_author_suspension = is_suspended
    author = await session.get_one(User, story.author_id)
    suspensions = select(Story).where(Story.author_id == author.id, Story.has_author_suspension)
    if await session.scalar(select(suspensions.exists())):
        author.posting_suspended_at = author.posting_suspended_at or get_current_time()
    else:
        author.posting_suspended_at = None


async def lift_all_suspensions(session: AsyncSession, *, user: User) -> None:
    """Let `user` post again, also when they have deleted the story that a suspension is for."""
    user.posting_suspended_at = None
    result = await session.exec(
        update(Story)
        .where(col(Story.author_id) == user.id, col(Story.has_author_suspension))
        .values(has_author_suspension=False)
        .returning(col(Story.id))
    )
    session.add_all(
        ModerationAction(kind=ActionKind.LIFT_SUSPENSION, story_id=story_id, moderator_id=None)
        for story_id in result.scalars()
    )
