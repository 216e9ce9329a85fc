"""Alembic's entry point. The `alembic` command reads the database address from DATABASE_URL."""

import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from alembic.util import CommandError
from sqlalchemy import NullPool, TypeDecorator, create_engine

from mossrose.core.database import build_driver_url, load_metadata


def render_item(kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Render a custom column type as its storage type, so migrations import no application code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise CommandError("DATABASE_URL is not set.")

engine = create_engine(build_driver_url(database_url), poolclass=NullPool, hide_parameters=True)
with engine.connect() as connection:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
