from mossrose.jobs.definitions import find_jobs, get_task_name


class RecordingTaskQueue:
    def __init__(self):
        self.sent_tasks = []

    def send_task(self, name):
        self.sent_tasks.append(name)

    def close(self):
        self.sent_tasks.clear()


async def run_enqueued_tasks(resources):
    """Execute the tasks that requests have enqueued, as the worker would."""
    tasks = {get_task_name(job.task): job.task for job in find_jobs()}
    sent_tasks = resources.adapters.task_queue.sent_tasks
    while sent_tasks:
        await tasks[sent_tasks.pop(0)](resources)
