import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api import get_error, get_field_errors, get_json, open_live_socket, receive_event
from tests.support.people import (
    build_inquiry,
    build_registration,
    build_volunteer,
    create_inquiry,
    list_items,
    list_names,
)

BODIES = {
    "volunteers": build_volunteer(),
    "inquiries": build_inquiry(),
    "registrations": build_registration(),
}


async def submit(client, queue, **fields):
    return await client.post(f"/public/{queue}", json=BODIES[queue] | fields)


async def count_flood_statuses(client, queue, request_count):
    responses = await asyncio.gather(*(submit(client, queue) for _ in range(request_count)))
    return Counter(response.status_code for response in responses)


@pytest.mark.parametrize("queue", BODIES)
async def test_submission_returns_only_the_id_of_the_new_entry(anonymous, moderator, queue):
    response = await submit(anonymous, queue)

    [entry] = await list_items(moderator, f"/{queue}")
    assert (response.status_code, response.json()) == (201, {"id": entry["id"]})


@pytest.mark.parametrize(
    ("queue", "event_type"),
    [
        ("volunteers", "volunteer.created"),
        ("inquiries", "inquiry.created"),
        ("registrations", "registration.created"),
    ],
)
async def test_submission_reaches_the_socket(anonymous, moderator, live_url, queue, event_type):
    async with open_live_socket(live_url, moderator) as socket:
        submission = get_json(await submit(anonymous, queue))

        assert await receive_event(socket) == {"type": event_type, "id": submission["id"]}


@pytest.mark.parametrize("queue", BODIES)
async def test_retried_submission_leaves_one_entry(anonymous, moderator, queue):
    submission_id = str(uuid4())
    await submit(anonymous, queue, id=submission_id)

    response = await submit(anonymous, queue, id=submission_id)

    assert response.status_code == 200
    assert len(await list_items(moderator, f"/{queue}")) == 1


async def test_submission_cannot_overwrite_an_existing_entry(anonymous, moderator):
    inquiry = await create_inquiry(moderator, name="Ravi")

    response = await submit(anonymous, "inquiries", id=inquiry["id"], name="Someone else")

    assert response.status_code == 409
    assert await list_names(moderator, "/inquiries") == ["Ravi"]


@pytest.mark.parametrize(
    ("queue", "field", "value", "reason"),
    [
        ("volunteers", "status", "approved", "extra_forbidden"),
        ("registrations", "status", "confirmed", "extra_forbidden"),
        ("inquiries", "read", True, "extra_forbidden"),
        ("inquiries", "state", "archived", "extra_forbidden"),
        ("volunteers", "email", "nisha@", "invalid_email"),
        ("inquiries", "email", "", "invalid_email"),
        ("registrations", "phone", "12", "invalid_phone"),
        ("volunteers", "area", "parking", "enum"),
        ("inquiries", "message", "a" * 5001, "string_too_long"),
        ("inquiries", "message", "a\x00b", "string_pattern_mismatch"),
        ("registrations", "name", "a\x00b", "string_pattern_mismatch"),
    ],
    ids=lambda value: ascii(value)[:20],
)
async def test_invalid_field_is_refused_by_name(anonymous, queue, field, value, reason):
    response = await submit(anonymous, queue, **{field: value})

    assert get_field_errors(response) == {field: reason}


async def test_megabyte_message_is_refused(anonymous):
    response = await submit(anonymous, "inquiries", message="a" * 2**20)

    assert get_error(response) == (413, "too_large")


@pytest.mark.parametrize("queue", ["volunteers", "inquiries"])
async def test_flood_is_limited_to_ten_a_minute(anonymous, queue):
    assert await count_flood_statuses(anonymous, queue, 30) == {201: 10, 429: 20}


async def test_crowd_on_one_address_can_register(anonymous):
    assert await count_flood_statuses(anonymous, "registrations", 30) == {201: 30}


async def test_limit_ends_after_a_minute(anonymous, clock):
    await count_flood_statuses(anonymous, "inquiries", 11)
    clock.advance(timedelta(minutes=1))

    assert (await submit(anonymous, "inquiries")).status_code == 201
