from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.models import USER_DISPLAY_NAME, User
from nyas.core.audit import add_audit_entry
from nyas.core.counts import count_by_value
from nyas.core.database import apply_changes, fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, SortKey, fetch_page
from nyas.core.permissions import Actor, Permission
from nyas.core.search import match_text
from nyas.volunteers.errors import VolunteerAlreadyReviewedError, VolunteerNotApprovedError
from nyas.volunteers.models import Volunteer, VolunteerStatus
from nyas.volunteers.schemas import (
    VolunteerCounts,
    VolunteerCreate,
    VolunteerFilter,
    VolunteerQuery,
    VolunteerRead,
)

SELECT_VOLUNTEERS = select_fields(
    Volunteer,
    VolunteerRead,
    reviewed_by_name=select(USER_DISPLAY_NAME)
    .where(User.id == Volunteer.reviewed_by)
    .scalar_subquery(),
)
ROSTER_SORT_KEY: SortKey = [Volunteer.area, Volunteer.sort_name, Volunteer.id]
ARRIVAL_SORT_KEY: SortKey = [Volunteer.created_at, Volunteer.id]


async def list_volunteers(session: AsyncSession, query: VolunteerQuery) -> Page[VolunteerRead]:
    statement = SELECT_VOLUNTEERS.where(*_build_conditions(query))
    if query.status:
        statement = statement.where(Volunteer.status == query.status)
    return await fetch_page(
        session,
        statement,
        VolunteerRead,
        query=query,
        sort_key=ROSTER_SORT_KEY if query.group_by_area else ARRIVAL_SORT_KEY,
        descending=not query.group_by_area,
    )


async def count_volunteers(
    session: AsyncSession, volunteer_filter: VolunteerFilter
) -> VolunteerCounts:
    conditions = _build_conditions(volunteer_filter)
    return VolunteerCounts(**await count_by_value(session, Volunteer.status, *conditions))


async def get_volunteer(session: AsyncSession, volunteer_id: UUID) -> VolunteerRead:
    statement = SELECT_VOLUNTEERS.where(Volunteer.id == volunteer_id)
    return await fetch_one(session, statement, VolunteerRead)


async def create_volunteer(session: AsyncSession, *, body: VolunteerCreate, now: datetime) -> None:
    session.add(Volunteer(created_at=now, **body.model_dump()))
    await publish_event(session, "volunteer.created", body.id, Permission.VOLUNTEERS)


async def approve_volunteer(
    session: AsyncSession, *, volunteer_id: UUID, actor: Actor, now: datetime
) -> None:
    volunteer = await _lock_pending_volunteer(session, volunteer_id)
    volunteer.reviewed_by, volunteer.reviewed_at = actor.user_id, now
    await _change_status(
        session, volunteer, "approved", actor, now, status=VolunteerStatus.APPROVED
    )


async def reject_volunteer(
    session: AsyncSession, *, volunteer_id: UUID, reason: str, actor: Actor, now: datetime
) -> None:
    volunteer = await _lock_pending_volunteer(session, volunteer_id)
    volunteer.reviewed_by, volunteer.reviewed_at = actor.user_id, now
    changes = {"status": VolunteerStatus.REJECTED, "reject_reason": reason}
    await _change_status(session, volunteer, "rejected", actor, now, **changes)


async def reopen_volunteer(
    session: AsyncSession, *, volunteer_id: UUID, actor: Actor, now: datetime
) -> None:
    volunteer = await get_record(session, Volunteer, volunteer_id, for_update=True)
    if volunteer.status != VolunteerStatus.APPROVED:
        raise VolunteerNotApprovedError(
            f"Volunteer {volunteer_id} has status {volunteer.status}, not approved",
            status=volunteer.status,
        )
    volunteer.reviewed_by, volunteer.reviewed_at = None, None
    await _change_status(session, volunteer, "reopened", actor, now, status=VolunteerStatus.PENDING)


async def _lock_pending_volunteer(session: AsyncSession, volunteer_id: UUID) -> Volunteer:
    volunteer = await get_record(session, Volunteer, volunteer_id, for_update=True)
    if volunteer.status != VolunteerStatus.PENDING:
        raise VolunteerAlreadyReviewedError(
            f"Volunteer {volunteer_id} has status {volunteer.status}, not pending",
            status=volunteer.status,
            reviewer_name=(await get_volunteer(session, volunteer_id)).reviewed_by_name,
        )
    return volunteer


async def _change_status(
    session: AsyncSession,
    volunteer: Volunteer,
    action: str,
    actor: Actor,
    now: datetime,
    **changes: object,
) -> None:
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity="volunteer",
        entity_id=volunteer.id,
        entity_label=volunteer.name,
        action=action,
        old_values=apply_changes(volunteer, changes),
        new_values=changes,
    )
    await publish_event(session, f"volunteer.{action}", volunteer.id, Permission.VOLUNTEERS)


def _build_conditions(volunteer_filter: VolunteerFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if search := volunteer_filter.search:
        conditions.append(match_text(search, Volunteer.name, Volunteer.email, Volunteer.phone))
    if volunteer_filter.area:
        conditions.append(Volunteer.area == volunteer_filter.area)
    return conditions
