import asyncio
from datetime import timedelta

import pytest

from tests.support.api import get_error, get_field_errors, get_json, list_audit_entries
from tests.support.people import create_volunteer, list_names

REJECTION = {"reason": "Lives too far away"}


@pytest.fixture
async def volunteer_path(moderator):
    return f"/volunteers/{(await create_volunteer(moderator))['id']}"


async def test_staff_can_enter_an_application_without_an_email(moderator):
    volunteer = await create_volunteer(moderator, email="")

    assert (volunteer["email"], volunteer["status"]) == (None, "pending")


async def test_approval_records_the_reviewer(moderator, volunteer_path):
    volunteer = get_json(await moderator.post(f"{volunteer_path}/approve"))

    assert (volunteer["status"], volunteer["reviewedByName"]) == ("approved", "Arjun Bhatt")


async def test_rejection_keeps_its_reason(moderator, volunteer_path):
    volunteer = get_json(await moderator.post(f"{volunteer_path}/reject", json=REJECTION))

    assert (volunteer["status"], volunteer["rejectReason"]) == ("rejected", REJECTION["reason"])


@pytest.mark.parametrize("body", [{}, {"reason": "  "}])
async def test_rejection_without_a_reason_is_refused(moderator, volunteer_path, body):
    response = await moderator.post(f"{volunteer_path}/reject", json=body)

    assert list(get_field_errors(response)) == ["reason"]


async def test_reopening_clears_the_review(moderator, volunteer_path):
    await moderator.post(f"{volunteer_path}/approve")

    volunteer = get_json(await moderator.post(f"{volunteer_path}/reopen"))

    assert (volunteer["status"], volunteer["reviewedAt"]) == ("pending", None)


async def test_rejected_volunteer_cannot_be_reopened(moderator, volunteer_path):
    await moderator.post(f"{volunteer_path}/reject", json=REJECTION)

    response = await moderator.post(f"{volunteer_path}/reopen")

    assert get_error(response) == (409, "volunteer_not_approved")


async def test_second_decision_is_refused_with_the_first_reviewer(admin, moderator, volunteer_path):
    await admin.post(f"{volunteer_path}/approve")

    response = await moderator.post(f"{volunteer_path}/reject", json=REJECTION)

    assert get_error(response) == (409, "volunteer_already_reviewed")
    assert response.json()["params"] == {"status": "approved", "reviewerName": "Meera Joshi"}


async def test_simultaneous_reviews_make_one_decision(admin, moderator, volunteer_path):
    # Opens both connections first, so that the two transactions overlap.
    await asyncio.gather(admin.get(volunteer_path), moderator.get(volunteer_path))

    responses = await asyncio.gather(
        admin.post(f"{volunteer_path}/approve"),
        moderator.post(f"{volunteer_path}/reject", json=REJECTION),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_decision_is_audited(moderator, volunteer_path, context):
    await moderator.post(f"{volunteer_path}/approve")

    [entry] = await list_audit_entries(context, "volunteer")
    assert (entry.old_values, entry.new_values) == ({"status": "pending"}, {"status": "approved"})


async def test_applications_are_listed_newest_first(moderator, clock):
    await create_volunteer(moderator, name="Earlier")
    clock.advance(timedelta(minutes=1))
    await create_volunteer(moderator, name="Later")

    assert await list_names(moderator, "/volunteers") == ["Later", "Earlier"]


async def test_roster_is_sorted_by_area_and_name(moderator):
    for name, area in [("Asha", "maintenance"), ("Yash", "food"), ("kiran", "food")]:
        await create_volunteer(moderator, name=name, area=area)

    assert await list_names(moderator, "/volunteers", groupByArea=True) == ["kiran", "Yash", "Asha"]


async def test_roster_continues_after_the_cursor(moderator):
    await create_volunteer(moderator, name="Yash", area="food")
    await create_volunteer(moderator, name="Asha", area="other")
    page = get_json(await moderator.get("/volunteers", params={"groupByArea": True, "limit": 1}))

    names = await list_names(moderator, "/volunteers", groupByArea=True, cursor=page["nextCursor"])

    assert names == ["Asha"]


async def test_status_filter_omits_other_statuses(moderator, volunteer_path):
    await moderator.post(f"{volunteer_path}/approve")
    await create_volunteer(moderator, name="Manoj")

    assert await list_names(moderator, "/volunteers", status="pending") == ["Manoj"]


async def test_counts_follow_the_area_filter(moderator, volunteer_path):
    await moderator.post(f"{volunteer_path}/approve")
    await create_volunteer(moderator, area="other")

    counts = get_json(await moderator.get("/volunteers/counts", params={"area": "food"}))

    assert counts == {"pending": 0, "approved": 1, "rejected": 0}


async def test_dashboard_counts_pending_volunteers(moderator, volunteer_path):
    await moderator.post(f"{volunteer_path}/approve")
    await create_volunteer(moderator)

    assert get_json(await moderator.get("/dashboard"))["pendingVolunteers"] == 1
