"""Concurrent clients that, like the app, repeat each write until it is acknowledged."""

import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

from httpx import TransportError

from tests.support.records import build_write, get_change_page

WRITER_COUNT = 3
RETRY_DELAY_SEC = 0.05
CONNECTION_ERROR = "connection_error"


class EntryWriters:
    def __init__(self, client):
        self.client = client
        self.is_running = True
        self.acknowledged_texts = []
        self.failures = set()
        self.attempt_finished = asyncio.Condition()

    async def write_entries(self):
        while self.is_running:
            entry_id = str(uuid4())
            while not await self.attempt_write(entry_id):  # noqa: ASYNC110 - a retry delay
                await asyncio.sleep(RETRY_DELAY_SEC)

    async def attempt_write(self, entry_id):
        body = build_write("/entries", text=f"Entry {entry_id}")
        try:
            outcome = (await self.client.put(f"/entries/{entry_id}", json=body)).status_code
        except TransportError:
            outcome = CONNECTION_ERROR
        async with self.attempt_finished:
            if outcome == 200:
                self.acknowledged_texts.append(body["text"])
            else:
                self.failures.add(outcome)
            self.attempt_finished.notify_all()
        return outcome == 200

    async def wait_for_acknowledgements(self, count=10):
        expected_count = len(self.acknowledged_texts) + count
        await self.wait_until(lambda: len(self.acknowledged_texts) >= expected_count)

    async def wait_for_failure(self):
        await self.wait_until(lambda: self.failures)

    async def wait_until(self, predicate):
        async with self.attempt_finished:
            await self.attempt_finished.wait_for(predicate)


@asynccontextmanager
async def write_continuously(client):
    """Write entries from before the block until some are acknowledged after it."""
    writers = EntryWriters(client)
    async with asyncio.TaskGroup() as task_group:
        for _ in range(WRITER_COUNT):
            task_group.create_task(writers.write_entries())
        await writers.wait_for_acknowledgements()
        yield writers
        await writers.wait_for_acknowledgements()
        writers.is_running = False


async def list_stored_texts(user):
    """Return the text of every entry, sorted."""
    texts, params = [], {}
    while True:
        page = await get_change_page(user, **params)
        texts += [item["record"]["text"] for item in page["items"]]
        if not page["hasMore"]:
            return sorted(texts)
        params = {"cursor": page["nextCursor"]}
