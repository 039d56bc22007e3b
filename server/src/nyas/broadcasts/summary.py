from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.schemas import ApiModel


class BroadcastSummary(ApiModel): ...


async def get_broadcast_summary(session: AsyncSession, now: datetime) -> BroadcastSummary:
    return BroadcastSummary()
