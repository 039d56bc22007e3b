"""Create the receipt settings, the tax approvals and the issued receipts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "receipt_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trust_name", sa.Text(), nullable=True),
        sa.Column("reg_number", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("pan", sa.Text(), nullable=True),
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("next_seq", sa.BigInteger(), nullable=False),
        sa.Column("needs_sequence_confirmation", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "id = '00000000-0000-0000-0000-000000000001'",
            name=op.f("ck_receipt_settings_single_row"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipt_settings")),
    )
    op.create_table(
        "tax_approvals",
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("section_code", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "valid_from <= valid_to", name=op.f("ck_tax_approvals_validity_in_order")
        ),
        sa.PrimaryKeyConstraint("valid_from", name=op.f("pk_tax_approvals")),
    )
    op.create_table(
        "receipts",
        sa.Column("sequence_number", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("donation_id", sa.Uuid(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["donation_id"], ["donations.id"], name=op.f("fk_receipts_donation_id")
        ),
        sa.PrimaryKeyConstraint("sequence_number", name=op.f("pk_receipts")),
        sa.UniqueConstraint("donation_id", name=op.f("uq_receipts_donation_id")),
    )
