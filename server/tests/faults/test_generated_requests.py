"""No request to an OpenAPI operation causes a 5xx. Set FUZZ_EXAMPLE_COUNT for a longer run."""

import asyncio
import json
import os
from contextlib import contextmanager
from urllib.parse import urlencode
from uuid import uuid4

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode

from mossrose.app import create_api
from mossrose.core.database import load_metadata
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
    "0001-01-01",
    "9999-12-31",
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
QUERY_NAMES_BY_ROUTE = {
    route: [item["name"] for item in operation.get("parameters", ()) if item["in"] == "query"]
    for route, operation in OPERATIONS.items()
}
ROUTES_WITH_INPUT = [
    route
    for route, operation in OPERATIONS.items()
    if operation.keys() & {"parameters", "requestBody"}
]


@pytest.fixture
def settings_overrides():
    return {name: 100_000 for name in Settings.model_fields if name.startswith("rate_limit_")}


@pytest.fixture
async def owner(app):
    return await create_entitled_user(app, role="moderator")


@pytest.fixture
async def target_ids(app, owned_ids, route):
    """Ids that `route` accepts from `owner`, who cannot react to their own story."""
    if route == "POST /stories":
        return owned_ids | {"/stories": str(uuid4())}
    if "{story_id}/" not in route:
        return owned_ids
    return owned_ids | {"/stories": await create_story(await create_author(app))}


@contextmanager
def snapshot_database(sync_engine):
    """Yield a function that undoes requests, which can revoke a token or exhaust a quota."""
    names = [table.name for table in load_metadata().sorted_tables]
    statements = [f"DELETE FROM {name}" for name in reversed(names)]  # noqa: S608 - table names
    statements += [f"INSERT INTO {name} TABLE saved_{name}" for name in names]
    with sync_engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        for name in names:
            connection.exec_driver_sql(f"CREATE TEMPORARY TABLE saved_{name} AS TABLE {name}")
        yield lambda: connection.exec_driver_sql(";".join(statements))
        connection.exec_driver_sql("DISCARD TEMPORARY")


def generate_cases(route, modes):
    method, path = route.split()
    strategies = [SCHEMA[path][method].as_strategy(mode) for mode in modes]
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


def encode_text_field(value):
    items = value if isinstance(value, list) else [value]
    return [str(item).encode(errors="surrogatepass") for item in items]


def get_body(request):
    return request.get("json") or request.get("data") or {}


def replace_body(request, body):
    """Encode `body` here, because httpx refuses NaN and lone surrogates."""
    if "files" in request:
        return request | {"data": {name: encode_text_field(value) for name, value in body.items()}}
    headers = {"Content-Type": "application/json"}
    return request | {"json": None, "content": json.dumps(body), "headers": headers}


def add_query_parameter(request, name, value):
    query = urlencode({name: encode_text_field(value)}, doseq=True)
    return request | {"url": f"{request['url']}?{query}"}


def replace_each_field(container, value):
    """Yield the copies of `container` in which one field or item, at any depth, is `value`."""
    if not isinstance(container, dict | list):
        return
    for key, item in container.items() if isinstance(container, dict) else enumerate(container):
        for replacement in (value, *replace_each_field(item, value)):
            copy = container.copy()
            copy[key] = replacement
            yield copy


def generate_boundary_requests(route, request):
    for value in BOUNDARY_VALUES:
        for body in replace_each_field(get_body(request), value):
            yield replace_body(request, body)
        for name in QUERY_NAMES_BY_ROUTE[route]:
            yield add_query_parameter(request, name, value)


def generate_random_requests(route, request):
    for case in generate_cases(route, [GenerationMode.POSITIVE]):
        for name, value in case.body.items() if isinstance(case.body, dict) else ():
            yield replace_body(request, get_body(request) | {name: value})
        for name, value in case.query.items():
            yield add_query_parameter(request, name, value)


@pytest.mark.parametrize("route", OPERATIONS)
async def test_generated_requests_cause_no_server_error(app, owner, sync_engine, route):
    headers = {"Authorization": f"Bearer {owner.token}"}
    async with serve_app(app) as port:
        with snapshot_database(sync_engine) as restore_database:
            for case in generate_cases(route, GenerationMode):
                response = await asyncio.to_thread(
                    case.call, base_url=f"http://127.0.0.1:{port}", headers=headers
                )
                assert response.status_code < 500, case.as_curl_command()
                restore_database()


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
async def test_one_changed_field_of_a_valid_request_causes_no_server_error(
    owner, target_ids, sync_engine, route
):
    valid_request = build_request(route, target_ids)
    requests = [
        *generate_boundary_requests(route, valid_request),
        *generate_random_requests(route, valid_request),
    ]

    with snapshot_database(sync_engine) as restore_database:
        for request in requests:
            response = await owner.client.request(**request)
            assert response.status_code < 500, request
            if response.is_success:
                restore_database()

    # This fails if the token, the ids or a quota kept the requests from reaching the handler.
    assert (await owner.client.request(**valid_request)).is_success
