"""Create community and moderation tables"""

import sqlalchemy as sa
from alembic import op

revision = "98c8a10f0c62"
down_revision = "49661763977c"


def upgrade() -> None:
    op.create_table(
        "author_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("show_name", sa.Boolean(), nullable=False),
        sa.Column("author_name", sa.String(), nullable=True),
        sa.Column("story_title", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_author_blocks_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_author_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_author_blocks")),
        sa.UniqueConstraint(
            "user_id",
            "author_id",
            "show_name",
            name=op.f("uq_author_blocks_user_id_author_id_show_name"),
        ),
    )
    op.create_index(
        op.f("ix_author_blocks_author_id"), "author_blocks", ["author_id"], unique=False
    )
    op.create_table(
        "stories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "visible", "reported", "hidden", name="storystate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_author_suspension", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_stories_author_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stories")),
    )
    op.create_index(
        op.f("ix_stories_author_id_created_at_id"),
        "stories",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stories_queued_at"),
        "stories",
        ["queued_at"],
        unique=False,
        postgresql_where=sa.text("queued_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_stories_state_created_at_id"),
        "stories",
        ["state", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "care_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("phrase_id", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_user_id"],
            ["users.id"],
            name=op.f("fk_care_messages_from_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_care_messages_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_care_messages")),
        sa.UniqueConstraint(
            "story_id", "from_user_id", name=op.f("uq_care_messages_story_id_from_user_id")
        ),
    )
    op.create_index(
        op.f("ix_care_messages_from_user_id"), "care_messages", ["from_user_id"], unique=False
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hide",
                "restore",
                "suspend-author",
                "lift-suspension",
                name="actionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("story_id", sa.Uuid(), nullable=True),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["story_id"],
            ["stories.id"],
            name=op.f("fk_moderation_actions_story_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"),
        "moderation_actions",
        ["moderator_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_story_id"), "moderation_actions", ["story_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "hate",
                "personal-information",
                "sexual-content",
                "danger",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_reports_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "story_id", "reporter_id", name=op.f("uq_reports_story_id_reporter_id")
        ),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "roses",
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_roses_story_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_roses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("story_id", "user_id", name=op.f("pk_roses")),
    )
    op.create_index(op.f("ix_roses_user_id"), "roses", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_roses_user_id"), table_name="roses")
    op.drop_table("roses")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_moderation_actions_story_id"), table_name="moderation_actions")
    op.drop_index(op.f("ix_moderation_actions_moderator_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_care_messages_from_user_id"), table_name="care_messages")
    op.drop_table("care_messages")
    op.drop_index(op.f("ix_stories_state_created_at_id"), table_name="stories")
    op.drop_index(
        op.f("ix_stories_queued_at"),
        table_name="stories",
        postgresql_where=sa.text("queued_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_stories_author_id_created_at_id"), table_name="stories")
    op.drop_table("stories")
    op.drop_index(op.f("ix_author_blocks_author_id"), table_name="author_blocks")
    op.drop_table("author_blocks")
