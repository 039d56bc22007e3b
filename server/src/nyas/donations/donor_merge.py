from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.audit import add_audit_entry
from nyas.core.database import apply_changes, get_record
from nyas.core.errors import InvalidInputError
from nyas.core.live_events import publish_event
from nyas.core.permissions import Actor, Permission
from nyas.donations.models import Donation
from nyas.donors.errors import DonorTaxIdConflictError
from nyas.donors.matching import get_details, get_missing_details
from nyas.donors.models import Donor


async def merge_donors(
    session: AsyncSession, *, donor_id: UUID, duplicate_id: UUID, actor: Actor, now: datetime
) -> None:
    """Give `donor_id` the duplicate's donations and the details it lacks; delete the duplicate."""
    if duplicate_id == donor_id:
        message = "duplicateId is the donor's own id"
        raise InvalidInputError(message, fields={"duplicateId": "same_donor"})
    donor, duplicate = await _lock_donors(session, donor_id, duplicate_id)
    if donor.tax_id and duplicate.tax_id:
        raise DonorTaxIdConflictError(f"Donors {donor_id} and {duplicate_id} have different taxIds")

    moved_donation_ids = await session.scalars(
        update(Donation)
        .where(Donation.donor_id == duplicate_id)
        .values(donor_id=donor_id)
        .returning(Donation.id)
    )
    duplicate_details = get_details(duplicate)
    # The duplicate goes first, so that its unique tax id is free to move.
    await session.delete(duplicate)
    await session.flush()
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity="donor",
        entity_id=duplicate_id,
        entity_label=duplicate_details.name,
        action="deleted",
        old_values=asdict(duplicate_details) | {"donation_ids": moved_donation_ids.all()},
        new_values={"merged_into_id": donor_id},
    )
    missing_details = get_missing_details(donor, duplicate_details)
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity="donor",
        entity_id=donor_id,
        entity_label=donor.name,
        action="merged",
        old_values=apply_changes(donor, missing_details),
        new_values=missing_details | {"duplicate_name": duplicate_details.name},
    )
    await publish_event(session, "donor.merged", donor_id, Permission.DONATIONS)


async def _lock_donors(
    session: AsyncSession, donor_id: UUID, duplicate_id: UUID
) -> tuple[Donor, Donor]:
    """Lock in the ledger's order: the donations that will move, then the donors by id."""
    await session.execute(
        select(Donation.id)
        .where(Donation.donor_id == duplicate_id)
        .order_by(Donation.id)
        .with_for_update(key_share=True)
    )
    donors = {
        record_id: await get_record(session, Donor, record_id, for_update=True)
        for record_id in sorted([donor_id, duplicate_id])
    }
    return donors[donor_id], donors[duplicate_id]
