from sqlalchemy.ext.asyncio import AsyncSession


async def count_pending_testimonials(session: AsyncSession) -> int:
    return 0
