"""Reads pages of stories. Each page is one statement, which is built once."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Executable, Uuid, bindparam, exists, func, literal_column, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.community.enums import CarePhraseId, StoryState
from mossrose.community.models import AuthorBlock, CareMessage, Report, Rose, Story
from mossrose.community.pagination import (
    FETCH_LIMIT,
    PAGE_SIZE,
    build_next_cursor,
    build_page_filter,
    build_page_order,
    parse_cursor,
)
from mossrose.community.schemas import CarePhraseCount, FeedPage, FeedStory, OwnStory, OwnStoryPage
from mossrose.core.database import execute_statement

MAX_REFRESHED_STORY_COUNT = 200
FEED_STORIES_ADAPTER = TypeAdapter(list[FeedStory])

USER_ID = bindparam("user_id", type_=Uuid())

IS_STORY_ROSE = col(Rose.story_id) == Story.id
IS_STORY_CARE = col(CareMessage.story_id) == Story.id

IS_REPORTED_BY_USER = exists().where(
    col(Report.story_id) == Story.id, col(Report.reporter_id) == USER_ID
)
IS_BLOCKED_BY_USER = exists().where(
    col(AuthorBlock.user_id) == USER_ID,
    col(AuthorBlock.author_id) == Story.author_id,
    col(AuthorBlock.show_name) == col(Story.author_name).is_not(None),
)

STORY_PAGE_QUERY = (
    select(
        col(Story.id),
        col(Story.author_name),
        col(Story.title),
        col(Story.body),
        col(Story.created_at),
        select(func.count()).where(IS_STORY_ROSE).label("rose_count"),
    )
    .order_by(*build_page_order(Story))
    # With a bound limit, PostgreSQL would plan the prepared statement again on each execution.
    .limit(literal_column(str(FETCH_LIMIT)))
)

FEED_QUERY = STORY_PAGE_QUERY.add_columns(
    (col(Story.author_id) == USER_ID).label("is_own"),
    (
        select(func.count()).where(IS_STORY_ROSE, col(Rose.user_id) == USER_ID).scalar_subquery()
        > 0
    ).label("has_given_rose"),
    select(func.count()).where(IS_STORY_CARE).label("care_count"),
    select(func.mode().within_group(col(CareMessage.phrase_id)))
    .where(IS_STORY_CARE)
    .label("top_care_phrase_id"),
    select(col(CareMessage.phrase_id))
    .where(IS_STORY_CARE, col(CareMessage.from_user_id) == USER_ID)
    .label("sent_care_phrase_id"),
).where(col(Story.state) == StoryState.VISIBLE, ~IS_REPORTED_BY_USER, ~IS_BLOCKED_BY_USER)
FEED_PAGE_QUERY = FEED_QUERY.where(build_page_filter(Story))
FEED_REFRESH_QUERY = FEED_QUERY.where(~build_page_filter(Story)).limit(
    MAX_REFRESHED_STORY_COUNT + 1
)

OWN_STORIES_QUERY = STORY_PAGE_QUERY.add_columns(col(Story.state)).where(
    build_page_filter(Story), col(Story.author_id) == USER_ID, col(Story.deleted_at).is_(None)
)


async def list_feed_stories(
    session: AsyncSession, query: Executable, *, user_id: UUID, cursor: str | None
) -> list[FeedStory]:
    rows = await execute_statement(session, query, {"user_id": user_id, **parse_cursor(cursor)})
    field_names = list(rows.keys())
    stories = [dict(zip(field_names, row, strict=True)) for row in rows.all()]
    return FEED_STORIES_ADAPTER.validate_python(stories)


async def get_feed_page(session: AsyncSession, *, user_id: UUID, cursor: str | None) -> FeedPage:
    stories = await list_feed_stories(session, FEED_PAGE_QUERY, user_id=user_id, cursor=cursor)
    return FeedPage(items=stories[:PAGE_SIZE], next_cursor=build_next_cursor(stories))


async def refresh_first_page(session: AsyncSession, *, user_id: UUID, end_cursor: str) -> FeedPage:
    """Return all stories up to `end_cursor`, or a regular first page if none or too many remain."""
    stories = await list_feed_stories(
        session, FEED_REFRESH_QUERY, user_id=user_id, cursor=end_cursor
    )
    if 0 < len(stories) <= MAX_REFRESHED_STORY_COUNT:
        return FeedPage(items=stories, next_cursor=end_cursor)
    return await get_feed_page(session, user_id=user_id, cursor=None)


async def get_own_story_page(
    session: AsyncSession, *, user_id: UUID, cursor: str | None
) -> OwnStoryPage:
    rows = await execute_statement(
        session, OWN_STORIES_QUERY, {"user_id": user_id, **parse_cursor(cursor)}
    )
    stories = [OwnStory(**row, care_phrase_counts=[]) for row in rows.mappings()]
    stories_by_id = {story.id: story for story in stories}
    care_rows = await execute_statement(
        session,
        select(col(CareMessage.story_id), col(CareMessage.phrase_id), func.count())
        .where(col(CareMessage.story_id).in_(stories_by_id))
        .group_by(col(CareMessage.story_id), col(CareMessage.phrase_id))
        .order_by(func.count().desc(), col(CareMessage.phrase_id)),
    )
    for story_id, phrase_id, count in care_rows:
        phrase_count = CarePhraseCount(phrase_id=CarePhraseId(phrase_id), count=count)
        stories_by_id[story_id].care_phrase_counts.append(phrase_count)
    return OwnStoryPage(items=stories[:PAGE_SIZE], next_cursor=build_next_cursor(stories))
