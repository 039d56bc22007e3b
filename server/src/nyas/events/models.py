"""Events and RSVPs. Every write to an event's overrides or RSVPs first locks the event's row."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base, Record


class EventType(StrEnum):
    ARTI = "arti"
    CHALISA = "chalisa"
    SATSANG = "satsang"
    COMMUNITY = "community"
    OTHER = "other"


class EventRepeat(StrEnum):
    NONE = "none"
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class RsvpStatus(StrEnum):
    GOING = "going"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"


class Event(Record):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint('"end" > start', name="end_after_start"),
        CheckConstraint("capacity > 0", name="capacity_positive"),
        Index(None, "start", "id"),
    )

    title: Mapped[str]
    type: Mapped[EventType]
    # Of the first occurrence.
    start: Mapped[datetime]
    end: Mapped[datetime]
    repeat: Mapped[EventRepeat]
    repeat_until: Mapped[date | None]
    # The end of the last occurrence, or null for an endless series. Lets reads skip past events.
    last_end: Mapped[datetime | None] = mapped_column(index=True)
    # Occurrences on or after this date are cancelled.
    cancelled_from: Mapped[date | None]
    venue: Mapped[str]
    # Seats per occurrence. Null is unlimited.
    capacity: Mapped[int | None]
    description: Mapped[str]


class OccurrenceOverride(Base):
    """What one occurrence does not inherit from its event. A null column inherits.

    An override with `start` keeps its occurrence in existence when the schedule no longer has
    `occurrence_date`.
    """

    __tablename__ = "occurrence_overrides"
    __table_args__ = (
        CheckConstraint('(start IS NULL) = ("end" IS NULL)', name="start_with_end"),
        CheckConstraint('"end" > start', name="end_after_start"),
        CheckConstraint("capacity > 0", name="capacity_positive"),
    )

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    # The date that the schedule gave the occurrence. It stays when `start` moves to another day.
    occurrence_date: Mapped[date] = mapped_column(primary_key=True, index=True)
    cancelled: Mapped[bool] = mapped_column(default=False)
    title: Mapped[str | None]
    start: Mapped[datetime | None]
    end: Mapped[datetime | None] = mapped_column(index=True)
    venue: Mapped[str | None]
    description: Mapped[str | None]
    # A null `capacity` is unlimited here too, so a flag says whether it applies.
    overrides_capacity: Mapped[bool] = mapped_column(default=False)
    capacity: Mapped[int | None]


class Rsvp(Record):
    __tablename__ = "rsvps"
    __table_args__ = (
        CheckConstraint("guests >= 0", name="guests_not_negative"),
        Index(
            None,
            "event_id",
            "occurrence_date",
            "sequence_number",
            postgresql_include=["status", "guests"],
        ),
    )

    # The order of arrival, which is the order of the waitlist.
    sequence_number: Mapped[int] = mapped_column(Identity())
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    occurrence_date: Mapped[date]
    name: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str | None]
    guests: Mapped[int]
    status: Mapped[RsvpStatus]
    promoted_at: Mapped[datetime | None]
