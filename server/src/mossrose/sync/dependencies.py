from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query

from mossrose.accounts.dependencies import CurrentUser
from mossrose.core.clock import get_local_date

RecordId = Annotated[UUID, Path(alias="id")]


async def get_marker_date(
    user: CurrentUser,
    local_date: Annotated[
        date | None,
        Query(
            alias="localDate",
            description="The record's date, for an id that is not stored. Defaults to today.",
        ),
    ] = None,
) -> date:
    return local_date or get_local_date(user.time_zone)


MarkerDate = Annotated[date, Depends(get_marker_date)]
