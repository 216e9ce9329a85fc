"""Creates reflections. No database connection is held during the model call."""

import hashlib
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.core.clock import get_current_time
from mossrose.core.resources import Resources
from mossrose.entries.schemas import Entry
from mossrose.quotas.service import DailyQuota, refund_quota, reserve_quota
from mossrose.reflections.analysis import analyze_entry, prioritize_support
from mossrose.reflections.schemas import (
    Reflection,
    ReflectionAnalysis,
    ReflectionContent,
    ReflectionRequest,
)
from mossrose.sync.children import create_child_record, list_child_records
from mossrose.sync.service import delete_record, find_record, get_record

REFLECTION_QUOTA = DailyQuota(kind="reflection", limit=20)


def compute_source_digest(request: ReflectionRequest) -> str:
    return hashlib.sha256(f"{request.text}\n{request.transcript or ''}".encode()).hexdigest()


async def store_reflection(
    session: AsyncSession,
    *,
    user_id: UUID,
    request: ReflectionRequest,
    analysis: ReflectionAnalysis,
) -> tuple[Reflection, bool]:
    """Replace the entry's reflection. Return it, and whether this call created `request.id`."""
    content = ReflectionContent(
        **analysis.model_dump(),
        entry_id=request.entry_id,
        source_digest=compute_source_digest(request),
        created_at=get_current_time(),
    )
    reflection, is_created = await create_child_record(
        session,
        Reflection,
        user_id=user_id,
        record_id=request.id,
        parent_schema=Entry,
        parent_id=request.entry_id,
        content=content,
    )
    *older_reflections, _ = await list_child_records(
        session, Reflection, user_id=user_id, parent_id=reflection.entry_id
    )
    for older in older_reflections:
        await delete_record(
            session, Reflection, user_id=user_id, record_id=older.id, local_date=older.local_date
        )
    return reflection, is_created


async def generate_reflection(
    resources: Resources, *, user: User, request: ReflectionRequest
) -> Reflection:
    """Return the reflection `request.id`. Only a call that creates it consumes quota."""
    async with resources.session_factory.begin() as session:
        entry = await get_record(session, Entry, user_id=user.id, record_id=request.entry_id)
        if stored := await find_record(session, Reflection, user_id=user.id, record_id=request.id):
            return stored
        reservation = await reserve_quota(session, user=user, quota=REFLECTION_QUOTA)

    is_charged = False
    try:
        analysis = await analyze_entry(
            resources.adapters.language_model, text=request.text, transcript=request.transcript
        )
        if entry.risk_flag:
            analysis = prioritize_support(analysis)
        async with resources.session_factory.begin() as session:
            reflection, is_created = await store_reflection(
                session, user_id=user.id, request=request, analysis=analysis
            )
        # Assigned after the commit, which can fail.
        is_charged = is_created
        return reflection
    finally:
        if not is_charged:
            async with resources.session_factory.begin() as session:
                await refund_quota(session, reservation=reservation)
