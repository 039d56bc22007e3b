from datetime import datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base, Record
from nyas.core.permissions import Role
from nyas.core.search import build_search_index


class User(Record):
    __tablename__ = "users"
    audit_entity: ClassVar[str] = "user"
    __table_args__ = (
        Index(None, "sort_name", "id"),
        Index(None, "role", "sort_name", "id"),
        Index(None, "active", "sort_name", "id"),
        Index(None, "role", "active"),
        build_search_index("users", "name", "email", "phone"),
    )

    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the user, or a Super Admin, gives one.
    name: Mapped[str]
    phone: Mapped[str | None]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    last_seen_at: Mapped[datetime | None]
    sort_name: Mapped[str] = mapped_column(
        Computed("lower(COALESCE(NULLIF(name, ''), email))", persisted=True)
    )

    def get_audit_label(self) -> str:
        return self.name or self.email


USER_DISPLAY_NAME = func.coalesce(func.nullif(User.name, ""), User.email)


class UserSession(Record):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str | None]
    last_seen_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInChallenge(Record):
    __tablename__ = "sign_in_challenges"

    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    code_length: Mapped[int]
    wrong_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]


class RecoveryCode(Base):
    """A code from `nyas create-sign-in-code`, valid for any open challenge of its address."""

    __tablename__ = "recovery_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]
