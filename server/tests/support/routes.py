"""A valid request for every route. A route is named like `PUT /entries/{id}`."""

import re
from uuid import uuid4

from fastapi.routing import iter_route_contexts

from mossrose.core.schemas import MAX_SAFE_INTEGER
from tests.support.clients import generate_credential
from tests.support.media import create_media, create_phone_jpeg, create_silent_wav
from tests.support.records import CONTENT_BY_PATH, TIMESTAMP, build_write, create_record
from tests.support.reflections import create_reflection, create_subscriber
from tests.support.stories import block_author, create_author, create_story, list_ids


def list_routes(app):
    """Return the whole route table, including sockets and routes outside the OpenAPI document."""
    return sorted(
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WS"]
        if method != "HEAD"
    )


async def create_entitled_user(app, **columns):
    """Create a user whom no consent, subscription or community rule check refuses."""
    return await create_subscriber(app, has_accepted_community_rules=True, **columns)


async def create_owned_resources(app, owner):
    """Store one resource of each kind, and return the ids by the path of their collection."""
    ids = {path: (await create_record(owner, path))["id"] for path in CONTENT_BY_PATH}
    await block_author(owner, await create_story(await create_author(app)))
    await owner.client.put("/map/heart", json={"country": "NZ"})
    return ids | {
        "/media": (await create_media(owner, {"id": ids["/entries"]}))["id"],
        "/reflections": (await create_reflection(owner))["id"],
        "/stories": await create_story(owner),
        "/blocks": (await list_ids(owner, "/me/blocks"))[0],
    }


def build_json_bodies(ids, private_text):
    new_id = str(uuid4())
    # A write from a new device on the latest revision is neither a repeat nor a conflict.
    edit = {"deviceId": new_id, "baseRevision": MAX_SAFE_INTEGER}
    source = {"text": private_text, "transcript": private_text}
    notes = [{"mediaId": ids["/media"], "text": private_text, "isOverflow": False}]
    credential = {"credential": generate_credential()}
    return {
        "POST /auth/session": credential | {"birthYear": 1990, "timeZone": "UTC"},
        "PUT /me/credential": credential,
        "PATCH /me": {"displayName": "Jo", "country": "DE", "timeZone": "UTC"},
        "POST /me/display-name-checks": {"displayName": "Jo"},
        "PUT /me/subscription": {"store": "app-store", "proof": f"active.{new_id}"},
        "PUT /entries/{id}": build_write("/entries", noteTranscripts=notes, **source, **edit),
        "PUT /check-ins/{id}": build_write("/check-ins", note=private_text, **edit),
        "PUT /buried-items/{id}": build_write("/buried-items", label=private_text, **edit),
        "PUT /no-contact-plans/{id}": build_write(
            "/no-contact-plans", reasons=[private_text], **edit
        ),
        "POST /reflections": {"id": new_id, "entryId": ids["/entries"], **source},
        "PUT /reflections/{id}/report": {"reason": "other"},
        "POST /risk": {"text": private_text},
        "POST /feedback": {"message": private_text},
        "POST /stories": {"id": ids["/stories"], "title": "Day one", "body": "I am starting over."},
        "POST /stories/{story_id}/care-messages": {"phraseId": 1},
        "POST /stories/{story_id}/reports": {"reason": "other"},
        "PUT /map/heart": {"country": "DE"},
    }


def build_request(route, ids, private_text="I replayed it all night."):
    """Return the arguments of `client.request` for a request that addresses `ids`."""
    method, path = route.split()
    url = re.sub(r"(/[\w-]+)/\{\w+\}", lambda match: f"{match[1]}/{ids[match[1]]}", path)
    request = {"method": method, "url": url}
    if route == "POST /media":
        data = {"id": str(uuid4()), "kind": "photo", "entryId": ids["/entries"]}
        metadata = {"createdAt": TIMESTAMP, "waveform": [0]}
        return request | {"data": data | metadata, "files": {"file": create_phone_jpeg()}}
    if route == "POST /transcribe":
        return request | {"files": {"file": create_silent_wav(1)}}
    return request | {"json": build_json_bodies(ids, private_text).get(route)}
