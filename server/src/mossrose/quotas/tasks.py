from apscheduler.triggers.interval import IntervalTrigger
from sqlmodel import col, delete

from mossrose.core.clock import get_current_time
from mossrose.core.resources import Resources
from mossrose.jobs.definitions import Job
from mossrose.quotas.models import QuotaCounter
from mossrose.quotas.service import MIN_RESET_INTERVAL


async def delete_expired_counters(resources: Resources) -> None:
    """Delete the counters of past days. Quotas also reset without this task."""
    cutoff = get_current_time() - MIN_RESET_INTERVAL
    async with resources.session_factory.begin() as session:
        await session.exec(delete(QuotaCounter).where(col(QuotaCounter.resets_at) < cutoff))


JOBS = [Job(delete_expired_counters, IntervalTrigger(hours=1))]
