"""Writes a new donation, its audit entry and its live event in one round trip.

Recording a donation is the counter's hot path, and a session flush takes a quarter of its time.
"""

from collections.abc import Mapping
from functools import cache
from uuid import uuid4

from sqlalchemy import CTE, BindParameter, bindparam, insert
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.audit import AuditEntry, serialize_values
from nyas.core.database import AnySelect, Base, execute_statement
from nyas.core.live_events import NOTIFY, LiveEvent
from nyas.core.permissions import Permission
from nyas.donations.models import Donation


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
    statement = _build_statement(tuple(columns), tuple(audit_columns))
    await execute_statement(session, statement, parameters)


@cache
def _build_statement(donation_names: tuple[str, ...], audit_names: tuple[str, ...]) -> AnySelect:
    return NOTIFY.add_cte(
        _build_insert(Donation, "donation", donation_names),
        _build_insert(AuditEntry, "audit", audit_names),
    )


def _build_insert(model: type[Base], prefix: str, column_names: tuple[str, ...]) -> CTE:
    """Bind each named column to the parameter `prefix`_`name`."""
    values: dict[str, BindParameter[object]] = {
        name: bindparam(f"{prefix}_{name}") for name in column_names
    }
    return insert(model).values(values).cte(f"new_{prefix}")
