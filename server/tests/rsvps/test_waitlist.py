import asyncio
import random
from datetime import timedelta

import pytest

from tests.support.api import get_json
from tests.support.events import (
    cancel_rsvp,
    create_event,
    create_rsvp,
    get_occurrence,
    get_statuses,
    list_rsvps,
    update_event,
    update_occurrence,
)


async def create_parties(client, event, *seat_counts):
    return [await create_rsvp(client, event, guests=seats - 1) for seats in seat_counts]


async def test_party_that_does_not_fit_is_waitlisted_whole(editor):
    event = await create_event(editor, capacity=3)

    await create_parties(editor, event, 2, 2, 1)

    assert await get_statuses(editor, event) == ["going", "waitlisted", "going"]


async def test_empty_capacity_is_unlimited(editor):
    event = await create_event(editor)

    await create_parties(editor, event, 21, 21)

    assert await get_statuses(editor, event) == ["going", "going"]


async def test_simultaneous_parties_do_not_exceed_the_capacity(editor):
    event = await create_event(editor, capacity=2)

    await asyncio.gather(create_rsvp(editor, event, guests=1), create_rsvp(editor, event))

    assert sorted(await get_statuses(editor, event)) == ["going", "waitlisted"]


async def test_burst_of_rsvps_fills_exactly_the_capacity(editor):
    event = await create_event(editor, capacity=15)

    await asyncio.gather(*(create_rsvp(editor, event) for _ in range(30)))

    assert await get_statuses(editor, event) == ["going"] * 15 + ["waitlisted"] * 15


async def test_simultaneous_cancellations_promote_one_party_each(editor):
    event = await create_event(editor, capacity=4)
    rsvps = await create_parties(editor, event, *[1] * 9)

    await asyncio.gather(*(cancel_rsvp(editor, rsvp) for rsvp in rsvps[:4]))

    assert (await get_statuses(editor, event))[4:] == ["going"] * 4 + ["waitlisted"]


async def test_cancellation_promotes_the_oldest_party_that_fits(editor):
    event = await create_event(editor, capacity=2)
    first, *_ = await create_parties(editor, event, 2, 3, 2, 1)

    await cancel_rsvp(editor, first)

    assert await get_statuses(editor, event) == ["cancelled", "waitlisted", "going", "waitlisted"]


async def test_promoted_rsvp_records_when_it_was_promoted(editor):
    event = await create_event(editor, capacity=1)
    first, second = await create_parties(editor, event, 1, 1)

    await cancel_rsvp(editor, first)

    rsvp = get_json(await editor.get(f"/rsvps/{second['id']}"))
    assert rsvp["promotedAt"] == "2027-01-10T04:00:00Z"


async def test_signing_up_again_joins_the_end_of_the_waitlist(editor):
    event = await create_event(editor, capacity=1)
    seated = await create_rsvp(editor, event, name="Seated")
    first_signup = await create_rsvp(editor, event, name="A")
    await create_rsvp(editor, event, name="B")
    await cancel_rsvp(editor, first_signup)
    await create_rsvp(editor, event, name="A")

    await cancel_rsvp(editor, seated)

    assert [rsvp["name"] for rsvp in await list_rsvps(editor, event, status="going")] == ["B"]


@pytest.mark.parametrize(("capacity", "expected_seats"), [(2, 2), (None, 3)])
async def test_higher_capacity_promotes(editor, capacity, expected_seats):
    event = await create_event(editor, capacity=1)
    await create_parties(editor, event, 1, 1, 1)

    await update_event(editor, event, capacity=capacity)

    assert (await get_occurrence(editor, event))["goingSeats"] == expected_seats


async def test_higher_capacity_of_one_occurrence_promotes(editor):
    event = await create_event(editor, repeat="daily", capacity=1)
    await create_parties(editor, event, 1, 1)

    await update_occurrence(editor, event, "2027-01-14", capacity=2)

    assert await get_statuses(editor, event) == ["going", "going"]


async def test_lower_capacity_demotes_no_one(editor):
    event = await create_event(editor, capacity=3)
    await create_parties(editor, event, 1, 2)

    await update_event(editor, event, capacity=1)

    occurrence = await get_occurrence(editor, event)
    assert (occurrence["goingSeats"], occurrence["seatsLeft"]) == (3, 0)


async def test_waitlist_of_an_ended_occurrence_is_not_promoted(editor, clock):
    event = await create_event(editor, repeat="daily", capacity=1)
    await create_parties(editor, event, 1, 1)
    clock.advance(timedelta(days=5))

    await update_event(editor, event, capacity=2)

    assert await get_statuses(editor, event) == ["going", "waitlisted"]


@pytest.mark.parametrize("seed", range(5))
async def test_random_sequence_never_overbooks_or_leaves_a_fitting_party_waiting(editor, seed):
    generator = random.Random(seed)
    capacity = generator.randint(3, 12)
    event = await create_event(editor, capacity=capacity)
    rsvps = []

    for _ in range(50):
        operation = generator.choices(["create", "cancel", "enlarge"], weights=[10, 8, 1])[0]
        if operation == "enlarge":
            capacity += generator.randint(1, 3)
            await update_event(editor, event, capacity=capacity)
        elif operation == "cancel" and rsvps:
            await cancel_rsvp(editor, generator.choice(rsvps))
        else:
            await create_rsvp(editor, event, guests=generator.randint(0, 4))

        rsvps = await list_rsvps(editor, event)
        seats_left = capacity - sum(1 + r["guests"] for r in rsvps if r["status"] == "going")
        assert seats_left >= 0
        assert all(1 + r["guests"] > seats_left for r in rsvps if r["status"] == "waitlisted")
