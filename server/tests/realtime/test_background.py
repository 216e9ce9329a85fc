import asyncio
from contextlib import suppress

from mossrose.realtime.background import run_in_background


async def test_exit_ends_a_task_that_discards_its_first_cancellation():
    tasks = []

    async def discard_first_cancellation():
        tasks.append(asyncio.current_task())
        with suppress(asyncio.CancelledError):
            await asyncio.Future()
        await asyncio.Future()

    async with run_in_background(discard_first_cancellation()):
        await asyncio.sleep(0)

    assert tasks[0].cancelled()
