"""Create feedback messages"""

import sqlalchemy as sa
from alembic import op

revision = "b36bcab38d6f"
down_revision = "98c8a10f0c62"


def upgrade() -> None:
    op.create_table(
        "feedback_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum("idea", "problem", "other", name="feedbacktopic", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("message", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feedback_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback_messages")),
    )
    op.create_index(
        op.f("ix_feedback_messages_created_at"), "feedback_messages", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_feedback_messages_user_id"), "feedback_messages", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_feedback_messages_user_id"), table_name="feedback_messages")
    op.drop_index(op.f("ix_feedback_messages_created_at"), table_name="feedback_messages")
    op.drop_table("feedback_messages")
