from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated, Concatenate, ParamSpec

from fastapi import BackgroundTasks, Depends

from mossrose.core.dependencies import AdaptersDep
from mossrose.core.resources import Resources
from mossrose.jobs.definitions import get_task_name
from mossrose.jobs.queue import TaskQueue

TaskParams = ParamSpec("TaskParams")


@dataclass(frozen=True)
class TaskDispatcher:
    task_queue: TaskQueue
    background_tasks: BackgroundTasks

    def enqueue_task(
        self,
        task: Callable[Concatenate[Resources, TaskParams], Awaitable[None]],
        *args: TaskParams.args,
        **kwargs: TaskParams.kwargs,
    ) -> None:
        """Publish `task` after the commit and the response, unless the request fails.

        The task is dropped while Redis is unavailable, so work that must happen also needs a
        scheduled job. Redis stores the arguments: pass ids, never user text.
        """
        self.background_tasks.add_task(self.task_queue.send_task, get_task_name(task), args, kwargs)


async def create_task_dispatcher(
    adapters: AdaptersDep, background_tasks: BackgroundTasks
) -> TaskDispatcher:
    return TaskDispatcher(adapters.task_queue, background_tasks)


TaskDispatcherDep = Annotated[TaskDispatcher, Depends(create_task_dispatcher)]
