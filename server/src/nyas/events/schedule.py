"""The dates and times that an event's repeat rule gives, before any override."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta, tzinfo
from itertools import count

from nyas.core.errors import InvalidInputError
from nyas.core.recurrence import Frequency, Recurrence
from nyas.events.models import Event, EventRepeat
from nyas.events.schemas import EventCreate, EventFields

FREQUENCIES: dict[EventRepeat, Frequency] = {
    # An event without a repeat is a series that ends on its first date.
    EventRepeat.NONE: "daily",
    EventRepeat.DAILY: "daily",
    EventRepeat.WEEKLY: "weekly",
    EventRepeat.MONTHLY: "monthly",
}
# An occurrence of a series ends before the next one starts.
MAX_DURATIONS = {
    EventRepeat.NONE: timedelta(days=366),
    EventRepeat.DAILY: timedelta(days=1),
    EventRepeat.WEEKLY: timedelta(days=7),
    EventRepeat.MONTHLY: timedelta(days=28),
}


@dataclass(frozen=True)
class Schedule:
    recurrence: Recurrence
    duration: timedelta
    # The last date on which an occurrence may start, or None for an endless series.
    until: date | None

    def get_date(self, index: int) -> date:
        return self.recurrence.get_occurrence(index).date()

    def has_date(self, day: date) -> bool:
        return next(self.iterate_dates(day), None) == day

    def iterate_dates(self, date_from: date) -> Iterator[date]:
        for index in count(self.recurrence.find_index_on_or_after(date_from)):
            day = self.get_date(index)
            if self.until is not None and day > self.until:
                return
            yield day

    def get_times(self, day: date) -> tuple[datetime, datetime]:
        """Return the start and end, in UTC, of the occurrence on `day`."""
        index = self.recurrence.find_index_on_or_after(day)
        start = self.recurrence.get_occurrence(index).astimezone(UTC)
        return start, start + self.duration

    def get_last_date(self) -> date | None:
        if self.until is None:
            return None
        next_index = self.recurrence.find_index_on_or_after(self.until + timedelta(days=1))
        return self.get_date(next_index - 1)

    def get_last_end(self) -> datetime | None:
        last_date = self.get_last_date()
        return None if last_date is None else self.get_times(last_date)[1]


def build_schedule(event: Event | EventCreate | EventFields, time_zone: tzinfo) -> Schedule:
    is_single = event.repeat == EventRepeat.NONE
    return Schedule(
        recurrence=Recurrence(
            starts_at=event.start, frequency=FREQUENCIES[event.repeat], time_zone=time_zone
        ),
        duration=event.end - event.start,
        until=event.start.astimezone(time_zone).date() if is_single else event.repeat_until,
    )


def check_schedule(event: EventCreate | EventFields, time_zone: tzinfo) -> None:
    check_times(event.start, event.end, event.repeat)
    schedule = build_schedule(event, time_zone)
    if schedule.until is not None and schedule.until < schedule.get_date(0):
        raise InvalidInputError(
            f"repeatUntil {schedule.until} is before the first date {schedule.get_date(0)}",
            fields={"repeatUntil": "before_first_date"},
        )


def check_times(start: datetime, end: datetime, repeat: EventRepeat) -> None:
    if end <= start:
        raise InvalidInputError(
            f"end {end.isoformat()} is not after start {start.isoformat()}",
            fields={"end": "not_after_start"},
        )
    if end - start > MAX_DURATIONS[repeat]:
        raise InvalidInputError(
            f"end is more than {MAX_DURATIONS[repeat].days} days after start, "
            f"the maximum for repeat {repeat.value!r}",
            fields={"end": "duration_too_long"},
        )
