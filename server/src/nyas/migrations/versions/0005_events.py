"""Create events, the overrides of single occurrences, and RSVPs."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "arti",
                "chalisa",
                "satsang",
                "community",
                "other",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "repeat",
            sa.Enum(
                "none",
                "daily",
                "weekly",
                "monthly",
                name="eventrepeat",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("repeat_until", sa.Date(), nullable=True),
        sa.Column("last_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_from", sa.Date(), nullable=True),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("capacity", sa.BigInteger(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.CheckConstraint('"end" > start', name=op.f("ck_events_end_after_start")),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_events_capacity_positive")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_last_end"), "events", ["last_end"], unique=False)
    op.create_index(op.f("ix_events_start_id"), "events", ["start", "id"], unique=False)
    op.create_table(
        "occurrence_overrides",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_date", sa.Date(), nullable=False),
        sa.Column("cancelled", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("venue", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("overrides_capacity", sa.Boolean(), nullable=False),
        sa.Column("capacity", sa.BigInteger(), nullable=True),
        sa.CheckConstraint('"end" > start', name=op.f("ck_occurrence_overrides_end_after_start")),
        sa.CheckConstraint(
            '(start IS NULL) = ("end" IS NULL)', name=op.f("ck_occurrence_overrides_start_with_end")
        ),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_occurrence_overrides_capacity_positive")),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_occurrence_overrides_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "event_id", "occurrence_date", name=op.f("pk_occurrence_overrides")
        ),
    )
    op.create_index(
        op.f("ix_occurrence_overrides_end"), "occurrence_overrides", ["end"], unique=False
    )
    op.create_index(
        op.f("ix_occurrence_overrides_occurrence_date"),
        "occurrence_overrides",
        ["occurrence_date"],
        unique=False,
    )
    op.create_table(
        "rsvps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("guests", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "going", "waitlisted", "cancelled", name="rsvpstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("promoted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("guests >= 0", name=op.f("ck_rsvps_guests_not_negative")),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_rsvps_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rsvps")),
    )
    op.create_index(
        op.f("ix_rsvps_event_id_occurrence_date_sequence_number"),
        "rsvps",
        ["event_id", "occurrence_date", "sequence_number"],
        unique=False,
        postgresql_include=["status", "guests"],
    )
