"""Writes the ledger. Locks are taken in the order donation, donor, totals."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas import tax
from nyas.campaigns.models import Campaign
from nyas.core.audit import add_audit_entry
from nyas.core.database import apply_changes, get_record
from nyas.core.errors import InvalidInputError
from nyas.core.live_events import publish_event
from nyas.core.permissions import Actor, Permission
from nyas.core.storage import FileStorage
from nyas.donations.errors import (
    CampaignClosedError,
    CashLimitExceededError,
    DonationHasReceiptError,
    DonationVoidedError,
)
from nyas.donations.models import Donation, PaymentMethod
from nyas.donations.schemas import DonationCreate, DonationUpdate, DonorFields
from nyas.donors.matching import resolve_donor
from nyas.donors.models import Donor
from nyas.receipts.issuing import stamp_receipt_void

DONOR_FIELDS = set(DonorFields.model_fields)
NON_COLUMN_FIELDS = DONOR_FIELDS | {"id", "currency", "cash_limit_acknowledged"}
CASH_LIMIT_FIELDS = {"amount", "method", "date", "donor_id"}


async def create_donation(
    session: AsyncSession, *, body: DonationCreate, actor: Actor, now: datetime
) -> Donation:
    values = body.model_dump(exclude=NON_COLUMN_FIELDS) | {"date": body.date or now.date()}
    _check_date(values["date"], now)
    await _check_campaign(session, body.campaign_id)
    donor = await _resolve_donor(session, body, body.is_donation_box, actor, now)
    values["donor_id"] = donor and donor.id
    donation = Donation(id=body.id, created_at=now, created_by=actor.user_id, **values)
    if await _check_cash_limit(session, donation, body.cash_limit_acknowledged):
        values["cash_limit_acknowledged"] = True
    session.add(donation)
    new_values = {name: value for name, value in values.items() if value}
    await record_change(session, donation, "created", actor=actor, now=now, new_values=new_values)
    return donation


async def update_donation(
    session: AsyncSession, *, donation_id: UUID, body: DonationUpdate, actor: Actor, now: datetime
) -> None:
    donation = await lock_unvoided_donation(session, donation_id)
    if donation.receipt_no is not None:
        raise DonationHasReceiptError(f"Donation {donation_id} has receipt {donation.receipt_no}")
    changes = body.model_dump(exclude_unset=True, exclude=NON_COLUMN_FIELDS)
    _check_date(changes.get("date", donation.date), now)
    if body.campaign_id != donation.campaign_id:
        await _check_campaign(session, body.campaign_id)
    if body.donor_id is None and body.donor_name is None and not body.is_donation_box:
        body = body.model_copy(update={"donor_id": donation.donor_id})
    is_donation_box = changes.get("is_donation_box", donation.is_donation_box)
    donor = await _resolve_donor(session, body, is_donation_box, actor, now)
    changes["donor_id"] = donor and donor.id

    old_values = apply_changes(donation, changes)
    if not old_values:
        return
    new_values = {name: changes[name] for name in old_values}
    if CASH_LIMIT_FIELDS & old_values.keys() and await _check_cash_limit(
        session, donation, body.cash_limit_acknowledged
    ):
        new_values["cash_limit_acknowledged"] = True
    await record_change(
        session,
        donation,
        "updated",
        actor=actor,
        now=now,
        old_values=old_values,
        new_values=new_values,
    )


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


def _check_date(donation_date: date, now: datetime) -> None:
    if donation_date > now.date():
        message = f"date {donation_date} is after today, {now.date()}"
        raise InvalidInputError(message, fields={"date": "date_in_future"})


async def _check_campaign(session: AsyncSession, campaign_id: UUID | None) -> None:
    if campaign_id is None:
        return
    campaign = await session.get(Campaign, campaign_id)
    if campaign is None:
        message = f"No campaign has id {campaign_id}"
        raise InvalidInputError(message, fields={"campaignId": "not_found"})
    if not campaign.active:
        raise CampaignClosedError(f"Campaign {campaign_id} is closed", title=campaign.title)


async def _resolve_donor(
    session: AsyncSession, body: DonorFields, is_donation_box: bool, actor: Actor, now: datetime
) -> Donor | None:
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
        donor_id=body.donor_id,
        details=body.get_donor_details(),
        actor_id=actor.user_id,
        now=now,
    )


async def _check_cash_limit(session: AsyncSession, donation: Donation, acknowledged: bool) -> bool:
    """Return whether the donor's cash of the day reaches the limit; raise unless `acknowledged`.

    The caller holds the donor's row lock, so simultaneous donations are counted in turn.
    """
    if donation.method != PaymentMethod.CASH or donation.donor_id is None:
        return False
    other_cash = await session.scalar(
        select(func.sum(Donation.amount)).where(
            Donation.donor_id == donation.donor_id,
            Donation.date == donation.date,
            Donation.method == PaymentMethod.CASH,
            Donation.id != donation.id,
            ~Donation.voided,
        )
    )
    day_total = donation.amount + int(other_cash or 0)
    is_over_limit = day_total >= tax.CASH_PROHIBITION_PAISE
    if is_over_limit and not acknowledged:
        raise CashLimitExceededError(
            f"The donor's cash on {donation.date} totals {day_total} paise, at or over "
            f"{tax.CASH_PROHIBITION_PAISE}; send cashLimitAcknowledged to record it",
            day_total_amount=day_total,
            limit_amount=tax.CASH_PROHIBITION_PAISE,
        )
    return is_over_limit
