import asyncio
import random
from datetime import timedelta

import pytest

from tests.support.api import get_error
from tests.support.events import (
    build_rsvp,
    build_times,
    cancel_occurrence,
    cancel_rsvp,
    create_event,
    create_rsvp,
    get_occurrence,
    get_occurrence_path,
    list_occurrence_dates,
    list_occurrences,
    list_rsvps,
    update_event,
    update_occurrence,
)

NEXT_DAY = build_times("2027-01-15")


@pytest.fixture
async def weekly_event(editor):
    event = await create_event(editor, repeat="weekly", repeatUntil="2027-01-25")
    await create_rsvp(editor, event)
    return event


async def test_rsvps_follow_a_single_event_to_its_new_date(editor):
    event = await create_event(editor)
    await create_rsvp(editor, event)

    await update_event(editor, event, **NEXT_DAY)

    assert await list_occurrence_dates(editor, includeCancelled=True) == ["2027-01-15"]
    assert (await get_occurrence(editor, event, "2027-01-15"))["goingSeats"] == 1


async def test_cancelled_single_event_stays_cancelled_on_its_new_date(editor):
    event = await create_event(editor)
    await cancel_occurrence(editor, event, "2027-01-14")

    await update_event(editor, event, **NEXT_DAY)

    assert (await get_occurrence(editor, event, "2027-01-15"))["cancelled"]


async def test_new_time_of_day_keeps_the_rsvps(editor, weekly_event):
    await update_event(editor, weekly_event, **build_times("2027-01-14", "07:00", "08:00"))

    assert (await get_occurrence(editor, weekly_event))["goingSeats"] == 1


async def test_schedule_that_drops_rsvps_is_refused_with_their_names(editor, weekly_event):
    response = await editor.patch(f"/events/{weekly_event['id']}", json=NEXT_DAY)

    assert get_error(response) == (409, "schedule_change_affects_rsvps")
    assert response.json()["params"] == {"rsvpCount": 1, "dateCount": 1, "names": ["Pooja Menon"]}


async def test_confirmed_change_keeps_the_dropped_date_as_cancelled(editor, weekly_event):
    await update_event(editor, weekly_event, cancelAffectedOccurrences=True, **NEXT_DAY)

    occurrence = await get_occurrence(editor, weekly_event)
    assert (occurrence["cancelled"], occurrence["goingSeats"]) == (True, 1)
    assert await list_occurrence_dates(editor) == ["2027-01-15", "2027-01-22"]


async def test_restored_extra_date_survives_the_next_change(editor, weekly_event):
    await update_event(editor, weekly_event, cancelAffectedOccurrences=True, **NEXT_DAY)
    await editor.post(f"{get_occurrence_path(weekly_event)}/restore")

    await update_event(editor, weekly_event, repeatUntil="2027-01-16")

    assert await list_occurrence_dates(editor) == ["2027-01-14", "2027-01-15"]


async def test_ended_occurrence_with_rsvps_stays_in_the_calendar(editor, weekly_event, clock):
    clock.advance(timedelta(days=6))

    await update_event(editor, weekly_event, **build_times("2027-01-22"))

    assert await list_occurrence_dates(editor) == ["2027-01-14", "2027-01-22"]


async def test_cancelled_rsvps_need_no_confirmation(editor, weekly_event):
    await cancel_rsvp(editor, (await list_rsvps(editor, weekly_event))[0])

    await update_event(editor, weekly_event, **NEXT_DAY)

    assert await list_occurrence_dates(editor) == ["2027-01-15", "2027-01-22"]


async def test_changed_occurrence_without_rsvps_goes_with_its_date(editor, weekly_event):
    await update_occurrence(editor, weekly_event, "2027-01-21", **build_times("2027-01-23"))

    await update_event(editor, weekly_event, repeatUntil="2027-01-20")

    assert await list_occurrence_dates(editor) == ["2027-01-14"]


async def test_rsvp_and_simultaneous_schedule_change_cannot_both_succeed(editor):
    event = await create_event(editor, repeat="weekly")

    responses = await asyncio.gather(
        editor.post("/rsvps", json=build_rsvp(event)),
        editor.patch(f"/events/{event['id']}", json=NEXT_DAY),
    )

    assert sorted(response.is_success for response in responses) == [False, True]


@pytest.mark.parametrize("seed", range(4))
async def test_random_edits_keep_every_rsvp_in_the_calendar(editor, clock, seed):
    generator = random.Random(seed)
    event = await create_event(editor, capacity=2)
    rsvp_count = 0

    for _ in range(25):
        times = build_times(f"2027-01-{generator.randint(8, 24):02}")
        occurrence = generator.choice(await list_occurrences(editor, includeCancelled=True))
        if not occurrence["cancelled"]:
            await create_rsvp(editor, event, occurrenceDate=occurrence["occurrenceDate"])
            rsvp_count += 1
        if generator.random() < 0.3:
            await update_occurrence(editor, event, occurrence["occurrenceDate"], **times)
        else:
            repeat = generator.choice(["none", "none", "daily", "weekly", "monthly"])
            await update_event(
                editor, event, repeat=repeat, cancelAffectedOccurrences=True, **times
            )
        clock.advance(timedelta(hours=8))

        items = await list_occurrences(editor, includeCancelled=True)
        assert sum(item["goingSeats"] + item["waitlistedSeats"] for item in items) == rsvp_count
