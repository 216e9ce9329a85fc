"""Add estimated record bytes"""

import sqlalchemy as sa
from alembic import op

revision = "7c1d4b90a3f6"
down_revision = "e88f8d37fe52"


def upgrade() -> None:
    op.add_column("users", sa.Column("estimated_record_bytes", sa.BigInteger()))
    op.execute("""
        UPDATE users SET estimated_record_bytes = (
            SELECT coalesce(sum(octet_length(document) + pg_column_size(device_writes) + 256), 0)
            FROM records WHERE user_id = users.id
        )
    """)
    op.alter_column("users", "estimated_record_bytes", nullable=False)


def downgrade() -> None:
    op.drop_column("users", "estimated_record_bytes")
