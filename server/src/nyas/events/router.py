from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from nyas.auth.dependencies import EventsActor
from nyas.core.context import Context, Now, Transaction
from nyas.core.idempotency import claim_create, describe_create
from nyas.core.pagination import Page
from nyas.events import calendar, holiday_calendar, occurrences, service
from nyas.events.dependencies import OccurrenceDate, TimeZone
from nyas.events.schemas import (
    AffectedRsvps,
    AffectedRsvpsQuery,
    EventCancel,
    EventCreate,
    EventQuery,
    EventRead,
    EventUpdate,
    HolidayList,
    HolidayQuery,
    OccurrenceQuery,
    OccurrenceRead,
    OccurrenceUpdate,
)

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
async def list_events(
    query: Annotated[EventQuery, Query()],
    _: EventsActor,
    session: Transaction,
    now: Now,
    zone: TimeZone,
) -> Page[EventRead]:
    return await service.list_events(session, query=query, now=now, time_zone=zone)


@router.post("", **describe_create(EventRead))
async def create_event(
    body: EventCreate,
    response: Response,
    _: EventsActor,
    session: Transaction,
    now: Now,
    zone: TimeZone,
) -> EventRead:
    if await claim_create(session, body, response):
        await service.create_event(session, body=body, now=now, time_zone=zone)
    return await service.get_event(session, event_id=body.id, now=now, time_zone=zone)


@router.get("/occurrences")
async def list_occurrences(
    query: Annotated[OccurrenceQuery, Query()], _: EventsActor, session: Transaction, zone: TimeZone
) -> Page[OccurrenceRead]:
    return await calendar.list_occurrences(session, query, zone)


@router.get("/holidays")
async def list_holidays(
    query: Annotated[HolidayQuery, Query()], _: EventsActor, context: Context
) -> HolidayList:
    subdivision = context.settings.holiday_subdivision
    return HolidayList(items=holiday_calendar.list_holidays(query, subdivision))


@router.get("/{id}")
async def get_event(
    id: UUID, _: EventsActor, session: Transaction, now: Now, zone: TimeZone
) -> EventRead:
    return await service.get_event(session, event_id=id, now=now, time_zone=zone)


@router.patch("/{id}")
async def update_event(
    id: UUID, body: EventUpdate, _: EventsActor, session: Transaction, now: Now, zone: TimeZone
) -> EventRead:
    await service.update_event(session, event_id=id, body=body, now=now, time_zone=zone)
    return await service.get_event(session, event_id=id, now=now, time_zone=zone)


@router.delete("/{id}", status_code=204)
async def delete_event(id: UUID, _: EventsActor, session: Transaction) -> None:
    await service.delete_event(session, id)


@router.post("/{id}/cancel")
async def cancel_event(
    id: UUID,
    _: EventsActor,
    session: Transaction,
    now: Now,
    zone: TimeZone,
    body: EventCancel | None = None,
) -> EventRead:
    date_from = (body.date_from if body else None) or now.date()
    await service.cancel_event(session, event_id=id, date_from=date_from, time_zone=zone)
    return await service.get_event(session, event_id=id, now=now, time_zone=zone)


@router.post("/{id}/restore")
async def restore_event(
    id: UUID, _: EventsActor, session: Transaction, now: Now, zone: TimeZone
) -> EventRead:
    await service.restore_event(session, id)
    return await service.get_event(session, event_id=id, now=now, time_zone=zone)


@router.get("/{id}/affected-rsvps")
async def get_affected_rsvps(
    id: UUID, query: Annotated[AffectedRsvpsQuery, Query()], _: EventsActor, session: Transaction
) -> AffectedRsvps:
    return await service.get_affected_rsvps(session, event_id=id, query=query)


@router.get("/{id}/occurrences/{occurrenceDate}")
async def get_occurrence(
    id: UUID, day: OccurrenceDate, _: EventsActor, session: Transaction, zone: TimeZone
) -> OccurrenceRead:
    return await occurrences.get_occurrence(session, event_id=id, day=day, time_zone=zone)


@router.patch("/{id}/occurrences/{occurrenceDate}")
async def update_occurrence(
    id: UUID,
    day: OccurrenceDate,
    body: OccurrenceUpdate,
    _: EventsActor,
    session: Transaction,
    now: Now,
    zone: TimeZone,
) -> OccurrenceRead:
    await occurrences.update_occurrence(
        session, event_id=id, day=day, body=body, now=now, time_zone=zone
    )
    return await occurrences.get_occurrence(session, event_id=id, day=day, time_zone=zone)


@router.post("/{id}/occurrences/{occurrenceDate}/cancel")
async def cancel_occurrence(
    id: UUID, day: OccurrenceDate, _: EventsActor, session: Transaction, zone: TimeZone
) -> OccurrenceRead:
    await occurrences.set_occurrence_cancelled(
        session, event_id=id, day=day, cancelled=True, time_zone=zone
    )
    return await occurrences.get_occurrence(session, event_id=id, day=day, time_zone=zone)


@router.post("/{id}/occurrences/{occurrenceDate}/restore")
async def restore_occurrence(
    id: UUID, day: OccurrenceDate, _: EventsActor, session: Transaction, zone: TimeZone
) -> OccurrenceRead:
    await occurrences.set_occurrence_cancelled(
        session, event_id=id, day=day, cancelled=False, time_zone=zone
    )
    return await occurrences.get_occurrence(session, event_id=id, day=day, time_zone=zone)
