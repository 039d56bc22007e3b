"""Create the receipts with their settings and tax approvals, and duplicate-donor detection."""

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
    op.create_table(
        "distinct_donor_pairs",
        sa.Column("donor_id", sa.Uuid(), nullable=False),
        sa.Column("other_donor_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["donor_id"],
            ["donors.id"],
            name=op.f("fk_distinct_donor_pairs_donor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["other_donor_id"],
            ["donors.id"],
            name=op.f("fk_distinct_donor_pairs_other_donor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("donor_id", "other_donor_id", name=op.f("pk_distinct_donor_pairs")),
    )
    op.create_index(
        op.f("ix_distinct_donor_pairs_other_donor_id"),
        "distinct_donor_pairs",
        ["other_donor_id"],
        unique=False,
    )
    op.add_column("donations", sa.Column("receipt_emailed_to", sa.Text(), nullable=True))
    op.add_column(
        "donations", sa.Column("receipt_emailed_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "donors",
        sa.Column(
            "name_key",
            sa.Text(),
            sa.Computed(
                "regexp_replace(lower(name), "
                "'^(shri|shree|sri|smt|shrimati|mr|mrs|ms|dr|श्री|श्रीमती)[. ]+|[ .,-]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_donor_totals_total_amount_donor_id"), "donor_totals", ["total_amount", "donor_id"]
    )
    op.create_index(op.f("ix_donors_email"), "donors", ["email"], unique=False)
    op.create_index(op.f("ix_donors_name_key"), "donors", ["name_key"], unique=False)
    op.create_index(op.f("ix_donors_phone"), "donors", ["phone"], unique=False)
