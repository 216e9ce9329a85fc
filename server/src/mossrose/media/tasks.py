from contextlib import suppress
from uuid import UUID

from apscheduler.triggers.interval import IntervalTrigger
from sqlmodel import col, or_, select

from mossrose.core.clock import get_current_time
from mossrose.core.resources import Resources
from mossrose.jobs.definitions import Job
from mossrose.media.errors import MediaStorageUnavailableError
from mossrose.media.models import MediaFile

BATCH_FILE_COUNT = 100


async def delete_orphaned_files(resources: Resources) -> None:
    """Delete the files of deleted records and of uploads that never finished."""
    reserved_until = col(MediaFile.reserved_until)
    query = (
        select(MediaFile)
        .where(
            col(MediaFile.record_id).is_(None),
            or_(reserved_until.is_(None), reserved_until < get_current_time()),
        )
        .order_by(col(MediaFile.id))
        .limit(BATCH_FILE_COUNT)
        .with_for_update(skip_locked=True)
    )
    last_file_id = UUID(int=0)
    while True:
        async with resources.session_factory.begin() as session:
            rows = (await session.exec(query.where(MediaFile.id > last_file_id))).all()
            for row in rows:
                # The storage logs a failure, and the row remains for the next run.
                with suppress(MediaStorageUnavailableError):
                    await resources.adapters.media_storage.delete_file(row.id)
                    await session.delete(row)
        if len(rows) < BATCH_FILE_COUNT:
            return
        last_file_id = rows[-1].id


JOBS = [Job(delete_orphaned_files, IntervalTrigger(minutes=15))]
