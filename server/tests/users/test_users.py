import asyncio
from uuid import uuid4

import pytest

from nyas.core.permissions import Role
from tests.support.api import (
    get_error,
    get_field_errors,
    get_json,
    list_audit_entries,
    open_live_socket,
    receive_event,
)
from tests.support.people import create_user, get_own_id, list_items, list_names

ADMIN_REMOVALS = [{"role": "moderator"}, {"active": False}]


async def test_users_are_sorted_by_name_ignoring_case(admin):
    await create_user(admin, name="Yash")
    await create_user(admin, name="anita")

    assert await list_names(admin, "/users") == ["anita", "Meera Joshi", "Yash"]


async def test_descending_pages_continue_after_the_cursor(admin):
    await create_user(admin, name="Yash")
    await create_user(admin, name="Anita")
    first_page = get_json(await admin.get("/users", params={"descending": True, "limit": 2}))

    names = await list_names(admin, "/users", descending=True, cursor=first_page["nextCursor"])

    assert names == ["Anita"]


@pytest.mark.parametrize("search", ["त्रिवेदी", "SURESH@", "098200 12345", "+91-98200-12345"])
async def test_search_finds_name_email_and_phone(admin, search):
    await create_user(admin, name="सुरेश त्रिवेदी", email="suresh@example.org", phone="9820012345")

    assert await list_names(admin, "/users", search=search) == ["सुरेश त्रिवेदी"]


async def test_search_treats_percent_as_text(admin):
    assert await list_names(admin, "/users", search="%") == []


async def test_role_filter_lists_only_that_role(admin, moderator):
    assert await list_names(admin, "/users", role="moderator") == ["Arjun Bhatt"]


async def test_staff_filter_omits_devotees(admin, moderator):
    await create_user(admin, role="devotee")

    assert await list_names(admin, "/users", staffOnly=True) == ["Arjun Bhatt", "Meera Joshi"]


async def test_status_filter_lists_inactive_users(admin):
    user = await create_user(admin, name="Harish")
    await admin.patch(f"/users/{user['id']}", json={"active": False})

    assert await list_names(admin, "/users", active=False) == ["Harish"]


async def test_counts_cover_every_role(admin, moderator):
    counts = get_json(await admin.get("/users/counts"))

    assert counts == {"superAdmin": 1, "contentEditor": 0, "moderator": 1, "devotee": 0}


async def test_taken_email_is_refused_with_the_existing_user(admin):
    user = await create_user(admin, email="lata@example.org")

    response = await admin.post("/users", json={"email": " LATA@example.org", "name": "Lata"})

    assert get_error(response) == (409, "user_email_taken")
    assert response.json()["params"] == {"userId": user["id"]}


async def test_simultaneous_creates_with_one_email_leave_one_user(admin):
    body = {"email": "lata@example.org", "name": "Lata"}

    responses = await asyncio.gather(*(admin.post("/users", json=body) for _ in range(2)))

    assert {response.json().get("code") for response in responses} == {None, "user_email_taken"}


async def test_replayed_create_returns_the_same_user(admin):
    body = {"id": str(uuid4()), "email": "lata@example.org", "name": "Lata"}
    await admin.post("/users", json=body)

    response = await admin.post("/users", json=body)

    assert (response.status_code, response.json()["id"]) == (200, body["id"])


async def test_email_cannot_be_changed(admin):
    user = await create_user(admin)

    response = await admin.patch(f"/users/{user['id']}", json={"email": "other@example.org"})

    assert get_field_errors(response) == {"email": "extra_forbidden"}


async def test_update_is_audited_with_old_and_new_values(admin, context):
    user = await create_user(admin, role="devotee")

    await admin.patch(f"/users/{user['id']}", json={"role": "moderator"})

    entry = (await list_audit_entries(context, "user"))[-1]
    assert (entry.old_values, entry.new_values) == ({"role": "devotee"}, {"role": "moderator"})


@pytest.mark.parametrize("changes", ADMIN_REMOVALS)
async def test_last_super_admin_cannot_be_removed(admin, changes):
    response = await admin.patch(f"/users/{await get_own_id(admin)}", json=changes)

    assert get_error(response) == (409, "last_super_admin")
    assert len(await list_items(admin, "/users", role="super_admin", active=True)) == 1


async def test_refused_demotion_is_not_audited(admin, context):
    await admin.patch(f"/users/{await get_own_id(admin)}", json={"role": "moderator"})

    assert await list_audit_entries(context, "user") == []


async def test_inactive_super_admin_does_not_count_as_remaining(admin):
    other_admin = await create_user(admin, role="super_admin")
    await admin.patch(f"/users/{other_admin['id']}", json={"active": False})

    response = await admin.patch(f"/users/{await get_own_id(admin)}", json={"role": "moderator"})

    assert get_error(response) == (409, "last_super_admin")


@pytest.mark.parametrize("changes", ADMIN_REMOVALS)
async def test_simultaneous_removals_leave_one_super_admin(admin, create_client, changes):
    clients = [admin, await create_client(Role.SUPER_ADMIN, email="second@example.org")]
    paths = [f"/users/{id}" for id in await asyncio.gather(*map(get_own_id, clients))]

    responses = await asyncio.gather(
        *(client.patch(path, json=changes) for client, path in zip(clients, paths, strict=True))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_reactivation_does_not_restore_old_sessions(admin, moderator):
    path = f"/users/{await get_own_id(moderator)}"
    await admin.patch(path, json={"active": False})
    await admin.patch(path, json={"active": True})

    assert get_error(await moderator.get("/auth/me")) == (401, "unauthenticated")


async def test_role_change_applies_to_the_next_request(admin, moderator):
    await admin.patch(f"/users/{await get_own_id(moderator)}", json={"role": "content_editor"})

    assert get_error(await moderator.get("/inquiries")) == (403, "forbidden")


async def test_role_change_is_sent_to_the_users_socket(admin, moderator, live_url):
    user_id = await get_own_id(moderator)
    async with open_live_socket(live_url, moderator) as socket:
        await admin.patch(f"/users/{user_id}", json={"role": "content_editor"})

        assert await receive_event(socket) == {"type": "account.updated", "id": user_id}
