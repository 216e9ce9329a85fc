import json
import logging
from uuid import uuid4

import pytest
import structlog

from tests.support.clients import post_session
from tests.support.records import create_entry, put_record

PRIVATE_TEXT = "private-marker-7f3a"


async def test_request_is_logged_as_json(user, log_stream):
    response = await put_record(user, "/entries", uuid4())

    expected = {
        "event": "request_completed",
        "request_id": response.headers["X-Request-ID"],
        "method": "PUT",
        "route": "/entries/{id}",
        "status": 200,
    }
    assert expected.items() <= json.loads(log_stream.getvalue().splitlines()[-1]).items()


async def test_logs_omit_text_token_and_credential(user, log_stream):
    await create_entry(user, text=PRIVATE_TEXT)
    await user.client.get(f"/{PRIVATE_TEXT}", params={"query": PRIVATE_TEXT})
    await post_session(user.client, credential=user.credential)

    output = log_stream.getvalue()

    assert "/entries/{id}" in output
    assert [value for value in (PRIVATE_TEXT, user.token, user.credential) if value in output] == []


@pytest.mark.parametrize("get_logger", [structlog.get_logger, logging.getLogger])
def test_logged_exception_omits_its_message(log_stream, get_logger):
    get_logger().error("request_failed", exc_info=ValueError(PRIVATE_TEXT))

    assert json.loads(log_stream.getvalue())["exception"] == "builtins.ValueError"
