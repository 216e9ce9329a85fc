"""Create store purchases"""

import sqlalchemy as sa
from alembic import op

revision = "49661763977c"
down_revision = "9b8ee8191edb"


def upgrade() -> None:
    op.create_table(
        "store_purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app-store", "play-store", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.String(), nullable=False),
        sa.Column("proof", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_store_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_purchases")),
        sa.UniqueConstraint(
            "store", "purchase_id", name=op.f("uq_store_purchases_store_purchase_id")
        ),
    )
    op.create_index(
        op.f("ix_store_purchases_user_id"), "store_purchases", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_store_purchases_user_id"), table_name="store_purchases")
    op.drop_table("store_purchases")
