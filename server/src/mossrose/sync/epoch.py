"""Invalidates the devices' sync positions after the database is restored from a backup."""

import time
from uuid import uuid4

from sqlmodel import func, update

from mossrose.accounts.models import User
from mossrose.core.resources import Resources


async def start_new_epoch(resources: Resources) -> int:
    """Invalidate every cursor, skip all lost revisions, and return the number of users.

    Devices hold revisions that the backup lacks. The Unix time in microseconds exceeds all of them,
    also when one backup is restored twice, because no user writes once per microsecond. It is a
    safe JavaScript integer until the year 2255. The app tells epochs apart by this jump, so the API
    must accept no write between the restore and this call.
    """
    unix_time_us = time.time_ns() // 1000
    async with resources.session_factory.begin() as session:
        result = await session.exec(
            update(User).values(
                sync_epoch=uuid4(), revision=func.greatest(User.revision, unix_time_us)
            )
        )
    return result.rowcount
