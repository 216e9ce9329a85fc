"""An account with a row in every table that can refer to a user."""

from uuid import UUID, uuid4

from mossrose.accounts.models import Role
from mossrose.core.clock import get_current_time
from mossrose.core.database import load_metadata
from mossrose.reflections.models import ReflectionReport
from mossrose.subscriptions.models import StorePurchase
from tests.support.media import create_media
from tests.support.records import create_entry
from tests.support.stories import (
    block_author,
    create_author,
    create_story,
    give_rose,
    report_story,
    send_care_message,
)

PURCHASE_PROOF = "secret-proof"


def list_user_tables():
    """Return the tables from which a chain of foreign keys leads to `users`, and `users`."""
    tables = []
    for table in load_metadata().sorted_tables:
        if table.name == "users" or any(key.column.table in tables for key in table.foreign_keys):
            tables.append(table)
    return tables


async def insert_subscriber_rows(resources, user, entry):
    now = get_current_time()
    purchase = StorePurchase(
        user_id=user.id,
        store="app-store",
        purchase_id=str(uuid4()),
        proof=PURCHASE_PROOF,
        expires_at=now,
        purchased_at=now,
        issued_at=now,
    )
    report = ReflectionReport(
        reflection_id=uuid4(),
        entry_id=UUID(entry["id"]),
        reason="hurtful",
        analysis={"summary": "It sounds heavy."},
        created_at=now,
    )
    async with resources.session_factory.begin() as session:
        session.add_all([purchase, report])


async def create_active_user(app, other_author):
    """Create a user who used every feature, and exchanged reactions with `other_author`."""
    user = await create_author(app, role=Role.MODERATOR)
    entry = await create_entry(user)
    await create_media(user, entry)
    await insert_subscriber_rows(app.state.resources, user, entry)
    own_story_id, other_story_id = await create_story(user), await create_story(other_author)
    for send_request in (give_rose, send_care_message, report_story, block_author):
        (await send_request(user, other_story_id)).raise_for_status()
        (await send_request(other_author, own_story_id)).raise_for_status()
    for method, path, body in [
        ("POST", f"/moderation/stories/{other_story_id}/restore", None),
        ("POST", "/feedback", {"message": "Thank you."}),
        ("PUT", "/map/heart", {"country": "NZ"}),
    ]:
        (await user.client.request(method, path, json=body)).raise_for_status()
    return user
