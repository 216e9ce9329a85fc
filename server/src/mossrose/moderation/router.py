from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from mossrose.core.dependencies import SessionDep
from mossrose.core.pagination import CursorParameter
from mossrose.moderation import queue, service
from mossrose.moderation.dependencies import Moderator, require_moderator
from mossrose.moderation.schemas import ModerationPage
from mossrose.realtime.publishing import EventPublisherDep
from mossrose.realtime.schemas import StoryHiddenEvent

router = APIRouter(
    prefix="/moderation", tags=["moderation"], dependencies=[Depends(require_moderator)]
)


@router.get("/stories")
async def list_reported_stories(
    session: SessionDep, cursor: CursorParameter = None
) -> ModerationPage:
    """List the stories that reports removed from the feed, then those with fewer reports."""
    return await queue.get_queue_page(session, cursor=cursor)


@router.get("/hidden-stories")
async def list_hidden_stories(
    session: SessionDep, cursor: CursorParameter = None
) -> ModerationPage:
    return await queue.get_hidden_page(session, cursor=cursor)


@router.post("/stories/{story_id}/hide", status_code=HTTPStatus.NO_CONTENT)
async def hide_story(
    story_id: UUID, moderator: Moderator, session: SessionDep, publisher: EventPublisherDep
) -> None:
    await service.hide_story(session, moderator=moderator, story_id=story_id)
    publisher.publish_after_commit(StoryHiddenEvent(story_id=story_id))


@router.post("/stories/{story_id}/restore", status_code=HTTPStatus.NO_CONTENT)
async def restore_story(story_id: UUID, moderator: Moderator, session: SessionDep) -> None:
    await service.restore_story(session, moderator=moderator, story_id=story_id)


@router.post("/stories/{story_id}/suspend-author", status_code=HTTPStatus.NO_CONTENT)
async def suspend_author(story_id: UUID, moderator: Moderator, session: SessionDep) -> None:
    await service.set_author_suspension(
        session, moderator=moderator, story_id=story_id, is_suspended=True
    )


@router.post("/stories/{story_id}/lift-suspension", status_code=HTTPStatus.NO_CONTENT)
async def lift_suspension(story_id: UUID, moderator: Moderator, session: SessionDep) -> None:
    await service.set_author_suspension(
        session, moderator=moderator, story_id=story_id, is_suspended=False
    )
