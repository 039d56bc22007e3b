from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.registrations.models import Registration, RegistrationStatus


async def count_new_registrations(session: AsyncSession) -> int:
    statement = select(func.count()).where(Registration.status == RegistrationStatus.NEW)
    return (await session.execute(statement)).scalar_one()
