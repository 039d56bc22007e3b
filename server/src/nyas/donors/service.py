import re
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.audit import add_audit_entry, apply_audited_changes
from nyas.core.database import acquire_lock, fetch_one, get_record, select_fields
from nyas.core.live_events import publish_event
from nyas.core.pagination import Page, SortKey, fetch_page
from nyas.core.permissions import Actor, Permission
from nyas.core.search import match_text
from nyas.donors.duplicates import has_likely_duplicate, is_likely_duplicate_of
from nyas.donors.errors import DonorTaxIdTakenError
from nyas.donors.models import DistinctDonorPair, Donor, DonorTotal
from nyas.donors.schemas import DonorQuery, DonorRead, DonorUpdate

PHONE_SEARCH_PATTERN = re.compile(r"\+?[0-9][0-9 -]{3,}")

SELECT_DONORS = select_fields(
    Donor,
    DonorRead,
    donation_count=func.coalesce(DonorTotal.donation_count, 0),
    total_amount=func.coalesce(DonorTotal.total_amount, 0),
).outerjoin(DonorTotal)


async def list_donors(session: AsyncSession, query: DonorQuery) -> Page[DonorRead]:
    """List by name, or by total given with the largest first."""
    statement = SELECT_DONORS
    if query.search:
        statement = statement.where(_match_donor(query.search))
    if query.has_duplicates:
        statement = statement.where(has_likely_duplicate())
    if query.duplicate_of:
        statement = statement.where(is_likely_duplicate_of(query.duplicate_of))
    sort_key: SortKey = [Donor.lower_name, Donor.id]
    if query.sort == "total":
        statement = statement.where(DonorTotal.donation_count > 0)
        sort_key = [DonorTotal.total_amount, DonorTotal.donor_id]
    return await fetch_page(
        session,
        statement,
        DonorRead,
        query=query,
        sort_key=sort_key,
        descending=query.sort == "total",
    )


async def get_donor(session: AsyncSession, donor_id: UUID) -> DonorRead:
    return await fetch_one(session, SELECT_DONORS.where(Donor.id == donor_id), DonorRead)


async def update_donor(
    session: AsyncSession, *, donor_id: UUID, body: DonorUpdate, actor: Actor, now: datetime
) -> None:
    changes = body.model_dump(exclude_unset=True, exclude={"tax_id_type"})
    if "tax_id" in changes:
        changes["tax_id_type"] = body.tax_id_type if body.tax_id else None
    if body.tax_id:
        await _check_tax_id_is_unique(session, body.tax_id, donor_id)
    donor = await get_record(session, Donor, donor_id, for_update=True)
    if apply_audited_changes(session, donor, changes, actor_id=actor.user_id, now=now):
        await publish_event(session, "donor.updated", donor_id, Permission.DONATIONS)


async def mark_donors_distinct(
    session: AsyncSession, *, donor_id: UUID, other_donor_id: UUID, actor: Actor, now: datetime
) -> None:
    """Stop suggesting the two donors as each other's duplicates."""
    donor = await get_record(session, Donor, donor_id)
    other_donor = await get_record(session, Donor, other_donor_id)
    pairs = sorted([(donor_id, other_donor_id), (other_donor_id, donor_id)])
    await session.execute(insert(DistinctDonorPair).values(pairs).on_conflict_do_nothing())
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity="donor",
        entity_id=donor_id,
        entity_label=donor.name,
        action="marked_distinct",
        new_values={"duplicate_name": other_donor.name},
    )
    await publish_event(session, "donor.updated", donor_id, Permission.DONATIONS)


def _match_donor(search: str) -> ColumnElement[bool]:
    condition = match_text(search, Donor.name, Donor.email, Donor.tax_id)
    if PHONE_SEARCH_PATTERN.fullmatch(search):
        # Phones are stored in E.164 form, without separators or the trunk prefix 0.
        digits = re.sub(r"\D", "", search).removeprefix("0")
        return condition | match_text(digits, Donor.phone)
    return condition


async def _check_tax_id_is_unique(session: AsyncSession, tax_id: str, donor_id: UUID) -> None:
    await acquire_lock(session, f"donor-tax-id:{tax_id}")
    holder = await session.scalar(select(Donor).where(Donor.tax_id == tax_id, Donor.id != donor_id))
    if holder is not None:
        raise DonorTaxIdTakenError(
            f"taxId belongs to donor {holder.id}", donor_id=str(holder.id), name=holder.name
        )
