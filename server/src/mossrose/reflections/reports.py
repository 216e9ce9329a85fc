"""Reports share one reflection, with its quotes, with the operator. They never share the entry."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.core.clock import get_current_time
from mossrose.core.resources import Resources
from mossrose.reflections.enums import ReflectionReportReason
from mossrose.reflections.models import ReflectionReport
from mossrose.reflections.schemas import Reflection, ReflectionAnalysis
from mossrose.sync.service import get_record


async def save_report(
    session: AsyncSession, *, user_id: UUID, reflection_id: UUID, reason: ReflectionReportReason
) -> None:
    """Store one report per reflection. A repeated report replaces `reason`."""
    # Record deletion takes the same lock, so the entry still exists at the insert.
    await session.exec(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))
    reflection = await get_record(session, Reflection, user_id=user_id, record_id=reflection_id)
    await session.exec(
        insert(ReflectionReport)
        .values(
            reflection_id=reflection.id,
            entry_id=reflection.entry_id,
            reason=reason,
            analysis=reflection.model_dump(include=set(ReflectionAnalysis.model_fields)),
            created_at=get_current_time(),
        )
        .on_conflict_do_update(index_elements=["reflection_id"], set_={"reason": reason})
    )


async def list_reports(resources: Resources, *, limit: int) -> Sequence[ReflectionReport]:
    """Return the newest `limit` reports."""
    async with resources.session_factory() as session:
        reports = await session.exec(
            select(ReflectionReport).order_by(col(ReflectionReport.created_at).desc()).limit(limit)
        )
        return reports.all()
