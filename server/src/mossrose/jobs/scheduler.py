"""The scheduler only enqueues tasks; the worker executes them."""

from datetime import UTC

from apscheduler.schedulers.blocking import BlockingScheduler

from mossrose.core.clock import get_current_time
from mossrose.jobs.definitions import find_jobs, get_task_name
from mossrose.jobs.queue import TaskQueue


def create_scheduler(task_queue: TaskQueue) -> BlockingScheduler:
    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in find_jobs():
        task_name = get_task_name(job.task)
        scheduler.add_job(
            task_queue.send_task,
            job.trigger,
            args=(task_name,),
            id=task_name,
            # Run times are not persisted, so a restart would otherwise postpone the job.
            next_run_time=get_current_time(),
        )
    return scheduler
