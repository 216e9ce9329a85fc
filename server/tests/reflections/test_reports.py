import json
from datetime import date
from uuid import UUID

import pytest

from mossrose.entries.schemas import Entry
from mossrose.reflections.models import ReflectionReport
from mossrose.sync.service import delete_record
from tests.support.clients import count_rows, get_error
from tests.support.commands import run_command
from tests.support.locks import start_blocked_request
from tests.support.reflections import create_reflection


@pytest.fixture
async def reflection(subscriber):
    return await create_reflection(subscriber, "I feel numb. The spare key is under the mat.")


async def put_report(user, reflection, reason="hurtful"):
    return await user.client.put(f"/reflections/{reflection['id']}/report", json={"reason": reason})


async def test_command_lists_the_latest_reason_once(subscriber, reflection, environment):
    await put_report(subscriber, reflection, "hurtful")
    await put_report(subscriber, reflection, "unsafe")

    result = await run_command("list-reflection-reports")

    (report,) = map(json.loads, result.stdout.splitlines())
    assert (report["reason"], report["summary"]) == ("unsafe", reflection["summary"])


async def test_report_shares_only_the_quoted_words(subscriber, reflection, environment):
    await put_report(subscriber, reflection)

    output = (await run_command("list-reflection-reports")).stdout

    assert "I feel numb" in output
    assert "spare key" not in output
    assert str(subscriber.id) not in output


async def test_another_user_cannot_report_a_reflection(other_user, reflection):
    assert get_error(await put_report(other_user, reflection)) == (404, "not_found")


async def test_report_outlives_the_reflection(resources, subscriber, reflection):
    await put_report(subscriber, reflection)

    await subscriber.client.delete(f"/reflections/{reflection['id']}")

    assert await count_rows(resources, ReflectionReport) == 1


async def test_deleting_the_entry_removes_the_report(resources, subscriber, reflection):
    (await put_report(subscriber, reflection)).raise_for_status()

    await subscriber.client.delete(f"/entries/{reflection['entryId']}")

    assert await count_rows(resources, ReflectionReport) == 0


async def test_report_during_the_entrys_deletion_is_not_found(resources, subscriber, reflection):
    entry_id = UUID(reflection["entryId"])

    async with resources.session_factory.begin() as session:
        await delete_record(
            session, Entry, user_id=subscriber.id, record_id=entry_id, local_date=date.min
        )
        request = await start_blocked_request(resources, put_report(subscriber, reflection))

    assert get_error(await request) == (404, "not_found")
