import random
from bisect import bisect_left
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from nyas.core.recurrence import Recurrence

INDIA = ZoneInfo("Asia/Kolkata")
FREQUENCIES = ["daily", "alternate", "weekly", "monthly"]


def build_recurrence(starts_at, frequency, time_zone=INDIA):
    return Recurrence(
        starts_at=datetime.fromisoformat(starts_at), frequency=frequency, time_zone=time_zone
    )


def is_occurrence_day(day, first_day, frequency):
    if frequency == "monthly":
        is_month_end = (day + timedelta(days=1)).day == 1
        return day.day == first_day.day or (is_month_end and day.day < first_day.day)
    return (day - first_day).days % {"daily": 1, "alternate": 2, "weekly": 7}[frequency] == 0


def test_monthly_series_uses_the_last_day_of_shorter_months_without_drift():
    recurrence = build_recurrence("2028-01-31T07:00+05:30", "monthly")

    days = [recurrence.get_occurrence(index).date() for index in range(4)]

    assert days == [date(2028, 1, 31), date(2028, 2, 29), date(2028, 3, 31), date(2028, 4, 30)]


def test_day_of_month_is_read_in_the_given_time_zone():
    recurrence = build_recurrence("2027-01-31T20:00Z", "monthly")

    assert recurrence.get_occurrence(1).isoformat() == "2027-03-01T01:30:00+05:30"


def test_wall_clock_time_is_kept_across_a_daylight_saving_change():
    recurrence = build_recurrence("2027-03-27T07:00Z", "daily", ZoneInfo("Europe/London"))

    assert recurrence.get_occurrence(1).isoformat() == "2027-03-28T07:00:00+01:00"


def test_occurrence_at_the_exact_instant_is_included():
    recurrence = build_recurrence("2027-01-01T07:00+05:30", "weekly")

    assert recurrence.find_index_at_or_after(datetime(2027, 1, 8, 1, 30, tzinfo=UTC)) == 1


@pytest.mark.parametrize("frequency", FREQUENCIES)
@pytest.mark.parametrize("seed", range(8))
def test_ten_years_of_occurrences_match_a_day_by_day_scan(frequency, seed):
    generator = random.Random(seed)
    starts_at = datetime(2024, 1, 26 + seed % 6, generator.randrange(24), tzinfo=INDIA)
    recurrence = Recurrence(starts_at=starts_at, frequency=frequency, time_zone=INDIA)
    candidates = (starts_at + timedelta(days=offset) for offset in range(3700))
    expected = [
        candidate
        for candidate in candidates
        if is_occurrence_day(candidate.date(), starts_at.date(), frequency)
    ]
    instants = [starts_at + timedelta(hours=generator.randint(-99, 87_600)) for _ in range(200)]

    assert [recurrence.get_occurrence(index) for index in range(len(expected))] == expected
    assert [recurrence.find_index_at_or_after(instant) for instant in instants] == [
        bisect_left(expected, instant) for instant in instants
    ]
