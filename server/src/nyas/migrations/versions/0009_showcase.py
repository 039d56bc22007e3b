"""Create the impact counters, the biography, the trustee cards and the testimonials."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "impact_counters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "key",
            sa.Enum(
                "volunteers",
                "beneficiaries",
                "funded",
                name="counterkey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("value >= 0", name=op.f("ck_impact_counters_value_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_impact_counters")),
        sa.UniqueConstraint("key", name=op.f("uq_impact_counters_key")),
    )
    op.create_table(
        "testimonials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="testimonialstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_testimonials")),
    )
    op.create_index(
        op.f("ix_testimonials_created_at_id"), "testimonials", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_testimonials_status_created_at_id"),
        "testimonials",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "bios",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["photo_key"], ["media_files.key"], name=op.f("fk_bios_photo_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bios")),
    )
    op.create_table(
        "trustee_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["media_files.key"], name=op.f("fk_trustee_cards_photo_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trustee_cards")),
        sa.UniqueConstraint(
            "order", deferrable=True, initially="DEFERRED", name=op.f("uq_trustee_cards_order")
        ),
    )
