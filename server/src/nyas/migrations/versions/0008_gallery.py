"""Add albums, photos, videos and the press archive, and record when a file is public or unused."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("media_files", sa.Column("unused_since", sa.DateTime(timezone=True)))
    op.add_column("media_references", sa.Column("public_from", sa.DateTime(timezone=True)))
    _create_albums()
    _create_videos()
    _create_archive_items()


def _create_albums() -> None:
    op.create_table(
        "albums",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), index=True),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.UniqueConstraint("order", deferrable=True, initially="DEFERRED"),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("album_id", sa.Uuid(), sa.ForeignKey("albums.id"), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("width", sa.BigInteger(), nullable=False),
        sa.Column("height", sa.BigInteger(), nullable=False),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.UniqueConstraint("album_id", "order", deferrable=True, initially="DEFERRED"),
    )
    op.create_foreign_key(None, "albums", "photos", ["cover_photo_id"], ["id"], ondelete="SET NULL")


def _create_videos() -> None:
    op.create_table(
        "videos",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("video_id", sa.Text(), nullable=False, index=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.UniqueConstraint("order", deferrable=True, initially="DEFERRED"),
    )


def _create_archive_items() -> None:
    op.create_table(
        "archive_items",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("outlet", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
    )
    op.create_index(
        "ix_archive_items_date_created_at_id", "archive_items", ["date", "created_at", "id"]
    )
    op.create_index(
        "ix_archive_items_search",
        "archive_items",
        ["outlet", "caption"],
        postgresql_using="gin",
        postgresql_ops={"outlet": "gin_trgm_ops", "caption": "gin_trgm_ops"},
    )
