from dataclasses import replace

import pytest

from nyas.broadcasts.delivery import send_due_broadcasts
from tests.support.broadcasts import create_broadcast, create_topic, parse_local_time


@pytest.fixture
async def topic(editor):
    return await create_topic(editor)


@pytest.fixture
def run_scheduler(context, clock):
    """Run the minutely job once at each of the given local times."""

    async def run(*local_times):
        for local_time in local_times:
            clock.set_time(parse_local_time(local_time))
            await send_due_broadcasts(context)

    return run


@pytest.fixture
def bind_push_sender(context, monkeypatch):
    def bind(push_sender):
        monkeypatch.setattr(context, "adapters", replace(context.adapters, push_sender=push_sender))
        return push_sender

    return bind


@pytest.fixture
def create_failed_broadcast(editor, topic, push_sender, run_scheduler):
    """Fail all four attempts of the run on 11 January at 06:00, then repair the sender."""

    async def create(**fields):
        broadcast = await create_broadcast(editor, **fields)
        push_sender.mode = "fail"
        await run_scheduler(*(f"2027-01-11 06:0{minute}" for minute in range(4)))
        push_sender.mode = "deliver"
        return broadcast

    return create
