"""External systems behind interfaces, so that other entry points can pass in stand-ins."""

from dataclasses import dataclass

from mossrose.jobs.queue import CeleryTaskQueue, TaskQueue
from mossrose.settings import Settings
from mossrose.subscriptions.verifiers import PurchaseVerifiers, create_purchase_verifiers


@dataclass(frozen=True, kw_only=True)
class Adapters:
    task_queue: TaskQueue
    purchase_verifiers: PurchaseVerifiers

    async def aclose(self) -> None:
        """Release the connections that the adapters hold."""
        self.task_queue.close()


def create_adapters(settings: Settings) -> Adapters:
    """Build the production adapters. None of them connects before its first use."""
    return Adapters(
        task_queue=CeleryTaskQueue(settings),
        purchase_verifiers=create_purchase_verifiers(settings),
    )
