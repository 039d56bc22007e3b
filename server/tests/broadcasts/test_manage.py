import asyncio

import pytest

from tests.support.api import get_error, get_field_errors, get_json, list_audit_entries
from tests.support.broadcasts import (
    FIRST_RUN,
    BlockingPushSender,
    create_broadcast,
    get_schedule,
    list_log,
    list_results,
    parse_local_time,
)

pytestmark = pytest.mark.usefixtures("topic")


def post_action(client, broadcast, action):
    return client.post(f"/broadcasts/{broadcast['id']}/{action}")


def patch_broadcast(client, broadcast, **changes):
    return client.patch(f"/broadcasts/{broadcast['id']}", json=changes)


async def test_paused_broadcast_is_neither_sent_nor_logged(editor, push_sender, run_scheduler):
    broadcast = await create_broadcast(editor, repeat="alternate")
    await post_action(editor, broadcast, "pause")

    await run_scheduler(FIRST_RUN, "2027-01-13 06:00")

    assert (push_sender.sent, await list_log(editor)) == ([], [])


async def test_resuming_continues_from_the_next_future_run(editor, clock):
    broadcast = await create_broadcast(editor, repeat="alternate")
    await post_action(editor, broadcast, "pause")
    clock.set_time(parse_local_time("2027-01-13 06:10"))

    await post_action(editor, broadcast, "resume")

    assert await get_schedule(editor, broadcast) == ("scheduled", "2027-01-15 06:00")


async def test_resuming_after_the_only_run_is_refused(editor, clock):
    broadcast = await create_broadcast(editor)
    await post_action(editor, broadcast, "pause")
    clock.set_time(parse_local_time("2027-01-11 06:10"))

    response = await post_action(editor, broadcast, "resume")

    assert get_error(response) == (409, "broadcast_time_passed")


async def test_pausing_during_a_send_is_refused(editor, bind_push_sender, run_scheduler):
    broadcast = await create_broadcast(editor)
    sender = bind_push_sender(BlockingPushSender())
    scheduler_run = asyncio.create_task(run_scheduler(FIRST_RUN))
    await sender.blocked.wait()

    response = await post_action(editor, broadcast, "pause")

    sender.release.set()
    await scheduler_run
    assert get_error(response) == (409, "broadcast_sending")


async def test_editing_the_text_keeps_a_due_run(editor, clock):
    broadcast = await create_broadcast(editor, repeat="daily")
    clock.set_time(parse_local_time("2027-01-11 06:00:30"))

    get_json(await patch_broadcast(editor, broadcast, body="New", sendAt=broadcast["sendAt"]))

    assert await get_schedule(editor, broadcast) == ("scheduled", FIRST_RUN)


async def test_changing_the_repeat_moves_the_next_run(editor, run_scheduler):
    broadcast = await create_broadcast(editor, repeat="daily")
    await run_scheduler(FIRST_RUN)

    await patch_broadcast(editor, broadcast, repeat="weekly")

    assert await get_schedule(editor, broadcast) == ("scheduled", "2027-01-18 06:00")


async def test_rescheduling_keeps_a_broadcast_paused(editor):
    broadcast = await create_broadcast(editor)
    await post_action(editor, broadcast, "pause")

    get_json(await patch_broadcast(editor, broadcast, sendAt="2027-01-20T06:00:00+05:30"))

    assert await get_schedule(editor, broadcast) == ("paused", None)


async def test_rescheduling_to_the_past_is_refused(editor):
    broadcast = await create_broadcast(editor, repeat="daily")

    response = await patch_broadcast(editor, broadcast, sendAt="2027-01-09T06:00:00+05:30")

    assert get_field_errors(response) == {"sendAt": "time_in_past"}


async def test_sent_broadcast_cannot_be_edited(editor):
    broadcast = await create_broadcast(editor, send_at=None)

    response = await patch_broadcast(editor, broadcast, title="New")

    assert get_error(response) == (409, "broadcast_finished")


async def test_log_keeps_the_text_that_was_sent(editor, run_scheduler):
    broadcast = await create_broadcast(editor, repeat="daily")
    await run_scheduler(FIRST_RUN)

    get_json(await patch_broadcast(editor, broadcast, body="Arti begins at 7."))

    assert [entry["body"] for entry in await list_log(editor)] == ["Arti begins at 6."]


async def test_deleting_cancels_the_broadcast_and_keeps_its_log(editor, run_scheduler):
    broadcast = await create_broadcast(editor, repeat="daily")
    await run_scheduler(FIRST_RUN)

    await editor.delete(f"/broadcasts/{broadcast['id']}")
    await run_scheduler("2027-01-12 06:00")

    assert await get_schedule(editor, broadcast) == ("cancelled", None)
    assert await list_results(editor) == ["ok"]


async def test_failed_broadcast_can_be_sent_again(editor, create_failed_broadcast):
    broadcast = await create_failed_broadcast()

    response = await post_action(editor, broadcast, "resend")

    assert get_json(response)["state"] == "sent"


async def test_resending_keeps_a_repeating_schedule(editor, create_failed_broadcast):
    broadcast = await create_failed_broadcast(repeat="daily")

    await post_action(editor, broadcast, "resend")

    assert await get_schedule(editor, broadcast) == ("scheduled", "2027-01-12 06:00")


async def test_simultaneous_resends_send_once(editor, push_sender, create_failed_broadcast):
    broadcast = await create_failed_broadcast()

    await asyncio.gather(*(post_action(editor, broadcast, "resend") for _ in range(3)))

    assert len(push_sender.sent) == 1


async def test_every_mutation_is_audited(editor, context, create_failed_broadcast):
    broadcast = await create_failed_broadcast(repeat="daily")
    for action in ("resend", "pause", "resume"):
        await post_action(editor, broadcast, action)
    await patch_broadcast(editor, broadcast, title="New")
    await editor.delete(f"/broadcasts/{broadcast['id']}")

    actions = [entry.action for entry in await list_audit_entries(context, "broadcast")]

    assert actions == ["created", "resent", "paused", "resumed", "updated", "cancelled"]


async def test_pending_list_pages_through_failed_then_soonest_then_paused(
    editor, create_failed_broadcast
):
    await create_failed_broadcast(title="Failed", repeat="monthly")
    paused = await create_broadcast(editor, "2027-01-12 06:00", title="Paused")
    await post_action(editor, paused, "pause")
    await create_broadcast(editor, "2027-01-20 06:00", title="Later")
    await create_broadcast(editor, "2027-01-13 06:00", title="Sooner")
    await create_broadcast(editor, None, title="Sent")

    params = {"pending": True, "limit": 2}
    first = get_json(await editor.get("/broadcasts", params=params))
    params["cursor"] = first["nextCursor"]
    second = get_json(await editor.get("/broadcasts", params=params))

    titles = [item["title"] for item in first["items"] + second["items"]]
    assert (titles, second["nextCursor"]) == (["Failed", "Sooner", "Later", "Paused"], None)


async def test_dashboard_shows_the_next_push(editor):
    await create_broadcast(editor, "2027-01-20 06:00", title="Later")
    await create_broadcast(editor, "2027-01-13 06:00", title="Sooner")

    summary = get_json(await editor.get("/dashboard"))["broadcasts"]

    assert summary["next"]["title"] == "Sooner"


async def test_dashboard_shows_a_failed_broadcast(editor, create_failed_broadcast):
    broadcast = await create_failed_broadcast()

    summary = get_json(await editor.get("/dashboard"))["broadcasts"]

    assert summary["failed"] == [{"id": broadcast["id"], "title": broadcast["title"]}]
    assert summary["failedCount"] == 1
