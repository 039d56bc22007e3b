from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base

RECEIPT_SETTINGS_ID = UUID(int=1)
DEFAULT_PREFIX = "TR"


class ReceiptSettings(Base):
    """A single row, inserted on first use. Its row lock guards the receipt sequence."""

    __tablename__ = "receipt_settings"
    __table_args__ = (CheckConstraint(f"id = '{RECEIPT_SETTINGS_ID}'", name="single_row"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=RECEIPT_SETTINGS_ID)
    trust_name: Mapped[str | None]
    reg_number: Mapped[str | None]
    address: Mapped[str | None]
    pan: Mapped[str | None]
    prefix: Mapped[str] = mapped_column(default=DEFAULT_PREFIX)
    next_seq: Mapped[int] = mapped_column(default=1)
    # Set by a restore: receipts issued after the backup was taken are missing from the database.
    needs_sequence_confirmation: Mapped[bool] = mapped_column(default=False)


class TaxApproval(Base):
    """An income-tax approval of the trust. No two approvals cover the same day."""

    __tablename__ = "tax_approvals"
    __table_args__ = (CheckConstraint("valid_from <= valid_to", name="validity_in_order"),)

    valid_from: Mapped[date] = mapped_column(primary_key=True)
    valid_to: Mapped[date]
    number: Mapped[str]
    issue_date: Mapped[date]
    section_code: Mapped[str]


class Receipt(Base):
    __tablename__ = "receipts"

    sequence_number: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    donation_id: Mapped[UUID] = mapped_column(ForeignKey("donations.id"), unique=True)
    # The `ReceiptContent` as printed, from which the VOID copy is rendered.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
