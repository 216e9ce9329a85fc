"""Runs the development processes and stops them together."""

import signal
import subprocess
import sys
import threading
from collections.abc import Collection, Mapping, Sequence

POLL_INTERVAL_SEC = 0.2
SHUTDOWN_TIMEOUT_SEC = 10


def stop_processes(processes: Collection[subprocess.Popen[bytes]]) -> None:
    for process in processes:
        process.terminate()
    for process in processes:
        try:
            process.wait(SHUTDOWN_TIMEOUT_SEC)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def run_processes(commands: Mapping[str, Sequence[str]]) -> None:
    """Run each of `commands` with `python -m` until a signal arrives or one of them exits."""
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    processes = {
        name: subprocess.Popen([sys.executable, "-m", *command])  # noqa: S603 - fixed commands
        for name, command in commands.items()
    }
    try:
        while not stop_requested.wait(POLL_INTERVAL_SEC):
            for name, process in processes.items():
                if process.poll() is not None:
                    sys.exit(f"The {name} process exited with code {process.returncode}.")
    finally:
        stop_processes(processes.values())
