from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.counts import count_by_value
from nyas.core.database import SchemaT, fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, PageQuery, fetch_page
from nyas.core.permissions import Permission
from nyas.impact.errors import TestimonialRejectedError
from nyas.impact.models import Testimonial, TestimonialStatus
from nyas.impact.schemas import TestimonialCounts, TestimonialCreate, TestimonialRead


async def list_testimonials(
    session: AsyncSession,
    schema: type[SchemaT],
    *,
    query: PageQuery,
    status: TestimonialStatus | None,
) -> Page[SchemaT]:
    """List the newest first."""
    statement = select_fields(Testimonial, schema)
    if status is not None:
        statement = statement.where(Testimonial.status == status)
    sort_key = [Testimonial.created_at, Testimonial.id]
    return await fetch_page(
        session, statement, schema, query=query, sort_key=sort_key, descending=True
    )


async def count_testimonials(session: AsyncSession) -> TestimonialCounts:
    return TestimonialCounts(**await count_by_value(session, Testimonial.status))


async def get_testimonial(session: AsyncSession, testimonial_id: UUID) -> TestimonialRead:
    statement = select_fields(Testimonial, TestimonialRead).where(Testimonial.id == testimonial_id)
    return await fetch_one(session, statement, TestimonialRead)


async def create_testimonial(
    session: AsyncSession, *, body: TestimonialCreate, now: datetime
) -> None:
    session.add(Testimonial(created_at=now, **body.model_dump()))
    await publish_event(session, "testimonial.created", body.id, Permission.TESTIMONIALS)


async def set_testimonial_status(
    session: AsyncSession, *, testimonial_id: UUID, status: TestimonialStatus
) -> TestimonialRead:
    testimonial = await get_record(session, Testimonial, testimonial_id, for_update=True)
    # A Moderator with a stale list must not publish what another has just rejected.
    if (testimonial.status, status) == (TestimonialStatus.REJECTED, TestimonialStatus.APPROVED):
        raise TestimonialRejectedError(f"Testimonial {testimonial_id} is rejected; reopen it first")
    testimonial.status = status
    await publish_event(session, "testimonial.updated", testimonial_id, Permission.TESTIMONIALS)
    return TestimonialRead.model_validate(testimonial)
