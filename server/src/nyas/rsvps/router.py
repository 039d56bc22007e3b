from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import EventsActor
from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page
from nyas.events.dependencies import TimeZone
from nyas.rsvps import service
from nyas.rsvps.schemas import RsvpCreate, RsvpQuery, RsvpRead

router = APIRouter(prefix="/rsvps", tags=["rsvps"])


@router.get("")
async def list_rsvps(
    query: Annotated[RsvpQuery, Query()], _: EventsActor, session: Transaction
) -> Page[RsvpRead]:
    return await service.list_rsvps(session, query)


@router.post("", **describe_create(RsvpRead))
async def create_rsvp(
    body: RsvpCreate,
    response: Response,
    _: EventsActor,
    session: Transaction,
    now: Now,
    zone: TimeZone,
) -> RsvpRead:
    if await claim_create(session, body, response):
        await service.create_rsvp(session, body=body, allow_ended=True, now=now, time_zone=zone)
    return await service.get_rsvp(session, body.id)


@router.get("/{id}")
async def get_rsvp(id: UUID, _: EventsActor, session: Transaction) -> RsvpRead:
    return await service.get_rsvp(session, id)


@router.post("/{id}/cancel")
async def cancel_rsvp(
    id: UUID, _: EventsActor, session: Transaction, now: Now, zone: TimeZone
) -> RsvpRead:
    await service.cancel_rsvp(session, rsvp_id=id, now=now, time_zone=zone)
    return await service.get_rsvp(session, id)
