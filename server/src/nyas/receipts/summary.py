from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.receipts.models import ReceiptSettings


async def get_trust_name(session: AsyncSession) -> str | None:
    return await session.scalar(select(ReceiptSettings.trust_name))
