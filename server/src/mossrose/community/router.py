from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from mossrose.accounts.dependencies import CurrentUser, limit_user_rate
from mossrose.community import blocks, feed, reactions, stories
from mossrose.community.content_check import check_content
from mossrose.community.schemas import (
    BlockedAuthorPage,
    CareMessageRequest,
    DisplayNameCheckRequest,
    FeedPage,
    FeedStory,
    OwnStoryPage,
    ReportRequest,
    RoseResult,
    StoryRequest,
)
from mossrose.core.dependencies import SessionDep
from mossrose.core.pagination import CursorParameter
from mossrose.core.rate_limits import RateLimit
from mossrose.realtime.publishing import EventPublisherDep
from mossrose.realtime.schemas import NewStoryEvent, RoseCountEvent, StoryHiddenEvent

router = APIRouter(tags=["community"])


@router.get("/stories")
async def list_stories(
    user: CurrentUser,
    session: SessionDep,
    cursor: CursorParameter = None,
    until: CursorParameter = None,
) -> FeedPage:
    """List visible stories, newest first, without those that the caller reported or blocked.

    To refresh the first page, pass its `nextCursor` as `until` and omit `cursor`. The page then
    ends where it did, so new stories displace none that the caller has loaded.
    """
    if until and not cursor:
        return await feed.refresh_first_page(session, user_id=user.id, end_cursor=until)
    return await feed.get_feed_page(session, user_id=user.id, cursor=cursor)


@router.post("/stories")
async def create_story(
    body: StoryRequest, user: CurrentUser, session: SessionDep, publisher: EventPublisherDep
) -> FeedStory:
    """Post a story. Repeating the request returns the same response and posts nothing."""
    story, is_new = await stories.create_story(session, author=user, request=body)
    feed_story = FeedStory.model_validate(story, from_attributes=True)
    if is_new:
        publisher.publish_after_commit(
            NewStoryEvent(story=feed_story),
            excluded_user_ids=await blocks.list_blocking_user_ids(session, story=story),
        )
    return feed_story.model_copy(update={"is_own": True})


@router.delete("/stories/{story_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_story(
    story_id: UUID, user: CurrentUser, session: SessionDep, publisher: EventPublisherDep
) -> None:
    is_deleted = await stories.delete_story(session, author_id=user.id, story_id=story_id)
    if is_deleted:
        publisher.publish_after_commit(StoryHiddenEvent(story_id=story_id))


@router.put("/stories/{story_id}/rose")
async def give_rose(
    story_id: UUID, user: CurrentUser, session: SessionDep, publisher: EventPublisherDep
) -> RoseResult:
    rose_count, is_new = await reactions.give_rose(session, user_id=user.id, story_id=story_id)
    if is_new:
        publisher.publish_after_commit(RoseCountEvent(story_id=story_id, rose_count=rose_count))
    return RoseResult(rose_count=rose_count)


@router.post("/stories/{story_id}/care-messages", status_code=HTTPStatus.NO_CONTENT)
async def send_care_message(
    story_id: UUID, body: CareMessageRequest, user: CurrentUser, session: SessionDep
) -> None:
    """Send a care message. The caller's later messages for the same story are ignored."""
    await reactions.send_care_message(
        session, user_id=user.id, story_id=story_id, phrase_id=body.phrase_id
    )


@router.post(
    "/stories/{story_id}/reports",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[limit_user_rate(RateLimit.REPORTS)],
)
async def report_story(
    story_id: UUID,
    body: ReportRequest,
    user: CurrentUser,
    session: SessionDep,
    publisher: EventPublisherDep,
) -> None:
    is_removed = await reactions.report_story(
        session, user_id=user.id, story_id=story_id, reason=body.reason
    )
    if is_removed:
        publisher.publish_after_commit(StoryHiddenEvent(story_id=story_id))


@router.put("/stories/{story_id}/author-block", status_code=HTTPStatus.NO_CONTENT)
async def block_author(story_id: UUID, user: CurrentUser, session: SessionDep) -> None:
    """Hide the author's named stories if this story is named, otherwise their anonymous ones."""
    await blocks.block_author(session, user_id=user.id, story_id=story_id)


@router.get("/me/blocks")
async def list_blocks(
    user: CurrentUser, session: SessionDep, cursor: CursorParameter = None
) -> BlockedAuthorPage:
    return await blocks.get_block_page(session, user_id=user.id, cursor=cursor)


@router.delete("/me/blocks/{block_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_author(block_id: UUID, user: CurrentUser, session: SessionDep) -> None:
    await blocks.unblock_author(session, user_id=user.id, block_id=block_id)


@router.get("/me/stories")
async def list_own_stories(
    user: CurrentUser, session: SessionDep, cursor: CursorParameter = None
) -> OwnStoryPage:
    return await feed.get_own_story_page(session, user_id=user.id, cursor=cursor)


@router.post("/me/display-name-checks", status_code=HTTPStatus.NO_CONTENT)
async def check_display_name(body: DisplayNameCheckRequest, _user: CurrentUser) -> None:
    """Respond with the error that `PATCH /me` would give for this name. Nothing is stored."""
    check_content(body.display_name, field_name="displayName")
