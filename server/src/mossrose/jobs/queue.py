"""The producer side of the Celery queue."""

from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError

from mossrose.settings import Settings

BROKER_TIMEOUT_SEC = 2

logger = structlog.get_logger()


class TaskQueue(Protocol):
    def send_task(self, name: str) -> None:
        """Publish a task, blocking the thread. A broker failure is logged and not raised."""

    def close(self) -> None: ...


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("mossrose", broker=str(settings.redis_url), set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.build_redis_key("celery:"),
            "socket_connect_timeout": BROKER_TIMEOUT_SEC,
        },
        broker_connection_max_retries=None,
        task_default_queue="tasks",
        task_ignore_result=True,
        # A task whose worker terminates is delivered again.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    return celery_app


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)
        # Unlike the worker, a producer must not wait for the broker to return.
        self._celery_app.conf.broker_transport_options.update(
            max_retries=0, socket_timeout=BROKER_TIMEOUT_SEC
        )

    def send_task(self, name: str) -> None:
        try:
            self._celery_app.send_task(name, retry=False)
        except (OperationalError, RedisError):
            logger.warning("task_not_enqueued", task=name)

    def close(self) -> None:
        self._celery_app.close()
