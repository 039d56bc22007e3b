"""Reads occurrences across events. The cost follows the range asked for, not the history."""

from collections import defaultdict
from datetime import UTC, datetime, time, timedelta, tzinfo

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.pagination import Page
from nyas.events.models import Event, OccurrenceOverride
from nyas.events.schemas import Occurrence, OccurrenceQuery, OccurrenceRead
from nyas.events.seats import add_seat_counts
from nyas.events.series import Series

LATEST_INSTANT = datetime(9000, 1, 1, tzinfo=UTC)


def match_ending_after(instant: datetime) -> ColumnElement[bool]:
    return or_(Event.last_end.is_(None), Event.last_end > instant)


async def list_occurrences(
    session: AsyncSession, query: OccurrenceQuery, time_zone: tzinfo
) -> Page[OccurrenceRead]:
    """List the occurrences that overlap the range, by start."""
    range_start = datetime.combine(query.date_from, time.min, time_zone)
    range_end = datetime.combine(query.date_to + timedelta(days=1), time.min, time_zone)
    all_series = await _load_overlapping_series(session, range_start, range_end, time_zone)
    occurrences_by_cursor = {
        _build_cursor(occurrence): occurrence
        for series in all_series
        if query.event_id in (None, series.event.id)
        for occurrence in series.list_occurrences(range_start, range_end)
        if query.include_cancelled or not occurrence.cancelled
    }
    cursors = sorted(cursor for cursor in occurrences_by_cursor if cursor > (query.cursor or ""))
    page_cursors = cursors[: query.limit]
    items = await add_seat_counts(session, [occurrences_by_cursor[key] for key in page_cursors])
    first_cancelled_dates = {series.event.id: series.event.cancelled_from for series in all_series}
    return Page(
        # A cancelled series is endless, so only its first date and those with RSVPs are listed.
        items=[
            item
            for item in items
            if not item.is_series_cancelled
            or item.going_seats + item.waitlisted_seats > 0
            or item.occurrence_date == first_cancelled_dates[item.event_id]
        ],
        next_cursor=page_cursors[-1] if len(cursors) > query.limit else None,
    )


async def list_next_occurrences(
    session: AsyncSession, *, now: datetime, time_zone: tzinfo, limit: int
) -> list[OccurrenceRead]:
    """List each event's next occurrence, by start, so that a daily event appears once."""
    all_series = await _load_overlapping_series(session, now, LATEST_INSTANT, time_zone)
    occurrences = filter(None, (series.find_next_occurrence(now) for series in all_series))
    return await add_seat_counts(session, sorted(occurrences, key=_build_cursor)[:limit])


def _build_cursor(occurrence: Occurrence) -> str:
    """Build a string that sorts like (start, event id, occurrence date)."""
    start = f"{occurrence.start.astimezone(UTC):%Y%m%d%H%M%S%f}"
    return f"{start}_{occurrence.event_id.hex}_{occurrence.occurrence_date:%Y%m%d}"


async def _load_overlapping_series(
    session: AsyncSession, range_start: datetime, range_end: datetime, time_zone: tzinfo
) -> list[Series]:
    is_scheduled_in_range = match_ending_after(range_start) & (Event.start < range_end)
    is_moved_into_range = (OccurrenceOverride.end > range_start) & (
        OccurrenceOverride.start < range_end
    )
    # A separate query: with a subquery in its place, PostgreSQL scans all events.
    moved_ids = await session.scalars(
        select(OccurrenceOverride.event_id).where(is_moved_into_range)
    )
    is_in_range = is_scheduled_in_range | Event.id.in_(set(moved_ids))
    events = (await session.scalars(select(Event).where(is_in_range))).all()

    # An occurrence that starts before the range can last into it.
    max_duration = max((event.end - event.start for event in events), default=timedelta(0))
    has_date_in_range = OccurrenceOverride.occurrence_date.between(
        (range_start - max_duration).astimezone(time_zone).date(), range_end.date()
    )
    overrides_by_event_id = defaultdict(list)
    statement = select(OccurrenceOverride).where(has_date_in_range | is_moved_into_range)
    for override in await session.scalars(statement):
        overrides_by_event_id[override.event_id].append(override)
    return [Series(event, overrides_by_event_id[event.id], time_zone) for event in events]
