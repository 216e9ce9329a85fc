"""Create map hearts"""

import sqlalchemy as sa
from alembic import op

revision = "e88f8d37fe52"
down_revision = "5aa75bfcb22d"


def upgrade() -> None:
    op.create_table(
        "map_country_counters",
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("heart_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("country", name=op.f("pk_map_country_counters")),
    )
    op.create_table(
        "map_hearts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_map_hearts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_map_hearts")),
    )


def downgrade() -> None:
    op.drop_table("map_hearts")
    op.drop_table("map_country_counters")
