from datetime import date, datetime, tzinfo
from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import apply_changes, fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, fetch_page
from nyas.core.permissions import Permission
from nyas.core.search import match_text
from nyas.events.calendar import match_ending_after
from nyas.events.models import Event, EventRepeat, Rsvp, RsvpStatus
from nyas.events.rescheduling import prepare_schedule_change
from nyas.events.schedule import build_schedule, check_schedule
from nyas.events.schemas import (
    AffectedRsvps,
    AffectedRsvpsQuery,
    EventCreate,
    EventFields,
    EventQuery,
    EventRead,
    EventUpdate,
)
from nyas.events.seats import list_rsvp_dates, promote_waitlist, summarize_active_rsvps
from nyas.events.series import load_series, lock_series

SELECT_EVENTS = select_fields(Event, EventFields)


async def list_events(
    session: AsyncSession, *, query: EventQuery, now: datetime, time_zone: tzinfo
) -> Page[EventRead]:
    """List each event once: upcoming ones by start, and otherwise the latest start first."""
    statement = SELECT_EVENTS
    if query.search:
        statement = statement.where(match_text(query.search, Event.title, Event.venue))
    if query.upcoming:
        is_running = or_(Event.cancelled_from.is_(None), Event.cancelled_from > now.date())
        statement = statement.where(match_ending_after(now), is_running)
    page = await fetch_page(
        session,
        statement,
        EventFields,
        query=query,
        sort_key=[Event.start, Event.id],
        descending=not query.upcoming,
    )
    items = [_add_current_date(event, now.date(), time_zone) for event in page.items]
    return Page(items=items, next_cursor=page.next_cursor)


async def get_event(
    session: AsyncSession, *, event_id: UUID, now: datetime, time_zone: tzinfo
) -> EventRead:
    await get_record(session, Event, event_id)
    event = await fetch_one(session, SELECT_EVENTS.where(Event.id == event_id), EventFields)
    return _add_current_date(event, now.date(), time_zone)


async def create_event(
    session: AsyncSession, *, body: EventCreate, now: datetime, time_zone: tzinfo
) -> None:
    check_schedule(body, time_zone)
    event = Event(created_at=now, **body.model_dump())
    _set_schedule_end(event, time_zone)
    session.add(event)
    await publish_event(session, "event.created", body.id, Permission.EVENTS)


async def update_event(
    session: AsyncSession, *, event_id: UUID, body: EventUpdate, now: datetime, time_zone: tzinfo
) -> None:
    series = await lock_series(session, event_id, time_zone=time_zone)
    event, changes = series.event, body.get_changes()
    updated = EventFields.model_validate(event).model_copy(update=changes)
    check_schedule(updated, time_zone)
    schedule = build_schedule(updated, time_zone)
    if schedule != series.schedule:
        await prepare_schedule_change(
            session,
            series=series,
            schedule=schedule,
            is_confirmed=body.cancel_affected_occurrences,
            now=now,
        )
    apply_changes(event, changes)
    _set_schedule_end(event, time_zone)

    series = await load_series(session, event, time_zone=time_zone)
    for day in await list_rsvp_dates(session, event_id, Rsvp.status == RsvpStatus.WAITLISTED):
        await promote_waitlist(session, occurrence=series.get_occurrence(day), now=now)
    await publish_event(session, "event.updated", event_id, Permission.EVENTS)


async def cancel_event(
    session: AsyncSession, *, event_id: UUID, date_from: date, time_zone: tzinfo
) -> None:
    """Cancel the occurrences from `date_from` on. An earlier cancellation stays in force."""
    event = await get_record(session, Event, event_id, for_update=True)
    first_date = next(build_schedule(event, time_zone).iterate_dates(date_from), date_from)
    event.cancelled_from = min(first_date, event.cancelled_from or first_date)
    await publish_event(session, "event.updated", event_id, Permission.EVENTS)


async def restore_event(session: AsyncSession, event_id: UUID) -> None:
    event = await get_record(session, Event, event_id, for_update=True)
    event.cancelled_from = None
    await publish_event(session, "event.updated", event_id, Permission.EVENTS)


async def delete_event(session: AsyncSession, event_id: UUID) -> None:
    """Delete the event with its overrides and RSVPs."""
    await session.delete(await get_record(session, Event, event_id, for_update=True))
    await publish_event(session, "event.deleted", event_id, Permission.EVENTS)


async def get_affected_rsvps(
    session: AsyncSession, *, event_id: UUID, query: AffectedRsvpsQuery
) -> AffectedRsvps:
    await get_record(session, Event, event_id)
    conditions = []
    if query.date_from is not None:
        conditions.append(Rsvp.occurrence_date >= query.date_from)
    if query.date_to is not None:
        conditions.append(Rsvp.occurrence_date <= query.date_to)
    return await summarize_active_rsvps(session, event_id, *conditions)


def _set_schedule_end(event: Event, time_zone: tzinfo) -> None:
    if event.repeat == EventRepeat.NONE:
        event.repeat_until = None
    event.last_end = build_schedule(event, time_zone).get_last_end()


def _add_current_date(event: EventFields, today: date, time_zone: tzinfo) -> EventRead:
    schedule = build_schedule(event, time_zone)
    date_from = min(filter(None, [today, event.cancelled_from, schedule.get_last_date()]))
    return EventRead(**dict(event), current_occurrence_date=next(schedule.iterate_dates(date_from)))
