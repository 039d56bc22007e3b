from sqlalchemy.ext.asyncio import AsyncSession


async def count_pending_volunteers(session: AsyncSession) -> int:
    return 0
