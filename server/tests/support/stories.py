"""Requests for the community routes. Overrides use the JSON field names."""

from uuid import uuid4

from tests.support.clients import create_signed_in_user


async def create_author(app, **columns):
    defaults = {"has_accepted_community_rules": True, "display_name": "Jo"}
    return await create_signed_in_user(app, **defaults | columns)


async def create_users(app, count):
    return [await create_signed_in_user(app) for _ in range(count)]


async def post_story(author, **overrides):
    body = {"id": str(uuid4()), "title": "Day one", "body": "I am starting over."}
    return await author.client.post("/stories", json=body | overrides)


async def create_story(author, **overrides):
    """Post a story and return its id."""
    return (await post_story(author, **overrides)).raise_for_status().json()["id"]


async def list_items(user, path="/stories"):
    """Return the items of every page."""
    items, params = [], {}
    while True:
        page = (await user.client.get(path, params=params)).raise_for_status().json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        params = {"cursor": page["nextCursor"]}


async def list_ids(user, path="/stories"):
    return [item["id"] for item in await list_items(user, path)]


async def give_rose(user, story_id):
    return await user.client.put(f"/stories/{story_id}/rose")


async def send_care_message(user, story_id, phrase_id=1):
    path = f"/stories/{story_id}/care-messages"
    return await user.client.post(path, json={"phraseId": phrase_id})


async def report_story(user, story_id, reason="other"):
    return await user.client.post(f"/stories/{story_id}/reports", json={"reason": reason})


async def add_reports(app, story_id, count=3):
    """Report the story as `count` new users, and return them."""
    reporters = await create_users(app, count)
    for reporter in reporters:
        (await report_story(reporter, story_id)).raise_for_status()
    return reporters


async def block_author(user, story_id):
    return await user.client.put(f"/stories/{story_id}/author-block")
