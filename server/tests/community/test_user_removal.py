from sqlmodel import delete

from mossrose.accounts.models import Role, User
from mossrose.community.stories import hide_user_stories
from mossrose.core.database import load_metadata
from tests.support.stories import (
    add_reports,
    block_author,
    create_author,
    create_story,
    give_rose,
    list_ids,
    list_items,
    report_story,
    send_care,
)


async def purge_users(resources, *users):
    async with resources.session_factory.begin() as session:
        await session.exec(delete(User).where(User.id.in_([user.id for user in users])))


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
        await send_care(reader, story_id)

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


async def test_no_row_holds_the_id_of_a_purged_user(app, resources, sync_engine, author, story_id):
    user = await create_author(app, role=Role.MODERATOR)
    own_story_id = await create_story(user)
    for send_request in (give_rose, send_care, report_story, block_author):
        (await send_request(user, story_id)).raise_for_status()
        (await send_request(author, own_story_id)).raise_for_status()
    await user.client.post(f"/moderation/stories/{story_id}/hide")

    await purge_users(resources, user)

    with sync_engine.connect() as connection:
        rows = [connection.execute(table.select()).all() for table in load_metadata().sorted_tables]
    assert str(user.id) not in str(rows)
