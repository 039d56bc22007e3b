from uuid import uuid4

import pytest

from tests.support.api import get_error, get_field_errors, get_json
from tests.support.events import (
    build_event,
    build_times,
    cancel_rsvp,
    create_event,
    create_rsvp,
    get_occurrence,
    get_occurrence_path,
    get_statuses,
    list_occurrence_dates,
    list_rsvps,
    update_event,
)


async def list_titles(client, **params):
    page = get_json(await client.get("/events", params=params))
    return [event["title"] for event in page["items"]]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        (build_times("2027-01-14", "18:00", "17:00"), {"end": "not_after_start"}),
        (build_times("2027-01-14", "18:00", "18:00"), {"end": "not_after_start"}),
        ({"repeat": "daily", "end": "2027-01-20T19:00+05:30"}, {"end": "duration_too_long"}),
        ({"repeat": "daily", "repeatUntil": "2027-01-13"}, {"repeatUntil": "before_first_date"}),
        ({"start": "2027-01-14T18:00"}, {"start": "timezone_aware"}),
        ({"capacity": 0}, {"capacity": "greater_than_equal"}),
        ({"title": " "}, {"title": "string_too_short"}),
    ],
)
async def test_invalid_event_is_refused_at_its_field(editor, fields, expected_errors):
    response = await editor.post("/events", json=build_event(**fields))

    assert get_field_errors(response) == expected_errors


async def test_update_is_checked_against_the_stored_times(editor):
    event = await create_event(editor)

    response = await editor.patch(f"/events/{event['id']}", json={"start": "2027-01-15T18:00Z"})

    assert get_field_errors(response) == {"end": "not_after_start"}


async def test_replayed_create_leaves_one_event(editor):
    body = build_event(id=str(uuid4()))
    await editor.post("/events", json=body)

    response = await editor.post("/events", json=body)

    assert (response.status_code, await list_titles(editor)) == (200, ["Satsang"])


async def test_removing_the_repeat_clears_its_end_date(editor):
    event = await create_event(editor, repeat="daily", repeatUntil="2027-02-01")

    event = await update_event(editor, event, repeat="none")

    assert event["repeatUntil"] is None


async def test_search_matches_title_or_venue(editor):
    await create_event(editor, title="Bhandara", venue="Courtyard")
    await create_event(editor, title="Satsang")

    assert await list_titles(editor, search="court") == ["Bhandara"]


async def test_upcoming_list_leaves_out_ended_events(editor):
    await create_event(editor, title="Ended", **build_times("2026-12-01"))
    await create_event(editor, title="Running", repeat="weekly", **build_times("2026-12-01"))

    assert await list_titles(editor, upcoming=True) == ["Running"]


@pytest.mark.parametrize(
    ("repeat_until", "expected_date"), [(None, "2027-01-12"), ("2026-12-25", "2026-12-22")]
)
async def test_current_date_is_the_next_one_or_else_the_last(editor, repeat_until, expected_date):
    event = await create_event(
        editor, repeat="weekly", repeatUntil=repeat_until, **build_times("2026-12-01")
    )

    assert event["currentOccurrenceDate"] == expected_date


async def test_cancelled_series_keeps_its_earlier_dates(editor):
    event = await create_event(editor, repeat="daily")

    await editor.post(f"/events/{event['id']}/cancel", json={"dateFrom": "2027-01-16"})

    assert await list_occurrence_dates(editor) == ["2027-01-14", "2027-01-15"]


async def test_cancelled_series_lists_its_first_date_and_those_with_rsvps(editor):
    event = await create_event(editor, repeat="daily")
    await create_rsvp(editor, event, occurrenceDate="2027-01-20")

    await editor.post(f"/events/{event['id']}/cancel")

    dates = await list_occurrence_dates(editor, includeCancelled=True)
    assert dates == ["2027-01-14", "2027-01-20"]


async def test_restored_series_has_its_rsvps(editor):
    event = await create_event(editor, repeat="daily")
    await create_rsvp(editor, event)
    await editor.post(f"/events/{event['id']}/cancel")

    await editor.post(f"/events/{event['id']}/restore")

    assert not (await get_occurrence(editor, event))["cancelled"]
    assert await get_statuses(editor, event) == ["going"]


async def test_one_date_of_a_cancelled_series_cannot_be_restored(editor):
    event = await create_event(editor, repeat="daily")
    await editor.post(f"/events/{event['id']}/cancel")

    response = await editor.post(f"{get_occurrence_path(event)}/restore")

    assert get_error(response) == (409, "occurrence_cancelled")


async def test_affected_rsvps_are_the_active_ones_in_the_range(editor):
    event = await create_event(editor, repeat="daily", capacity=1)
    await create_rsvp(editor, event, name="Before the range")
    await cancel_rsvp(editor, await create_rsvp(editor, event, occurrenceDate="2027-01-15"))
    await create_rsvp(editor, event, name="Going", occurrenceDate="2027-01-15")
    await create_rsvp(editor, event, name="Waitlisted", occurrenceDate="2027-01-15")

    response = await editor.get(f"/events/{event['id']}/affected-rsvps?dateFrom=2027-01-15")

    assert get_json(response) == {"rsvpCount": 2, "dateCount": 1, "names": ["Waitlisted", "Going"]}


async def test_delete_removes_the_event_and_its_rsvps(editor):
    event = await create_event(editor)
    await create_rsvp(editor, event)

    await editor.delete(f"/events/{event['id']}")

    assert get_error(await editor.get(f"/events/{event['id']}")) == (404, "not_found")
    assert await list_rsvps(editor, event) == []
