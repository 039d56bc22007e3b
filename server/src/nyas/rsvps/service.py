from datetime import date, datetime, tzinfo
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import fetch_one, get_record, select_fields
from nyas.core.errors import InvalidInputError
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, fetch_page
from nyas.core.permissions import Permission
from nyas.core.search import match_text
from nyas.events.errors import NoOccurrenceError, OccurrenceCancelledError, OccurrenceEndedError
from nyas.events.models import Event, EventRepeat, Rsvp, RsvpStatus
from nyas.events.schemas import Occurrence
from nyas.events.seats import can_seat_party, count_seats_left, promote_waitlist
from nyas.events.series import Series, load_series, lock_series
from nyas.rsvps.schemas import RsvpCreate, RsvpQuery, RsvpRead

SELECT_RSVPS = select_fields(Rsvp, RsvpRead)


async def list_rsvps(session: AsyncSession, query: RsvpQuery) -> Page[RsvpRead]:
    """List the newest first. The waitlist alone is listed in its order of promotion."""
    statement = SELECT_RSVPS.where(Rsvp.event_id == query.event_id)
    if query.occurrence_date is not None:
        statement = statement.where(Rsvp.occurrence_date == query.occurrence_date)
    if query.status is not None:
        statement = statement.where(Rsvp.status == query.status)
    if query.search:
        statement = statement.where(match_text(query.search, Rsvp.name, Rsvp.phone, Rsvp.email))
    return await fetch_page(
        session,
        statement,
        RsvpRead,
        query=query,
        sort_key=[Rsvp.sequence_number],
        descending=query.status != RsvpStatus.WAITLISTED,
    )


async def get_rsvp(session: AsyncSession, rsvp_id: UUID) -> RsvpRead:
    return await fetch_one(session, SELECT_RSVPS.where(Rsvp.id == rsvp_id), RsvpRead)


async def create_rsvp(
    session: AsyncSession, *, body: RsvpCreate, allow_ended: bool, now: datetime, time_zone: tzinfo
) -> None:
    """Seat the party, or waitlist it whole. `allow_ended` lets staff record a walk-in later."""
    series = await lock_series(
        session, body.event_id, time_zone=time_zone, day=body.occurrence_date
    )
    occurrence = _get_open_occurrence(series, body.occurrence_date)
    if occurrence.end <= now and not allow_ended:
        raise OccurrenceEndedError(f"The occurrence ended at {occurrence.end.isoformat()}")
    is_seated = can_seat_party(body.guests, await count_seats_left(session, occurrence))
    session.add(
        Rsvp(
            **body.model_dump(exclude={"occurrence_date"}),
            occurrence_date=occurrence.occurrence_date,
            status=RsvpStatus.GOING if is_seated else RsvpStatus.WAITLISTED,
            created_at=now,
        )
    )
    await publish_event(session, "rsvp.created", body.id, Permission.EVENTS)


async def cancel_rsvp(
    session: AsyncSession, *, rsvp_id: UUID, now: datetime, time_zone: tzinfo
) -> None:
    event_id = (await get_rsvp(session, rsvp_id)).event_id
    event = await get_record(session, Event, event_id, for_update=True)
    rsvp = await get_record(session, Rsvp, rsvp_id)
    if rsvp.status == RsvpStatus.CANCELLED:
        return
    rsvp.status = RsvpStatus.CANCELLED
    await publish_event(session, "rsvp.cancelled", rsvp_id, Permission.EVENTS)
    series = await load_series(session, event, time_zone=time_zone, day=rsvp.occurrence_date)
    await promote_waitlist(session, occurrence=series.get_occurrence(rsvp.occurrence_date), now=now)


def _get_open_occurrence(series: Series, requested_date: date | None) -> Occurrence:
    event = series.event
    if requested_date is None and event.repeat != EventRepeat.NONE:
        raise InvalidInputError(
            f"occurrenceDate is required, since event {event.id} repeats",
            fields={"occurrenceDate": "missing"},
        )
    day = requested_date or series.schedule.get_date(0)
    if not series.has_occurrence(day):
        raise NoOccurrenceError(f"Event {event.id} has no occurrence on {day}")
    occurrence = series.get_occurrence(day)
    if occurrence.cancelled:
        raise OccurrenceCancelledError(f"The occurrence of event {event.id} on {day} is cancelled")
    return occurrence
