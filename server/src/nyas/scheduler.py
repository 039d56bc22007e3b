"""Periodic jobs. Every process runs them, so each job is safe to run concurrently."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from nyas.auth.challenges import delete_expired_challenges
from nyas.auth.sessions import delete_expired_sessions
from nyas.broadcasts.delivery import send_due_broadcasts
from nyas.core.context import AppContext
from nyas.core.rate_limits import delete_expired_counters
from nyas.media.cleanup import delete_unused_uploads

MINUTELY_JOB_ID = "minutely"
MINUTELY_JOBS = (send_due_broadcasts,)
HOURLY_JOBS = (
    delete_expired_challenges,
    delete_expired_sessions,
    delete_expired_counters,
    delete_unused_uploads,
)


@asynccontextmanager
async def start_scheduler(context: AppContext) -> AsyncIterator[AsyncIOScheduler]:
    minutely_lock = asyncio.Lock()

    async def run_minutely_jobs() -> None:
        async with minutely_lock:
            for minutely_job in MINUTELY_JOBS:
                await minutely_job(context)

    # APScheduler skips a run that starts more than 1 s late unless the grace time is lifted.
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(run_minutely_jobs, "cron", id=MINUTELY_JOB_ID, second=0)
    for hourly_job in HOURLY_JOBS:
        scheduler.add_job(hourly_job, "cron", args=[context], minute=0)
    scheduler.start()
    try:
        yield scheduler
    finally:
        # Shutdown cancels running jobs, and a send that is cancelled midway would be repeated.
        scheduler.pause()
        async with minutely_lock:
            scheduler.shutdown(wait=False)
