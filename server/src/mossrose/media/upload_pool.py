"""Bounds the memory that the bodies of concurrent uploads hold in one process."""

import asyncio
import math
from collections.abc import AsyncIterator, Iterator
from contextlib import AsyncExitStack, asynccontextmanager, contextmanager
from uuid import UUID

from mossrose.core.errors import RateLimitedError

BYTES_PER_MIB = 1024 * 1024
# Above the size of the app's own photos and voice notes.
LARGE_UPLOAD_SIZE_BYTES = 3 * BYTES_PER_MIB
RETRY_AFTER_SEC = 1


class UploadPool:
    """`memory_limit_mib` must be at least the size of the route's largest body."""

    def __init__(self, *, slot_count: int, slot_count_per_user: int, memory_limit_mib: int) -> None:
        self._slot_count = slot_count
        self._slot_count_per_user = slot_count_per_user
        # One item per reserved slot.
        self._user_ids: list[UUID] = []
        self._large_upload_lock = asyncio.Lock()
        self._reservation_lock = asyncio.Lock()
        self._free_mib = asyncio.Semaphore(memory_limit_mib)

    @contextmanager
    def reserve_slot(self, user_id: UUID) -> Iterator[None]:
        """Raise 429 if the pool or `user_id` has no free slot."""
        if (
            len(self._user_ids) >= self._slot_count
            or self._user_ids.count(user_id) >= self._slot_count_per_user
        ):
            raise RateLimitedError(retry_after_sec=RETRY_AFTER_SEC)
        self._user_ids.append(user_id)
        try:
            yield
        finally:
            self._user_ids.remove(user_id)

    @asynccontextmanager
    async def reserve_memory(self, size_bytes: int) -> AsyncIterator[None]:
        """Wait until a body of `size_bytes` fits. Large bodies are admitted one at a time."""
        async with AsyncExitStack() as permits:
            if size_bytes >= LARGE_UPLOAD_SIZE_BYTES:
                await permits.enter_async_context(self._large_upload_lock)
            # Without the lock, partial reservations could wait for each other.
            async with self._reservation_lock:
                for _ in range(math.ceil(size_bytes / BYTES_PER_MIB)):
                    await permits.enter_async_context(self._free_mib)
            yield
