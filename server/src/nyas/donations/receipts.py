"""Gives donations their receipts. Locks are taken in the order donation, receipt settings."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nyas.campaigns.models import Campaign
from nyas.core.database import get_record
from nyas.core.pagination import fetch_page
from nyas.core.permissions import Actor
from nyas.core.storage import FileStorage
from nyas.donations import filters, ledger
from nyas.donations.document_rows import build_donation_rows, build_donor_rows
from nyas.donations.errors import DonationBoxHasNoReceiptError, DonationHasPaperReceiptError
from nyas.donations.models import Donation, PaymentMethod
from nyas.donations.schemas import DonationPage, DonationQuery, DonationRead
from nyas.donations.service import lock_unvoided_donation, record_change
from nyas.donors.models import Donor
from nyas.receipts.issuing import ReceiptSubject, issue_receipt

LACKS_RECEIPT = (
    Donation.receipt_no.is_(None),
    Donation.paper_receipt_no.is_(None),
    ~Donation.is_donation_box,
    ~Donation.voided,
)


async def list_missing_receipts(session: AsyncSession, query: DonationQuery) -> DonationPage:
    """List the filter's donations that can get a receipt, oldest first, as they are numbered."""
    parameters = (await filters.resolve_filter(session, query)).parameters
    conditions = [*filters.build_conditions(parameters), *LACKS_RECEIPT]
    page = await fetch_page(
        session,
        ledger.SELECT_DONATIONS.where(*conditions),
        DonationRead,
        query=query,
        sort_key=[Donation.date, Donation.entry_number],
        descending=False,
        parameters=parameters,
    )
    totals = None
    if query.cursor is None:
        totals = await ledger.fetch_totals(
            session, ledger.SUM_DONATIONS.where(*conditions), parameters
        )
    return DonationPage(items=page.items, next_cursor=page.next_cursor, totals=totals)


async def generate_receipt(
    session: AsyncSession, *, storage: FileStorage, donation_id: UUID, actor: Actor, now: datetime
) -> None:
    """Issue the donation's receipt, unless it has one already."""
    donation = await lock_unvoided_donation(session, donation_id)
    if donation.receipt_no is not None:
        return
    if donation.donor_id is None:
        raise DonationBoxHasNoReceiptError(f"Donation {donation_id} is a donation-box collection")
    if donation.paper_receipt_no is not None:
        raise DonationHasPaperReceiptError(
            f"Donation {donation_id} has paperReceiptNo {donation.paper_receipt_no}"
        )
    donor = await get_record(session, Donor, donation.donor_id)
    campaign = await session.get(Campaign, donation.campaign_id) if donation.campaign_id else None
    subject = ReceiptSubject(
        donation_id=donation.id,
        date=donation.date,
        amount=donation.amount,
        is_cash=donation.method == PaymentMethod.CASH,
        donor_name=donor.name,
        details=[
            *build_donor_rows(donor),
            *build_donation_rows(donation, campaign.title if campaign else None),
        ],
    )
    receipt = await issue_receipt(session, storage=storage, subject=subject, now=now)
    donation.receipt_no = receipt.receipt_no
    donation.receipt_file_key = receipt.file_key
    donation.receipt_issued_at = now
    new_values: dict[str, object] = {"receipt_no": receipt.receipt_no}
    await record_change(
        session, donation, "receipt_issued", actor=actor, now=now, new_values=new_values
    )
