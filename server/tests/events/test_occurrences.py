import pytest

from tests.support.api import get_error, get_field_errors, get_json
from tests.support.events import (
    build_times,
    cancel_occurrence,
    create_event,
    create_rsvp,
    get_occurrence,
    get_occurrence_path,
    get_statuses,
    list_occurrence_dates,
    update_event,
    update_occurrence,
)


@pytest.fixture
async def event(editor):
    return await create_event(editor, repeat="daily", repeatUntil="2027-01-17", capacity=10)


@pytest.mark.parametrize("path", ["/events/occurrences", "/public/events/occurrences"])
async def test_cancelling_one_day_and_moving_the_next_leaves_the_rest(editor, event, path):
    await cancel_occurrence(editor, event, "2027-01-15")
    times = build_times("2027-01-16", "19:00", "20:00")
    await update_occurrence(editor, event, "2027-01-16", **times)

    page = get_json(await editor.get(f"{path}?dateFrom=2027-01-01&dateTo=2027-01-31"))

    assert [item["start"] for item in page["items"]] == [
        "2027-01-14T12:30:00Z",
        "2027-01-16T13:30:00Z",
        "2027-01-17T12:30:00Z",
    ]


async def test_occurrence_moved_past_the_series_end_is_listed_only_there(editor, event):
    await update_occurrence(editor, event, "2027-01-15", **build_times("2027-03-02"))

    assert "2027-01-15" not in await list_occurrence_dates(editor)
    assert await list_occurrence_dates(editor, "2027-03-01", "2027-03-31") == ["2027-01-15"]


async def test_changed_occurrence_inherits_the_fields_it_did_not_change(editor, event):
    await update_occurrence(editor, event, "2027-01-14", title="Satsang", venue="Courtyard")

    await update_event(editor, event, title="Evening satsang", venue="Library")

    occurrence = await get_occurrence(editor, event)
    assert (occurrence["title"], occurrence["venue"]) == ("Evening satsang", "Courtyard")


async def test_occurrence_changed_back_is_no_longer_modified(editor, event):
    await update_occurrence(editor, event, "2027-01-14", **build_times("2027-01-14", "17:00"))

    occurrence = await update_occurrence(editor, event, "2027-01-14", **build_times("2027-01-14"))

    assert not occurrence["isModified"]


async def test_one_occurrence_can_be_unlimited(editor, event):
    occurrence = await update_occurrence(editor, event, "2027-01-14", capacity=None)

    assert occurrence["capacity"] is None
    assert (await get_occurrence(editor, event, "2027-01-15"))["capacity"] == 10


async def test_occurrence_cannot_end_before_its_start(editor, event):
    response = await editor.patch(get_occurrence_path(event), json={"end": "2027-01-14T08:00Z"})

    assert get_field_errors(response) == {"end": "not_after_start"}


async def test_date_outside_the_schedule_cannot_be_cancelled(editor, event):
    response = await editor.post(f"{get_occurrence_path(event, '2027-01-18')}/cancel")

    assert get_error(response) == (404, "not_found")


async def test_restored_occurrence_has_its_rsvps(editor, event):
    await create_rsvp(editor, event)
    await cancel_occurrence(editor, event, "2027-01-14")

    await editor.post(f"{get_occurrence_path(event)}/restore")

    assert "2027-01-14" in await list_occurrence_dates(editor)
    assert await get_statuses(editor, event) == ["going"]
