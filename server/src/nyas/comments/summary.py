from sqlalchemy.ext.asyncio import AsyncSession


async def count_pending_comments(session: AsyncSession) -> int:
    return 0
