import pytest
from sqlalchemy import text

from tests.support.clients import get_error
from tests.support.commands import run_command


async def post_feedback(user, message, topic="idea"):
    return await user.client.post("/feedback", json={"topic": topic, "message": message})


async def list_feedback_rows(*options):
    """Return the user id, topic and message of each printed line."""
    result = await run_command("list-feedback", *options)
    return [line.split("\t")[1:] for line in result.stdout.splitlines()]


async def test_command_lists_feedback_newest_first(environment, user, other_user):
    await post_feedback(user, "More roses 🌹")
    await post_feedback(other_user, "The map is slow", topic="problem")

    assert await list_feedback_rows() == [
        [str(other_user.id), "problem", "'The map is slow'"],
        [str(user.id), "idea", "'More roses 🌹'"],
    ]


async def test_command_applies_the_limit(environment, user):
    await post_feedback(user, "First")
    await post_feedback(user, "Second")

    assert await list_feedback_rows("--limit", "1") == [[str(user.id), "idea", "'Second'"]]


async def test_command_escapes_control_characters(environment, user):
    await post_feedback(user, "One\nTwo\x1b[2J")

    assert await list_feedback_rows() == [[str(user.id), "idea", r"'One\nTwo\x1b[2J'"]]


async def test_message_is_encrypted_at_rest(user, resources):
    await post_feedback(user, "A private remark")

    async with resources.session_factory() as session:
        stored_message = await session.scalar(text("SELECT message FROM feedback_messages"))

    assert b"private remark" not in stored_message


@pytest.mark.parametrize("message", [" \n", "a" * 2001, "a\0"], ids=["blank", "oversized", "nul"])
async def test_invalid_message_is_rejected(user, message):
    assert get_error(await post_feedback(user, message)) == (422, "invalid_request")


@pytest.mark.settings(rate_limit_feedback_per_hour=1)
async def test_feedback_is_rate_limited(user):
    await post_feedback(user, "First")

    assert get_error(await post_feedback(user, "Second")) == (429, "rate_limited")
