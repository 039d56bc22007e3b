from collections.abc import Mapping
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.broadcasts.models import Broadcast, Topic
from nyas.core.audit import add_audit_entry
from nyas.core.live_events import publish_event
from nyas.core.permissions import Actor, Permission


async def record_change(
    session: AsyncSession,
    record: Broadcast | Topic,
    action: str,
    *,
    actor: Actor,
    now: datetime,
    old_values: Mapping[str, object] | None = None,
    new_values: Mapping[str, object] | None = None,
) -> None:
    """Write the audit entry and the live event of `action` on `record`."""
    entity, label = (
        ("topic", record.label) if isinstance(record, Topic) else ("broadcast", record.title)
    )
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity=entity,
        entity_id=record.id,
        entity_label=label,
        action=action,
        old_values=old_values,
        new_values=new_values,
    )
    await publish_event(session, f"{entity}.{action}", record.id, Permission.BROADCASTS)
