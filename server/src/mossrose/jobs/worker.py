"""The consumer side of the Celery queue."""

import structlog
from celery import Celery

from mossrose.adapters import AdapterFactory, create_adapters
from mossrose.core.resources import run_with_resources
from mossrose.jobs.definitions import Task, find_jobs, get_task_name
from mossrose.jobs.queue import create_celery_app
from mossrose.settings import Settings

MAX_RETRY_COUNT = 5
INITIAL_RETRY_DELAY_SEC = 10

logger = structlog.get_logger()


class TaskFailedError(Exception):
    """Replaces a task's exception, whose message Celery would log although it can be private."""


def register_task(
    celery_app: Celery,
    settings: Settings,
    task: Task,
    adapter_factory: AdapterFactory = create_adapters,
) -> None:
    task_name = get_task_name(task)

    @celery_app.task(
        name=task_name,
        shared=False,
        autoretry_for=(TaskFailedError,),
        max_retries=MAX_RETRY_COUNT,
        retry_backoff=INITIAL_RETRY_DELAY_SEC,
    )
    def run_task() -> None:
        try:
            run_with_resources(settings, task, adapter_factory)
        except Exception as error:
            logger.exception("task_failed", task=task_name)
            raise TaskFailedError(type(error).__name__) from None
        logger.info("task_completed", task=task_name)


def create_worker_app(
    settings: Settings, adapter_factory: AdapterFactory = create_adapters
) -> Celery:
    celery_app = create_celery_app(settings)
    for job in find_jobs():
        register_task(celery_app, settings, job.task, adapter_factory)
    return celery_app


def consume_tasks(worker_app: Celery, *, concurrency: int) -> None:
    worker_app.worker_main(
        [
            "--quiet",
            "worker",
            "--pool=threads",
            f"--concurrency={concurrency}",
            "--without-gossip",
            "--without-heartbeat",
            "--without-mingle",
        ]
    )
