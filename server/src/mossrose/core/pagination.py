"""Opaque keyset cursors. Each list declares a model with the values of its sort key."""

import base64
from typing import Annotated, TypeVar

from fastapi import Query
from pydantic import BaseModel

from mossrose.core.errors import InvalidRequestError

MAX_CURSOR_LENGTH = 512

PositionT = TypeVar("PositionT", bound=BaseModel)
CursorParameter = Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)]


def encode_cursor(position: BaseModel) -> str:
    return base64.urlsafe_b64encode(position.model_dump_json().encode()).decode()


def decode_cursor(cursor: str, schema: type[PositionT]) -> PositionT:
    try:
        return schema.model_validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError("cursor: must be the nextCursor of a previous page") from error
