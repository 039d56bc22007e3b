from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Record
from nyas.core.search import build_search_index


class Programme(StrEnum):
    MEDITATION = "meditation"
    YOGA = "yoga"
    CLINIC = "clinic"


class RegistrationStatus(StrEnum):
    NEW = "new"
    CONFIRMED = "confirmed"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"


class Registration(Record):
    __tablename__ = "registrations"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "programme", "created_at", "id"),
        Index(None, "programme", "status", "created_at", "id"),
        Index(None, "session_label", "programme", "created_at", "id"),
        Index(None, "status", "programme"),
        build_search_index("registrations", "name", "phone", "session_label"),
    )

    programme: Mapped[Programme]
    session_label: Mapped[str]
    name: Mapped[str]
    phone: Mapped[str]
    age: Mapped[int | None]
    status: Mapped[RegistrationStatus] = mapped_column(default=RegistrationStatus.NEW)
