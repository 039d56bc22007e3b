"""Combines an event's schedule with its overrides. Nothing is stored for a plain occurrence."""

from collections.abc import Iterable, Iterator
from datetime import date, datetime, tzinfo
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import get_record
from nyas.core.errors import NotFoundError
from nyas.events.models import Event, OccurrenceOverride
from nyas.events.schedule import build_schedule
from nyas.events.schemas import Occurrence

INHERITED_FIELDS = ("title", "start", "end", "venue", "description")


class Series:
    """An event, with its overrides for the dates that the caller will ask about."""

    def __init__(
        self, event: Event, overrides: Iterable[OccurrenceOverride], time_zone: tzinfo
    ) -> None:
        self.event = event
        self.overrides = {override.occurrence_date: override for override in overrides}
        self.time_zone = time_zone
        self.schedule = build_schedule(event, time_zone)

    def has_occurrence(self, day: date) -> bool:
        override = self.overrides.get(day)
        return self.schedule.has_date(day) or (override is not None and override.start is not None)

    def get_occurrence(self, day: date) -> Occurrence:
        if not self.has_occurrence(day):
            raise NotFoundError(f"Event {self.event.id} has no occurrence on {day}")
        return self._build_occurrence(day)

    def list_occurrences(self, ends_after: datetime, starts_before: datetime) -> list[Occurrence]:
        """List the occurrences, cancelled ones included, that overlap the interval."""
        days = set(self._list_retimed_dates())
        last_date = starts_before.astimezone(self.time_zone).date()
        for day in self._iterate_scheduled_dates(ends_after):
            if day > last_date:
                break
            days.add(day)
        occurrences = map(self._build_occurrence, days)
        return [
            item for item in occurrences if item.end > ends_after and item.start < starts_before
        ]

    def find_next_occurrence(self, now: datetime) -> Occurrence | None:
        """Return the earliest occurrence that has not ended and is not cancelled."""
        candidates = [self._build_occurrence(day) for day in self._list_retimed_dates()]
        for day in self._iterate_scheduled_dates(now):
            occurrence = self._build_occurrence(day)
            candidates.append(occurrence)
            if occurrence.is_series_cancelled:
                break
            if day not in self.overrides and occurrence.end > now:
                break
        upcoming = (item for item in candidates if item.end > now and not item.cancelled)
        return min(upcoming, key=lambda item: item.start, default=None)

    def _list_retimed_dates(self) -> list[date]:
        return [day for day, override in self.overrides.items() if override.start is not None]

    def _iterate_scheduled_dates(self, ends_after: datetime) -> Iterator[date]:
        earliest_start = ends_after - self.schedule.duration
        return self.schedule.iterate_dates(earliest_start.astimezone(self.time_zone).date())

    def _build_occurrence(self, day: date) -> Occurrence:
        event, override = self.event, self.overrides.get(day)
        start, end = self.schedule.get_times(day)
        is_series_cancelled = event.cancelled_from is not None and day >= event.cancelled_from
        changes = {} if override is None else _get_overridden_fields(override)
        inherited = Occurrence(
            event_id=event.id,
            occurrence_date=day,
            title=event.title,
            type=event.type,
            start=start,
            end=end,
            repeat=event.repeat,
            venue=event.venue,
            capacity=event.capacity,
            description=event.description,
            cancelled=is_series_cancelled or (override is not None and override.cancelled),
            is_series_cancelled=is_series_cancelled,
            is_modified=bool(changes),
        )
        return inherited.model_copy(update=changes) if changes else inherited


def _get_overridden_fields(override: OccurrenceOverride) -> dict[str, object]:
    values = {name: getattr(override, name) for name in INHERITED_FIELDS}
    changes = {name: value for name, value in values.items() if value is not None}
    if override.overrides_capacity:
        changes["capacity"] = override.capacity
    return changes


async def load_series(
    session: AsyncSession, event: Event, *, time_zone: tzinfo, day: date | None = None
) -> Series:
    """Load the overrides of `event`: all of them, or only that of `day`."""
    statement = select(OccurrenceOverride).filter_by(event_id=event.id)
    if day is not None:
        statement = statement.filter_by(occurrence_date=day)
    return Series(event, await session.scalars(statement), time_zone)


async def lock_series(
    session: AsyncSession, event_id: UUID, *, time_zone: tzinfo, day: date | None = None
) -> Series:
    event = await get_record(session, Event, event_id, for_update=True)
    return await load_series(session, event, time_zone=time_zone, day=day)


def get_or_add_override(session: AsyncSession, series: Series, day: date) -> OccurrenceOverride:
    if day not in series.overrides:
        series.overrides[day] = OccurrenceOverride(
            event_id=series.event.id, occurrence_date=day, cancelled=False, overrides_capacity=False
        )
        session.add(series.overrides[day])
    return series.overrides[day]
