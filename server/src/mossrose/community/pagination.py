"""Keyset pages, newest first. A deep page is the same index range scan as the first."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Protocol
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import ColumnElement, bindparam, tuple_
from sqlmodel import col

from mossrose.community.models import AuthorBlock, Story
from mossrose.core.pagination import decode_cursor, encode_cursor

PAGE_SIZE = 20
# The extra row shows whether another page exists.
FETCH_LIMIT = PAGE_SIZE + 1
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)

CursorTimestamp = Annotated[AwareDatetime, Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP)]
PagedTable = type[Story] | type[AuthorBlock]


class PagedRow(Protocol):
    created_at: datetime
    id: UUID


class PagePosition(BaseModel):
    cursor_created_at: CursorTimestamp
    cursor_id: UUID


START_POSITION = PagePosition(cursor_created_at=MAX_TIMESTAMP, cursor_id=UUID(int=0))


def build_page_filter(table: PagedTable) -> ColumnElement[bool]:
    """Select the rows after a cursor. `parse_cursor` returns the bound parameters."""
    return tuple_(col(table.created_at), col(table.id)) < tuple_(
        bindparam("cursor_created_at"), bindparam("cursor_id")
    )


def build_page_order(table: PagedTable) -> tuple[ColumnElement[datetime], ColumnElement[UUID]]:
    return col(table.created_at).desc(), col(table.id).desc()


def parse_cursor(cursor: str | None) -> dict[str, object]:
    return (decode_cursor(cursor, PagePosition) if cursor else START_POSITION).model_dump()


def build_next_cursor(rows: Sequence[PagedRow]) -> str | None:
    """Return the cursor after the first `PAGE_SIZE` of `rows`, or None if there are no more."""
    if len(rows) <= PAGE_SIZE:
        return None
    last_row = rows[PAGE_SIZE - 1]
    return encode_cursor(PagePosition(cursor_created_at=last_row.created_at, cursor_id=last_row.id))
