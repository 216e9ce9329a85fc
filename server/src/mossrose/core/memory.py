"""Memory settings of an API process."""

import ctypes
import gc
import platform

GC_ALLOCATION_THRESHOLD = 20_000
# The parameter of mallopt(3).
M_MMAP_THRESHOLD = -3
MMAP_THRESHOLD_BYTES = 128 * 1024


def configure_memory_management() -> None:
    """Call this once the application is imported."""
    # Later collections skip the imported modules, and most request objects are freed before one.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # glibc would raise this threshold after a large upload, and then keep freed buffers.
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)
