import json

import pytest

from tests.support.realtime import open_authenticated_socket, receive_event, serve_app
from tests.support.stories import (
    add_reports,
    block_author,
    create_story,
    give_rose,
    list_items,
    post_story,
)


@pytest.fixture
async def websocket(app, user, story_id):
    """The socket of `user`, opened after the first story was posted."""
    async with serve_app(app) as port, open_authenticated_socket(port, user.token) as websocket:
        yield websocket


async def test_new_story_event_has_the_feed_item_and_no_author_id(websocket, author, user):
    await create_story(author)

    event = await receive_event(websocket)

    assert event == {"type": "newStory", "story": (await list_items(user))[0]}
    assert str(author.id) not in json.dumps(event)


async def test_rose_publishes_the_count(websocket, other_user, story_id):
    await give_rose(other_user, story_id)

    event = await receive_event(websocket)

    assert event == {"type": "roseCount", "storyId": story_id, "roseCount": 1}


async def test_third_report_publishes_story_hidden(websocket, app, story_id):
    await add_reports(app, story_id)

    assert await receive_event(websocket) == {"type": "storyHidden", "storyId": story_id}


async def test_hiding_publishes_story_hidden(websocket, moderator, story_id):
    await moderator.client.post(f"/moderation/stories/{story_id}/hide")

    assert await receive_event(websocket) == {"type": "storyHidden", "storyId": story_id}


async def test_deletion_publishes_story_hidden(websocket, author, story_id):
    await author.client.delete(f"/stories/{story_id}")

    assert await receive_event(websocket) == {"type": "storyHidden", "storyId": story_id}


async def test_repeated_deletion_publishes_nothing(websocket, author, story_id):
    await author.client.delete(f"/stories/{story_id}")
    await receive_event(websocket)

    (await author.client.delete(f"/stories/{story_id}")).raise_for_status()
    await create_story(author)

    assert (await receive_event(websocket))["type"] == "newStory"


async def test_refused_post_publishes_nothing(websocket, author):
    await post_story(author, body="example.com")

    expected_id = await create_story(author)

    assert (await receive_event(websocket))["story"]["id"] == expected_id


async def test_repeated_post_publishes_nothing(websocket, author, story_id):
    await post_story(author, id=story_id)

    expected_id = await create_story(author)

    assert (await receive_event(websocket))["story"]["id"] == expected_id


async def test_blocked_stories_do_not_reach_the_blocker(websocket, author, user, story_id):
    await block_author(user, story_id)

    await create_story(author)
    named_id = await create_story(author, showName=True)

    assert (await receive_event(websocket))["story"]["id"] == named_id


class TestRedisOutage:
    @pytest.fixture
    def settings_overrides(self, redis_outage_overrides):
        return redis_outage_overrides

    async def test_writes_succeed(self, author, story_id):
        await give_rose(author, story_id)

        assert (await list_items(author))[0]["roseCount"] == 1
