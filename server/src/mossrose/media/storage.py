"""Stores opaque bytes by id. Callers encrypt them."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Protocol
from uuid import UUID

import aiofiles
import aiofiles.os
import structlog
from fastapi.concurrency import run_in_threadpool

from mossrose.media.errors import MediaStorageUnavailableError

DIRECTORY_MODE = 0o700
PARTIAL_FILE_SUFFIX = ".partial"

logger = structlog.get_logger()


class MediaStorage(Protocol):
    """Each method raises `MediaStorageUnavailableError` on failure."""

    async def write_file(self, file_id: UUID, content: bytes) -> None:
        """Create or replace the file atomically."""

    async def read_file(self, file_id: UUID) -> bytes: ...

    async def delete_file(self, file_id: UUID) -> None:
        """Do nothing if the file does not exist."""


@contextmanager
def translate_os_errors(file_id: UUID) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("media_storage_failed", file_id=str(file_id), errno=error.errno)
        raise MediaStorageUnavailableError from error


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DirectoryStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def _get_path(self, file_id: UUID) -> Path:
        # 256 subdirectories keep each directory small.
        return self._directory / file_id.hex[:2] / file_id.hex

    async def write_file(self, file_id: UUID, content: bytes) -> None:
        path = self._get_path(file_id)
        partial_path = path.with_suffix(PARTIAL_FILE_SUFFIX)
        with translate_os_errors(file_id):
            await aiofiles.os.makedirs(path.parent, mode=DIRECTORY_MODE, exist_ok=True)
            async with aiofiles.open(partial_path, "wb") as file:
                await file.write(content)
                await file.flush()
                await run_in_threadpool(os.fsync, file.fileno())
            await aiofiles.os.replace(partial_path, path)
            # A power loss could otherwise undo the rename, or the creation of the subdirectory.
            for directory in (path.parent, self._directory):
                await run_in_threadpool(sync_directory, directory)

    async def read_file(self, file_id: UUID) -> bytes:
        with translate_os_errors(file_id):
            async with aiofiles.open(self._get_path(file_id), "rb") as file:
                return await file.read()

    async def delete_file(self, file_id: UUID) -> None:
        path = self._get_path(file_id)
        for candidate in (path, path.with_suffix(PARTIAL_FILE_SUFFIX)):
            with translate_os_errors(file_id), suppress(FileNotFoundError):
                await aiofiles.os.remove(candidate)
