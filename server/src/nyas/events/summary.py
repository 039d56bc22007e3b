from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.schemas import ApiModel
from nyas.events.calendar import list_next_occurrences
from nyas.events.schemas import OccurrenceRead

UPCOMING_COUNT = 3


class EventSummary(ApiModel):
    upcoming: list[OccurrenceRead]


async def get_event_summary(session: AsyncSession, now: datetime) -> EventSummary:
    """`now` is in the trust's time zone."""
    upcoming = await list_next_occurrences(
        session, now=now, time_zone=now.tzinfo or UTC, limit=UPCOMING_COUNT
    )
    return EventSummary(upcoming=upcoming)
