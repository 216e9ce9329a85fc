"""Valid write bodies, and requests for synced records. Overrides use the JSON field names."""

from uuid import uuid4

DEVICE_ID = "11111111-1111-4111-8111-111111111111"
OTHER_DEVICE_ID = "22222222-2222-4222-8222-222222222222"
LOCAL_DATE = "2026-03-02"
TIMESTAMP = "2026-03-02T21:30:00Z"
SYNC_FIELDS = {
    "localDate": LOCAL_DATE,
    "baseRevision": None,
    "deviceId": DEVICE_ID,
    "editVersion": 1,
}

CONTENT_BY_PATH = {
    "/entries": {
        "text": "I miss him.",
        "tags": ["longing"],
        "transcript": None,
        "riskFlag": False,
        "createdAt": TIMESTAMP,
    },
    "/check-ins": {"mood": 2, "tags": ["sadness"], "note": "A slow day.", "createdAt": TIMESTAMP},
    "/buried-items": {
        "label": "the last voicemail",
        "photoMediaId": None,
        "entryId": None,
        "buriedAt": TIMESTAMP,
    },
    "/no-contact-plans": {
        "reasons": ["I sleep better."],
        "startDate": None,
        "longestStreakDays": 4,
    },
}


def build_write(path, **overrides):
    return CONTENT_BY_PATH[path] | SYNC_FIELDS | overrides


def generate_record_id(user, path):
    return str(user.id if path == "/no-contact-plans" else uuid4())


async def put_record(user, path, record_id, **overrides):
    return await user.client.put(f"{path}/{record_id}", json=build_write(path, **overrides))


async def create_record(user, path, **overrides):
    """Store a new record and return its JSON."""
    response = await put_record(user, path, generate_record_id(user, path), **overrides)
    return response.raise_for_status().json()


async def create_entry(user, **overrides):
    return await create_record(user, "/entries", **overrides)


async def edit_entry(user, entry, **overrides):
    """Send an edit that is based on `entry`, and return the response."""
    fields = {"baseRevision": entry["revision"]} | overrides
    return await put_record(user, "/entries", entry["id"], **fields)


async def get_change_page(user, **params):
    response = await user.client.get("/changes", params=params)
    return response.raise_for_status().json()


async def list_records(user, **params):
    """Return the records and deletion markers of one page of changes."""
    page = await get_change_page(user, **params)
    return [item["record"] for item in page["items"]]
