import base64
import json
from datetime import timedelta
from uuid import uuid4

import pytest

from mossrose.community.enums import ReportReason, StoryState
from mossrose.community.feed import MAX_REFRESHED_STORY_COUNT
from mossrose.community.models import Report, Story
from mossrose.community.pagination import PAGE_SIZE
from mossrose.core.clock import get_current_time
from tests.support.clients import get_error
from tests.support.stories import (
    block_author,
    create_story,
    list_ids,
    list_items,
    post_story,
    report_story,
)


async def insert_stories(resources, author, count, **columns):
    """Insert stories, three per timestamp, and return their ids newest first."""
    now = get_current_time()
    stories = [
        Story(
            id=uuid4(),
            author_id=author.id,
            title="Title",
            body="Body",
            created_at=now - timedelta(minutes=index // 3),
            **columns,
        )
        for index in range(count)
    ]
    async with resources.session_factory.begin() as session:
        session.add_all(stories)
    stories.sort(key=lambda story: (story.created_at, story.id), reverse=True)
    return [str(story.id) for story in stories]


@pytest.mark.parametrize("path", ["/stories", "/me/stories"])
async def test_pages_list_every_story_once_newest_first(resources, author, path):
    expected_ids = await insert_stories(resources, author, 2 * PAGE_SIZE + 1)

    assert await list_ids(author, path) == expected_ids


async def get_feed_page(user, **params):
    return (await user.client.get("/stories", params=params)).raise_for_status().json()


async def test_refreshed_first_page_gains_new_stories_and_keeps_its_end(resources, author):
    await insert_stories(resources, author, PAGE_SIZE + 1)
    page = await get_feed_page(author)
    new_story = (await post_story(author)).json()

    refreshed_page = await get_feed_page(author, until=page["nextCursor"])

    assert refreshed_page == page | {"items": [new_story, *page["items"]]}


async def test_refresh_past_the_limit_returns_a_regular_first_page(resources, author, time_machine):
    await insert_stories(resources, author, PAGE_SIZE + 1)
    page = await get_feed_page(author)
    time_machine.move_to(get_current_time() + timedelta(days=1))
    await insert_stories(resources, author, MAX_REFRESHED_STORY_COUNT)

    assert await get_feed_page(author, until=page["nextCursor"]) == await get_feed_page(author)


async def test_refresh_of_an_emptied_page_returns_older_stories(resources, author, user):
    story_ids = await insert_stories(resources, author, PAGE_SIZE + 1)
    page = await get_feed_page(user)
    for story_id in story_ids[:PAGE_SIZE]:
        await author.client.delete(f"/stories/{story_id}")

    refreshed_page = await get_feed_page(user, until=page["nextCursor"])

    assert [story["id"] for story in refreshed_page["items"]] == story_ids[PAGE_SIZE:]


async def test_queue_pages_list_every_story_once(resources, author, user, moderator):
    queued_at = get_current_time()
    visible_ids = await insert_stories(resources, author, PAGE_SIZE + 1, queued_at=queued_at)
    reported_ids = await insert_stories(
        resources, author, PAGE_SIZE + 1, queued_at=queued_at, state=StoryState.REPORTED
    )
    async with resources.session_factory.begin() as session:
        session.add_all(
            Report(story_id=story_id, reporter_id=user.id, reason=ReportReason.SPAM)
            for story_id in visible_ids
        )

    queue_ids = await list_ids(moderator, "/moderation/stories")

    assert queue_ids == sorted(reported_ids) + sorted(visible_ids)


async def test_cursor_outside_the_timestamp_range_is_rejected(user):
    position = {"cursor_created_at": "0001-01-01T00:00:00+14:00", "cursor_id": str(uuid4())}
    cursor = base64.urlsafe_b64encode(json.dumps(position).encode()).decode()

    response = await user.client.get("/stories", params={"cursor": cursor})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("is_blocked_story_named", [False, True])
async def test_block_hides_named_or_anonymous_stories_never_both(
    author, user, is_blocked_story_named
):
    blocked_id = await create_story(author, showName=is_blocked_story_named)
    await create_story(author, showName=is_blocked_story_named)
    expected_id = await create_story(author, showName=not is_blocked_story_named)

    await block_author(user, blocked_id)

    assert await list_ids(user) == [expected_id]


async def test_block_does_not_link_a_story_named_anonymous_to_a_later_name(author, user):
    await author.client.patch("/me", json={"displayName": "ANONYMOUS"})
    blocked_id = await create_story(author, showName=True)
    await author.client.patch("/me", json={"displayName": "Jo"})
    expected_id = await create_story(author, showName=True)

    await block_author(user, blocked_id)

    assert await list_ids(user) == [expected_id]


async def test_block_does_not_affect_other_readers(user, other_user, story_id):
    await block_author(user, story_id)

    assert await list_ids(other_user) == [story_id]


async def test_block_list_shows_the_title_of_the_story(user, story_id):
    await block_author(user, story_id)

    assert [block["storyTitle"] for block in await list_items(user, "/me/blocks")] == ["Day one"]


async def test_unblocking_shows_the_stories_again(user, story_id):
    await block_author(user, story_id)
    [block_id] = await list_ids(user, "/me/blocks")

    await user.client.delete(f"/me/blocks/{block_id}")

    assert await list_ids(user) == [story_id]


async def test_another_users_block_is_not_found(user, other_user, story_id):
    await block_author(user, story_id)
    [block_id] = await list_ids(user, "/me/blocks")

    assert get_error(await other_user.client.delete(f"/me/blocks/{block_id}")) == (404, "not_found")


async def test_no_response_has_the_authors_id(author, user, moderator, story_id):
    await report_story(user, story_id)
    await block_author(user, story_id)

    responses = [
        await list_items(moderator),
        await list_items(moderator, "/moderation/stories"),
        await list_items(user, "/me/blocks"),
        await list_items(author, "/me/stories"),
    ]

    assert all(responses)
    assert str(author.id) not in json.dumps(responses)
