import asyncio
from contextlib import asynccontextmanager, suppress

import pytest

from nyas.broadcasts import delivery
from nyas.broadcasts import sender as sender_module
from nyas.broadcasts.delivery import send_due_broadcasts
from nyas.core.context import AppContext
from nyas.core.errors import DatabaseUnavailableError
from tests.support.api import RECEIVE_TIMEOUT_SECONDS, get_json
from tests.support.broadcasts import (
    FIRST_RUN,
    BlockingPushSender,
    create_broadcast,
    format_local_time,
    get_schedule,
    list_log,
    list_results,
    parse_local_time,
)

pytestmark = pytest.mark.usefixtures("topic")


async def run_in_new_process(context):
    """Run the minutely job with its own connection pool, as another server process does."""
    other_context = AppContext(context.settings, context.adapters)
    await send_due_broadcasts(other_context)
    await other_context.engine.dispose()


@pytest.mark.parametrize(("year", "last_day"), [(2027, 28), (2028, 29)])
async def test_monthly_broadcast_of_31_january_next_runs_on_the_last_of_february(
    editor, run_scheduler, clock, year, last_day
):
    start_time = clock.now()
    broadcast = await create_broadcast(editor, f"{year}-01-31 06:00", repeat="monthly")

    await run_scheduler(f"{year}-01-31 06:00")

    clock.set_time(start_time)  # The editor's session lasts 30 days.
    assert await get_schedule(editor, broadcast) == ("scheduled", f"{year}-02-{last_day} 06:00")
    assert await list_results(editor) == ["ok"]


async def test_monthly_broadcast_returns_to_the_31st(editor, run_scheduler, clock):
    start_time = clock.now()
    broadcast = await create_broadcast(editor, "2027-01-31 00:10", repeat="monthly")

    await run_scheduler("2027-01-31 00:10", "2027-02-28 00:10")

    clock.set_time(start_time)
    assert await get_schedule(editor, broadcast) == ("scheduled", "2027-03-31 00:10")


async def test_broadcast_30_days_ahead_is_sent_once_on_time(editor, push_sender, run_scheduler):
    await create_broadcast(editor, "2027-02-09 09:30")

    await run_scheduler("2027-01-10 09:31", "2027-02-04 06:00", "2027-02-09 09:29")
    early_count = len(push_sender.sent)
    await run_scheduler("2027-02-09 09:30", "2027-02-09 09:31", "2027-02-10 09:30")

    assert (early_count, len(push_sender.sent)) == (0, 1)


async def test_late_send_does_not_shift_the_schedule(editor, run_scheduler):
    broadcast = await create_broadcast(editor, repeat="daily")

    await run_scheduler("2027-01-11 06:40")

    assert await get_schedule(editor, broadcast) == ("scheduled", "2027-01-12 06:00")


async def test_several_processes_and_a_restart_send_once(editor, context, clock, push_sender):
    await create_broadcast(editor)
    clock.set_time(parse_local_time(FIRST_RUN))

    await asyncio.gather(*(run_in_new_process(context) for _ in range(4)))
    clock.set_time(parse_local_time("2027-01-11 06:01"))
    await run_in_new_process(context)

    assert (len(push_sender.sent), await list_results(editor)) == (1, ["ok"])


async def test_run_in_flight_is_left_alone_by_another_process(
    editor, context, bind_push_sender, run_scheduler
):
    await create_broadcast(editor)
    sender = bind_push_sender(BlockingPushSender())
    first_run = asyncio.create_task(run_scheduler(FIRST_RUN))
    await sender.blocked.wait()

    await asyncio.wait_for(run_in_new_process(context), RECEIVE_TIMEOUT_SECONDS)
    sender.release.set()
    await first_run

    assert await list_results(editor) == ["ok"]


async def test_run_of_a_crashed_process_is_sent_the_next_minute(
    editor, bind_push_sender, run_scheduler
):
    await create_broadcast(editor)
    sender = bind_push_sender(BlockingPushSender())
    crashed_run = asyncio.create_task(run_scheduler(FIRST_RUN))
    await sender.blocked.wait()
    crashed_run.cancel()
    with suppress(asyncio.CancelledError):
        await crashed_run
    sender.release.set()

    await run_scheduler("2027-01-11 06:01")

    assert await list_results(editor) == ["ok"]


@pytest.mark.parametrize("is_committed", [False, True])
async def test_connection_lost_while_recording_a_send_repeats_nothing(
    editor, context, push_sender, run_scheduler, monkeypatch, is_committed
):
    await create_broadcast(editor)
    begin_transaction = context.begin_transaction

    @asynccontextmanager
    async def fail_once_after_the_send():
        async with begin_transaction() as session:
            yield session
            if push_sender.sent:
                monkeypatch.setattr(context, "begin_transaction", begin_transaction)
                if is_committed:
                    await session.commit()
                raise DatabaseUnavailableError("The connection was lost")

    monkeypatch.setattr(context, "begin_transaction", fail_once_after_the_send)
    monkeypatch.setattr(delivery, "RECORDING_RETRY_SECONDS", 0)

    await run_scheduler(FIRST_RUN, "2027-01-11 06:01")

    assert (len(push_sender.sent), await list_results(editor)) == (1, ["ok"])


async def test_outage_of_three_days_logs_one_missed_row(editor, push_sender, run_scheduler):
    broadcast = await create_broadcast(editor, repeat="daily")

    await run_scheduler("2027-01-13 14:00", "2027-01-13 14:01")

    assert (push_sender.sent, await list_results(editor)) == ([], ["missed"])
    assert await get_schedule(editor, broadcast) == ("scheduled", "2027-01-14 06:00")


async def test_outage_that_ends_soon_after_a_run_still_sends_that_run(editor, run_scheduler):
    await create_broadcast(editor, repeat="daily")

    await run_scheduler("2027-01-13 06:20")

    log = [(row["result"], format_local_time(row["scheduledAt"])) for row in await list_log(editor)]
    assert log == [("missed", "2027-01-11 06:00"), ("ok", "2027-01-13 06:00")]


@pytest.mark.parametrize(("time", "expected_state"), [("07:00", "sent"), ("07:01", "failed")])
async def test_single_run_is_sent_up_to_60_minutes_late(
    editor, run_scheduler, time, expected_state
):
    broadcast = await create_broadcast(editor)

    await run_scheduler(f"2027-01-11 {time}")

    assert await get_schedule(editor, broadcast) == (expected_state, None)


async def test_failing_sender_gives_four_log_rows_and_the_state_failed(
    editor, create_failed_broadcast, run_scheduler
):
    broadcast = await create_failed_broadcast()

    await run_scheduler("2027-01-11 06:04")

    log = [(row["attemptNumber"], row["errorCode"]) for row in await list_log(editor)]
    assert log == [(number, "unreachable") for number in (1, 2, 3, 4)]
    assert await get_schedule(editor, broadcast) == ("failed", None)


async def test_processes_share_one_attempt_a_minute(editor, push_sender, run_scheduler):
    await create_broadcast(editor)
    push_sender.mode = "fail"

    await run_scheduler(FIRST_RUN, "2027-01-11 06:00:01", "2027-01-11 06:00:02")

    assert await list_results(editor) == ["error"]


async def test_successful_retry_ends_the_run(editor, push_sender, run_scheduler):
    await create_broadcast(editor)
    push_sender.mode = "refuse"
    await run_scheduler(FIRST_RUN)
    push_sender.mode = "deliver"

    await run_scheduler("2027-01-11 06:01", "2027-01-11 06:02")

    assert await list_results(editor) == ["error", "ok"]


async def test_failed_repeating_broadcast_is_scheduled_again_after_its_next_run(
    editor, create_failed_broadcast, run_scheduler
):
    broadcast = await create_failed_broadcast(repeat="daily")
    assert await get_schedule(editor, broadcast) == ("failed", "2027-01-12 06:00")

    await run_scheduler("2027-01-12 06:00")

    assert await get_schedule(editor, broadcast) == ("scheduled", "2027-01-13 06:00")


async def test_slow_send_delays_no_other(editor, bind_push_sender, run_scheduler):
    # More slow sends than the pool has connections.
    for _ in range(12):
        await create_broadcast(editor, "2027-01-11 05:59", title="Slow")
    await create_broadcast(editor, title="Fast")
    sender = bind_push_sender(BlockingPushSender("Slow"))

    scheduler_run = asyncio.create_task(run_scheduler(FIRST_RUN))
    first_title = await asyncio.wait_for(sender.sent_titles.get(), RECEIVE_TIMEOUT_SECONDS)

    sender.release.set()
    await scheduler_run
    assert (first_title, await list_results(editor)) == ("Fast", ["ok"] * 13)


async def test_send_past_the_timeout_is_logged_as_an_error(editor, push_sender, monkeypatch):
    monkeypatch.setattr(sender_module, "SEND_TIMEOUT_SECONDS", 0)
    push_sender.delay_seconds = 60

    await create_broadcast(editor, send_at=None)

    assert [row["errorCode"] for row in await list_log(editor)] == ["timeout"]


async def test_log_omits_the_message_of_the_senders_exception(editor, push_sender):
    push_sender.mode = "refuse"

    await create_broadcast(editor, send_at=None)

    assert (await list_log(editor))[0]["error"] == "PushSender.send raised PermissionError"


async def test_nothing_is_sent_with_no_sender_bound(editor, bind_push_sender, run_scheduler):
    bind_push_sender(None)
    broadcast = await create_broadcast(editor, send_at=None)

    await run_scheduler("2027-01-10 09:31", "2027-01-10 09:32", "2027-01-10 09:33")

    assert [row["errorCode"] for row in await list_log(editor)] == ["not_connected"] * 4
    assert await get_schedule(editor, broadcast) == ("failed", None)


async def test_delivery_is_not_connected_with_no_sender_bound(editor, bind_push_sender):
    bind_push_sender(None)

    assert get_json(await editor.get("/broadcasts/delivery"))["isConnected"] is False
