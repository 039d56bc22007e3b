from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import VolunteersActor
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page
from nyas.volunteers import service
from nyas.volunteers.schemas import (
    VolunteerCounts,
    VolunteerCreate,
    VolunteerFilter,
    VolunteerQuery,
    VolunteerRead,
    VolunteerRejection,
)

router = APIRouter(prefix="/volunteers", tags=["volunteers"])


@router.get("")
async def list_volunteers(
    query: Annotated[VolunteerQuery, Query()], _: VolunteersActor, session: Transaction
) -> Page[VolunteerRead]:
    return await service.list_volunteers(session, query)


@router.get("/counts")
async def count_volunteers(
    query: Annotated[VolunteerFilter, Query()], _: VolunteersActor, session: Transaction
) -> VolunteerCounts:
    return await service.count_volunteers(session, query)


@router.post("", **describe_create(VolunteerRead))
async def create_volunteer(
    body: VolunteerCreate, response: Response, _: VolunteersActor, session: Transaction, now: Now
) -> VolunteerRead:
    if await claim_create(session, body, response):
        await service.create_volunteer(session, body=body, now=now)
    return await service.get_volunteer(session, body.id)


@router.get("/{id}")
async def get_volunteer(id: UUID, _: VolunteersActor, session: Transaction) -> VolunteerRead:
    return await service.get_volunteer(session, id)


@router.post("/{id}/approve")
async def approve_volunteer(
    id: UUID, actor: VolunteersActor, session: Transaction, now: Now
) -> VolunteerRead:
    await service.approve_volunteer(session, volunteer_id=id, actor=actor, now=now)
    return await service.get_volunteer(session, id)


@router.post("/{id}/reject")
async def reject_volunteer(
    id: UUID, body: VolunteerRejection, actor: VolunteersActor, session: Transaction, now: Now
) -> VolunteerRead:
    await service.reject_volunteer(
        session, volunteer_id=id, reason=body.reason, actor=actor, now=now
    )
    return await service.get_volunteer(session, id)


@router.post("/{id}/reopen")
async def reopen_volunteer(
    id: UUID, actor: VolunteersActor, session: Transaction, now: Now
) -> VolunteerRead:
    await service.reopen_volunteer(session, volunteer_id=id, actor=actor, now=now)
    return await service.get_volunteer(session, id)
