from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Record
from nyas.core.search import build_search_index


class VolunteerArea(StrEnum):
    FOOD = "food"
    EVENT_OPS = "event_ops"
    MAINTENANCE = "maintenance"
    OTHER = "other"


class VolunteerStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Volunteer(Record):
    __tablename__ = "volunteers"
    __table_args__ = (
        CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)", name="rejection_has_reason"
        ),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "status", "area", "created_at", "id"),
        Index(None, "status", "area", "sort_name", "id"),
        Index(None, "status", "area"),
        build_search_index("volunteers", "name", "email", "phone"),
    )

    name: Mapped[str]
    sort_name: Mapped[str] = mapped_column(Computed("lower(name)", persisted=True))
    # Null only for an application that staff entered by hand.
    email: Mapped[str | None]
    phone: Mapped[str]
    area: Mapped[VolunteerArea]
    message: Mapped[str]
    status: Mapped[VolunteerStatus] = mapped_column(default=VolunteerStatus.PENDING)
    reject_reason: Mapped[str | None]
    reviewed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]
