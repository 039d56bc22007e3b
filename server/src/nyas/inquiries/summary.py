from sqlalchemy.ext.asyncio import AsyncSession


async def count_unread_inquiries(session: AsyncSession) -> int:
    return 0
