import random
from datetime import date, timedelta

import pytest
from dateutil.relativedelta import relativedelta

from tests.support.api import get_field_errors, get_json, record_statements
from tests.support.events import (
    build_times,
    cancel_occurrence,
    create_event,
    create_rsvp,
    list_occurrence_dates,
    list_occurrences,
    update_occurrence,
)

INTERVALS = {
    "daily": relativedelta(days=1),
    "weekly": relativedelta(weeks=1),
    "monthly": relativedelta(months=1),
}


async def list_upcoming(client):
    upcoming = get_json(await client.get("/dashboard"))["events"]["upcoming"]
    return [(item["title"], item["occurrenceDate"]) for item in upcoming]


@pytest.mark.parametrize("repeat", INTERVALS)
@pytest.mark.parametrize("seed", range(4))
async def test_ten_years_of_repeats_match_dateutil(editor, repeat, seed):
    generator = random.Random(seed)
    first_date = date(2024, generator.choice([1, 3, 8]), 28 + seed)
    last_date = date(2034, 1, 1) + timedelta(days=generator.randrange(365))
    start_time = generator.choice(["00:10", "05:29", "22:00"])
    times = build_times(first_date, start_time, "23:00")
    await create_event(editor, repeat=repeat, repeatUntil=str(last_date), **times)

    dates = [
        day
        for year in range(2023, 2036)
        for day in await list_occurrence_dates(editor, f"{year}-01-01", f"{year}-12-31")
    ]

    expected = (first_date + INTERVALS[repeat] * index for index in range(4100))
    assert dates == [str(day) for day in expected if day <= last_date]


async def test_repeat_end_date_is_inclusive(editor):
    await create_event(editor, repeat="weekly", repeatUntil="2027-01-21")

    assert await list_occurrence_dates(editor) == ["2027-01-14", "2027-01-21"]


async def test_occurrence_date_is_the_date_in_the_trusts_zone(editor):
    await create_event(editor, start="2027-01-13T18:40Z", end="2027-01-13T19:40Z")

    assert await list_occurrence_dates(editor, "2027-01-14", "2027-01-14") == ["2027-01-14"]


async def test_event_that_lasts_into_the_range_is_listed(editor):
    await create_event(editor, start="2026-12-28T08:00+05:30", end="2027-01-02T12:00+05:30")

    assert await list_occurrence_dates(editor) == ["2026-12-28"]


async def test_cancelled_event_that_lasts_into_the_range_is_left_out(editor):
    event = await create_event(editor, start="2026-12-28T08:00Z", end="2027-01-02T12:00Z")

    await cancel_occurrence(editor, event, "2026-12-28")

    assert await list_occurrence_dates(editor) == []


async def test_event_that_ends_at_midnight_is_not_on_the_next_day(editor):
    await create_event(editor, end="2027-01-15T00:00+05:30")

    assert await list_occurrence_dates(editor, "2027-01-15", "2027-01-15") == []


async def test_each_occurrence_has_its_own_seat_counts(editor):
    event = await create_event(editor, repeat="daily", repeatUntil="2027-01-15", capacity=3)
    await create_rsvp(editor, event, guests=1)
    await create_rsvp(editor, event, guests=2)

    items = await list_occurrences(editor)

    counts = [(item["goingSeats"], item["waitlistedSeats"], item["seatsLeft"]) for item in items]
    assert counts == [(2, 3, 1), (0, 0, 3)]


async def test_pages_cover_simultaneous_occurrences_once(editor):
    for _ in range(3):
        await create_event(editor, repeat="weekly")
    params = {"dateFrom": "2027-01-01", "dateTo": "2027-01-31", "limit": 5}

    first_page = get_json(await editor.get("/events/occurrences", params=params))
    remaining_items = await list_occurrences(editor, cursor=first_page["nextCursor"])

    assert first_page["items"] + remaining_items == await list_occurrences(editor)


async def test_statement_count_does_not_grow_with_the_events(editor, context):
    await create_event(editor, repeat="daily")
    with record_statements(context) as baseline_statements:
        await list_occurrences(editor)
    for _ in range(5):
        await cancel_occurrence(editor, await create_event(editor, repeat="daily"), "2027-01-15")

    with record_statements(context) as statements:
        await list_occurrences(editor)

    assert len(statements) == len(baseline_statements)


@pytest.mark.parametrize("path", ["/events/occurrences", "/events/holidays"])
@pytest.mark.parametrize(
    ("query", "expected_errors"),
    [
        ("", {"dateFrom": "missing", "dateTo": "missing"}),
        ("dateFrom=2027-01-01", {"dateTo": "missing"}),
        ("dateFrom=2027-01-01&dateTo=2028-01-02", {"dateTo": "range_too_long"}),
        ("dateFrom=2027-01-02&dateTo=2027-01-01", {"dateTo": "before_date_from"}),
        ("dateFrom=9999-12-31&dateTo=2027-01-01", {"dateFrom": "year_out_of_range"}),
    ],
)
async def test_unbounded_or_invalid_range_is_refused(editor, path, query, expected_errors):
    assert get_field_errors(await editor.get(f"{path}?{query}")) == expected_errors


async def test_dashboard_has_the_next_occurrence_of_three_events(editor):
    await create_event(editor, title="Ended", **build_times("2027-01-09"))
    await create_event(editor, title="Arti", repeat="daily", **build_times("2020-01-01"))
    await create_event(editor, title="Fourth", **build_times("2029-06-01"))
    await create_event(editor, title="Yatra", **build_times("2029-05-01"))
    await create_event(editor, title="Satsang")

    assert await list_upcoming(editor) == [
        ("Arti", "2027-01-10"),
        ("Satsang", "2027-01-14"),
        ("Yatra", "2029-05-01"),
    ]


async def test_dashboard_skips_cancelled_and_postponed_occurrences(editor):
    event = await create_event(editor, repeat="daily")
    await cancel_occurrence(editor, event, "2027-01-14")
    await update_occurrence(editor, event, "2027-01-15", **build_times("2027-01-20", "08:00"))

    assert await list_upcoming(editor) == [("Satsang", "2027-01-16")]


async def test_dashboard_leaves_out_a_cancelled_series(editor):
    event = await create_event(editor, repeat="daily")

    await editor.post(f"/events/{event['id']}/cancel")

    assert await list_upcoming(editor) == []
