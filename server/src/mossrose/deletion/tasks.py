import structlog
from apscheduler.triggers.interval import IntervalTrigger
from sqlmodel import col, delete, select

from mossrose.accounts.models import User
from mossrose.core.resources import Resources
from mossrose.jobs.definitions import Job
from mossrose.media.tasks import delete_orphaned_files

logger = structlog.get_logger()


async def purge_deleted_accounts(resources: Resources) -> None:
    """Delete the rows and files of every deleted account. Foreign keys cascade from `users`."""
    async with resources.session_factory() as session:
        result = await session.exec(select(User.id).where(col(User.deleted_at).is_not(None)))
        user_ids = result.all()
    for user_id in user_ids:
        async with resources.session_factory.begin() as session:
            await session.exec(delete(User).where(col(User.id) == user_id))
        logger.info("account_purged", user_id=str(user_id))
    await delete_orphaned_files(resources)


# The schedule covers a task that was dropped while Redis was unavailable.
JOBS = [Job(purge_deleted_accounts, IntervalTrigger(hours=1))]
