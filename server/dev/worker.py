"""The worker with stand-in adapters."""

from dev.adapters import create_dev_adapters
from mossrose.core.startup import initialize_process
from mossrose.jobs.worker import consume_tasks, create_worker_app

if __name__ == "__main__":
    consume_tasks(create_worker_app(initialize_process(), create_dev_adapters), concurrency=2)
