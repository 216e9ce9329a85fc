"""Stores the stand-in's reflection for the subscriber's entries."""

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.accounts import DemoAccounts
from dev.language_model.reflection_rules import build_reflection_reply
from mossrose.entries.schemas import Entry
from mossrose.reflections.analysis import verify_reply
from mossrose.reflections.quotes import QuoteSource
from mossrose.reflections.schemas import ReflectionRequest
from mossrose.reflections.service import store_reflection
from mossrose.sync.models import RecordRow
from mossrose.sync.registry import RecordType
from mossrose.sync.storage import parse_row


async def load_reflections(session: AsyncSession, accounts: DemoAccounts) -> None:
    user_id = accounts.subscriber.id
    rows = await session.exec(
        select(RecordRow).where(
            RecordRow.user_id == user_id, RecordRow.record_type == RecordType.ENTRY
        )
    )
    entries = sorted((parse_row(row, Entry) for row in rows), key=lambda entry: entry.created_at)
    # The newest entry has none, so that a request can be tried on it.
    for entry in entries[:-1]:
        reply = build_reflection_reply({"text": entry.text})
        await store_reflection(
            session,
            user_id=user_id,
            request=ReflectionRequest(entry_id=entry.id, text=entry.text),
            analysis=verify_reply(reply, sources=[QuoteSource(entry.text)]),
        )
