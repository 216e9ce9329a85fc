"""Every route has exactly one access rule here. A new route fails until it is listed."""

import json

from mossrose.app import create_api
from mossrose.realtime.broadcaster import CloseCode
from tests.support.clients import get_error, update_user
from tests.support.realtime import open_socket, serve_app, wait_for_close_code
from tests.support.records import list_records
from tests.support.routes import build_request, create_entitled_user, list_routes

PUBLIC_ROUTES = [
    "POST /auth/session",
    "GET /contact",
    "GET /delete-account",
    "POST /delete-account",
    "GET /health/live",
    "GET /health/ready",
    "GET /openapi.json",
    "GET /privacy",
    "GET /terms",
]
# These take an id, in the path or the body, that only its owner may use. Deletion follows use.
OWNER_ROUTES = [
    "PUT /entries/{id}",
    "PUT /check-ins/{id}",
    "PUT /buried-items/{id}",
    "DELETE /buried-items/{id}",
    "PUT /no-contact-plans/{id}",
    "POST /media",
    "GET /media/{id}",
    "DELETE /media/{id}",
    "POST /reflections",
    "PUT /reflections/{id}/report",
    "DELETE /reflections/{id}",
    "DELETE /entries/{id}",
    "POST /stories",
    "DELETE /stories/{story_id}",
    "DELETE /me/blocks/{block_id}",
]
# These take no id.
CALLER_ROUTES = [
    "GET /changes",
    "GET /me",
    "PATCH /me",
    "DELETE /me",
    "GET /me/blocks",
    "PUT /me/credential",
    "POST /me/display-name-checks",
    "GET /me/export",
    "GET /me/stories",
    "PUT /me/subscription",
    "GET /map",
    "PUT /map/heart",
    "DELETE /map/heart",
    "GET /stories",
    "POST /feedback",
    "POST /risk",
    "POST /transcribe",
]
# These take the id of any story that is in the feed.
READER_ROUTES = [
    "PUT /stories/{story_id}/rose",
    "POST /stories/{story_id}/care-messages",
    "POST /stories/{story_id}/reports",
    "PUT /stories/{story_id}/author-block",
]
MODERATOR_ROUTES = [
    "GET /moderation/stories",
    "GET /moderation/hidden-stories",
    "POST /moderation/stories/{story_id}/hide",
    "POST /moderation/stories/{story_id}/restore",
    "POST /moderation/stories/{story_id}/suspend-author",
    "POST /moderation/stories/{story_id}/lift-suspension",
]
PRIVATE_ROUTES = OWNER_ROUTES + CALLER_ROUTES + READER_ROUTES + MODERATOR_ROUTES


async def send_requests(client, routes, owned_ids):
    return {route: await client.request(**build_request(route, owned_ids)) for route in routes}


async def send_as_other_users(app, routes, owned_ids):
    """Return the responses by route. Each has a new caller, because some routes revoke a token."""
    responses = {}
    for route in routes:
        caller = await create_entitled_user(app)
        responses[route] = await caller.client.request(**build_request(route, owned_ids))
    return responses


def get_errors(responses):
    return {
        route: None if response.is_success else get_error(response)
        for route, response in responses.items()
    }


async def read_account(user):
    paths = ["/me", "/me/blocks", "/me/stories"]
    bodies = [(await user.client.get(path)).raise_for_status().json() for path in paths]
    return bodies, await list_records(user), (await user.client.get("/map")).json()["ownCountry"]


def test_every_route_has_one_access_rule():
    assert list_routes(create_api()) == sorted([*PUBLIC_ROUTES, *PRIVATE_ROUTES, "WS /realtime"])


async def test_private_routes_require_a_token(client, owned_ids):
    responses = await send_requests(client, PRIVATE_ROUTES, owned_ids)

    assert get_errors(responses) == dict.fromkeys(PRIVATE_ROUTES, (401, "invalid_token"))


async def test_private_routes_refuse_a_revoked_token(owner, owned_ids, resources):
    await update_user(resources, owner, token_version=1)

    responses = await send_requests(owner.client, PRIVATE_ROUTES, owned_ids)

    assert get_errors(responses) == dict.fromkeys(PRIVATE_ROUTES, (401, "invalid_token"))


async def test_private_responses_forbid_caching(owner, owned_ids):
    responses = await send_requests(owner.client, PRIVATE_ROUTES, owned_ids)

    assert {response.headers["Cache-Control"] for response in responses.values()} == {"no-store"}


async def test_socket_requires_a_token(app):
    async with serve_app(app) as port, open_socket(port) as websocket:
        await websocket.send(json.dumps({"token": ""}))

        assert await wait_for_close_code(websocket) == CloseCode.UNAUTHENTICATED


async def test_owner_routes_accept_the_owners_id(owner, owned_ids):
    responses = await send_requests(owner.client, OWNER_ROUTES, owned_ids)

    assert get_errors(responses) == dict.fromkeys(OWNER_ROUTES)


async def test_owner_routes_refuse_another_users_id(app, owned_ids):
    responses = await send_as_other_users(app, OWNER_ROUTES, owned_ids)

    assert get_errors(responses) == dict.fromkeys(OWNER_ROUTES, (404, "not_found"))


async def test_moderator_routes_refuse_other_users(app, owned_ids):
    responses = await send_as_other_users(app, MODERATOR_ROUTES, owned_ids)

    assert get_errors(responses) == dict.fromkeys(MODERATOR_ROUTES, (403, "moderator_required"))


async def test_other_users_cannot_change_an_account(app, owner, owned_ids):
    expected = await read_account(owner)

    await send_as_other_users(app, OWNER_ROUTES + CALLER_ROUTES + MODERATOR_ROUTES, owned_ids)

    assert await read_account(owner) == expected


async def test_no_response_contains_another_users_private_id(app, owned_ids):
    private_ids = [value for path, value in owned_ids.items() if path != "/stories"]

    responses = await send_as_other_users(app, CALLER_ROUTES + READER_ROUTES, owned_ids)

    output = "".join(response.raise_for_status().text for response in responses.values())
    assert [value for value in private_ids if value in output] == []
