"""No request to an OpenAPI operation causes a 5xx. Set FUZZ_EXAMPLE_COUNT for a longer run."""

import asyncio
import json
import os

import hypothesis
import pytest
import schemathesis

from mossrose.app import create_api
from mossrose.settings import Settings
from tests.support.realtime import serve_app
from tests.support.routes import build_request, create_entitled_user
from tests.support.stories import create_author, create_story

SEED = 1
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
# Values that a schema can allow but Python, PostgreSQL or a JSON encoder cannot represent.
BOUNDARY_VALUES = [
    None,
    "",
    "\x00",
    "\ud800",
    ["\ud800"],
    -1,
    2**63,
    float("nan"),
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "00000000-0000-0000-0000-000000000000",
]

DOCUMENT = create_api().openapi()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
ROUTES_WITH_BODY = [route for route, operation in OPERATIONS.items() if "requestBody" in operation]


@pytest.fixture
def settings_overrides():
    return {name: 100_000 for name in Settings.model_fields if name.startswith("rate_limit_")}


@pytest.fixture
async def owner(app):
    return await create_entitled_user(app, role="moderator")


@pytest.fixture
async def target_ids(app, owned_ids, route):
    """Ids that `route` accepts from `owner`, who cannot react to their own story."""
    if "{story_id}/" not in route:
        return owned_ids
    return owned_ids | {"/stories": await create_story(await create_author(app))}


def generate_cases(route):
    """Return requests that match the operation's schema, and requests that violate it."""
    method, path = route.split()
    operation = SCHEMA[path][method]
    strategies = [operation.as_strategy(mode) for mode in schemathesis.GenerationMode]
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(hypothesis.strategies.one_of(strategies))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def generate_boundary_requests(route, ids):
    """Yield valid requests in which one field has a boundary value."""
    template = build_request(route, ids)
    for value in BOUNDARY_VALUES:
        for field_name in template.get("json") or ():
            request = build_request(route, ids)
            content = json.dumps(request.pop("json") | {field_name: value})
            yield request | {"content": content, "headers": {"Content-Type": "application/json"}}
        for field_name in template.get("data", ()):
            request = build_request(route, ids)
            request["data"][field_name] = str(value).encode(errors="surrogatepass")
            yield request


@pytest.mark.parametrize("route", OPERATIONS)
async def test_generated_requests_cause_no_server_error(app, owner, route):
    headers = {"Authorization": f"Bearer {owner.token}"}
    async with serve_app(app) as port:
        for case in generate_cases(route):
            response = await asyncio.to_thread(
                case.call, base_url=f"http://127.0.0.1:{port}", headers=headers
            )
            assert response.status_code < 500, case.as_curl_command()


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
async def test_boundary_values_cause_no_server_error(owner, target_ids, route):
    for request in generate_boundary_requests(route, target_ids):
        assert (await owner.client.request(**request)).status_code < 500, request
