from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.contact_search import match_text_or_phone
from nyas.core.counts import count_by_value
from nyas.core.database import fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, fetch_page
from nyas.core.permissions import Permission
from nyas.registrations.models import Programme, Registration, RegistrationStatus
from nyas.registrations.schemas import (
    ProgrammeSessionList,
    ProgrammeSessionRead,
    RegistrationCounts,
    RegistrationCreate,
    RegistrationFilter,
    RegistrationQuery,
    RegistrationRead,
)

MAX_LISTED_SESSIONS = 100
# Sessions are read from this many registrations, so that the cost does not grow with the history.
RECENT_REGISTRATION_COUNT = 5000

SELECT_REGISTRATIONS = select_fields(Registration, RegistrationRead)
SEARCH_COLUMNS = (Registration.name, Registration.session_label)


async def list_registrations(
    session: AsyncSession, query: RegistrationQuery
) -> Page[RegistrationRead]:
    statement = SELECT_REGISTRATIONS.where(*_build_conditions(query))
    if query.status:
        statement = statement.where(Registration.status == query.status)
    sort_key = [Registration.created_at, Registration.id]
    return await fetch_page(
        session, statement, RegistrationRead, query=query, sort_key=sort_key, descending=True
    )


async def count_registrations(
    session: AsyncSession, registration_filter: RegistrationFilter
) -> RegistrationCounts:
    conditions = _build_conditions(registration_filter)
    return RegistrationCounts(**await count_by_value(session, Registration.status, *conditions))


async def list_programme_sessions(
    session: AsyncSession, programme: Programme | None
) -> ProgrammeSessionList:
    recent = (
        select(Registration.programme, Registration.session_label, Registration.created_at)
        .where(*_build_conditions(RegistrationFilter(programme=programme)))
        .order_by(Registration.created_at.desc())
        .limit(RECENT_REGISTRATION_COUNT)
        .subquery()
    )
    rows = await session.execute(
        select(recent.c.programme, recent.c.session_label)
        .group_by(recent.c.programme, recent.c.session_label)
        .order_by(func.max(recent.c.created_at).desc(), recent.c.session_label)
        .limit(MAX_LISTED_SESSIONS)
    )
    return ProgrammeSessionList(items=[ProgrammeSessionRead.model_validate(row) for row in rows])


async def get_registration(session: AsyncSession, registration_id: UUID) -> RegistrationRead:
    statement = SELECT_REGISTRATIONS.where(Registration.id == registration_id)
    return await fetch_one(session, statement, RegistrationRead)


async def create_registration(
    session: AsyncSession, *, body: RegistrationCreate, now: datetime
) -> None:
    session.add(Registration(created_at=now, **body.model_dump()))
    await publish_event(session, "registration.created", body.id, Permission.REGISTRATIONS)


async def set_status(
    session: AsyncSession, registration_id: UUID, status: RegistrationStatus
) -> RegistrationRead:
    registration = await get_record(session, Registration, registration_id, for_update=True)
    registration.status = status
    await publish_event(session, "registration.updated", registration_id, Permission.REGISTRATIONS)
    return RegistrationRead.model_validate(registration)


def _build_conditions(registration_filter: RegistrationFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if search := registration_filter.search:
        conditions.append(match_text_or_phone(search, *SEARCH_COLUMNS, phone=Registration.phone))
    if registration_filter.programme:
        conditions.append(Registration.programme == registration_filter.programme)
    if registration_filter.session_label:
        conditions.append(Registration.session_label == registration_filter.session_label)
    return conditions
