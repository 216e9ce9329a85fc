from fastapi import Depends

from mossrose.jobs.dependencies import TaskDispatcherDep
from mossrose.media.tasks import delete_orphaned_files


async def enqueue_file_cleanup(dispatcher: TaskDispatcherDep) -> None:
    dispatcher.enqueue_task(delete_orphaned_files)


# An item for the `dependencies` of a route that deletes media or a parent of media.
FILE_CLEANUP = Depends(enqueue_file_cleanup)
