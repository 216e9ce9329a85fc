"""Runs media decoders outside the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import TypeVar

from fastapi import UploadFile

from mossrose.core.errors import PayloadTooLargeError
from mossrose.media.schemas import MAX_FILE_SIZE_BYTES

# The file, plus the other form fields and the multipart framing.
MAX_UPLOAD_BODY_SIZE_BYTES = MAX_FILE_SIZE_BYTES + 16 * 1024
# Per process. It bounds memory too, because a waiting upload stays in its temporary file.
MAX_CONCURRENT_DECODE_COUNT = 2

ResultT = TypeVar("ResultT")

decoder_pool = ThreadPoolExecutor(MAX_CONCURRENT_DECODE_COUNT, thread_name_prefix="media-decoder")


@dataclass(frozen=True, kw_only=True)
class ValidatedFile:
    content: bytes
    content_type: str
    duration_sec: int | None = None


async def decode_upload(upload: UploadFile, decode: Callable[[bytes], ResultT]) -> ResultT:
    if (upload.size or 0) > MAX_FILE_SIZE_BYTES:
        raise PayloadTooLargeError(f"file: exceeds {MAX_FILE_SIZE_BYTES} bytes")
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(decoder_pool, lambda: decode(upload.file.read()))
