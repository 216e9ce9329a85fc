from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from mossrose.core.database import TableModel


class MediaFile(TableModel, table=True):
    """One file in the media storage. The row is inserted before the file and deleted after it."""

    __tablename__ = "media_files"

    # Names the file. It is not the client's id, so concurrent uploads never share a file.
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Null during the upload, and after the record, its parent or its user is deleted.
    record_id: UUID | None = Field(
        default=None, foreign_key="records.id", ondelete="SET NULL", unique=True
    )
    # Set during the upload, to protect the file from cleanup.
    reserved_until: datetime | None
    content_type: str
    size_bytes: int
