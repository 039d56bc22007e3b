from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Record
from nyas.core.search import build_search_index


class InquiryState(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"
    ARCHIVED = "archived"


class Inquiry(Record):
    __tablename__ = "inquiries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "state", "created_at", "id"),
        Index(None, "state", postgresql_where="NOT read"),
        build_search_index("inquiries", "name", "email", "phone", "subject", "message"),
    )

    name: Mapped[str]
    # Null only for a message that staff entered by hand.
    email: Mapped[str | None]
    phone: Mapped[str | None]
    subject: Mapped[str]
    message: Mapped[str]
    read: Mapped[bool] = mapped_column(default=False)
    state: Mapped[InquiryState] = mapped_column(default=InquiryState.OPEN)
