from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from nyas.auth.models import USER_DISPLAY_NAME, User
from nyas.broadcasts.models import PENDING_STATES, Broadcast, BroadcastLog, Topic
from nyas.broadcasts.schemas import (
    BroadcastLogQuery,
    BroadcastLogRead,
    BroadcastQuery,
    BroadcastRead,
)
from nyas.core.database import fetch_one, select_fields
from nyas.core.pagination import Page, fetch_page


def _select_latest_log_value(column: QueryableAttribute[Any]) -> ScalarSelect[Any]:
    # With `=`, the planner may walk the whole log backwards, for a broadcast that has no entry.
    # A range keeps `broadcast_id` in the order, which only the index on both columns provides.
    return (
        select(column)
        .where(BroadcastLog.broadcast_id.between(Broadcast.id, Broadcast.id))
        .order_by(BroadcastLog.broadcast_id.desc(), BroadcastLog.entry_number.desc())
        .limit(1)
        .scalar_subquery()
    )


SELECT_BROADCASTS = (
    select_fields(
        Broadcast,
        BroadcastRead,
        topic_label=func.coalesce(Topic.label, Broadcast.topic),
        last_result=_select_latest_log_value(BroadcastLog.result),
        last_error_code=_select_latest_log_value(BroadcastLog.error_code),
        created_by_name=USER_DISPLAY_NAME,
    )
    .join(User, User.id == Broadcast.created_by)
    .outerjoin(Topic, Topic.key == Broadcast.topic)
)


async def list_broadcasts(session: AsyncSession, query: BroadcastQuery) -> Page[BroadcastRead]:
    statement = SELECT_BROADCASTS
    if query.state is not None:
        statement = statement.where(Broadcast.state == query.state)
    if query.pending is not None:
        is_pending = Broadcast.state.in_(PENDING_STATES)
        statement = statement.where(is_pending if query.pending else ~is_pending)
    sort_key = [Broadcast.sort_rank, Broadcast.sort_time, Broadcast.id]
    return await fetch_page(
        session, statement, BroadcastRead, query=query, sort_key=sort_key, descending=False
    )


async def get_broadcast(session: AsyncSession, broadcast_id: UUID) -> BroadcastRead:
    statement = SELECT_BROADCASTS.where(Broadcast.id == broadcast_id)
    return await fetch_one(session, statement, BroadcastRead)


async def list_log(session: AsyncSession, query: BroadcastLogQuery) -> Page[BroadcastLogRead]:
    """List attempts and missed runs, the newest first."""
    statement = select_fields(BroadcastLog, BroadcastLogRead)
    if query.broadcast_id is not None:
        statement = statement.where(BroadcastLog.broadcast_id == query.broadcast_id)
    if query.result is not None:
        statement = statement.where(BroadcastLog.result == query.result)
    sort_key = [BroadcastLog.entry_number]
    return await fetch_page(
        session, statement, BroadcastLogRead, query=query, sort_key=sort_key, descending=True
    )
