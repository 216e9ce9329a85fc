from unittest.mock import create_autospec

import uvicorn

from tests.support.commands import run_command


async def test_health_check_allows_a_worker_60_seconds_to_start(environment, monkeypatch):
    run_server = create_autospec(uvicorn.run)
    monkeypatch.setattr(uvicorn, "run", run_server)

    await run_command("api", "--workers=2")

    assert run_server.call_args.kwargs["timeout_worker_healthcheck"] >= 60
