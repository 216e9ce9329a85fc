from mossrose.community.stories import hide_user_stories
from tests.support.clients import purge_users
from tests.support.stories import (
    add_reports,
    create_story,
    give_rose,
    list_ids,
    list_items,
    send_care_message,
)


async def test_hidden_user_stories_are_in_no_list(app, resources, author, moderator, story_id):
    await add_reports(app, story_id)
    await create_story(author, showName=True)

    async with resources.session_factory.begin() as session:
        await hide_user_stories(session, user_id=author.id)

    for path in ("/stories", "/moderation/stories", "/moderation/hidden-stories"):
        assert await list_ids(moderator, path) == []


async def test_counts_exclude_a_purged_user(resources, user, other_user, story_id):
    for reader in (user, other_user):
        await give_rose(reader, story_id)
        await send_care_message(reader, story_id)

    await purge_users(resources, other_user)

    [story] = await list_items(user)
    assert (story["roseCount"], story["careCount"]) == (1, 1)


async def test_report_of_a_purged_user_does_not_count(app, resources, user, story_id):
    await purge_users(resources, *await add_reports(app, story_id, 1))

    await add_reports(app, story_id, 2)

    assert await list_ids(user) == [story_id]


async def test_only_removed_stories_stay_queued_after_their_reporters_are_purged(
    app, resources, author, moderator, story_id
):
    reporters = await add_reports(app, story_id)
    reporters += await add_reports(app, await create_story(author), 1)

    await purge_users(resources, *reporters)

    assert await list_ids(moderator, "/moderation/stories") == [story_id]
