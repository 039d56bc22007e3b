"""The counters, the biography, the trustees and the testimonials in the devotee app."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page, PageQuery
from nyas.impact.bio import get_bio
from nyas.impact.counters import list_public_counters
from nyas.impact.models import TestimonialStatus
from nyas.impact.schemas import (
    PublicBioRead,
    PublicImpactRead,
    PublicTestimonialRead,
    TestimonialCreate,
    TrusteeRead,
)
from nyas.impact.testimonials import create_testimonial, list_testimonials
from nyas.impact.trustees import list_trustees
from nyas.public.rate_limits import limit_requests
from nyas.public.schemas import SubmissionRead

READ_LIMIT = limit_requests("impact", is_crowd_sized=True)

router = APIRouter(prefix="/public", tags=["public"])


@router.get("/impact", dependencies=[READ_LIMIT])
async def get_public_impact(session: Transaction) -> PublicImpactRead:
    return PublicImpactRead(counters=await list_public_counters(session))


@router.get("/impact/bio", dependencies=[READ_LIMIT])
async def get_public_bio(session: Transaction) -> PublicBioRead:
    return PublicBioRead.model_validate(await get_bio(session))


@router.get("/impact/trustees", dependencies=[READ_LIMIT])
async def list_public_trustees(
    query: Annotated[PageQuery, Query()], session: Transaction
) -> Page[TrusteeRead]:
    return await list_trustees(session, query)


@router.get("/impact/testimonials", dependencies=[READ_LIMIT])
async def list_public_testimonials(
    query: Annotated[PageQuery, Query()], session: Transaction
) -> Page[PublicTestimonialRead]:
    return await list_testimonials(
        session, PublicTestimonialRead, query=query, status=TestimonialStatus.APPROVED
    )


@router.post(
    "/testimonials",
    dependencies=[limit_requests("testimonials")],
    **describe_create(SubmissionRead),
)
async def submit_testimonial(
    body: TestimonialCreate, response: Response, session: Transaction, now: Now
) -> SubmissionRead:
    if await claim_create(session, body, response):
        await create_testimonial(session, body=body, now=now)
    return SubmissionRead(id=body.id)
