from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import InboxActor
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page
from nyas.inquiries import service
from nyas.inquiries.models import InquiryState
from nyas.inquiries.schemas import InquiryCreate, InquiryQuery, InquiryRead, InquirySelection

router = APIRouter(prefix="/inquiries", tags=["inquiries"])


@router.get("")
async def list_inquiries(
    query: Annotated[InquiryQuery, Query()], _: InboxActor, session: Transaction
) -> Page[InquiryRead]:
    return await service.list_inquiries(session, query)


@router.post("", **describe_create(InquiryRead))
async def create_inquiry(
    body: InquiryCreate, response: Response, _: InboxActor, session: Transaction, now: Now
) -> InquiryRead:
    if await claim_create(session, body, response):
        await service.create_inquiry(session, body=body, now=now)
    return await service.get_inquiry(session, body.id)


@router.post("/resolve", status_code=204)
async def resolve_inquiries(body: InquirySelection, _: InboxActor, session: Transaction) -> None:
    await service.update_inquiries(session, body.ids, state=InquiryState.RESOLVED)


@router.post("/archive", status_code=204)
async def archive_inquiries(body: InquirySelection, _: InboxActor, session: Transaction) -> None:
    await service.update_inquiries(session, body.ids, state=InquiryState.ARCHIVED)


@router.post("/reopen", status_code=204)
async def reopen_inquiries(body: InquirySelection, _: InboxActor, session: Transaction) -> None:
    await service.update_inquiries(session, body.ids, state=InquiryState.OPEN)


@router.get("/{id}")
async def get_inquiry(id: UUID, _: InboxActor, session: Transaction) -> InquiryRead:
    return await service.get_inquiry(session, id)


@router.post("/{id}/read")
async def mark_inquiry_read(id: UUID, _: InboxActor, session: Transaction) -> InquiryRead:
    return await service.update_inquiry(session, id, read=True)


@router.post("/{id}/unread")
async def mark_inquiry_unread(id: UUID, _: InboxActor, session: Transaction) -> InquiryRead:
    """Also reopens the message, since the unread count covers open messages only."""
    return await service.update_inquiry(session, id, read=False, state=InquiryState.OPEN)


@router.post("/{id}/resolve")
async def resolve_inquiry(id: UUID, _: InboxActor, session: Transaction) -> InquiryRead:
    return await service.update_inquiry(session, id, state=InquiryState.RESOLVED)


@router.post("/{id}/archive")
async def archive_inquiry(id: UUID, _: InboxActor, session: Transaction) -> InquiryRead:
    return await service.update_inquiry(session, id, state=InquiryState.ARCHIVED)


@router.post("/{id}/reopen")
async def reopen_inquiry(id: UUID, _: InboxActor, session: Transaction) -> InquiryRead:
    return await service.update_inquiry(session, id, state=InquiryState.OPEN)
