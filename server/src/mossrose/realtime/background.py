import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager

CANCELLATION_INTERVAL_SEC = 0.1


async def cancel_task(task: asyncio.Task[None]) -> None:
    """Cancel `task` until it ends.

    redis-py sends commands through `asyncio.wait_for`. Before Python 3.12, that discards a
    cancellation which arrives as the send completes.
    """
    while task.cancel():
        await asyncio.wait([task], timeout=CANCELLATION_INTERVAL_SEC)


@asynccontextmanager
async def run_in_background(*coroutines: Coroutine[None, None, None]) -> AsyncIterator[None]:
    """Run `coroutines` until the block exits. A failure of one interrupts the block."""
    async with asyncio.TaskGroup() as task_group:
        tasks = [task_group.create_task(coroutine) for coroutine in coroutines]
        try:
            yield
        finally:
            for task in tasks:
                await cancel_task(task)
