import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base, Record
from nyas.core.fields import MAX_AMOUNT_PAISE
from nyas.core.search import build_search_index


class PaymentMethod(StrEnum):
    CASH = "cash"
    BANK = "bank"
    UPI = "upi"
    CHEQUE = "cheque"
    ONLINE = "online"


class DonationType(StrEnum):
    GENERAL = "general"
    CORPUS = "corpus"
    SPECIFIC_GRANT = "specific_grant"


class Donation(Record):
    """One ledger entry. It is never deleted; a voided one counts in no total."""

    __tablename__ = "donations"
    __table_args__ = (
        CheckConstraint(f"amount BETWEEN 1 AND {MAX_AMOUNT_PAISE}", name="amount_in_range"),
        CheckConstraint("is_donation_box = (donor_id IS NULL)", name="donor_unless_box"),
        CheckConstraint("voided = (void_reason IS NOT NULL)", name="void_has_reason"),
        CheckConstraint(
            "receipt_no IS NULL OR (paper_receipt_no IS NULL AND NOT is_donation_box)",
            name="one_receipt",
        ),
        Index(None, "date", "entry_number"),
        Index(None, "campaign_id", "date", "entry_number"),
        Index(None, "donor_id", "date", "entry_number"),
        Index(None, "import_id", postgresql_where="import_id IS NOT NULL"),
        build_search_index("donations", "receipt_no", "paper_receipt_no", "payment_reference"),
    )

    # Orders the donations of one date by when they were entered.
    entry_number: Mapped[int] = mapped_column(Identity())
    date: Mapped[dt.date]
    # In paise.
    amount: Mapped[int]
    method: Mapped[PaymentMethod]
    donation_type: Mapped[DonationType] = mapped_column(default=DonationType.GENERAL)
    payment_reference: Mapped[str | None]
    donor_id: Mapped[UUID | None] = mapped_column(ForeignKey("donors.id"))
    is_donation_box: Mapped[bool] = mapped_column(default=False)
    campaign_id: Mapped[UUID | None] = mapped_column(ForeignKey("campaigns.id"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    import_id: Mapped[UUID | None]
    # The voided donation that this one corrects.
    replaces_id: Mapped[UUID | None] = mapped_column(ForeignKey("donations.id"), unique=True)

    paper_receipt_no: Mapped[str | None]
    receipt_no: Mapped[str | None] = mapped_column(unique=True)
    receipt_file_key: Mapped[str | None] = mapped_column(ForeignKey("media_files.key"), index=True)
    receipt_issued_at: Mapped[dt.datetime | None]
    receipt_emailed_to: Mapped[str | None]
    receipt_emailed_at: Mapped[dt.datetime | None]

    voided: Mapped[bool] = mapped_column(default=False)
    void_reason: Mapped[str | None]
    voided_at: Mapped[dt.datetime | None]
    voided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class DailyTotal(Base):
    """Written only by the `update_donation_totals` trigger."""

    __tablename__ = "daily_totals"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    method: Mapped[PaymentMethod] = mapped_column(primary_key=True)
    donation_count: Mapped[int]
    total_amount: Mapped[int]
