"""Create the volunteer, inquiry and registration queues, and index the user directory."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "resolved", "archived", name="inquirystate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inquiries")),
    )
    op.create_index(op.f("ix_inquiries_created_at_id"), "inquiries", ["created_at", "id"])
    op.create_index(
        "ix_inquiries_search",
        "inquiries",
        ["name", "email", "phone", "subject", "message"],
        postgresql_using="gin",
        postgresql_ops={
            "name": "gin_trgm_ops",
            "email": "gin_trgm_ops",
            "phone": "gin_trgm_ops",
            "subject": "gin_trgm_ops",
            "message": "gin_trgm_ops",
        },
    )
    op.create_index(op.f("ix_inquiries_state"), "inquiries", ["state"], postgresql_where="NOT read")
    op.create_index(
        op.f("ix_inquiries_state_created_at_id"), "inquiries", ["state", "created_at", "id"]
    )
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "programme",
            sa.Enum("meditation", "yoga", "clinic", name="programme", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("session_label", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("age", sa.BigInteger(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "confirmed",
                "waitlisted",
                "cancelled",
                name="registrationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
    )
    op.create_index(
        op.f("ix_registrations_programme_created_at_id"),
        "registrations",
        ["programme", "created_at", "id"],
    )
    op.create_index(op.f("ix_registrations_created_at_id"), "registrations", ["created_at", "id"])
    op.create_index(
        op.f("ix_registrations_programme_status_created_at_id"),
        "registrations",
        ["programme", "status", "created_at", "id"],
    )
    op.create_index(
        "ix_registrations_search",
        "registrations",
        ["name", "phone", "session_label"],
        postgresql_using="gin",
        postgresql_ops={
            "name": "gin_trgm_ops",
            "phone": "gin_trgm_ops",
            "session_label": "gin_trgm_ops",
        },
    )
    op.create_index(
        op.f("ix_registrations_session_label_programme_created_at_id"),
        "registrations",
        ["session_label", "programme", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_registrations_status_created_at_id"),
        "registrations",
        ["status", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_registrations_status_programme"), "registrations", ["status", "programme"]
    )
    op.create_table(
        "volunteers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed("lower(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "area",
            sa.Enum(
                "food",
                "event_ops",
                "maintenance",
                "other",
                name="volunteerarea",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="volunteerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("reviewed_by", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)",
            name=op.f("ck_volunteers_rejection_has_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["reviewed_by"], ["users.id"], name=op.f("fk_volunteers_reviewed_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_volunteers")),
    )
    op.create_index(op.f("ix_volunteers_created_at_id"), "volunteers", ["created_at", "id"])
    op.create_index(
        "ix_volunteers_search",
        "volunteers",
        ["name", "email", "phone"],
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops", "email": "gin_trgm_ops", "phone": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_volunteers_status_area"), "volunteers", ["status", "area"])
    op.create_index(
        op.f("ix_volunteers_status_area_created_at_id"),
        "volunteers",
        ["status", "area", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_volunteers_status_area_sort_name_id"),
        "volunteers",
        ["status", "area", "sort_name", "id"],
    )
    op.create_index(
        op.f("ix_volunteers_status_created_at_id"), "volunteers", ["status", "created_at", "id"]
    )
    op.add_column(
        "users",
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed("lower(COALESCE(NULLIF(name, ''), email))", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(op.f("ix_users_active_sort_name_id"), "users", ["active", "sort_name", "id"])
    op.create_index(op.f("ix_users_role_active"), "users", ["role", "active"])
    op.create_index(op.f("ix_users_role_sort_name_id"), "users", ["role", "sort_name", "id"])
    op.create_index(
        "ix_users_search",
        "users",
        ["name", "email", "phone"],
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops", "email": "gin_trgm_ops", "phone": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_users_sort_name_id"), "users", ["sort_name", "id"])
