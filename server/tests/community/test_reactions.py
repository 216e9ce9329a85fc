import asyncio

import pytest

from tests.support.clients import get_error
from tests.support.stories import (
    add_reports,
    block_author,
    create_users,
    give_rose,
    list_ids,
    list_items,
    report_story,
    send_care_message,
)


async def test_second_rose_does_not_increase_count(user, story_id):
    await give_rose(user, story_id)

    assert (await give_rose(user, story_id)).json() == {"roseCount": 1}


async def test_50_concurrent_roses_from_one_user_count_1(user, story_id):
    responses = await asyncio.gather(*(give_rose(user, story_id) for _ in range(50)))

    assert {response.json()["roseCount"] for response in responses} == {1}
    assert (await list_items(user))[0]["roseCount"] == 1


async def test_50_concurrent_roses_from_50_users_count_50(app, story_id):
    users = await create_users(app, 50)

    responses = await asyncio.gather(*(give_rose(user, story_id) for user in users))

    assert sorted(response.json()["roseCount"] for response in responses) == list(range(1, 51))
    assert (await list_items(users[0]))[0]["roseCount"] == 50


async def test_feed_shows_each_reader_only_their_own_reactions(user, other_user, story_id):
    await give_rose(user, story_id)
    await send_care_message(user, story_id, 4)

    stories = await list_items(user) + await list_items(other_user)

    reactions = [(story["hasGivenRose"], story["sentCarePhraseId"]) for story in stories]
    assert reactions == [(True, 4), (False, None)]


async def test_second_care_message_is_ignored(user, story_id):
    await send_care_message(user, story_id, 2)
    await send_care_message(user, story_id, 3)

    [story] = await list_items(user)

    assert (story["careCount"], story["topCarePhraseId"]) == (1, 2)


async def test_unknown_care_phrase_is_rejected(user, story_id):
    assert get_error(await send_care_message(user, story_id, 13)) == (422, "invalid_request")


async def test_author_sees_the_care_received_by_frequency(app, author, story_id):
    for sender, phrase_id in zip(await create_users(app, 3), [1, 5, 5], strict=True):
        await send_care_message(sender, story_id, phrase_id)

    [story] = await list_items(author, "/me/stories")

    assert story["carePhraseCounts"] == [{"phraseId": 5, "count": 2}, {"phraseId": 1, "count": 1}]


@pytest.mark.parametrize("send_request", [send_care_message, report_story, block_author])
async def test_action_on_own_story_is_refused(author, story_id, send_request):
    assert get_error(await send_request(author, story_id)) == (403, "own_story")


@pytest.mark.parametrize("send_request", [give_rose, send_care_message])
async def test_removed_story_accepts_no_reaction(app, user, story_id, send_request):
    await add_reports(app, story_id)

    assert get_error(await send_request(user, story_id)) == (404, "not_found")


async def test_reported_story_disappears_for_its_reporter(user, story_id):
    await report_story(user, story_id)

    assert await list_ids(user) == []


async def test_one_user_reporting_three_times_hides_nothing(user, other_user, story_id):
    for reason in ("spam", "hate", "other"):
        (await report_story(user, story_id, reason)).raise_for_status()

    assert await list_ids(other_user) == [story_id]


async def test_three_concurrent_reports_remove_the_story_from_the_feed(app, user, story_id):
    reporters = await create_users(app, 3)

    await asyncio.gather(*(report_story(reporter, story_id) for reporter in reporters))

    assert await list_ids(user) == []


async def test_author_sees_that_the_story_is_reported(app, author, story_id):
    await add_reports(app, story_id)

    assert (await list_items(author, "/me/stories"))[0]["state"] == "reported"


@pytest.mark.settings(rate_limit_reports_per_hour=1)
async def test_reports_are_rate_limited(user, story_id):
    await report_story(user, story_id)

    assert get_error(await report_story(user, story_id)) == (429, "rate_limited")
