import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base, Record


class LedgerImport(Record):
    __tablename__ = "ledger_imports"

    file_name: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    imported_count: Mapped[int]
    # In paise.
    total_amount: Mapped[int]
    date_from: Mapped[dt.date]
    date_to: Mapped[dt.date]
    void_reason: Mapped[str | None]
    voided_at: Mapped[dt.datetime | None]


class ImportedRow(Base):
    """A donation as its file stated it, so that the row still matches after an edit or a merge."""

    __tablename__ = "imported_rows"

    # Not a foreign key: an import inserts its donations last, and none is ever deleted.
    donation_id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(index=True)
    match_key: Mapped[str]
