import os
from uuid import uuid4

from mossrose.media.storage import DirectoryStorage


async def test_write_syncs_the_file_and_then_its_directories(tmp_path, monkeypatch):
    synced_inodes = []
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: synced_inodes.append(os.fstat(descriptor).st_ino)
    )

    await DirectoryStorage(tmp_path).write_file(uuid4(), b"content")

    [file_path] = tmp_path.glob("*/*")
    assert synced_inodes == [path.stat().st_ino for path in (file_path, file_path.parent, tmp_path)]
