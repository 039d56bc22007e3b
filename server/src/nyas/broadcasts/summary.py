from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.broadcasts.models import Broadcast, BroadcastState
from nyas.core.database import select_fields
from nyas.core.schemas import ApiModel

MAX_LISTED_FAILURES = 3


class NextBroadcast(ApiModel):
    id: UUID
    title: str
    next_run_at: datetime


class FailedBroadcast(ApiModel):
    id: UUID
    title: str


class BroadcastSummary(ApiModel):
    next: NextBroadcast | None
    failed: list[FailedBroadcast]
    failed_count: int


async def get_broadcast_summary(session: AsyncSession, now: datetime) -> BroadcastSummary:
    next_result = await session.execute(
        select_fields(Broadcast, NextBroadcast)
        .where(Broadcast.next_run_at >= now)
        .order_by(Broadcast.next_run_at, Broadcast.id)
        .limit(1)
    )
    failed_result = await session.execute(
        select_fields(Broadcast, FailedBroadcast)
        .add_columns(func.count().over().label("total_count"))
        .where(Broadcast.state == BroadcastState.FAILED)
        .order_by(Broadcast.created_at.desc(), Broadcast.id)
        .limit(MAX_LISTED_FAILURES)
    )
    next_row, failed_rows = next_result.first(), failed_result.all()
    return BroadcastSummary(
        next=NextBroadcast.model_validate(next_row) if next_row else None,
        failed=[FailedBroadcast.model_validate(row) for row in failed_rows],
        failed_count=failed_rows[0].total_count if failed_rows else 0,
    )
