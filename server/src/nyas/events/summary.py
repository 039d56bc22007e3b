from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.schemas import ApiModel


class EventSummary(ApiModel): ...


async def get_event_summary(session: AsyncSession, now: datetime) -> EventSummary:
    return EventSummary()
