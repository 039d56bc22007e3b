from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.core.context import Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page
from nyas.events import calendar, occurrences
from nyas.events import service as event_service
from nyas.events.dependencies import OccurrenceDate, TimeZone
from nyas.events.models import RsvpStatus
from nyas.events.schemas import EventQuery, EventRead, OccurrenceQuery, OccurrenceRead
from nyas.public.rate_limits import limit_requests
from nyas.public.schemas import SubmissionRead
from nyas.rsvps import service as rsvp_service
from nyas.rsvps.schemas import RsvpCreate

router = APIRouter(prefix="/public", tags=["public"])

LIMIT_READS = limit_requests("event-reads", is_crowd_sized=True)
LIMIT_RSVPS = limit_requests("rsvps", is_crowd_sized=True)


class RsvpSubmissionRead(SubmissionRead):
    status: RsvpStatus


@router.get("/events", dependencies=[LIMIT_READS])
async def list_public_events(
    query: Annotated[EventQuery, Query()], session: Transaction, now: Now, zone: TimeZone
) -> Page[EventRead]:
    return await event_service.list_events(session, query=query, now=now, time_zone=zone)


@router.get("/events/occurrences", dependencies=[LIMIT_READS])
async def list_public_occurrences(
    query: Annotated[OccurrenceQuery, Query()], session: Transaction, zone: TimeZone
) -> Page[OccurrenceRead]:
    return await calendar.list_occurrences(session, query, zone)


@router.get("/events/{id}", dependencies=[LIMIT_READS])
async def get_public_event(id: UUID, session: Transaction, now: Now, zone: TimeZone) -> EventRead:
    return await event_service.get_event(session, event_id=id, now=now, time_zone=zone)


@router.get("/events/{id}/occurrences/{occurrenceDate}", dependencies=[LIMIT_READS])
async def get_public_occurrence(
    id: UUID, day: OccurrenceDate, session: Transaction, zone: TimeZone
) -> OccurrenceRead:
    return await occurrences.get_occurrence(session, event_id=id, day=day, time_zone=zone)


@router.post("/rsvps", dependencies=[LIMIT_RSVPS], **describe_create(RsvpSubmissionRead))
async def submit_rsvp(
    body: RsvpCreate, response: Response, session: Transaction, now: Now, zone: TimeZone
) -> RsvpSubmissionRead:
    if await claim_create(session, body, response):
        await rsvp_service.create_rsvp(
            session, body=body, allow_ended=False, now=now, time_zone=zone
        )
    return RsvpSubmissionRead.model_validate(await rsvp_service.get_rsvp(session, body.id))
