from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api import get_error, get_field_errors, get_json
from tests.support.events import (
    build_rsvp,
    cancel_occurrence,
    create_event,
    create_rsvp,
    get_statuses,
)


async def submit_rsvp(client, event, **fields):
    return await client.post("/public/rsvps", json=build_rsvp(event, **fields))


async def test_answer_says_whether_the_party_is_going_or_waitlisted(editor, anonymous):
    event = await create_event(editor, capacity=2)

    answers = [get_json(await submit_rsvp(anonymous, event)) for _ in range(3)]

    assert [answer["status"] for answer in answers] == ["going", "going", "waitlisted"]


async def test_replayed_rsvp_takes_no_second_seat(editor, anonymous):
    event, rsvp_id = await create_event(editor), str(uuid4())
    await submit_rsvp(anonymous, event, id=rsvp_id)

    response = await submit_rsvp(anonymous, event, id=rsvp_id)

    assert (response.status_code, response.json()) == (200, {"id": rsvp_id, "status": "going"})
    assert await get_statuses(editor, event) == ["going"]


async def test_single_event_needs_no_occurrence_date(editor, anonymous):
    response = await submit_rsvp(anonymous, await create_event(editor), occurrenceDate=None)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"occurrenceDate": None}, {"occurrenceDate": "missing"}),
        ({"status": "going"}, {"status": "extra_forbidden"}),
        ({"guests": 21}, {"guests": "less_than_equal"}),
        ({"guests": -1}, {"guests": "greater_than_equal"}),
        ({"phone": "12"}, {"phone": "invalid_phone"}),
    ],
)
async def test_invalid_rsvp_is_refused_at_its_field(editor, anonymous, fields, expected_errors):
    event = await create_event(editor, repeat="weekly")

    assert get_field_errors(await submit_rsvp(anonymous, event, **fields)) == expected_errors


@pytest.mark.parametrize("day", ["2027-01-07", "2027-01-15", "2027-01-28"])
async def test_day_without_an_occurrence_is_refused(editor, anonymous, day):
    event = await create_event(editor, repeat="weekly", repeatUntil="2027-01-21")

    response = await submit_rsvp(anonymous, event, occurrenceDate=day)

    assert get_error(response) == (409, "no_occurrence")


async def test_cancelled_occurrence_is_refused(editor, anonymous):
    event = await create_event(editor)
    await cancel_occurrence(editor, event, "2027-01-14")

    assert get_error(await submit_rsvp(anonymous, event)) == (409, "occurrence_cancelled")


async def test_ended_occurrence_is_refused(editor, anonymous, clock):
    event = await create_event(editor)
    clock.advance(timedelta(days=5))

    assert get_error(await submit_rsvp(anonymous, event)) == (409, "occurrence_ended")


async def test_unknown_event_is_refused(anonymous):
    response = await submit_rsvp(anonymous, {"id": str(uuid4())})

    assert get_error(response) == (404, "not_found")


async def test_rsvps_past_the_rate_limit_are_refused(editor, anonymous, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_requests_per_minute", 12)
    event = await create_event(editor)

    responses = [await submit_rsvp(anonymous, event) for _ in range(13)]

    assert [response.status_code for response in responses] == [201] * 12 + [429]


@pytest.mark.parametrize(
    "path",
    [
        "/public/events",
        "/public/events/{id}",
        "/public/events/occurrences?dateFrom=2027-01-01&dateTo=2027-01-31",
        "/public/events/{id}/occurrences/2027-01-14",
    ],
)
async def test_reads_show_the_event_and_no_contact_details(editor, anonymous, path):
    event = await create_event(editor)
    rsvp = await create_rsvp(editor, event, email="pooja@example.org")

    response = await anonymous.get(path.format(id=event["id"]))

    assert event["title"] in response.text
    assert not any(rsvp[field] in response.text for field in ("id", "name", "phone", "email"))
