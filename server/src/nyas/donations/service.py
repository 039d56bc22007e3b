"""Writes the ledger. Locks are taken in the order donation, donor, totals."""

from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.audit import add_audit_entry
from nyas.core.database import apply_changes, get_record
from nyas.core.errors import InvalidInputError
from nyas.core.live_events import publish_event
from nyas.core.permissions import Actor, Permission
from nyas.core.storage import FileStorage
from nyas.donations.cash_limit import NewDonation, check_cash_limit
from nyas.donations.errors import (
    DonationHasReceiptError,
    DonationVoidedError,
)
from nyas.donations.insertion import insert_audited_donation
from nyas.donations.models import DailyTotal, Donation
from nyas.donations.references import References, load_references
from nyas.donations.schemas import (
    DonationCreate,
    DonationMove,
    DonationRead,
    DonationReenter,
    DonationUpdate,
    DonorFields,
)
from nyas.donors.matching import DonorDetails, DonorRow, resolve_donor
from nyas.donors.models import Donor
from nyas.receipts.issuing import stamp_receipt_void

DONOR_FIELDS = set(DonorFields.model_fields)
NON_COLUMN_FIELDS = DONOR_FIELDS | {"id", "currency", "cash_limit_acknowledged", "void_reason"}
CASH_LIMIT_FIELDS = {"amount", "method", "date", "donor_id"}

# One statement locks its totals in key order, but two need not, so they exclude other writers.
LOCK_TOTALS = text(f"LOCK TABLE {DailyTotal.__tablename__} IN SHARE ROW EXCLUSIVE MODE")


async def create_donation(
    session: AsyncSession,
    *,
    body: DonationCreate,
    references: References,
    actor: Actor,
    now: datetime,
) -> DonationRead:
    """Return the new donation from the values at hand, which saves the counter a query."""
    campaign_title = references.check_campaign()
    donor = await _resolve_donor(session, body, references, body.is_donation_box, actor, now)
    columns = await _insert_donation(session, body, donor, actor, now)
    related_values = {
        "currency": body.currency,
        "donor_name": donor and donor.name,
        "donor_email": donor and donor.email,
        "donor_tax_id": donor and donor.tax_id,
        "campaign_title": campaign_title,
        "created_by_name": actor.display_name,
    }
    return DonationRead.model_validate(
        dict.fromkeys(DonationRead.model_fields) | columns | related_values
    )


async def reenter_donation(
    session: AsyncSession,
    *,
    storage: FileStorage,
    donation_id: UUID,
    body: DonationReenter,
    actor: Actor,
    now: datetime,
) -> None:
    """Void `donation_id` and record `body` in its place. Its campaign may have closed since."""
    original = await lock_unvoided_donation(session, donation_id)
    references = await load_references(
        session, donor_id=body.donor_id, campaign_id=body.campaign_id
    )
    if body.campaign_id != original.campaign_id:
        references.check_campaign()
    donor = await _resolve_donor(session, body, references, body.is_donation_box, actor, now)
    await session.execute(LOCK_TOTALS)
    await void_donation(
        session,
        storage=storage,
        donation_id=donation_id,
        reason=body.void_reason,
        actor=actor,
        now=now,
    )
    await _insert_donation(session, body, donor, actor, now, replaces_id=donation_id)


async def find_replacement_id(session: AsyncSession, donation_id: UUID) -> UUID | None:
    await get_record(session, Donation, donation_id)
    return await session.scalar(select(Donation.id).where(Donation.replaces_id == donation_id))


async def update_donation(
    session: AsyncSession, *, donation_id: UUID, body: DonationUpdate, actor: Actor, now: datetime
) -> None:
    donation = await lock_unvoided_donation(session, donation_id)
    if donation.receipt_no is not None:
        raise DonationHasReceiptError(f"Donation {donation_id} has receipt {donation.receipt_no}")
    changes = body.model_dump(exclude_unset=True, exclude=NON_COLUMN_FIELDS)
    _check_date(changes.get("date", donation.date), now)
    if await _keeps_donor(session, donation, body):
        body = body.model_copy(update={"donor_id": donation.donor_id})
    references = await load_references(
        session, donor_id=body.donor_id, campaign_id=body.campaign_id
    )
    if body.campaign_id != donation.campaign_id:
        references.check_campaign()
    is_donation_box = changes.get("is_donation_box", donation.is_donation_box)
    donor = await _resolve_donor(session, body, references, is_donation_box, actor, now)
    changes["donor_id"] = donor and donor.id
    await _apply_edit(session, donation, "updated", changes, body, actor=actor, now=now)


async def move_donation(
    session: AsyncSession, *, donation_id: UUID, body: DonationMove, actor: Actor, now: datetime
) -> None:
    """Credit the donation to another donor. Its receipt, if it has one, stays as issued."""
    donation = await lock_unvoided_donation(session, donation_id)
    references = await load_references(session, donor_id=body.donor_id, campaign_id=None)
    donor = await _resolve_donor(session, body, references, donation.is_donation_box, actor, now)
    changes: dict[str, object] = {"donor_id": donor and donor.id}
    await _apply_edit(session, donation, "moved", changes, body, actor=actor, now=now)


async def void_donation(
    session: AsyncSession,
    *,
    storage: FileStorage,
    donation_id: UUID,
    reason: str,
    actor: Actor,
    now: datetime,
) -> Donation:
    donation = await lock_unvoided_donation(session, donation_id)
    if donation.receipt_file_key is not None:
        await stamp_receipt_void(
            session,
            storage=storage,
            donation_id=donation_id,
            file_key=donation.receipt_file_key,
            reason=reason,
            now=now,
        )
    changes = {"voided": True, "void_reason": reason}
    old_values = apply_changes(donation, changes)
    donation.voided_at = now
    donation.voided_by = actor.user_id
    await record_change(
        session, donation, "voided", actor=actor, now=now, old_values=old_values, new_values=changes
    )
    return donation


async def lock_unvoided_donation(session: AsyncSession, donation_id: UUID) -> Donation:
    donation = await get_record(session, Donation, donation_id, for_update=True)
    if donation.voided:
        raise DonationVoidedError(f"Donation {donation_id} is voided")
    return donation


async def record_change(
    session: AsyncSession,
    donation: Donation,
    action: str,
    *,
    actor: Actor,
    now: datetime,
    new_values: dict[str, object],
    old_values: dict[str, object] | None = None,
) -> None:
    """Write the audit entry and the live event of a change to `donation`."""
    donor = await session.get(Donor, donation.donor_id) if donation.donor_id else None
    add_audit_entry(
        session,
        actor_id=actor.user_id,
        now=now,
        entity="donation",
        entity_id=donation.id,
        entity_label=donor.name if donor else "",
        action=action,
        old_values=old_values,
        new_values=new_values,
    )
    await publish_event(session, f"donation.{action}", donation.id, Permission.DONATIONS)


async def _insert_donation(
    session: AsyncSession,
    body: DonationCreate,
    donor: Donor | DonorRow | None,
    actor: Actor,
    now: datetime,
    replaces_id: UUID | None = None,
) -> dict[str, object]:
    """Return the inserted columns. The others are null."""
    donation_date = body.date or now.date()
    _check_date(donation_date, now)
    donor_id = donor.id if donor else None
    values = body.model_dump(exclude=NON_COLUMN_FIELDS) | {
        "date": donation_date,
        "donor_id": donor_id,
        "replaces_id": replaces_id,
    }
    columns = values | {
        "id": body.id,
        "created_at": now.astimezone(UTC),
        "created_by": actor.user_id,
        "voided": False,
    }
    new_values = {name: value for name, value in values.items() if value}
    donation = NewDonation(body.id, donor_id, donation_date, body.method, body.amount)
    if await check_cash_limit(session, donation, body.cash_limit_acknowledged):
        new_values["cash_limit_acknowledged"] = True
    await insert_audited_donation(
        session, columns=columns, donor_name=donor.name if donor else "", audited_values=new_values
    )
    return columns


async def _apply_edit(
    session: AsyncSession,
    donation: Donation,
    action: str,
    changes: dict[str, object],
    body: DonationUpdate | DonationMove,
    *,
    actor: Actor,
    now: datetime,
) -> None:
    old_values = apply_changes(donation, changes)
    if not old_values:
        return
    new_values = {name: changes[name] for name in old_values}
    if CASH_LIMIT_FIELDS & old_values.keys() and await check_cash_limit(
        session, donation, body.cash_limit_acknowledged
    ):
        new_values["cash_limit_acknowledged"] = True
    await record_change(
        session,
        donation,
        action,
        actor=actor,
        now=now,
        old_values=old_values,
        new_values=new_values,
    )


async def _keeps_donor(session: AsyncSession, donation: Donation, body: DonationUpdate) -> bool:
    """Return whether an edit names no donor, or only repeats the name of the current one."""
    if body.donor_id is not None or body.is_donation_box or donation.donor_id is None:
        return False
    donor_name = await session.scalar(select(Donor.name).where(Donor.id == donation.donor_id))
    return body.donor_name is None or body.get_donor_details() == DonorDetails(donor_name or "")


def _check_date(donation_date: date, now: datetime) -> None:
    if donation_date > now.date():
        message = f"date {donation_date} is after today, {now.date()}"
        raise InvalidInputError(message, fields={"date": "date_in_future"})


async def _resolve_donor(
    session: AsyncSession,
    body: DonorFields,
    references: References,
    is_donation_box: bool,
    actor: Actor,
    now: datetime,
) -> Donor | DonorRow | None:
    has_donor = body.donor_id is not None or body.donor_name is not None
    if is_donation_box and has_donor:
        message = "A donation with isDonationBox takes no donorId or donorName"
        raise InvalidInputError(message, fields={"donorName": "extra_forbidden"})
    if is_donation_box:
        return None
    if not has_donor:
        raise InvalidInputError("donorId or donorName is required", fields={"donorName": "missing"})
    return await resolve_donor(
        session,
        chosen_donor=references.get_chosen_donor(),
        details=body.get_donor_details(),
        actor_id=actor.user_id,
        now=now,
    )
