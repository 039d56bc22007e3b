"""A donor's giving by tax year, and the PDF statement of one year."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas import tax
from nyas.campaigns.models import Campaign
from nyas.core.database import get_record
from nyas.core.errors import NotFoundError
from nyas.donations.document_rows import build_donor_rows, format_purpose
from nyas.donations.errors import StatementTooLongError
from nyas.donations.labels import METHOD_LABELS
from nyas.donations.models import Donation
from nyas.donations.schemas import DonorTaxYear
from nyas.donors.models import Donor
from nyas.receipts.documents import Letterhead, build_letterhead, render_pdf
from nyas.receipts.formatting import format_amount, format_amount_in_words, format_date
from nyas.receipts.service import load_settings

MAX_STATEMENT_ROW_COUNT = 2000


class StatementRow(BaseModel):
    date: str
    receipt_no: str | None
    purpose: str
    method: str
    amount: str


class StatementContent(BaseModel):
    letterhead: Letterhead
    tax_year: str
    issue_date: str
    donor_name: str
    details: list[tuple[str, str]]
    total_amount: str
    total_in_words: str
    certificate_form: str
    rows: list[StatementRow]


async def list_tax_years(session: AsyncSession, donor_id: UUID) -> list[DonorTaxYear]:
    """Return the tax years in which the donor gave, the latest first."""
    await get_record(session, Donor, donor_id)
    day_totals = await session.execute(
        select(Donation.date, func.count(), func.sum(Donation.amount))
        .where(Donation.donor_id == donor_id, ~Donation.voided)
        .group_by(Donation.date)
        .order_by(Donation.date.desc())
    )
    years: dict[int, DonorTaxYear] = {}
    for day, donation_count, total_amount in day_totals:
        tax_year = tax.get_tax_year(day)
        year = years.setdefault(
            tax_year, DonorTaxYear(tax_year=tax_year, donation_count=0, total_amount=0)
        )
        year.donation_count += donation_count
        year.total_amount += int(total_amount)
    return list(years.values())


async def render_statement(
    session: AsyncSession, *, donor_id: UUID, tax_year: int, now: datetime
) -> bytes:
    donor = await get_record(session, Donor, donor_id)
    letterhead = build_letterhead(await load_settings(session))
    first_day, last_day = tax.get_tax_year_range(tax_year)
    result = await session.execute(
        select(Donation, Campaign.title)
        .outerjoin(Campaign)
        .where(
            Donation.donor_id == donor_id,
            Donation.date.between(first_day, last_day),
            ~Donation.voided,
        )
        .order_by(Donation.date, Donation.entry_number)
        .limit(MAX_STATEMENT_ROW_COUNT + 1)
    )
    rows = result.all()
    if not rows:
        raise NotFoundError(f"Donor {donor_id} has no donation in taxYear {tax_year}")
    if len(rows) > MAX_STATEMENT_ROW_COUNT:
        raise StatementTooLongError(
            f"Donor {donor_id} has over {MAX_STATEMENT_ROW_COUNT} donations in taxYear {tax_year}",
            max_row_count=MAX_STATEMENT_ROW_COUNT,
        )
    total_amount = sum(donation.amount for donation, _ in rows)
    content = StatementContent(
        letterhead=letterhead,
        tax_year=tax.format_tax_year(tax_year),
        issue_date=format_date(now.date()),
        donor_name=donor.name,
        details=[
            *build_donor_rows(donor),
            ("Period", f"{format_date(first_day)} to {format_date(last_day)}"),
        ],
        total_amount=format_amount(total_amount),
        total_in_words=format_amount_in_words(total_amount),
        certificate_form=tax.get_act(first_day).certificate_form,
        rows=[_build_row(donation, campaign_title) for donation, campaign_title in rows],
    )
    return await render_pdf("statement", content, now)


def _build_row(donation: Donation, campaign_title: str | None) -> StatementRow:
    return StatementRow(
        date=format_date(donation.date),
        receipt_no=donation.receipt_no or donation.paper_receipt_no,
        purpose=format_purpose(donation.donation_type, campaign_title),
        method=METHOD_LABELS[donation.method],
        amount=format_amount(donation.amount),
    )
