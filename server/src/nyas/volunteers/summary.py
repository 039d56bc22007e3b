from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.volunteers.models import Volunteer, VolunteerStatus


async def count_pending_volunteers(session: AsyncSession) -> int:
    statement = select(func.count()).where(Volunteer.status == VolunteerStatus.PENDING)
    return (await session.execute(statement)).scalar_one()
