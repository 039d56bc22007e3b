"""Keeps RSVPs attached to an occurrence when an event's schedule changes."""

from datetime import date, datetime

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.events.errors import ScheduleChangeAffectsRsvpsError
from nyas.events.models import EventRepeat, Rsvp
from nyas.events.schedule import Schedule
from nyas.events.schemas import Occurrence
from nyas.events.seats import IS_ACTIVE, list_rsvp_dates, summarize_active_rsvps
from nyas.events.series import Series, get_or_add_override


async def prepare_schedule_change(
    session: AsyncSession, *, series: Series, schedule: Schedule, is_confirmed: bool, now: datetime
) -> None:
    """Adapt the RSVPs and overrides of `series`, which still has its old values, to `schedule`.

    An occurrence with RSVPs that `schedule` lacks is kept at its old time: as it was if it has
    ended, and otherwise cancelled, which needs `is_confirmed`.
    """
    await _move_single_occurrence(session, series, schedule.get_date(0), now)

    rsvp_dates = await list_rsvp_dates(session, series.event.id, IS_ACTIVE)
    dropped = [series.get_occurrence(day) for day in rsvp_dates if not schedule.has_date(day)]
    # A date that was already outside the schedule is not dropped by this change.
    to_cancel = [
        item
        for item in dropped
        if item.end > now and not item.cancelled and series.schedule.has_date(item.occurrence_date)
    ]
    if to_cancel and not is_confirmed:
        await _refuse_change(session, series, to_cancel)

    for day, override in series.overrides.items():
        if not schedule.has_date(day) and day not in rsvp_dates:
            await session.delete(override)
    for occurrence in dropped:
        override = get_or_add_override(session, series, occurrence.occurrence_date)
        override.start, override.end = occurrence.start, occurrence.end
    for occurrence in to_cancel:
        series.overrides[occurrence.occurrence_date].cancelled = True


async def _move_single_occurrence(
    session: AsyncSession, series: Series, new_date: date, now: datetime
) -> None:
    """Take the RSVPs along when an upcoming event without a repeat moves to another day."""
    event, old_date = series.event, series.schedule.get_date(0)
    if event.repeat != EventRepeat.NONE or event.end <= now or series.has_occurrence(new_date):
        return
    await session.execute(
        update(Rsvp)
        .filter_by(event_id=event.id, occurrence_date=old_date)
        .values(occurrence_date=new_date)
    )
    if old_date in series.overrides:
        series.overrides[new_date] = series.overrides.pop(old_date)
        series.overrides[new_date].occurrence_date = new_date
    if event.cancelled_from == old_date:
        event.cancelled_from = new_date


async def _refuse_change(
    session: AsyncSession, series: Series, occurrences: list[Occurrence]
) -> None:
    days = sorted(item.occurrence_date for item in occurrences)
    affected = await summarize_active_rsvps(
        session, series.event.id, Rsvp.occurrence_date.in_(days)
    )
    raise ScheduleChangeAffectsRsvpsError(
        f"The new schedule drops {len(days)} occurrences from {days[0]} with "
        f"{affected.rsvp_count} RSVPs; send cancelAffectedOccurrences to cancel them",
        **affected.model_dump(),
    )
