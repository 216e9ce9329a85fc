from datetime import timedelta

import pytest

from mossrose.core.clock import get_current_time
from tests.support.clients import get_error, update_user


async def get_profile(user):
    return (await user.client.get("/me")).json()


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "🌹" * 40},
        {"country": "XK"},
        {"reminderTime": "21:30", "remindersOn": True},
        {"timeZone": "Asia/Calcutta"},
        {"hasAiConsent": True, "hasAcceptedCommunityRules": True, "hasCompletedOnboarding": True},
        {"displayName": None, "country": None, "reminderTime": None},
        {},
    ],
)
async def test_update_changes_only_the_sent_fields(user, resources, changes):
    await update_user(resources, user, display_name="Maya", country="US", reminder_time="08:00")
    profile = await get_profile(user)

    response = await user.client.patch("/me", json=changes)

    assert response.json() == await get_profile(user) == profile | changes


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [("displayName", " Maya ", "Maya"), ("displayName", "  ", None), ("country", " de", "DE")],
)
async def test_update_normalizes_typed_text(user, field_name, value, expected):
    response = await user.client.patch("/me", json={field_name: value})

    assert response.json()[field_name] == expected


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", "a" * 41),
        ("displayName", "a\x00b"),
        ("country", "ZZ"),
        ("reminderTime", "24:00"),
        ("remindersOn", None),
        ("timeZone", "Europe"),
        ("timeZone", None),
    ],
)
async def test_update_rejects_an_invalid_field(user, field_name, value):
    response = await user.client.patch("/me", json={field_name: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"{field_name}:")


async def test_update_ignores_read_only_fields(user):
    profile = await get_profile(user)
    changes = {"role": "moderator", "subscriptionExpiresAt": "2099-01-01T00:00:00Z"}

    await user.client.patch("/me", json=changes)

    assert await get_profile(user) == profile


@pytest.mark.parametrize(("remaining_days", "expected"), [(1, True), (-1, False)])
async def test_subscription_lasts_until_its_expiry(user, resources, remaining_days, expected):
    expires_at = get_current_time() + timedelta(days=remaining_days)

    await update_user(resources, user, subscription_expires_at=expires_at)

    assert (await get_profile(user))["isSubscriber"] is expected
