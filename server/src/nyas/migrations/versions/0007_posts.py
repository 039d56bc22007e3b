"""Create posts and their comments."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "article",
                "discourse",
                "teaching",
                "news",
                name="postkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "announcement",
                "festival_schedule",
                "press_release",
                name="newscategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("cover_key", sa.Text(), nullable=True),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "published", name="poststatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("tag_text", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(kind = 'news') = (category IS NOT NULL)", name=op.f("ck_posts_category_of_news")
        ),
        sa.CheckConstraint(
            "status = 'draft' OR (title <> '' AND body <> '' AND published_at IS NOT NULL)",
            name=op.f("ck_posts_published_is_complete"),
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(
            ["cover_key"], ["media_files.key"], name=op.f("fk_posts_cover_key")
        ),
        sa.ForeignKeyConstraint(["updated_by"], ["users.id"], name=op.f("fk_posts_updated_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_cover_key"), "posts", ["cover_key"])
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"])
    op.create_index(op.f("ix_posts_kind_updated_at_id"), "posts", ["kind", "updated_at", "id"])
    op.create_index(
        op.f("ix_posts_published_at_id"),
        "posts",
        ["published_at", "id"],
        postgresql_where="status = 'published'",
    )
    op.create_index(
        "ix_posts_search",
        "posts",
        ["title", "tag_text", "body"],
        postgresql_using="gin",
        postgresql_ops={
            "title": "gin_trgm_ops",
            "tag_text": "gin_trgm_ops",
            "body": "gin_trgm_ops",
        },
    )
    op.create_index(op.f("ix_posts_status_updated_at_id"), "posts", ["status", "updated_at", "id"])
    op.create_index(op.f("ix_posts_updated_at_id"), "posts", ["updated_at", "id"])
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entry_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("parent_entry_number", sa.BigInteger(), nullable=True),
        sa.Column(
            "root_entry_number",
            sa.BigInteger(),
            sa.Computed("COALESCE(parent_entry_number, entry_number)", persisted=True),
            nullable=False,
        ),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "approved", "hidden", name="commentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_official", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["comments.id"], name=op.f("fk_comments_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("entry_number", name=op.f("uq_comments_entry_number")),
    )
    op.create_index(op.f("ix_comments_parent_id"), "comments", ["parent_id"])
    op.create_index(
        op.f("ix_comments_post_id_root_entry_number_entry_number"),
        "comments",
        ["post_id", "root_entry_number", "entry_number"],
    )
    op.create_index(op.f("ix_comments_status_entry_number"), "comments", ["status", "entry_number"])
