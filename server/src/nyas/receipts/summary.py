from sqlalchemy.ext.asyncio import AsyncSession


async def get_trust_name(session: AsyncSession) -> str | None:
    return None
