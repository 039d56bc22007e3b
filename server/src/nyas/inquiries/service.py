from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.contact_search import match_text_or_phone
from nyas.core.database import fetch_one, select_fields
from nyas.core.errors import NotFoundError
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, fetch_page
from nyas.core.permissions import Permission
from nyas.inquiries.models import Inquiry
from nyas.inquiries.schemas import InquiryCreate, InquiryQuery, InquiryRead

SELECT_INQUIRIES = select_fields(Inquiry, InquiryRead, received_at=Inquiry.created_at)
SEARCH_COLUMNS = (Inquiry.name, Inquiry.email, Inquiry.subject, Inquiry.message)


async def list_inquiries(session: AsyncSession, query: InquiryQuery) -> Page[InquiryRead]:
    statement = SELECT_INQUIRIES
    if query.search:
        statement = statement.where(
            match_text_or_phone(query.search, *SEARCH_COLUMNS, phone=Inquiry.phone)
        )
    if query.state:
        statement = statement.where(Inquiry.state == query.state)
    sort_key = [Inquiry.created_at, Inquiry.id]
    return await fetch_page(
        session, statement, InquiryRead, query=query, sort_key=sort_key, descending=True
    )


async def get_inquiry(session: AsyncSession, inquiry_id: UUID) -> InquiryRead:
    return await fetch_one(session, SELECT_INQUIRIES.where(Inquiry.id == inquiry_id), InquiryRead)


async def create_inquiry(session: AsyncSession, *, body: InquiryCreate, now: datetime) -> None:
    session.add(Inquiry(created_at=now, **body.model_dump()))
    await publish_event(session, "inquiry.created", body.id, Permission.INBOX)


async def update_inquiry(session: AsyncSession, inquiry_id: UUID, **changes: object) -> InquiryRead:
    await update_inquiries(session, [inquiry_id], **changes)
    return await get_inquiry(session, inquiry_id)


async def update_inquiries(
    session: AsyncSession, inquiry_ids: Sequence[UUID], **changes: object
) -> None:
    """Apply `changes` to all of `inquiry_ids`, or to none if one is unknown. Sends one event."""
    # Locking in id order keeps two overlapping selections from deadlocking.
    locked_ids = await session.scalars(
        select(Inquiry.id).where(Inquiry.id.in_(inquiry_ids)).order_by(Inquiry.id).with_for_update()
    )
    if unknown_ids := set(inquiry_ids) - set(locked_ids):
        raise NotFoundError(f"No Inquiry has id {min(unknown_ids)}")
    await session.execute(update(Inquiry).where(Inquiry.id.in_(inquiry_ids)).values(**changes))
    await publish_event(session, "inquiry.updated", inquiry_ids[0], Permission.INBOX)
