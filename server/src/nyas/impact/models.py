from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base, Record
from nyas.core.ordering import OrderedRecord, build_order_constraint

BIO_ID = UUID(int=0xB10)


class CounterKey(StrEnum):
    VOLUNTEERS = "volunteers"
    BENEFICIARIES = "beneficiaries"
    FUNDED = "funded"


class TestimonialStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class ImpactCounter(Base):
    """A figure that the devotee app shows. A counter that was never set has no row."""

    __tablename__ = "impact_counters"
    __table_args__ = (CheckConstraint("value >= 0", name="value_not_negative"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key: Mapped[CounterKey] = mapped_column(unique=True)
    # In paise for `funded`.
    value: Mapped[int]
    updated_at: Mapped[datetime]


class Bio(Base):
    """The spiritual head's biography: no row until the first save, then the row `BIO_ID`."""

    __tablename__ = "bios"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    body: Mapped[str]
    photo_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.key"))
    version: Mapped[int]
    updated_at: Mapped[datetime | None]


class TrusteeCard(OrderedRecord):
    __tablename__ = "trustee_cards"
    __table_args__ = (build_order_constraint(),)

    name: Mapped[str]
    title: Mapped[str]
    photo_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.key"))


class Testimonial(Record):
    __tablename__ = "testimonials"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "status", "created_at", "id"))

    author_name: Mapped[str]
    text: Mapped[str]
    status: Mapped[TestimonialStatus] = mapped_column(default=TestimonialStatus.PENDING)
