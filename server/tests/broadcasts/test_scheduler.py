import asyncio
from datetime import UTC, datetime

import pytest

from nyas.scheduler import MINUTELY_JOB_ID, start_scheduler
from tests.support.api import RECEIVE_TIMEOUT_SECONDS
from tests.support.broadcasts import (
    FIRST_RUN,
    BlockingPushSender,
    create_broadcast,
    list_results,
    parse_local_time,
)


async def test_minutely_job_fires_at_the_start_of_each_minute(context):
    async with start_scheduler(context) as scheduler:
        trigger = scheduler.get_job(MINUTELY_JOB_ID).trigger

    fire_time = trigger.get_next_fire_time(None, datetime(2027, 1, 11, 6, 0, 1, tzinfo=UTC))
    assert fire_time == datetime(2027, 1, 11, 6, 1, tzinfo=UTC)


@pytest.mark.usefixtures("topic")
async def test_shutdown_waits_for_a_send_in_flight(editor, context, clock, bind_push_sender):
    await create_broadcast(editor)
    clock.set_time(parse_local_time(FIRST_RUN))
    sender = bind_push_sender(BlockingPushSender())

    async with start_scheduler(context) as scheduler:
        scheduler.modify_job(MINUTELY_JOB_ID, next_run_time=datetime.now(UTC))
        await asyncio.wait_for(sender.blocked.wait(), RECEIVE_TIMEOUT_SECONDS)
        asyncio.get_running_loop().call_soon(sender.release.set)

    assert await list_results(editor) == ["ok"]
