import asyncio

from sqlalchemy import text

from tests.support.polling import wait_until

COUNT_BLOCKED_QUERIES = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


async def start_blocked_request(resources, request):
    """Start the coroutine `request`, and return its task once it waits for a database lock."""

    async def count_blocked_queries():
        async with resources.session_factory() as session:
            return await session.scalar(COUNT_BLOCKED_QUERIES)

    task = asyncio.create_task(request)
    await wait_until(count_blocked_queries)
    return task
