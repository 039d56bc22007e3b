from datetime import timedelta

import pytest

from tests.support.api import get_field_errors, get_json
from tests.support.people import build_registration, create_registration, list_items, list_names


@pytest.mark.parametrize(
    ("action", "status"),
    [("confirm", "confirmed"), ("waitlist", "waitlisted"), ("cancel", "cancelled")],
)
async def test_action_moves_the_registration_to_its_status(moderator, action, status):
    registration = await create_registration(moderator, name="Uma")
    await create_registration(moderator, name="Nitin")

    await moderator.post(f"/registrations/{registration['id']}/{action}")

    assert await list_names(moderator, "/registrations", status=status) == ["Uma"]


async def test_reopening_makes_a_registration_new_again(moderator):
    path = f"/registrations/{(await create_registration(moderator))['id']}"
    await moderator.post(f"{path}/cancel")

    assert get_json(await moderator.post(f"{path}/reopen"))["status"] == "new"


@pytest.mark.parametrize(
    "params", [{"programme": "clinic"}, {"sessionLabel": "Eye camp"}, {"search": "eye"}]
)
async def test_filter_omits_other_registrations(moderator, params):
    await create_registration(moderator, name="Asha", programme="clinic", sessionLabel="Eye camp")
    await create_registration(moderator)

    assert await list_names(moderator, "/registrations", **params) == ["Asha"]


async def test_counts_follow_the_programme_filter(moderator):
    registration = await create_registration(moderator, programme="yoga")
    await moderator.post(f"/registrations/{registration['id']}/confirm")
    await create_registration(moderator, programme="clinic")

    counts = get_json(await moderator.get("/registrations/counts", params={"programme": "yoga"}))

    assert counts == {"new": 0, "confirmed": 1, "waitlisted": 0, "cancelled": 0}


async def test_sessions_are_listed_once_each_and_latest_first(moderator, clock):
    for label in ("Morning", "Morning", "Evening"):
        clock.advance(timedelta(minutes=1))
        await create_registration(moderator, sessionLabel=label)

    sessions = await list_items(moderator, "/registrations/sessions")

    assert [item["sessionLabel"] for item in sessions] == ["Evening", "Morning"]


@pytest.mark.parametrize("age", [-1, 121, 2.5, 10**30])
async def test_impossible_age_is_refused(moderator, age):
    response = await moderator.post("/registrations", json=build_registration(age=age))

    assert list(get_field_errors(response)) == ["age"]


async def test_dashboard_counts_new_registrations(moderator):
    registration = await create_registration(moderator)
    await moderator.post(f"/registrations/{registration['id']}/confirm")
    await create_registration(moderator)

    assert get_json(await moderator.get("/dashboard"))["newRegistrations"] == 1
