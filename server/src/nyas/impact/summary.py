from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.impact.models import Testimonial, TestimonialStatus


async def count_pending_testimonials(session: AsyncSession) -> int:
    statement = select(func.count()).where(Testimonial.status == TestimonialStatus.PENDING)
    return (await session.execute(statement)).scalar_one()
