from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import ImpactCountersActor, PublishingActor, TestimonialsActor
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.ordering import MoveBody
from nyas.core.pagination import Page, PageQuery
from nyas.impact import bio, counters, testimonials, trustees
from nyas.impact.models import CounterKey, TestimonialStatus
from nyas.impact.schemas import (
    BioRead,
    BioUpdate,
    CounterList,
    CounterRead,
    CounterUpdate,
    TestimonialCounts,
    TestimonialCreate,
    TestimonialQuery,
    TestimonialRead,
    TrusteeCreate,
    TrusteeRead,
    TrusteeUpdate,
)

router = APIRouter(prefix="/impact", tags=["impact"])


@router.get("/counters")
async def list_counters(_: ImpactCountersActor, session: Transaction) -> CounterList:
    return CounterList(items=list((await counters.get_counters(session)).values()))


@router.patch("/counters/{key}")
async def update_counter(
    key: CounterKey, body: CounterUpdate, actor: ImpactCountersActor, session: Transaction, now: Now
) -> CounterRead:
    await counters.set_counter(session, key=key, value=body.value, actor=actor, now=now)
    return (await counters.get_counters(session))[key]


@router.get("/bio")
async def get_bio(_: PublishingActor, session: Transaction) -> BioRead:
    return BioRead.model_validate(await bio.get_bio(session))


@router.patch("/bio")
async def update_bio(
    body: BioUpdate, actor: PublishingActor, session: Transaction, now: Now
) -> BioRead:
    return BioRead.model_validate(await bio.update_bio(session, body=body, actor=actor, now=now))


@router.get("/trustees")
async def list_trustees(
    query: Annotated[PageQuery, Query()], _: PublishingActor, session: Transaction
) -> Page[TrusteeRead]:
    return await trustees.list_trustees(session, query)


@router.post("/trustees", **describe_create(TrusteeRead))
async def create_trustee(
    body: TrusteeCreate, response: Response, actor: PublishingActor, session: Transaction, now: Now
) -> TrusteeRead:
    if await claim_create(session, body, response):
        await trustees.create_trustee(session, body=body, actor=actor, now=now)
    return await trustees.get_trustee(session, body.id)


@router.get("/trustees/{id}")
async def get_trustee(id: UUID, _: PublishingActor, session: Transaction) -> TrusteeRead:
    return await trustees.get_trustee(session, id)


@router.patch("/trustees/{id}")
async def update_trustee(
    id: UUID, body: TrusteeUpdate, actor: PublishingActor, session: Transaction, now: Now
) -> TrusteeRead:
    await trustees.update_trustee(session, trustee_id=id, body=body, actor=actor, now=now)
    return await trustees.get_trustee(session, id)


@router.post("/trustees/{id}/move")
async def move_trustee(
    id: UUID, body: MoveBody, _: PublishingActor, session: Transaction
) -> TrusteeRead:
    await trustees.move_trustee(session, trustee_id=id, after_id=body.after_id)
    return await trustees.get_trustee(session, id)


@router.delete("/trustees/{id}", status_code=204)
async def delete_trustee(id: UUID, _: PublishingActor, session: Transaction) -> None:
    await trustees.delete_trustee(session, trustee_id=id)


@router.get("/testimonials")
async def list_testimonials(
    query: Annotated[TestimonialQuery, Query()], _: TestimonialsActor, session: Transaction
) -> Page[TestimonialRead]:
    return await testimonials.list_testimonials(
        session, TestimonialRead, query=query, status=query.status
    )


@router.get("/testimonials/counts")
async def count_testimonials(_: TestimonialsActor, session: Transaction) -> TestimonialCounts:
    return await testimonials.count_testimonials(session)


@router.post("/testimonials", **describe_create(TestimonialRead))
async def create_testimonial(
    body: TestimonialCreate,
    response: Response,
    _: TestimonialsActor,
    session: Transaction,
    now: Now,
) -> TestimonialRead:
    if await claim_create(session, body, response):
        await testimonials.create_testimonial(session, body=body, now=now)
    return await testimonials.get_testimonial(session, body.id)


@router.post("/testimonials/{id}/approve")
async def approve_testimonial(
    id: UUID, _: TestimonialsActor, session: Transaction
) -> TestimonialRead:
    return await testimonials.set_testimonial_status(
        session, testimonial_id=id, status=TestimonialStatus.APPROVED
    )


@router.post("/testimonials/{id}/reject")
async def reject_testimonial(
    id: UUID, _: TestimonialsActor, session: Transaction
) -> TestimonialRead:
    return await testimonials.set_testimonial_status(
        session, testimonial_id=id, status=TestimonialStatus.REJECTED
    )


@router.post("/testimonials/{id}/reopen")
async def reopen_testimonial(
    id: UUID, _: TestimonialsActor, session: Transaction
) -> TestimonialRead:
    return await testimonials.set_testimonial_status(
        session, testimonial_id=id, status=TestimonialStatus.PENDING
    )
