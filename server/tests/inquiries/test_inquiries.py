import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api import get_error, get_field_errors, get_json
from tests.support.people import create_inquiry, list_items, list_names


async def get_unread_count(client):
    return get_json(await client.get("/dashboard"))["unreadInquiries"]


async def create_inquiry_ids(client, count):
    return [(await create_inquiry(client))["id"] for _ in range(count)]


async def test_messages_are_listed_newest_first(moderator, clock):
    await create_inquiry(moderator, name="Earlier")
    clock.advance(timedelta(minutes=1))
    await create_inquiry(moderator, name="Later")

    assert await list_names(moderator, "/inquiries") == ["Later", "Earlier"]


async def test_search_matches_the_message_text(moderator):
    await create_inquiry(moderator, name="Tarun", message="Is there a wheelchair ramp?")
    await create_inquiry(moderator)

    assert await list_names(moderator, "/inquiries", search="WHEELCHAIR") == ["Tarun"]


@pytest.mark.parametrize("search", ["14-03-2027", "098200 12345"])
async def test_search_for_digits_matches_typed_text_and_phone_numbers(moderator, search):
    await create_inquiry(moderator, name="Tarun", message="On 14-03-2027?", phone="9820012345")
    await create_inquiry(moderator)

    assert await list_names(moderator, "/inquiries", search=search) == ["Tarun"]


async def test_reading_a_message_lowers_the_unread_count(moderator):
    inquiry_id, _ = await create_inquiry_ids(moderator, 2)

    await moderator.post(f"/inquiries/{inquiry_id}/read")

    assert await get_unread_count(moderator) == 1


async def test_archived_unread_message_leaves_the_unread_count(moderator):
    inquiry = await create_inquiry(moderator)

    await moderator.post(f"/inquiries/{inquiry['id']}/archive")

    assert await get_unread_count(moderator) == 0


async def test_marking_a_resolved_message_unread_returns_it_to_the_unread_count(moderator):
    inquiry = await create_inquiry(moderator)

    for action in ("read", "resolve", "unread"):
        await moderator.post(f"/inquiries/{inquiry['id']}/{action}")

    assert await get_unread_count(moderator) == 1


@pytest.mark.parametrize(("action", "state"), [("resolve", "resolved"), ("reopen", "open")])
async def test_archived_message_moves_to_another_state(moderator, action, state):
    path = f"/inquiries/{(await create_inquiry(moderator))['id']}"
    await moderator.post(f"{path}/archive")

    assert get_json(await moderator.post(f"{path}/{action}"))["state"] == state


@pytest.mark.parametrize(("action", "state"), [("resolve", "resolved"), ("archive", "archived")])
async def test_selection_moves_only_the_selected_messages(moderator, action, state):
    _, *selected_ids = await create_inquiry_ids(moderator, 3)

    await moderator.post(f"/inquiries/{action}", json={"ids": selected_ids})

    inquiries = await list_items(moderator, "/inquiries", state=state)
    assert {inquiry["id"] for inquiry in inquiries} == set(selected_ids)


async def test_reopening_an_archived_selection_restores_the_unread_count(moderator):
    selection = {"ids": await create_inquiry_ids(moderator, 2)}
    await moderator.post("/inquiries/archive", json=selection)

    await moderator.post("/inquiries/reopen", json=selection)

    assert await get_unread_count(moderator) == 2


async def test_selection_with_an_unknown_id_changes_nothing(moderator):
    ids = [*await create_inquiry_ids(moderator, 1), str(uuid4())]

    response = await moderator.post("/inquiries/archive", json={"ids": ids})

    assert get_error(response) == (404, "not_found")
    assert await list_items(moderator, "/inquiries", state="archived") == []


async def test_selection_over_the_limit_is_refused(moderator):
    ids = [str(uuid4()) for _ in range(501)]

    response = await moderator.post("/inquiries/archive", json={"ids": ids})

    assert get_field_errors(response) == {"ids": "too_long"}


async def test_simultaneous_overlapping_selections_both_succeed(admin, moderator):
    ids = await create_inquiry_ids(moderator, 10)

    responses = await asyncio.gather(
        admin.post("/inquiries/archive", json={"ids": ids}),
        moderator.post("/inquiries/resolve", json={"ids": ids[::-1]}),
    )

    assert [response.status_code for response in responses] == [204, 204]
