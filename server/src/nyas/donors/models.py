from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, func
from sqlalchemy.orm import Mapped, column_property, mapped_column

from nyas.core.database import Base, Record
from nyas.core.search import build_search_index

# The name in lower case, without a leading title, spaces or punctuation.
NAME_KEY_SQL = (
    "regexp_replace(lower(name), "
    "'^(shri|shree|sri|smt|shrimati|mr|mrs|ms|dr|श्री|श्रीमती)[. ]+|[ .,-]', '', 'g')"
)


class TaxIdType(StrEnum):
    PAN = "pan"
    PASSPORT = "passport"
    VOTER_ID = "voter_id"
    DRIVING_LICENCE = "driving_licence"
    FOREIGN_TAX_NUMBER = "foreign_tax_number"


class Donor(Record):
    __tablename__ = "donors"
    audit_entity: ClassVar[str] = "donor"
    __table_args__ = (
        CheckConstraint("(tax_id IS NULL) = (tax_id_type IS NULL)", name="tax_id_has_type"),
        build_search_index("donors", "name", "email", "phone", "tax_id"),
    )

    name: Mapped[str] = mapped_column()
    lower_name: Mapped[str] = column_property(func.lower(name, type_=Text), deferred=True)
    name_key: Mapped[str] = mapped_column(Computed(NAME_KEY_SQL, persisted=True), index=True)
    email: Mapped[str | None] = mapped_column(index=True)
    phone: Mapped[str | None] = mapped_column(index=True)
    address: Mapped[str | None]
    tax_id: Mapped[str | None] = mapped_column(unique=True)
    tax_id_type: Mapped[TaxIdType | None]
    is_foreign_source: Mapped[bool] = mapped_column(default=False)

    def get_audit_label(self) -> str:
        return self.name


Index("ix_donors_lower_name", func.lower(Donor.name), Donor.id)


class DistinctDonorPair(Base):
    """Two similar donors whom a user declared different people. Stored in both orders."""

    __tablename__ = "distinct_donor_pairs"

    donor_id: Mapped[UUID] = mapped_column(
        ForeignKey("donors.id", ondelete="CASCADE"), primary_key=True
    )
    other_donor_id: Mapped[UUID] = mapped_column(
        ForeignKey("donors.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class DonorTotal(Base):
    """Written only by the `update_donation_totals` trigger."""

    __tablename__ = "donor_totals"
    __table_args__ = (Index(None, "total_amount", "donor_id"),)

    donor_id: Mapped[UUID] = mapped_column(
        ForeignKey("donors.id", ondelete="CASCADE"), primary_key=True
    )
    donation_count: Mapped[int]
    total_amount: Mapped[int]
