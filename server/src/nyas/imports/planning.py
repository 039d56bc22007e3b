"""Works out what a parsed ledger would add. A dry run and a real import share this plan."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field, fields
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    CompoundSelect,
    Date,
    Text,
    any_,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from nyas import tax
from nyas.campaigns.models import Campaign
from nyas.donations.models import Donation, PaymentMethod
from nyas.donors.matching import DonorDetails
from nyas.donors.models import Donor
from nyas.imports.cells import fold_text
from nyas.imports.donor_index import DonorIndex, IndexedDonor
from nyas.imports.duplicates import KnownDonation, compare_rows
from nyas.imports.models import ImportedRow, LedgerImport
from nyas.imports.parsing import ParsedLedger
from nyas.imports.rows import LedgerRow
from nyas.imports.schemas import RowIssue, RowIssueCode

# Rows are fetched in batches, between which the event loop serves other requests.
FETCH_BATCH_SIZE = 2000
# What a ledger writes in its purpose column for a donation without a campaign.
NO_CAMPAIGN_TITLES = ("", "general", "general donation")


@dataclass(frozen=True, slots=True)
class PlannedDonation:
    id: UUID
    row: LedgerRow
    donor_id: UUID | None
    campaign_id: UUID | None


@dataclass
class ImportPlan:
    duplicate_count: int
    errors: list[RowIssue]
    warnings: list[RowIssue]
    # These stay empty if there is an error.
    donations: list[PlannedDonation] = field(default_factory=list)
    new_donors: list[IndexedDonor] = field(default_factory=list)
    changed_donors: list[IndexedDonor] = field(default_factory=list)
    new_campaign_titles: dict[UUID, str] = field(default_factory=dict)


async def plan_import(session: AsyncSession, ledger: ParsedLedger) -> ImportPlan:
    known_donations = await _fetch_known_donations(session, ledger.rows)
    comparison = await asyncio.to_thread(compare_rows, ledger.rows, known_donations)
    plan = ImportPlan(
        duplicate_count=comparison.duplicate_count,
        errors=ledger.errors + comparison.errors,
        warnings=ledger.warnings + comparison.warnings,
    )
    if plan.errors:
        return plan
    known_donors = await _fetch_known_donors(session, comparison.new_rows)
    campaigns = await session.execute(select(Campaign.title, Campaign.id).order_by(Campaign.active))
    campaign_ids = {fold_text(title): campaign_id for title, campaign_id in campaigns}
    await asyncio.to_thread(_add_donations, plan, comparison.new_rows, known_donors, campaign_ids)
    plan.warnings += await asyncio.to_thread(_check_cash_limit, plan.donations, known_donations)
    return plan


async def _fetch_known_donations(
    session: AsyncSession, rows: list[LedgerRow]
) -> list[KnownDonation]:
    """Fetch the donations that `rows` can repeat or conflict with, but none of a voided import."""
    statement = (
        select(
            Donation.date,
            Donation.amount,
            Donation.method,
            Donation.donor_id,
            Donor.name.label("donor_name"),
            Donation.paper_receipt_no,
            Donation.receipt_no,
            Donation.voided,
            ImportedRow.match_key.label("imported_key"),
        )
        .outerjoin(Donor)
        .outerjoin(ImportedRow, ImportedRow.donation_id == Donation.id)
        .outerjoin(LedgerImport, LedgerImport.id == Donation.import_id)
        .where(LedgerImport.voided_at.is_(None), Donation.id.in_(_select_related_ids(rows)))
    )
    result = await session.stream(statement)
    return [
        KnownDonation(**values)
        async for batch in result.mappings().partitions(FETCH_BATCH_SIZE)
        for values in batch
    ]


def _select_related_ids(rows: list[LedgerRow]) -> CompoundSelect[UUID]:
    """Select by the dates of `rows`, and the numbered donations of their paper numbers' years."""
    any_date = any_(literal(list({row.date for row in rows}), ARRAY(Date)))
    tax_years = {tax.get_tax_year(row.date) for row in rows if row.paper_receipt_no is not None}
    has_number = Donation.paper_receipt_no.is_not(None) | Donation.receipt_no.is_not(None)
    return union_all(
        select(Donation.id).where(Donation.date == any_date),
        select(ImportedRow.donation_id).where(ImportedRow.date == any_date),
        *(
            select(Donation.id).where(
                has_number, Donation.date.between(*tax.get_tax_year_range(year))
            )
            for year in tax_years
        ),
    )


async def _fetch_known_donors(
    session: AsyncSession, rows: list[LedgerRow]
) -> dict[UUID, DonorDetails]:
    names = list({row.donor.name for row in rows if row.donor})
    tax_ids = list({row.donor.tax_id for row in rows if row.donor and row.donor.tax_id})
    lower_names = select(func.lower(func.unnest(literal(names, ARRAY(Text)))))
    # A union, since each half then uses its index.
    donor_ids = union_all(
        select(Donor.id).where(func.lower(Donor.name).in_(lower_names)),
        select(Donor.id).where(Donor.tax_id == any_(literal(tax_ids, ARRAY(Text)))),
    )
    statement = (
        select(Donor.id, *(getattr(Donor, detail.name) for detail in fields(DonorDetails)))
        .where(Donor.id.in_(donor_ids))
        .order_by(Donor.created_at, Donor.id)
    )
    result = await session.stream(statement)
    return {
        donor_id: DonorDetails(*details)
        async for batch in result.partitions(FETCH_BATCH_SIZE)
        for donor_id, *details in batch
    }


def _add_donations(
    plan: ImportPlan,
    rows: list[LedgerRow],
    known_donors: dict[UUID, DonorDetails],
    campaign_ids: dict[str, UUID],
) -> None:
    donor_index = DonorIndex(known_donors)
    for row in rows:
        title = row.campaign_title or ""
        title_key = fold_text(title)
        if title_key not in campaign_ids and title_key not in NO_CAMPAIGN_TITLES:
            campaign_ids[title_key] = new_id = uuid4()
            plan.new_campaign_titles[new_id] = title
        donor_id = donor_index.resolve_donor_id(row.donor) if row.donor else None
        campaign_id = campaign_ids.get(title_key)
        plan.donations.append(PlannedDonation(uuid4(), row, donor_id, campaign_id))
    plan.new_donors = [donor for donor in donor_index.donors if donor.is_new]
    plan.changed_donors = [
        donor for donor in donor_index.donors if donor.is_changed and not donor.is_new
    ]


def _check_cash_limit(
    donations: list[PlannedDonation], known_donations: list[KnownDonation]
) -> list[RowIssue]:
    new_cash = [
        donation
        for donation in donations
        if donation.donor_id and donation.row.method == PaymentMethod.CASH
    ]
    day_totals: Counter[tuple[UUID | None, date]] = Counter()
    for known in known_donations:
        if known.method == PaymentMethod.CASH and not known.voided:
            day_totals[known.donor_id, known.date] += known.amount
    for donation in new_cash:
        day_totals[donation.donor_id, donation.row.date] += donation.row.amount
    return [
        RowIssue(
            row_number=donation.row.row_number,
            code=RowIssueCode.CASH_LIMIT_EXCEEDED,
            message=f"The donor's cash on {donation.row.date} totals {day_total} paise, "
            f"at or over {tax.CASH_PROHIBITION_PAISE}",
            other_amount=day_total,
            other_date=donation.row.date,
        )
        for donation in new_cash
        if (day_total := day_totals[donation.donor_id, donation.row.date])
        >= tax.CASH_PROHIBITION_PAISE
    ]
