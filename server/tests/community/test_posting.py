import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from mossrose.core.clock import get_current_time
from tests.support.clients import get_error
from tests.support.stories import create_author, create_story, list_ids, list_items, post_story


async def exhaust_quota(author):
    return [await create_story(author) for _ in range(3)]


async def test_story_is_anonymous_by_default(story_id, user):
    [story] = await list_items(user)

    assert (story["id"], story["authorName"], story["isOwn"]) == (story_id, None, False)


async def test_named_story_keeps_the_name_that_it_was_posted_with(author, user):
    await create_story(author, showName=True)

    await author.client.patch("/me", json={"displayName": "Joanna Smith"})

    assert (await list_items(user))[0]["authorName"] == "Jo"


async def test_story_of_an_author_without_a_name_is_anonymous(app):
    response = await post_story(await create_author(app, display_name=None), showName=True)

    assert response.json()["authorName"] is None


async def test_posting_requires_accepted_rules(user):
    assert get_error(await post_story(user)) == (403, "rules_not_accepted")


@pytest.mark.parametrize(
    "fields", [{"title": " "}, {"title": "a" * 81}, {"body": "a" * 2001}, {"body": "a\x00"}]
)
async def test_invalid_text_is_rejected(author, fields):
    assert get_error(await post_story(author, **fields)) == (422, "invalid_request")


@pytest.mark.parametrize("field_name", ["title", "body"])
async def test_story_with_refused_content_is_not_stored(author, field_name):
    response = await post_story(author, **{field_name: "see example.com"})

    assert get_error(response) == (422, "contains_link")
    assert await list_ids(author, "/me/stories") == []


@pytest.mark.parametrize(
    ("method", "path"), [("PATCH", "/me"), ("POST", "/me/display-name-checks")]
)
async def test_display_name_gets_the_content_check(user, method, path):
    response = await user.client.request(method, path, json={"displayName": "jo@example.com"})

    assert get_error(response) == (422, "contains_email_address")


async def test_concurrent_repeats_post_once(author):
    story_id = str(uuid4())

    responses = await asyncio.gather(*(post_story(author, id=story_id) for _ in range(6)))

    assert {response.status_code for response in responses} == {200}
    assert await list_ids(author) == [story_id]


async def test_repeat_with_different_text_is_a_conflict(author, story_id):
    response = await post_story(author, id=story_id, body="Edited.")

    assert get_error(response) == (409, "story_already_posted")


async def test_repeat_does_not_recreate_a_deleted_story(author, story_id):
    await author.client.delete(f"/stories/{story_id}")

    await post_story(author, id=story_id)

    assert await list_ids(author) == []


async def test_id_of_another_authors_story_is_not_found(app, story_id):
    assert get_error(await post_story(await create_author(app), id=story_id)) == (404, "not_found")


async def test_only_three_of_six_concurrent_stories_are_posted(author):
    responses = await asyncio.gather(*(post_story(author) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [429] * 3


async def test_deleting_a_story_returns_no_quota(author):
    story_ids = await exhaust_quota(author)

    await author.client.delete(f"/stories/{story_ids[0]}")

    assert get_error(await post_story(author)) == (429, "daily_limit_reached")


async def test_limit_resets_on_the_next_day_without_the_cleanup_job(author, time_machine):
    await exhaust_quota(author)

    time_machine.move_to(get_current_time() + timedelta(days=1))

    assert (await post_story(author)).status_code == 200


async def test_deleted_story_leaves_the_feed_and_the_authors_list(author, story_id):
    await author.client.delete(f"/stories/{story_id}")

    assert await list_ids(author) == await list_ids(author, "/me/stories") == []


async def test_only_the_author_can_delete_a_story(user, story_id):
    assert get_error(await user.client.delete(f"/stories/{story_id}")) == (404, "not_found")
