"""What staff do to a broadcast. Sending it is the job of `delivery`."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.broadcasts.errors import (
    BroadcastFinishedError,
    BroadcastNotFailedError,
    BroadcastSendingError,
    BroadcastTimePassedError,
)
from nyas.broadcasts.history import record_change
from nyas.broadcasts.models import PENDING_STATES, Broadcast, BroadcastState
from nyas.broadcasts.schedule import find_next_run
from nyas.broadcasts.schemas import BroadcastCreate, BroadcastUpdate
from nyas.broadcasts.topics import lock_topic
from nyas.core.database import apply_changes, get_record
from nyas.core.errors import InvalidInputError
from nyas.core.permissions import Actor


async def create_broadcast(
    session: AsyncSession, *, body: BroadcastCreate, actor: Actor, now: datetime
) -> None:
    if body.send_at is not None and body.send_at <= now:
        raise _build_past_schedule_error(body.send_at, now)
    await lock_topic(session, body.topic)
    values = body.model_dump(exclude={"id"}) | {"send_at": body.send_at or now}
    broadcast = Broadcast(
        id=body.id,
        created_at=now,
        created_by=actor.user_id,
        state=BroadcastState.SCHEDULED,
        next_run_at=values["send_at"],
        **values,
    )
    session.add(broadcast)
    await record_change(session, broadcast, "created", actor=actor, now=now, new_values=values)


async def update_broadcast(
    session: AsyncSession, *, broadcast_id: UUID, body: BroadcastUpdate, actor: Actor, now: datetime
) -> None:
    broadcast = await _lock_idle_broadcast(session, broadcast_id, now)
    _check_is_pending(broadcast)
    changes = body.get_changes()
    old_values = apply_changes(broadcast, changes)
    if not old_values:
        return
    if "topic" in old_values:
        await lock_topic(session, broadcast.topic)
    if "send_at" in old_values and broadcast.send_at <= now:
        raise _build_past_schedule_error(broadcast.send_at, now)
    if "send_at" in old_values or "repeat" in old_values:
        _reschedule_broadcast(broadcast, now)
    await record_change(
        session,
        broadcast,
        "updated",
        actor=actor,
        now=now,
        old_values=old_values,
        new_values={name: changes[name] for name in old_values},
    )


async def pause_broadcast(
    session: AsyncSession, *, broadcast_id: UUID, actor: Actor, now: datetime
) -> None:
    broadcast = await _lock_idle_broadcast(session, broadcast_id, now)
    _check_is_pending(broadcast)
    if broadcast.state is not BroadcastState.PAUSED:
        await _change_state(
            session, broadcast, "paused", BroadcastState.PAUSED, None, actor=actor, now=now
        )


async def resume_broadcast(
    session: AsyncSession, *, broadcast_id: UUID, actor: Actor, now: datetime
) -> None:
    broadcast = await _lock_idle_broadcast(session, broadcast_id, now)
    _check_is_pending(broadcast)
    if broadcast.state is not BroadcastState.PAUSED:
        return
    next_run_at = find_next_run(send_at=broadcast.send_at, repeat=broadcast.repeat, after=now)
    if next_run_at is None:
        raise BroadcastTimePassedError(
            f"sendAt {broadcast.send_at.isoformat()} has passed; change it before resuming"
        )
    await _change_state(
        session, broadcast, "resumed", BroadcastState.SCHEDULED, next_run_at, actor=actor, now=now
    )


async def resend_broadcast(
    session: AsyncSession, *, broadcast_id: UUID, actor: Actor, now: datetime
) -> None:
    """Make a failed broadcast due now. A repeating one then continues on its schedule."""
    broadcast = await _lock_idle_broadcast(session, broadcast_id, now)
    if broadcast.state is not BroadcastState.FAILED:
        raise BroadcastNotFailedError(f"Broadcast {broadcast_id} is {broadcast.state}, not failed")
    await _change_state(
        session, broadcast, "resent", BroadcastState.SCHEDULED, now, actor=actor, now=now
    )


async def cancel_broadcast(
    session: AsyncSession, *, broadcast_id: UUID, actor: Actor, now: datetime
) -> None:
    broadcast = await _lock_idle_broadcast(session, broadcast_id, now)
    if broadcast.state is BroadcastState.CANCELLED:
        return
    await _change_state(
        session, broadcast, "cancelled", BroadcastState.CANCELLED, None, actor=actor, now=now
    )


async def _lock_idle_broadcast(
    session: AsyncSession, broadcast_id: UUID, now: datetime
) -> Broadcast:
    """Lock a broadcast, or refuse one that is being sent, since that send cannot be recalled."""
    broadcast = await get_record(session, Broadcast, broadcast_id, for_update=True)
    if broadcast.lease_expires_at is not None and broadcast.lease_expires_at > now:
        raise BroadcastSendingError(f"Broadcast {broadcast_id} is being sent")
    broadcast.lease_expires_at = None
    return broadcast


def _check_is_pending(broadcast: Broadcast) -> None:
    if broadcast.state not in PENDING_STATES:
        raise BroadcastFinishedError(f"Broadcast {broadcast.id} is {broadcast.state}")


def _reschedule_broadcast(broadcast: Broadcast, now: datetime) -> None:
    next_run_at = find_next_run(send_at=broadcast.send_at, repeat=broadcast.repeat, after=now)
    if next_run_at is None:
        raise _build_past_schedule_error(broadcast.send_at, now)
    if broadcast.state is not BroadcastState.PAUSED:
        broadcast.state = BroadcastState.SCHEDULED
        broadcast.set_next_run(next_run_at)


async def _change_state(
    session: AsyncSession,
    broadcast: Broadcast,
    action: str,
    state: BroadcastState,
    next_run_at: datetime | None,
    *,
    actor: Actor,
    now: datetime,
) -> None:
    old_values = {"state": broadcast.state, "next_run_at": broadcast.next_run_at}
    broadcast.state = state
    broadcast.set_next_run(next_run_at)
    await record_change(
        session,
        broadcast,
        action,
        actor=actor,
        now=now,
        old_values=old_values,
        new_values={"state": state, "next_run_at": next_run_at},
    )


def _build_past_schedule_error(send_at: datetime, now: datetime) -> InvalidInputError:
    return InvalidInputError(
        f"sendAt {send_at.isoformat()} is not after the current time {now.isoformat()}",
        fields={"sendAt": "time_in_past"},
    )
