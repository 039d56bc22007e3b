from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.inquiries.models import Inquiry, InquiryState


async def count_unread_inquiries(session: AsyncSession) -> int:
    """Count open messages only, so that archiving unread spam clears the badge."""
    statement = select(func.count()).where(Inquiry.state == InquiryState.OPEN, ~Inquiry.read)
    return (await session.execute(statement)).scalar_one()
