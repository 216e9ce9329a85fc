"""Create reflection reports"""

import sqlalchemy as sa
from alembic import op

revision = "3f8f59cbe915"
down_revision = "b36bcab38d6f"


def upgrade() -> None:
    op.create_table(
        "reflection_reports",
        sa.Column("reflection_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "inaccurate",
                "hurtful",
                "unsafe",
                "other",
                name="reflectionreportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("analysis", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["records.id"],
            name=op.f("fk_reflection_reports_entry_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("reflection_id", name=op.f("pk_reflection_reports")),
    )
    op.create_index(
        op.f("ix_reflection_reports_entry_id"), "reflection_reports", ["entry_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_reflection_reports_entry_id"), table_name="reflection_reports")
    op.drop_table("reflection_reports")
