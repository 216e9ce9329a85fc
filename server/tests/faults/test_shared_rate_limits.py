import pytest

from mossrose.core.rate_limits import WINDOW_DURATION_SEC, RateLimit
from tests.support.clients import get_error
from tests.support.processes import open_api_socket, run_api_process
from tests.support.routes import build_request

LIMITED_ROUTES = [
    "POST /auth/session",
    "POST /risk",
    "POST /reflections",
    "POST /transcribe",
    "POST /media",
    "PUT /reflections/{id}/report",
    "POST /stories/{story_id}/reports",
    "POST /feedback",
]


@pytest.mark.usefixtures("environment")
async def test_requests_to_one_process_count_toward_the_limits_of_another(
    owner, owned_ids, monkeypatch
):
    requests = {route: build_request(route, owned_ids) for route in LIMITED_ROUTES}
    recovery_body = {"credential": owner.credential, "timeZone": "UTC"}
    requests["recovery"] = requests["POST /auth/session"] | {"json": recovery_body}
    for request in requests.values():
        await owner.client.request(**request)
    for limit in RateLimit:
        monkeypatch.setenv(f"RATE_LIMIT_{limit.name}_PER_HOUR", "1")

    async with open_api_socket(owner.token) as (listening_socket, client):
        with run_api_process(listening_socket):
            responses = {name: await client.request(**item) for name, item in requests.items()}

    for name, response in responses.items():
        assert get_error(response) == (429, "rate_limited"), name
        assert 0 < int(response.headers["Retry-After"]) <= WINDOW_DURATION_SEC, name
