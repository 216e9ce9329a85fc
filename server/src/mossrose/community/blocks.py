from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.community.errors import OwnStoryError
from mossrose.community.models import AuthorBlock, Story
from mossrose.community.pagination import (
    FETCH_LIMIT,
    PAGE_SIZE,
    build_next_cursor,
    build_page_filter,
    build_page_order,
    parse_cursor,
)
from mossrose.community.schemas import BlockedAuthor, BlockedAuthorPage
from mossrose.community.storage import get_story
from mossrose.core.database import insert_if_absent
from mossrose.core.errors import NotFoundError


async def block_author(session: AsyncSession, *, user_id: UUID, story_id: UUID) -> None:
    story = await get_story(session, story_id=story_id)
    if story.author_id == user_id:
        raise OwnStoryError
    block = AuthorBlock(
        user_id=user_id,
        author_id=story.author_id,
        show_name=story.show_name,
        author_name=story.author_name,
        story_title=story.title,
    )
    await insert_if_absent(session, block)


async def unblock_author(session: AsyncSession, *, user_id: UUID, block_id: UUID) -> None:
    result = await session.exec(
        delete(AuthorBlock).where(
            col(AuthorBlock.user_id) == user_id, col(AuthorBlock.id) == block_id
        )
    )
    if result.rowcount == 0:
        raise NotFoundError


async def get_block_page(
    session: AsyncSession, *, user_id: UUID, cursor: str | None
) -> BlockedAuthorPage:
    rows = await session.exec(
        select(AuthorBlock)
        .where(AuthorBlock.user_id == user_id, build_page_filter(AuthorBlock))
        .order_by(*build_page_order(AuthorBlock))
        .limit(FETCH_LIMIT),
        params=parse_cursor(cursor),
    )
    blocks = [BlockedAuthor.model_validate(row, from_attributes=True) for row in rows]
    return BlockedAuthorPage(items=blocks[:PAGE_SIZE], next_cursor=build_next_cursor(blocks))


async def list_blocking_user_ids(session: AsyncSession, *, story: Story) -> Sequence[UUID]:
    """Return the users from whom a block hides `story`."""
    user_ids = await session.exec(
        select(AuthorBlock.user_id).where(
            AuthorBlock.author_id == story.author_id, AuthorBlock.show_name == story.show_name
        )
    )
    return user_ids.all()
