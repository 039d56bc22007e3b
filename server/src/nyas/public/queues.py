"""What devotees submit to the Moderator's queues."""

from fastapi import APIRouter, Response

from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.inquiries.schemas import InquirySubmission
from nyas.inquiries.service import create_inquiry
from nyas.public.rate_limits import limit_requests
from nyas.public.schemas import SubmissionRead
from nyas.registrations.schemas import RegistrationCreate
from nyas.registrations.service import create_registration
from nyas.volunteers.schemas import VolunteerSubmission
from nyas.volunteers.service import create_volunteer

router = APIRouter(prefix="/public", tags=["public"])


@router.post(
    "/volunteers", dependencies=[limit_requests("volunteers")], **describe_create(SubmissionRead)
)
async def submit_volunteer(
    body: VolunteerSubmission, response: Response, session: Transaction, now: Now
) -> SubmissionRead:
    if await claim_create(session, body, response):
        await create_volunteer(session, body=body, now=now)
    return SubmissionRead(id=body.id)


@router.post(
    "/inquiries", dependencies=[limit_requests("inquiries")], **describe_create(SubmissionRead)
)
async def submit_inquiry(
    body: InquirySubmission, response: Response, session: Transaction, now: Now
) -> SubmissionRead:
    if await claim_create(session, body, response):
        await create_inquiry(session, body=body, now=now)
    return SubmissionRead(id=body.id)


@router.post(
    "/registrations",
    dependencies=[limit_requests("registrations", is_crowd_sized=True)],
    **describe_create(SubmissionRead),
)
async def submit_registration(
    body: RegistrationCreate, response: Response, session: Transaction, now: Now
) -> SubmissionRead:
    if await claim_create(session, body, response):
        await create_registration(session, body=body, now=now)
    return SubmissionRead(id=body.id)
