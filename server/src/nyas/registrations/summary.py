from sqlalchemy.ext.asyncio import AsyncSession


async def count_new_registrations(session: AsyncSession) -> int:
    return 0
