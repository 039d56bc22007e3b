import asyncio

import pytest

from tests.support.api import get_error, get_field_errors, get_json, list_audit_entries
from tests.support.broadcasts import build_broadcast, create_broadcast, create_topic, list_log


async def test_label_may_be_in_any_script(editor):
    topic = await create_topic(editor, label="दैनिक आरती")

    assert topic["label"] == "दैनिक आरती"


@pytest.mark.parametrize("key", ["आरती", "daily arti", "", "arti\n"])
async def test_key_must_be_ascii_without_spaces(editor, key):
    response = await editor.post("/topics", json={"key": key, "label": "Arti"})

    assert get_field_errors(response) == {"key": "string_pattern_mismatch"}


async def test_simultaneous_creates_with_one_label_leave_one_topic(editor):
    responses = await asyncio.gather(
        editor.post("/topics", json={"key": "a", "label": "Festivals"}),
        editor.post("/topics", json={"key": "b", "label": "festivals"}),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_taken_key_is_refused(editor, topic):
    response = await editor.post("/topics", json={"key": "ARTI", "label": "Other"})

    assert get_error(response) == (409, "topic_taken")


async def test_renamed_topic_shows_on_its_broadcasts(editor, topic):
    broadcast = await create_broadcast(editor)

    await editor.patch(f"/topics/{topic['id']}", json={"label": "Arti times"})

    assert get_json(await editor.get(f"/broadcasts/{broadcast['id']}"))["topicLabel"] == (
        "Arti times"
    )


async def test_topic_of_a_pending_broadcast_cannot_be_deleted(editor, topic):
    await create_broadcast(editor)

    response = await editor.delete(f"/topics/{topic['id']}")

    assert get_error(response) == (409, "topic_in_use")


async def test_log_keeps_the_label_of_a_deleted_topic(editor, topic):
    await create_broadcast(editor, send_at=None)

    response = await editor.delete(f"/topics/{topic['id']}")

    assert response.status_code == 204
    assert [entry["topicLabel"] for entry in await list_log(editor)] == ["Daily arti"]


async def test_simultaneous_delete_and_schedule_do_not_both_succeed(editor, topic):
    responses = await asyncio.gather(
        editor.delete(f"/topics/{topic['id']}"), editor.post("/broadcasts", json=build_broadcast())
    )

    assert [response.status_code for response in responses] in ([204, 422], [409, 201])


async def test_topic_changes_are_audited(editor, topic, context):
    await editor.patch(f"/topics/{topic['id']}", json={"label": "Arti times"})
    await editor.delete(f"/topics/{topic['id']}")

    entries = await list_audit_entries(context, "topic")

    assert [entry.action for entry in entries] == ["created", "updated", "deleted"]
