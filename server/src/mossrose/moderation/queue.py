"""Reads the stories that await review, and those that a moderator has hidden."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import col, exists, func, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.community.enums import ReportReason, StoryState
from mossrose.community.models import Report, Story
from mossrose.community.pagination import (
    FETCH_LIMIT,
    PAGE_SIZE,
    CursorTimestamp,
    build_next_cursor,
    build_page_filter,
    build_page_order,
    parse_cursor,
)
from mossrose.core.pagination import decode_cursor, encode_cursor
from mossrose.moderation.schemas import ModerationPage, ModerationStory, ReportReasonCount

IS_OPEN_REPORT = col(Report.dismissed_at).is_(None)
# False sorts first, so stories at the report threshold lead, and then the longest wait.
QUEUE_SORT_KEY = (col(Story.state) == StoryState.VISIBLE, col(Story.queued_at), col(Story.id))


class QueuePosition(BaseModel):
    state: StoryState
    queued_at: CursorTimestamp
    id: UUID


async def build_page_items(
    session: AsyncSession, stories: Sequence[Story]
) -> list[ModerationStory]:
    items_by_id = {
        story.id: ModerationStory.model_validate(story, from_attributes=True)
        for story in stories[:PAGE_SIZE]
    }
    report_rows = await session.exec(
        select(Report.story_id, Report.reason, func.count())
        .where(col(Report.story_id).in_(items_by_id), IS_OPEN_REPORT)
        .group_by(col(Report.story_id), col(Report.reason))
        .order_by(func.count().desc(), col(Report.reason))
    )
    for story_id, reason, count in report_rows:
        reason_count = ReportReasonCount(reason=ReportReason(reason), count=count)
        items_by_id[story_id].reason_counts.append(reason_count)
    return list(items_by_id.values())


async def get_queue_page(session: AsyncSession, *, cursor: str | None) -> ModerationPage:
    query = select(Story).where(
        col(Story.queued_at).is_not(None),
        # Reports disappear with their reporters' accounts. A removed story still needs a review.
        or_(
            Story.state == StoryState.REPORTED,
            exists().where(col(Report.story_id) == Story.id, IS_OPEN_REPORT),
        ),
    )
    if cursor:
        position = decode_cursor(cursor, QueuePosition)
        sort_values = (position.state == StoryState.VISIBLE, position.queued_at, position.id)
        query = query.where(tuple_(*QUEUE_SORT_KEY) > sort_values)
    stories = (await session.exec(query.order_by(*QUEUE_SORT_KEY).limit(FETCH_LIMIT))).all()
    next_cursor = None
    if len(stories) > PAGE_SIZE:
        last_story = stories[PAGE_SIZE - 1]
        next_cursor = encode_cursor(QueuePosition.model_validate(last_story, from_attributes=True))
    return ModerationPage(items=await build_page_items(session, stories), next_cursor=next_cursor)


async def get_hidden_page(session: AsyncSession, *, cursor: str | None) -> ModerationPage:
    query = (
        select(Story)
        .where(Story.state == StoryState.HIDDEN, col(Story.deleted_at).is_(None))
        .where(build_page_filter(Story))
        .order_by(*build_page_order(Story))
        .limit(FETCH_LIMIT)
    )
    stories = (await session.exec(query, params=parse_cursor(cursor))).all()
    return ModerationPage(
        items=await build_page_items(session, stories), next_cursor=build_next_cursor(stories)
    )
