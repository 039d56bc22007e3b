import asyncio
from uuid import uuid4

import pytest

from dev.push_sender import SentPush
from tests.support.api import (
    get_field_errors,
    get_json,
    open_live_socket,
    receive_event,
)
from tests.support.broadcasts import (
    build_broadcast,
    create_broadcast,
    format_local_time,
    get_schedule,
    parse_local_time,
)

pytestmark = pytest.mark.usefixtures("topic")


async def list_next_runs(client, send_at, repeat):
    params = {"sendAt": parse_local_time(send_at).isoformat(), "repeat": repeat}
    runs = get_json(await client.get("/broadcasts/next-runs", params=params))["runs"]
    return [format_local_time(run) for run in runs]


async def test_broadcast_without_send_at_is_sent_before_the_response(editor, push_sender):
    broadcast = await create_broadcast(editor, send_at=None, link="/events/1")

    assert broadcast["state"] == "sent"
    assert push_sender.sent == [
        SentPush("arti", "Morning darshan", "Arti begins at 6.", "/events/1")
    ]


async def test_failed_immediate_send_answers_with_the_cause(editor, push_sender):
    push_sender.mode = "refuse"

    broadcast = await create_broadcast(editor, send_at=None)

    assert (broadcast["state"], broadcast["lastErrorCode"]) == ("scheduled", "refused")


async def test_double_tap_on_send_now_sends_once(editor, push_sender):
    body = build_broadcast(send_at=None, id=str(uuid4()))

    responses = await asyncio.gather(*(editor.post("/broadcasts", json=body) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 201]
    assert len(push_sender.sent) == 1


async def test_scheduled_broadcast_first_runs_at_send_at(editor):
    broadcast = await create_broadcast(editor, repeat="weekly")

    assert await get_schedule(editor, broadcast) == ("scheduled", "2027-01-11 06:00")


async def test_schedule_in_the_past_is_refused(editor):
    response = await editor.post("/broadcasts", json=build_broadcast("2027-01-10 09:29"))

    assert get_field_errors(response) == {"sendAt": "time_in_past"}


async def test_unknown_topic_is_refused(editor):
    response = await editor.post("/broadcasts", json=build_broadcast(topic="unknown"))

    assert get_field_errors(response) == {"topic": "not_found"}


@pytest.mark.parametrize("character", ["a", "आ", "🙏"])
async def test_body_holds_240_code_points(editor, character):
    accepted = await editor.post("/broadcasts", json=build_broadcast(body=character * 240))
    refused = await editor.post("/broadcasts", json=build_broadcast(body=character * 241))

    assert accepted.status_code == 201
    assert get_field_errors(refused) == {"body": "string_too_long"}


async def test_title_over_65_characters_is_refused(editor):
    response = await editor.post("/broadcasts", json=build_broadcast(title="a" * 66))

    assert get_field_errors(response) == {"title": "string_too_long"}


@pytest.mark.parametrize("link", ["/posts/1", "https://example.org/live", "seva://events/1"])
async def test_link_may_be_a_path_or_an_address(editor, link):
    assert (await create_broadcast(editor, link=link))["link"] == link


@pytest.mark.parametrize("link", ["example.org", "https://a b", "JavaScript://x", "file:///a"])
async def test_other_links_are_refused(editor, link):
    response = await editor.post("/broadcasts", json=build_broadcast(link=link))

    assert get_field_errors(response) == {"link": "invalid_link"}


@pytest.mark.parametrize(
    ("repeat", "expected_days"),
    [
        ("none", ["01-31"]),
        ("daily", ["01-31", "02-01", "02-02"]),
        ("alternate", ["01-31", "02-02", "02-04"]),
        ("weekly", ["01-31", "02-07", "02-14"]),
        ("monthly", ["01-31", "02-28", "03-31"]),
    ],
)
async def test_preview_lists_the_next_three_runs(editor, repeat, expected_days):
    runs = await list_next_runs(editor, "2027-01-31 00:10", repeat)

    assert runs == [f"2027-{day} 00:10" for day in expected_days]


async def test_preview_leaves_out_past_runs(editor):
    runs = await list_next_runs(editor, "2027-01-01 06:00", "weekly")

    assert runs == ["2027-01-15 06:00", "2027-01-22 06:00", "2027-01-29 06:00"]


async def test_each_attempt_reaches_open_sockets(editor, live_url):
    async with open_live_socket(live_url, editor) as socket:
        await create_broadcast(editor, send_at=None)

        event_types = [(await receive_event(socket))["type"] for _ in range(2)]

    assert event_types == ["broadcast.created", "broadcast.attempted"]
