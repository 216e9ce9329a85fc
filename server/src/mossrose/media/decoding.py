"""Runs media decoders outside the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import TypeVar

from fastapi import UploadFile

from mossrose.core.errors import PayloadTooLargeError
from mossrose.media.schemas import MAX_FILE_SIZE_BYTES

# Per process. It bounds the memory that decoded images hold.
MAX_CONCURRENT_DECODE_COUNT = 1

ResultT = TypeVar("ResultT")

decoder_pool = ThreadPoolExecutor(MAX_CONCURRENT_DECODE_COUNT, thread_name_prefix="media-decoder")


@dataclass(frozen=True, kw_only=True)
class ValidatedFile:
    content: bytes
    content_type: str
    duration_sec: int | None = None


def consume_upload(upload: UploadFile) -> bytes:
    """Return the content and free the upload's own copy."""
    with upload.file as file:
        return file.read()


async def decode_upload(upload: UploadFile, decode: Callable[[bytes], ResultT]) -> ResultT:
    if (upload.size or 0) > MAX_FILE_SIZE_BYTES:
        raise PayloadTooLargeError(f"file: exceeds {MAX_FILE_SIZE_BYTES} bytes")
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(decoder_pool, lambda: decode(consume_upload(upload)))
