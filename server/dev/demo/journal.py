"""Loads the subscriber's fictional 90-day history from `journal.toml`."""

import tomllib
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.accounts import DemoAccounts
from mossrose.accounts.tokens import build_claims
from mossrose.buried_items.schemas import BuriedItem, BuriedItemWrite
from mossrose.check_ins.schemas import CheckIn, CheckInWrite
from mossrose.core.clock import get_current_time
from mossrose.entries.schemas import Entry, EntryWrite
from mossrose.no_contact.schemas import NoContactPlan, NoContactPlanWrite
from mossrose.sync.schemas import RecordWrite, SyncedRecord
from mossrose.sync.service import put_record

JOURNAL_PATH = Path(__file__).with_suffix(".toml")
DEMO_DEVICE_ID = UUID("5d0c3a52-8f0e-4a57-9d1b-6a0f4c2e7b10")
SCHEMAS_BY_SECTION: dict[str, tuple[type[SyncedRecord], type[RecordWrite]]] = {
    "entries": (Entry, EntryWrite),
    "check_ins": (CheckIn, CheckInWrite),
    "buried_items": (BuriedItem, BuriedItemWrite),
}


def build_write_fields(item: dict[str, Any]) -> dict[str, Any]:
    """Date `item` in this machine's time zone. Each schema ignores the fields that it lacks."""
    local_date = get_current_time().astimezone().date() - timedelta(days=item["days_ago"])
    timestamp = datetime.combine(local_date, item["time"]).astimezone(UTC)
    return item | {
        "local_date": local_date,
        "created_at": timestamp,
        "buried_at": timestamp,
        "start_date": local_date,
        "risk_flag": False,
        "base_revision": None,
        "device_id": DEMO_DEVICE_ID,
        "edit_version": 1,
    }


async def load_journal(session: AsyncSession, accounts: DemoAccounts) -> None:
    journal = tomllib.loads(JOURNAL_PATH.read_text(encoding="utf-8"))
    claims = build_claims(accounts.subscriber)
    for section, (schema, write_schema) in SCHEMAS_BY_SECTION.items():
        for item in journal[section]:
            write = write_schema.model_validate(build_write_fields(item))
            await put_record(session, schema, claims=claims, record_id=uuid4(), write=write)
    # An account has one plan, whose record_id is the user_id.
    plan = NoContactPlanWrite.model_validate(build_write_fields(journal["no_contact_plan"]))
    await put_record(session, NoContactPlan, claims=claims, record_id=claims.user_id, write=plan)
