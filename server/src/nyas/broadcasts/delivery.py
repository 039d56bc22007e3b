"""Sends due broadcasts, each run once however many processes call this module.

A run takes three steps: lease it in one transaction, send it with no transaction open, and record
the outcome in another. A slow provider therefore holds no lock and no database connection.
"""

import asyncio
from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.broadcasts.models import Broadcast, BroadcastLog, BroadcastState, DeliveryResult, Topic
from nyas.broadcasts.schedule import find_next_run
from nyas.broadcasts.sender import Outcome, send_push
from nyas.core.context import AppContext
from nyas.core.database import get_record
from nyas.core.errors import DatabaseUnavailableError
from nyas.core.live_events import publish_event
from nyas.core.middleware import log_exception
from nyas.core.permissions import Permission

MAX_ATTEMPT_COUNT = 4
MAX_LATENESS = timedelta(minutes=60)
# Longer than a send and its recording can take, and shorter than the scheduler's interval.
LEASE_DURATION = timedelta(seconds=50)
RECORDING_TIMEOUT_SECONDS = 30
RECORDING_RETRY_SECONDS = 1


async def send_due_broadcasts(context: AppContext, broadcast_id: UUID | None = None) -> None:
    """Send every due broadcast concurrently, or only `broadcast_id`."""
    async with context.begin_transaction() as session:
        runs = await _lease_due_runs(session, broadcast_id=broadcast_id, now=context.get_now())
    results = await asyncio.gather(
        *(_deliver_run(context, broadcast, run_at) for broadcast, run_at in runs),
        return_exceptions=True,
    )
    for error in filter(None, results):
        log_exception("delivery_not_recorded", error)


async def _lease_due_runs(
    session: AsyncSession, *, broadcast_id: UUID | None, now: datetime
) -> list[tuple[Broadcast, datetime]]:
    """Lease the due broadcasts, and return each with the scheduled time of its run."""
    statement = (
        select(Broadcast)
        .where(
            Broadcast.next_run_at <= now,
            or_(Broadcast.retry_at.is_(None), Broadcast.retry_at <= now),
            or_(Broadcast.lease_expires_at.is_(None), Broadcast.lease_expires_at <= now),
        )
        .order_by(Broadcast.next_run_at)
        # A request to send one broadcast waits for its row, or it would go out a minute late.
        .with_for_update(skip_locked=broadcast_id is None, key_share=True)
    )
    if broadcast_id is not None:
        statement = statement.where(Broadcast.id == broadcast_id)

    runs = []
    for broadcast in (await session.scalars(statement)).all():
        if broadcast.next_run_at and now - broadcast.next_run_at > MAX_LATENESS:
            await _skip_missed_runs(session, broadcast, broadcast.next_run_at, now)
        if broadcast.next_run_at and broadcast.next_run_at <= now:
            broadcast.lease_expires_at = now + LEASE_DURATION
            runs.append((broadcast, broadcast.next_run_at))
    return runs


async def _skip_missed_runs(
    session: AsyncSession, broadcast: Broadcast, run_at: datetime, now: datetime
) -> None:
    """Log one row for all runs that are too late, and move to the first run that is not."""
    outcome = Outcome(DeliveryResult.MISSED, error=f"The run was more than {MAX_LATENESS} late")
    await _add_log_entry(session, broadcast, run_at=run_at, outcome=outcome, now=now)
    cutoff = now - MAX_LATENESS - timedelta.resolution
    next_run_at = find_next_run(send_at=broadcast.send_at, repeat=broadcast.repeat, after=cutoff)
    broadcast.set_next_run(next_run_at)
    if next_run_at is None:
        broadcast.state = BroadcastState.FAILED


async def _deliver_run(context: AppContext, leased: Broadcast, run_at: datetime) -> None:
    outcome = await send_push(context.adapters.push_sender, leased)
    # A send that is never recorded is repeated, so the recording outlasts a short outage.
    async with asyncio.timeout(RECORDING_TIMEOUT_SECONDS):
        while True:
            try:
                return await _record_outcome(context, leased, run_at=run_at, outcome=outcome)
            except (DBAPIError, PoolTimeoutError, DatabaseUnavailableError):
                await asyncio.sleep(RECORDING_RETRY_SECONDS)


async def _record_outcome(
    context: AppContext, leased: Broadcast, *, run_at: datetime, outcome: Outcome
) -> None:
    now = context.get_now()
    async with context.begin_transaction() as session:
        broadcast = await get_record(session, Broadcast, leased.id, for_update=True)
        # An earlier try may have committed and then lost its connection.
        if await session.get(BroadcastLog, outcome.id):
            return
        await _add_log_entry(session, leased, run_at=run_at, outcome=outcome, now=now)
        # After the lease expired, the schedule belongs to whoever took the broadcast over.
        if broadcast.lease_expires_at == leased.lease_expires_at:
            broadcast.lease_expires_at = None
            _apply_outcome(broadcast, run_at=run_at, outcome=outcome, now=now)


def _apply_outcome(
    broadcast: Broadcast, *, run_at: datetime, outcome: Outcome, now: datetime
) -> None:
    is_sent = outcome.result is DeliveryResult.OK
    if not is_sent and broadcast.failed_attempt_count + 1 < MAX_ATTEMPT_COUNT:
        broadcast.failed_attempt_count += 1
        # Without this, each process's scheduler would use up one retry within the same minute.
        broadcast.retry_at = now.replace(second=0, microsecond=0) + timedelta(minutes=1)
        return
    next_run_at = find_next_run(
        send_at=broadcast.send_at, repeat=broadcast.repeat, after=run_at.astimezone(now.tzinfo)
    )
    broadcast.set_next_run(next_run_at)
    if not is_sent:
        broadcast.state = BroadcastState.FAILED
    else:
        broadcast.state = BroadcastState.SCHEDULED if next_run_at else BroadcastState.SENT


async def _add_log_entry(
    session: AsyncSession,
    broadcast: Broadcast,
    *,
    run_at: datetime,
    outcome: Outcome,
    now: datetime,
) -> None:
    topic_label = await session.scalar(select(Topic.label).where(Topic.key == broadcast.topic))
    session.add(
        BroadcastLog(
            broadcast_id=broadcast.id,
            title=broadcast.title,
            body=broadcast.body,
            topic_label=topic_label or broadcast.topic,
            scheduled_at=run_at,
            sent_at=now,
            attempt_number=broadcast.failed_attempt_count + 1,
            **asdict(outcome),
        )
    )
    await publish_event(session, "broadcast.attempted", broadcast.id, Permission.BROADCASTS)
