from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import RegistrationsActor
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page
from nyas.registrations import service
from nyas.registrations.models import Programme, RegistrationStatus
from nyas.registrations.schemas import (
    ProgrammeSessionList,
    RegistrationCounts,
    RegistrationCreate,
    RegistrationFilter,
    RegistrationQuery,
    RegistrationRead,
)

router = APIRouter(prefix="/registrations", tags=["registrations"])


@router.get("")
async def list_registrations(
    query: Annotated[RegistrationQuery, Query()], _: RegistrationsActor, session: Transaction
) -> Page[RegistrationRead]:
    return await service.list_registrations(session, query)


@router.get("/counts")
async def count_registrations(
    query: Annotated[RegistrationFilter, Query()], _: RegistrationsActor, session: Transaction
) -> RegistrationCounts:
    return await service.count_registrations(session, query)


@router.get("/sessions")
async def list_programme_sessions(
    _: RegistrationsActor, session: Transaction, programme: Programme | None = None
) -> ProgrammeSessionList:
    return await service.list_programme_sessions(session, programme)


@router.post("", **describe_create(RegistrationRead))
async def create_registration(
    body: RegistrationCreate,
    response: Response,
    _: RegistrationsActor,
    session: Transaction,
    now: Now,
) -> RegistrationRead:
    if await claim_create(session, body, response):
        await service.create_registration(session, body=body, now=now)
    return await service.get_registration(session, body.id)


@router.get("/{id}")
async def get_registration(
    id: UUID, _: RegistrationsActor, session: Transaction
) -> RegistrationRead:
    return await service.get_registration(session, id)


@router.post("/{id}/confirm")
async def confirm_registration(
    id: UUID, _: RegistrationsActor, session: Transaction
) -> RegistrationRead:
    return await service.set_status(session, id, RegistrationStatus.CONFIRMED)


@router.post("/{id}/waitlist")
async def waitlist_registration(
    id: UUID, _: RegistrationsActor, session: Transaction
) -> RegistrationRead:
    return await service.set_status(session, id, RegistrationStatus.WAITLISTED)


@router.post("/{id}/cancel")
async def cancel_registration(
    id: UUID, _: RegistrationsActor, session: Transaction
) -> RegistrationRead:
    return await service.set_status(session, id, RegistrationStatus.CANCELLED)


@router.post("/{id}/reopen")
async def reopen_registration(
    id: UUID, _: RegistrationsActor, session: Transaction
) -> RegistrationRead:
    return await service.set_status(session, id, RegistrationStatus.NEW)
