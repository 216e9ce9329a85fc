import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager


@asynccontextmanager
async def run_in_background(*coroutines: Coroutine[None, None, None]) -> AsyncIterator[None]:
    """Run `coroutines` until the block exits. A failure of one interrupts the block."""
    async with asyncio.TaskGroup() as task_group:
        tasks = [task_group.create_task(coroutine) for coroutine in coroutines]
        yield
        for task in tasks:
            task.cancel()
