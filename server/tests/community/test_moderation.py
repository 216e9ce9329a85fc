from uuid import uuid4

import pytest
from sqlmodel import select

from mossrose.accounts.models import User
from mossrose.community.stories import hide_user_stories
from mossrose.moderation.models import ModerationAction
from tests.support.clients import get_error
from tests.support.commands import run_command
from tests.support.locks import start_blocked_request
from tests.support.records import create_entry, edit_entry, list_records
from tests.support.stories import (
    add_reports,
    create_story,
    list_ids,
    list_items,
    post_story,
    report_story,
)

QUEUE_PATH = "/moderation/stories"
HIDDEN_PATH = "/moderation/hidden-stories"
ACTIONS = ["hide", "restore", "suspend-author", "lift-suspension"]


async def apply_action(moderator, story_id, action):
    return await moderator.client.post(f"{QUEUE_PATH}/{story_id}/{action}")


@pytest.mark.parametrize("path", [QUEUE_PATH, HIDDEN_PATH])
async def test_list_requires_the_role(user, path):
    assert get_error(await user.client.get(path)) == (403, "moderator_required")


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_requires_the_role(user, story_id, action):
    assert get_error(await apply_action(user, story_id, action)) == (403, "moderator_required")


async def test_role_gives_no_access_to_journals(user, moderator):
    entry = await create_entry(user)

    assert await list_records(moderator) == []
    assert get_error(await edit_entry(moderator, entry)) == (404, "not_found")


async def test_queue_lists_stories_at_three_reports_first(app, author, moderator):
    first_id, second_id, _ = [await create_story(author) for _ in range(3)]
    await add_reports(app, first_id, 2)
    await add_reports(app, second_id, 3)

    assert await list_ids(moderator, QUEUE_PATH) == [second_id, first_id]


async def test_queue_counts_reports_by_reason(app, user, moderator, story_id):
    await add_reports(app, story_id, 2)
    await report_story(user, story_id, "hate")

    [item] = await list_items(moderator, QUEUE_PATH)

    assert item["reasonCounts"] == [{"reason": "other", "count": 2}, {"reason": "hate", "count": 1}]


async def test_hiding_moves_a_story_to_the_hidden_list(user, moderator, story_id):
    await report_story(user, story_id)

    await apply_action(moderator, story_id, "hide")

    assert await list_ids(moderator) == await list_ids(moderator, QUEUE_PATH) == []
    assert await list_ids(moderator, HIDDEN_PATH) == [story_id]


async def test_restoring_moves_a_story_to_the_feed(app, moderator, story_id):
    await add_reports(app, story_id)

    await apply_action(moderator, story_id, "restore")

    assert await list_ids(moderator) == [story_id]
    assert await list_ids(moderator, QUEUE_PATH) == []


@pytest.mark.parametrize(("new_reporter_count", "expected_story_count"), [(2, 1), (3, 0)])
async def test_removing_a_restored_story_takes_three_new_reporters(
    app, moderator, story_id, new_reporter_count, expected_story_count
):
    earlier_reporters = await add_reports(app, story_id)
    await apply_action(moderator, story_id, "restore")

    for reporter in earlier_reporters:
        await report_story(reporter, story_id)
    await add_reports(app, story_id, new_reporter_count)

    assert len(await list_ids(moderator)) == expected_story_count


async def test_deleted_story_cannot_be_restored(author, moderator, story_id):
    await author.client.delete(f"/stories/{story_id}")

    assert get_error(await apply_action(moderator, story_id, "restore")) == (404, "not_found")


async def test_suspended_author_cannot_post(author, moderator, story_id):
    await apply_action(moderator, story_id, "suspend-author")

    assert get_error(await post_story(author)) == (403, "posting_suspended")


async def test_author_can_post_after_the_suspension_is_lifted(author, moderator, story_id):
    await apply_action(moderator, story_id, "suspend-author")

    await apply_action(moderator, story_id, "lift-suspension")

    assert (await post_story(author)).status_code == 200


async def test_restoring_a_story_lifts_its_suspension(author, moderator, story_id):
    await apply_action(moderator, story_id, "suspend-author")

    await apply_action(moderator, story_id, "restore")

    assert (await post_story(author)).status_code == 200


async def test_lifting_one_of_two_suspensions_keeps_the_other(author, moderator, story_id):
    for suspended_id in (await create_story(author), story_id):
        await apply_action(moderator, suspended_id, "suspend-author")

    await apply_action(moderator, story_id, "lift-suspension")

    assert get_error(await post_story(author)) == (403, "posting_suspended")


async def test_suspension_does_not_link_an_authors_stories(author, user, moderator, story_id):
    await report_story(user, story_id)
    await report_story(user, await create_story(author, showName=True))

    await apply_action(moderator, story_id, "suspend-author")

    items = await list_items(moderator, QUEUE_PATH)
    assert [item["hasAuthorSuspension"] for item in items] == [True, False]


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_is_recorded(resources, moderator, story_id, action):
    await apply_action(moderator, story_id, action)

    async with resources.session_factory() as session:
        row = (await session.exec(select(ModerationAction))).one()
    assert (row.kind, str(row.story_id), row.moderator_id) == (action, story_id, moderator.id)


@pytest.mark.usefixtures("app", "environment")
class TestCommands:
    async def test_grant_moderator_allows_access_to_the_queue(self, user):
        await run_command("grant-moderator", str(user.id))

        assert (await user.client.get(QUEUE_PATH)).status_code == 200

    async def test_grant_moderator_fails_for_an_unknown_id(self):
        assert (await run_command("grant-moderator", str(uuid4()))).exit_code == 1

    async def test_revoke_moderator_denies_access_to_the_queue(self, moderator):
        await run_command("revoke-moderator", str(moderator.id))

        assert (await moderator.client.get(QUEUE_PATH)).status_code == 403

    async def test_lift_suspension_lets_the_author_post(self, author, moderator, story_id):
        await apply_action(moderator, story_id, "suspend-author")

        await run_command("lift-suspension", str(author.id))

        assert (await post_story(author)).status_code == 200

    async def test_find_users_ignores_case(self, author):
        assert str(author.id) in (await run_command("find-users", "JO")).output


@pytest.mark.parametrize("action", ["restore", "suspend-author", "lift-suspension"])
async def test_action_does_not_deadlock_with_the_authors_deletion(
    resources, author, moderator, story_id, action
):
    await apply_action(moderator, story_id, "suspend-author")

    async with resources.session_factory.begin() as session:
        await session.get(User, author.id, with_for_update=True)
        request = await start_blocked_request(resources, apply_action(moderator, story_id, action))
        await hide_user_stories(session, user_id=author.id)

    assert get_error(await request) == (404, "not_found")
