from collections.abc import Mapping
from datetime import datetime
from functools import lru_cache
from typing import Any, ClassVar, Protocol
from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from nyas.core.database import Base, apply_changes


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "at", "entry_number"),
        Index(None, "entity", "at", "entry_number"),
        Index(None, "entity_id", "at", "entry_number"),
        Index(None, "actor_id", "at", "entry_number"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    entry_number: Mapped[int] = mapped_column(Identity())
    at: Mapped[datetime]
    # Null for a change made from the server's command line.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    entity: Mapped[str]
    entity_id: Mapped[UUID]
    # What people called the record at the time, such as a user's name.
    entity_label: Mapped[str]
    action: Mapped[str]
    old_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    new_values: Mapped[dict[str, Any]] = mapped_column(JSONB)


class AuditedRecord(Protocol):
    audit_entity: ClassVar[str]

    @property
    def id(self) -> UUID: ...

    def get_audit_label(self) -> str: ...


def add_audit_entry(
    session: AsyncSession,
    *,
    actor_id: UUID | None,
    now: datetime,
    entity: str,
    entity_id: UUID,
    entity_label: str,
    action: str,
    old_values: Mapping[str, object] | None = None,
    new_values: Mapping[str, object] | None = None,
) -> None:
    """Record a change. `entity` is a noun such as "donation"; `action` is such as "voided"."""
    session.add(
        AuditEntry(
            at=now,
            actor_id=actor_id,
            entity=entity,
            entity_id=entity_id,
            entity_label=entity_label,
            action=action,
            old_values=serialize_values(old_values or {}),
            new_values=serialize_values(new_values or {}),
        )
    )


def apply_audited_changes(
    session: AsyncSession,
    record: AuditedRecord,
    changes: Mapping[str, object],
    *,
    actor_id: UUID | None,
    now: datetime,
) -> bool:
    """Assign `changes` to `record`, audit the fields that differed, and return whether any did."""
    old_values = apply_changes(record, changes)
    if old_values:
        add_audit_entry(
            session,
            actor_id=actor_id,
            now=now,
            entity=record.audit_entity,
            entity_id=record.id,
            entity_label=record.get_audit_label(),
            action="updated",
            old_values=old_values,
            new_values={name: changes[name] for name in old_values},
        )
    return bool(old_values)


def serialize_values(values: Mapping[str, object]) -> dict[str, Any]:
    return {_get_alias(name): to_jsonable_python(value) for name, value in values.items()}


@lru_cache(maxsize=1024)
def _get_alias(name: str) -> str:
    return to_camel(name)
