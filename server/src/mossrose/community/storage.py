"""Row operations that the community and moderation services share."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.community.models import Story
from mossrose.core.errors import NotFoundError


async def get_story(session: AsyncSession, *, story_id: UUID, lock: bool = False) -> Story:
    """Return a story in any state, or raise 404. `lock` serializes changes to its counts."""
    story = await session.get(Story, story_id, with_for_update=lock and {"key_share": True})
    if story is None or story.deleted_at is not None:
        raise NotFoundError
    return story
