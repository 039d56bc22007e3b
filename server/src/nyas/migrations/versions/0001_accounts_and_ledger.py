"""Create accounts, files and the ledger"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("target", sa.BigInteger(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("target > 0", name=op.f("ck_campaigns_target_positive")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_table(
        "create_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("content_hash", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_create_requests")),
    )
    op.create_table(
        "daily_totals",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "bank",
                "upi",
                "cheque",
                "online",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("donation_count", sa.BigInteger(), nullable=False),
        sa.Column("total_amount", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("date", "method", name=op.f("pk_daily_totals")),
    )
    op.create_table(
        "donors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column(
            "tax_id_type",
            sa.Enum(
                "pan",
                "passport",
                "voter_id",
                "driving_licence",
                "foreign_tax_number",
                name="taxidtype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_foreign_source", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(tax_id IS NULL) = (tax_id_type IS NULL)", name=op.f("ck_donors_tax_id_has_type")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_donors")),
        sa.UniqueConstraint("tax_id", name=op.f("uq_donors_tax_id")),
    )
    op.create_index(
        "ix_donors_lower_name", "donors", [sa.literal_column("lower(name)"), "id"], unique=False
    )
    op.create_index(
        "ix_donors_search",
        "donors",
        ["name", "email", "phone", "tax_id"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={
            "name": "gin_trgm_ops",
            "email": "gin_trgm_ops",
            "phone": "gin_trgm_ops",
            "tax_id": "gin_trgm_ops",
        },
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "recovery_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_recovery_codes")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_length", sa.BigInteger(), nullable=False),
        sa.Column("wrong_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_challenges")),
    )
    op.create_index(
        op.f("ix_sign_in_challenges_email"), "sign_in_challenges", ["email"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "super_admin",
                "content_editor",
                "moderator",
                "devotee",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entry_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("entity_label", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("old_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_actor_id_at_entry_number"),
        "audit_entries",
        ["actor_id", "at", "entry_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_at_entry_number"),
        "audit_entries",
        ["at", "entry_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_entity_at_entry_number"),
        "audit_entries",
        ["entity", "at", "entry_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_entity_id_at_entry_number"),
        "audit_entries",
        ["entity_id", "at", "entry_number"],
        unique=False,
    )
    op.create_table(
        "campaign_totals",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("donation_count", sa.BigInteger(), nullable=False),
        sa.Column("total_amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_campaign_totals_campaign_id")
        ),
        sa.PrimaryKeyConstraint("campaign_id", name=op.f("pk_campaign_totals")),
    )
    op.create_table(
        "donor_totals",
        sa.Column("donor_id", sa.Uuid(), nullable=False),
        sa.Column("donation_count", sa.BigInteger(), nullable=False),
        sa.Column("total_amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["donor_id"], ["donors.id"], name=op.f("fk_donor_totals_donor_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("donor_id", name=op.f("pk_donor_totals")),
    )
    op.create_table(
        "media_files",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("storage_name", sa.Text(), nullable=False),
        sa.Column("thumbnail_storage_name", sa.Text(), nullable=True),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("width", sa.BigInteger(), nullable=True),
        sa.Column("height", sa.BigInteger(), nullable=True),
        sa.Column("uploaded_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["users.id"], name=op.f("fk_media_files_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media_files")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "donations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entry_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "bank",
                "upi",
                "cheque",
                "online",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "donation_type",
            sa.Enum(
                "general",
                "corpus",
                "specific_grant",
                name="donationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_reference", sa.Text(), nullable=True),
        sa.Column("donor_id", sa.Uuid(), nullable=True),
        sa.Column("is_donation_box", sa.Boolean(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("replaces_id", sa.Uuid(), nullable=True),
        sa.Column("paper_receipt_no", sa.Text(), nullable=True),
        sa.Column("receipt_no", sa.Text(), nullable=True),
        sa.Column("receipt_file_key", sa.Text(), nullable=True),
        sa.Column("receipt_issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided", sa.Boolean(), nullable=False),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "amount BETWEEN 1 AND 10000000000", name=op.f("ck_donations_amount_in_range")
        ),
        sa.CheckConstraint(
            "is_donation_box = (donor_id IS NULL)", name=op.f("ck_donations_donor_unless_box")
        ),
        sa.CheckConstraint(
            "receipt_no IS NULL OR (paper_receipt_no IS NULL AND NOT is_donation_box)",
            name=op.f("ck_donations_one_receipt"),
        ),
        sa.CheckConstraint(
            "voided = (void_reason IS NOT NULL)", name=op.f("ck_donations_void_has_reason")
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_donations_campaign_id")
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_donations_created_by")),
        sa.ForeignKeyConstraint(["donor_id"], ["donors.id"], name=op.f("fk_donations_donor_id")),
        sa.ForeignKeyConstraint(
            ["receipt_file_key"], ["media_files.key"], name=op.f("fk_donations_receipt_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["replaces_id"], ["donations.id"], name=op.f("fk_donations_replaces_id")
        ),
        sa.ForeignKeyConstraint(["voided_by"], ["users.id"], name=op.f("fk_donations_voided_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_donations")),
        sa.UniqueConstraint("receipt_no", name=op.f("uq_donations_receipt_no")),
        sa.UniqueConstraint("replaces_id", name=op.f("uq_donations_replaces_id")),
    )
    op.create_index(
        op.f("ix_donations_campaign_id_date_entry_number"),
        "donations",
        ["campaign_id", "date", "entry_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_donations_date_entry_number"), "donations", ["date", "entry_number"], unique=False
    )
    op.create_index(
        op.f("ix_donations_donor_id_date_entry_number"),
        "donations",
        ["donor_id", "date", "entry_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_donations_import_id"),
        "donations",
        ["import_id"],
        unique=False,
        postgresql_where="import_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_donations_receipt_file_key"), "donations", ["receipt_file_key"], unique=False
    )
    op.create_index(
        "ix_donations_search",
        "donations",
        ["receipt_no", "paper_receipt_no", "payment_reference"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={
            "receipt_no": "gin_trgm_ops",
            "paper_receipt_no": "gin_trgm_ops",
            "payment_reference": "gin_trgm_ops",
        },
    )
    op.create_table(
        "media_references",
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "permission",
            sa.Enum(
                "users",
                "donations",
                "audit",
                "impact_counters",
                "events",
                "broadcasts",
                "publishing",
                "comments",
                "testimonials",
                "inbox",
                "registrations",
                "volunteers",
                name="permission",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["file_key"], ["media_files.key"], name=op.f("fk_media_references_file_key")
        ),
        sa.PrimaryKeyConstraint("file_key", "owner_id", name=op.f("pk_media_references")),
    )
    op.create_index(
        op.f("ix_media_references_owner_id"), "media_references", ["owner_id"], unique=False
    )
