from dataclasses import dataclass
from typing import Annotated

from fastapi import BackgroundTasks, Depends

from mossrose.core.dependencies import AdaptersDep
from mossrose.jobs.definitions import Task, get_task_name
from mossrose.jobs.queue import TaskQueue


@dataclass(frozen=True)
class TaskDispatcher:
    task_queue: TaskQueue
    background_tasks: BackgroundTasks

    def enqueue_task(self, task: Task) -> None:
        """Publish `task` after the commit and the response, unless the request fails.

        The task is dropped while Redis is unavailable. Its next scheduled run then does the work.
        """
        self.background_tasks.add_task(self.task_queue.send_task, get_task_name(task))


async def create_task_dispatcher(
    adapters: AdaptersDep, background_tasks: BackgroundTasks
) -> TaskDispatcher:
    return TaskDispatcher(adapters.task_queue, background_tasks)


TaskDispatcherDep = Annotated[TaskDispatcher, Depends(create_task_dispatcher)]
