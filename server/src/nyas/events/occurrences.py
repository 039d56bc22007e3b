"""Reads and changes one occurrence without touching the rest of its series."""

from datetime import date, datetime, tzinfo
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import get_record
from nyas.core.live_events import publish_event
from nyas.core.permissions import Permission
from nyas.events.errors import OccurrenceCancelledError
from nyas.events.models import Event, EventRepeat
from nyas.events.schedule import check_times
from nyas.events.schemas import OccurrenceRead, OccurrenceUpdate
from nyas.events.seats import add_seat_counts, promote_waitlist
from nyas.events.series import get_or_add_override, load_series, lock_series


async def get_occurrence(
    session: AsyncSession, *, event_id: UUID, day: date, time_zone: tzinfo
) -> OccurrenceRead:
    event = await get_record(session, Event, event_id)
    series = await load_series(session, event, time_zone=time_zone, day=day)
    (occurrence,) = await add_seat_counts(session, [series.get_occurrence(day)])
    return occurrence


async def update_occurrence(
    session: AsyncSession,
    *,
    event_id: UUID,
    day: date,
    body: OccurrenceUpdate,
    now: datetime,
    time_zone: tzinfo,
) -> None:
    """Store only what differs from the event, so that the rest follows later edits of it."""
    series = await lock_series(session, event_id, time_zone=time_zone, day=day)
    event, schedule = series.event, series.schedule
    updated = series.get_occurrence(day).model_copy(update=body.get_changes())
    check_times(updated.start, updated.end, EventRepeat.NONE)

    override = get_or_add_override(session, series, day)
    for name in ("title", "venue", "description"):
        value = getattr(updated, name)
        setattr(override, name, None if value == getattr(event, name) else value)
    times = (updated.start, updated.end)
    is_on_schedule = schedule.has_date(day) and times == schedule.get_times(day)
    override.start, override.end = (None, None) if is_on_schedule else times
    override.overrides_capacity = updated.capacity != event.capacity
    override.capacity = updated.capacity if override.overrides_capacity else None

    await promote_waitlist(session, occurrence=updated, now=now)
    await publish_event(session, "event.updated", event_id, Permission.EVENTS)


async def set_occurrence_cancelled(
    session: AsyncSession, *, event_id: UUID, day: date, cancelled: bool, time_zone: tzinfo
) -> None:
    """RSVPs keep their status, so that staff can reach the parties and a restore loses nothing."""
    series = await lock_series(session, event_id, time_zone=time_zone, day=day)
    if series.get_occurrence(day).is_series_cancelled and not cancelled:
        raise OccurrenceCancelledError(
            f"Event {event_id} is cancelled from {series.event.cancelled_from}; restore the event"
        )
    get_or_add_override(session, series, day).cancelled = cancelled
    await publish_event(session, "event.updated", event_id, Permission.EVENTS)
