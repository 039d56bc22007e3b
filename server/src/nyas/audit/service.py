from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.audit.schemas import AuditEntryRead, AuditQuery
from nyas.auth.models import USER_DISPLAY_NAME, User
from nyas.broadcasts.models import Topic
from nyas.campaigns.models import Campaign
from nyas.core.audit import AuditEntry
from nyas.core.database import select_fields
from nyas.core.pagination import Page, fetch_page
from nyas.donations.models import Donation
from nyas.donors.models import Donor

ID_FIELDS = ("campaignId", "donorId", "mergedIntoId")

SELECT_ENTRIES = select_fields(
    AuditEntry,
    AuditEntryRead,
    actor_name=select(USER_DISPLAY_NAME).where(User.id == AuditEntry.actor_id).scalar_subquery(),
    donation_amount=Donation.amount,
    donation_receipt_no=Donation.receipt_no,
    names_by_id=literal({}, JSONB),
).outerjoin(Donation, Donation.id == AuditEntry.entity_id)


async def list_entries(
    session: AsyncSession, *, query: AuditQuery, now: datetime
) -> Page[AuditEntryRead]:
    page = await fetch_page(
        session,
        SELECT_ENTRIES.where(*_build_conditions(query, now)),
        AuditEntryRead,
        query=query,
        sort_key=[AuditEntry.at, AuditEntry.entry_number],
        descending=True,
    )
    record_ids = {id for entry in page.items for id in _get_values(entry, *ID_FIELDS)}
    topic_labels = await session.execute(select(Topic.key, Topic.label))
    names = await _get_names(session, record_ids) | dict(topic_labels.all())
    for entry in page.items:
        references = _get_values(entry, *ID_FIELDS, "topic")
        entry.names_by_id = {id: names[id] for id in references if id in names}
    return page


def _build_conditions(query: AuditQuery, now: datetime) -> list[ColumnElement[bool]]:
    def get_midnight(day: date) -> datetime:
        return datetime.combine(day, time.min, now.tzinfo)

    conditions = []
    if query.entity:
        conditions.append(AuditEntry.entity == query.entity)
    if query.entity_id:
        conditions.append(AuditEntry.entity_id == query.entity_id)
    if query.actor_id:
        conditions.append(AuditEntry.actor_id == query.actor_id)
    if query.date_from:
        conditions.append(AuditEntry.at >= get_midnight(query.date_from))
    if query.date_to:
        conditions.append(AuditEntry.at < get_midnight(query.date_to + timedelta(days=1)))
    return conditions


def _get_values(entry: AuditEntryRead, *fields: str) -> list[str]:
    return [
        str(values[field])
        for values in (entry.old_values, entry.new_values)
        for field in fields
        if values.get(field)
    ]


async def _get_names(session: AsyncSession, ids: set[str]) -> dict[str, str]:
    """Name each campaign and donor. A donor that a merge removed keeps its last audited name."""
    record_id = func.unnest(literal([UUID(id) for id in ids], ARRAY(Uuid))).column_valued(
        "record_id"
    )
    last_label = (
        select(AuditEntry.entity_label)
        .where(AuditEntry.entity_id == record_id)
        .order_by(AuditEntry.at.desc(), AuditEntry.entry_number.desc())
        .limit(1)
    )
    name = func.coalesce(
        select(Campaign.title).where(Campaign.id == record_id).scalar_subquery(),
        select(Donor.name).where(Donor.id == record_id).scalar_subquery(),
        last_label.scalar_subquery(),
    )
    rows = await session.execute(select(record_id, name))
    return {str(id): name for id, name in rows if name}
