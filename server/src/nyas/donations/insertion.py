"""Writes a new donation, its audit entry and its live event in one round trip.

Recording a donation is the counter's hot path, and a session flush takes a quarter of its time.
"""

from collections.abc import Mapping
from uuid import uuid4

from sqlalchemy import CTE, bindparam, insert
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.audit import AuditEntry, serialize_values
from nyas.core.database import Base, execute_statement
from nyas.core.live_events import NOTIFY, LiveEvent
from nyas.core.permissions import Permission
from nyas.donations.models import Donation


def _build_insert(model: type[Base], prefix: str) -> CTE:
    """Bind each column to the parameter `prefix`_`column`, which defaults to null."""
    values = {
        column.name: bindparam(f"{prefix}_{column.name}", None, type_=column.type)
        for column in model.__table__.columns
        if column.identity is None
    }
    return insert(model).values(values).cte(f"new_{prefix}")


INSERT_AND_NOTIFY = NOTIFY.add_cte(
    _build_insert(Donation, "donation"), _build_insert(AuditEntry, "audit")
)


async def insert_audited_donation(
    session: AsyncSession,
    *,
    columns: Mapping[str, object],
    donor_name: str,
    audited_values: Mapping[str, object],
) -> None:
    audit_columns = {
        "id": uuid4(),
        "at": columns["created_at"],
        "actor_id": columns["created_by"],
        "entity": "donation",
        "entity_id": columns["id"],
        "entity_label": donor_name,
        "action": "created",
        "old_values": {},
        "new_values": serialize_values(audited_values),
    }
    event = LiveEvent(type="donation.created", id=columns["id"], permission=Permission.DONATIONS)
    parameters = {
        **{f"donation_{name}": value for name, value in columns.items()},
        **{f"audit_{name}": value for name, value in audit_columns.items()},
        "payload": event.model_dump_json(),
    }
    await execute_statement(session, INSERT_AND_NOTIFY, parameters)
