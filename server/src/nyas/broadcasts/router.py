from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.dependencies import BroadcastsActor
from nyas.broadcasts import delivery, queries, schedule, service, topic_router
from nyas.broadcasts.schemas import (
    BroadcastCreate,
    BroadcastLogQuery,
    BroadcastLogRead,
    BroadcastQuery,
    BroadcastRead,
    BroadcastUpdate,
    DeliveryStatusRead,
    NextRunsQuery,
    NextRunsRead,
)
from nyas.core.context import AppContext, Context, Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page

PREVIEW_RUN_COUNT = 3

router = APIRouter(tags=["broadcasts"])
router.include_router(topic_router.router)


@router.get("/broadcasts")
async def list_broadcasts(
    query: Annotated[BroadcastQuery, Query()], _: BroadcastsActor, session: Transaction
) -> Page[BroadcastRead]:
    return await queries.list_broadcasts(session, query)


@router.post("/broadcasts", **describe_create(BroadcastRead))
async def create_broadcast(
    body: BroadcastCreate,
    response: Response,
    actor: BroadcastsActor,
    session: Transaction,
    context: Context,
    now: Now,
) -> BroadcastRead:
    """Schedule a broadcast. Without `sendAt`, answer after the first attempt to send it."""
    if await claim_create(session, body, response):
        await service.create_broadcast(session, body=body, actor=actor, now=now)
        if body.send_at is None:
            return await _commit_and_send(context, session, body.id)
    return await queries.get_broadcast(session, body.id)


@router.get("/broadcasts/log")
async def list_broadcast_log(
    query: Annotated[BroadcastLogQuery, Query()], _: BroadcastsActor, session: Transaction
) -> Page[BroadcastLogRead]:
    return await queries.list_log(session, query)


@router.get("/broadcasts/next-runs")
async def list_next_runs(
    query: Annotated[NextRunsQuery, Query()], _: BroadcastsActor, now: Now
) -> NextRunsRead:
    """List the next three future runs of a schedule."""
    runs = schedule.list_runs(
        send_at=query.send_at, repeat=query.repeat, after=now, count=PREVIEW_RUN_COUNT
    )
    return NextRunsRead(runs=runs)


@router.get("/broadcasts/delivery")
async def get_delivery_status(_: BroadcastsActor, context: Context) -> DeliveryStatusRead:
    return DeliveryStatusRead(
        is_connected=context.adapters.push_sender is not None,
        max_attempt_count=delivery.MAX_ATTEMPT_COUNT,
    )


@router.get("/broadcasts/{id}")
async def get_broadcast(id: UUID, _: BroadcastsActor, session: Transaction) -> BroadcastRead:
    return await queries.get_broadcast(session, id)


@router.patch("/broadcasts/{id}")
async def update_broadcast(
    id: UUID, body: BroadcastUpdate, actor: BroadcastsActor, session: Transaction, now: Now
) -> BroadcastRead:
    await service.update_broadcast(session, broadcast_id=id, body=body, actor=actor, now=now)
    return await queries.get_broadcast(session, id)


@router.delete("/broadcasts/{id}", status_code=204)
async def delete_broadcast(
    id: UUID, actor: BroadcastsActor, session: Transaction, now: Now
) -> None:
    """Mark the broadcast cancelled. Its log stays."""
    await service.cancel_broadcast(session, broadcast_id=id, actor=actor, now=now)


@router.post("/broadcasts/{id}/pause")
async def pause_broadcast(
    id: UUID, actor: BroadcastsActor, session: Transaction, now: Now
) -> BroadcastRead:
    await service.pause_broadcast(session, broadcast_id=id, actor=actor, now=now)
    return await queries.get_broadcast(session, id)


@router.post("/broadcasts/{id}/resume")
async def resume_broadcast(
    id: UUID, actor: BroadcastsActor, session: Transaction, now: Now
) -> BroadcastRead:
    await service.resume_broadcast(session, broadcast_id=id, actor=actor, now=now)
    return await queries.get_broadcast(session, id)


@router.post("/broadcasts/{id}/resend")
async def resend_broadcast(
    id: UUID, actor: BroadcastsActor, session: Transaction, context: Context, now: Now
) -> BroadcastRead:
    """Send a failed broadcast again, and answer after the first attempt."""
    await service.resend_broadcast(session, broadcast_id=id, actor=actor, now=now)
    return await _commit_and_send(context, session, id)


async def _commit_and_send(
    context: AppContext, request_session: AsyncSession, broadcast_id: UUID
) -> BroadcastRead:
    # Committing first means that no notification leaves without a record of it.
    await request_session.commit()
    await delivery.send_due_broadcasts(context, broadcast_id)
    async with context.begin_transaction() as session:
        return await queries.get_broadcast(session, broadcast_id)
