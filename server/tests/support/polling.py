import asyncio

POLL_INTERVAL_SEC = 0.05


async def wait_until(predicate):
    """Poll the async `predicate`. pytest-timeout fails the test if it never holds."""
    while not await predicate():  # noqa: ASYNC110 - the state belongs to another process
        await asyncio.sleep(POLL_INTERVAL_SEC)
