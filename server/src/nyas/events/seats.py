"""Counts seats and moves parties off the waitlist."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Uuid, distinct, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.live_events import publish_event
from nyas.core.permissions import Permission
from nyas.events.models import Rsvp, RsvpStatus
from nyas.events.schemas import AffectedRsvps, Occurrence, OccurrenceRead

AFFECTED_NAME_COUNT = 3

IS_ACTIVE = Rsvp.status != RsvpStatus.CANCELLED


def _sum_seats(status: RsvpStatus) -> ColumnElement[int]:
    return func.coalesce(func.sum(Rsvp.guests + 1).filter(Rsvp.status == status), 0)


def _match_occurrence(occurrence: Occurrence) -> ColumnElement[bool]:
    has_event = Rsvp.event_id == occurrence.event_id
    return has_event & (Rsvp.occurrence_date == occurrence.occurrence_date)


def _subtract_seats(capacity: int | None, going_seats: int) -> int | None:
    return None if capacity is None else max(capacity - going_seats, 0)


def can_seat_party(guests: int, seats_left: int | None) -> bool:
    return seats_left is None or 1 + guests <= seats_left


async def count_seats_left(session: AsyncSession, occurrence: Occurrence) -> int | None:
    if occurrence.capacity is None:
        return None
    statement = select(_sum_seats(RsvpStatus.GOING)).where(_match_occurrence(occurrence))
    going_seats = (await session.execute(statement)).scalar_one()
    return _subtract_seats(occurrence.capacity, int(going_seats))


async def add_seat_counts(
    session: AsyncSession, occurrences: Sequence[Occurrence]
) -> list[OccurrenceRead]:
    """Count each occurrence's seats in one query, with one index lookup for each."""
    keys = (
        func.unnest(
            literal([item.event_id for item in occurrences], ARRAY(Uuid)),
            literal([item.occurrence_date for item in occurrences], ARRAY(Date)),
        )
        .table_valued("event_id", "occurrence_date", with_ordinality="position")
        .render_derived()
    )
    counts = (
        select(_sum_seats(RsvpStatus.GOING), _sum_seats(RsvpStatus.WAITLISTED))
        .where(Rsvp.event_id == keys.c.event_id, Rsvp.occurrence_date == keys.c.occurrence_date)
        .lateral()
    )
    statement = select(counts).select_from(keys.join(counts, literal(True)))
    rows = await session.execute(statement.order_by(keys.c.position))
    return [
        OccurrenceRead(
            **dict(occurrence),
            going_seats=going_seats,
            waitlisted_seats=waitlisted_seats,
            seats_left=_subtract_seats(occurrence.capacity, going_seats),
        )
        for occurrence, (going_seats, waitlisted_seats) in zip(occurrences, rows, strict=True)
    ]


async def promote_waitlist(session: AsyncSession, *, occurrence: Occurrence, now: datetime) -> None:
    """Seat the oldest waitlisted parties that fit. The caller holds the event's lock."""
    if occurrence.end <= now:
        return
    seats_left = await count_seats_left(session, occurrence)
    waitlist = await session.scalars(
        select(Rsvp)
        .where(_match_occurrence(occurrence), Rsvp.status == RsvpStatus.WAITLISTED)
        .order_by(Rsvp.sequence_number)
    )
    promoted_ids = []
    for rsvp in waitlist:
        if can_seat_party(rsvp.guests, seats_left):
            rsvp.status, rsvp.promoted_at = RsvpStatus.GOING, now
            seats_left = _subtract_seats(seats_left, 1 + rsvp.guests)
            promoted_ids.append(rsvp.id)
    for rsvp_id in promoted_ids:
        await publish_event(session, "rsvp.promoted", rsvp_id, Permission.EVENTS)


async def list_rsvp_dates(
    session: AsyncSession, event_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[date]:
    statement = select(Rsvp.occurrence_date).where(Rsvp.event_id == event_id, *conditions)
    return (await session.scalars(statement.distinct())).all()


async def summarize_active_rsvps(
    session: AsyncSession, event_id: UUID, *conditions: ColumnElement[bool]
) -> AffectedRsvps:
    conditions = (Rsvp.event_id == event_id, IS_ACTIVE, *conditions)
    counts = select(func.count(), func.count(distinct(Rsvp.occurrence_date))).where(*conditions)
    rsvp_count, date_count = (await session.execute(counts)).one()
    names = await session.scalars(
        select(Rsvp.name)
        .where(*conditions)
        .order_by(Rsvp.sequence_number.desc())
        .limit(AFFECTED_NAME_COUNT)
    )
    return AffectedRsvps(rsvp_count=rsvp_count, date_count=date_count, names=list(names))
