from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, DateTime, ForeignKey, Identity, Index, case, func
from sqlalchemy.orm import Mapped, column_property, mapped_column

from nyas.core.database import Base, Record


class BroadcastRepeat(StrEnum):
    NONE = "none"
    DAILY = "daily"
    ALTERNATE = "alternate"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class BroadcastState(StrEnum):
    SCHEDULED = "scheduled"
    PAUSED = "paused"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


# The states from which a broadcast can still go out.
PENDING_STATES = (BroadcastState.SCHEDULED, BroadcastState.PAUSED, BroadcastState.FAILED)


class DeliveryResult(StrEnum):
    OK = "ok"
    ERROR = "error"
    MISSED = "missed"


class DeliveryErrorCode(StrEnum):
    NOT_CONNECTED = "not_connected"
    TIMEOUT = "timeout"
    UNREACHABLE = "unreachable"
    REFUSED = "refused"


class Topic(Record):
    __tablename__ = "topics"

    key: Mapped[str] = mapped_column(unique=True)
    label: Mapped[str]


class Broadcast(Record):
    __tablename__ = "broadcasts"
    __table_args__ = (
        CheckConstraint(
            "next_run_at IS NULL OR state IN ('scheduled', 'failed')", name="run_needs_live_state"
        ),
        Index(None, "next_run_at", postgresql_where="next_run_at IS NOT NULL"),
    )

    title: Mapped[str]
    body: Mapped[str]
    # A topic's key. It is no foreign key, because a finished broadcast outlives its topic.
    topic: Mapped[str]
    link: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    # The first run. Every later run is computed from it.
    send_at: Mapped[datetime] = mapped_column()
    repeat: Mapped[BroadcastRepeat]
    state: Mapped[BroadcastState] = mapped_column(index=True)
    # The scheduled time of the run that is next or being retried. Null if there is none.
    next_run_at: Mapped[datetime | None] = mapped_column()
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime | None]
    # Set while a process sends. If that process dies, another takes over at this time.
    lease_expires_at: Mapped[datetime | None]

    # The list order: failed, scheduled, paused, then the rest; the earliest first within each.
    sort_rank: Mapped[int] = column_property(
        case({"failed": 0, "scheduled": 1, "paused": 2}, value=state, else_=3), deferred=True
    )
    sort_time: Mapped[datetime] = column_property(
        func.coalesce(next_run_at, send_at, type_=DateTime(timezone=True)), deferred=True
    )

    def set_next_run(self, next_run_at: datetime | None) -> None:
        """Replace the current run, and drop its retries."""
        self.next_run_at = next_run_at
        self.failed_attempt_count = 0
        self.retry_at = None


class BroadcastLog(Base):
    """One attempt or missed run, with the message as it was then."""

    __tablename__ = "broadcast_logs"
    __table_args__ = (Index(None, "broadcast_id", "entry_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    entry_number: Mapped[int] = mapped_column(Identity(), unique=True)
    broadcast_id: Mapped[UUID] = mapped_column(ForeignKey("broadcasts.id"))
    title: Mapped[str]
    body: Mapped[str]
    topic_label: Mapped[str]
    scheduled_at: Mapped[datetime]
    sent_at: Mapped[datetime]
    attempt_number: Mapped[int]
    result: Mapped[DeliveryResult]
    provider_message_id: Mapped[str | None]
    error_code: Mapped[DeliveryErrorCode | None]
    error: Mapped[str | None]
