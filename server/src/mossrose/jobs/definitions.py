"""Background jobs. A feature package lists its own as `JOBS` in its `tasks.py`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from apscheduler.triggers.base import BaseTrigger

from mossrose.core.discovery import import_feature_modules
from mossrose.core.resources import Resources

Task = Callable[[Resources], Awaitable[None]]


@dataclass(frozen=True)
class Job:
    """A `task` that the worker executes, and the `trigger` on which the scheduler enqueues it.

    A task must be idempotent, because it is retried after a failure and can be delivered twice.
    """

    task: Task
    trigger: BaseTrigger


def get_task_name(task: Task) -> str:
    return f"{task.__module__}.{task.__name__}"


def find_jobs() -> list[Job]:
    return [job for module in import_feature_modules("tasks") for job in module.JOBS]
