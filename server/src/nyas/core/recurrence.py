"""Repeat arithmetic. Every function runs in constant time, whatever the age of the series."""

import calendar
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta, tzinfo
from typing import Literal

Frequency = Literal["daily", "alternate", "weekly", "monthly"]

INTERVAL_DAYS: dict[Frequency, int] = {"daily": 1, "alternate": 2, "weekly": 7}


def add_months(day: date, month_count: int) -> date:
    """Return the same day of a later month, or that month's last day if it is shorter."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    last_day = calendar.monthrange(year, month_index + 1)[1]
    return date(year, month_index + 1, min(day.day, last_day))


@dataclass(frozen=True, kw_only=True)
class Recurrence:
    """An endless series that repeats at the wall-clock time of `starts_at` in `time_zone`."""

    starts_at: datetime
    frequency: Frequency
    time_zone: tzinfo

    def get_occurrence(self, index: int) -> datetime:
        """Return occurrence `index` in `time_zone`. Index 0 is `starts_at`."""
        start = self.starts_at.astimezone(self.time_zone)
        if self.frequency == "monthly":
            day = add_months(start.date(), index)
        else:
            day = start.date() + timedelta(days=index * INTERVAL_DAYS[self.frequency])
        return datetime.combine(day, start.timetz())

    def find_index_on_or_after(self, day: date) -> int:
        """Return the index of the first occurrence whose local date is `day` or later."""
        first_day = self.starts_at.astimezone(self.time_zone).date()
        if day <= first_day:
            return 0
        if self.frequency == "monthly":
            index = (day.year - first_day.year) * 12 + day.month - first_day.month
        else:
            index = (day - first_day).days // INTERVAL_DAYS[self.frequency]
        return index if self.get_occurrence(index).date() >= day else index + 1

    def find_index_at_or_after(self, instant: datetime) -> int:
        """Return the index of the first occurrence that is not before `instant`."""
        index = self.find_index_on_or_after(instant.astimezone(self.time_zone).date())
        is_before = self.get_occurrence(index).astimezone(UTC) < instant.astimezone(UTC)
        return index + 1 if is_before else index
