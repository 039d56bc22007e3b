from datetime import datetime
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.audit import add_audit_entry
from nyas.core.database import acquire_lock
from nyas.core.live_events import publish_event
from nyas.core.permissions import Actor, Permission
from nyas.donations.models import DailyTotal
from nyas.impact.models import CounterKey, ImpactCounter
from nyas.impact.schemas import CounterRead, PublicCounterRead
from nyas.volunteers.models import Volunteer, VolunteerStatus

COUNTER_LOCK = "impact-counters"


async def list_public_counters(session: AsyncSession) -> list[PublicCounterRead]:
    stored = {counter.key: counter for counter in await session.scalars(select(ImpactCounter))}
    return [
        PublicCounterRead.model_validate(stored[key])
        if key in stored
        else PublicCounterRead(key=key, value=0, updated_at=None)
        for key in CounterKey
    ]


async def get_counters(session: AsyncSession) -> dict[CounterKey, CounterRead]:
    """Return each counter with the roster's or the ledger's own figure."""
    recorded_values = {
        CounterKey.VOLUNTEERS: await session.scalar(
            select(func.count()).where(Volunteer.status == VolunteerStatus.APPROVED)
        ),
        CounterKey.FUNDED: await session.scalar(
            select(func.coalesce(func.sum(DailyTotal.total_amount), 0))
        ),
    }
    return {
        counter.key: CounterRead(**dict(counter), recorded_value=recorded_values.get(counter.key))
        for counter in await list_public_counters(session)
    }


async def set_counter(
    session: AsyncSession, *, key: CounterKey, value: int, actor: Actor, now: datetime
) -> None:
    await acquire_lock(session, COUNTER_LOCK)
    stored = await session.scalar(select(ImpactCounter).where(ImpactCounter.key == key))
    counter = stored or ImpactCounter(id=uuid4(), key=key, value=0)
    if counter.value == value:
        return
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity="impact_counter",
        entity_id=counter.id,
        entity_label=key,
        action="updated",
        # Named by the key, so that the audit log can tell an amount from a head count.
        old_values={key: counter.value},
        new_values={key: value},
    )
    counter.value, counter.updated_at = value, now
    session.add(counter)
    await publish_event(session, "impact_counter.updated", counter.id, Permission.IMPACT_COUNTERS)
