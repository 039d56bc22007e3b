"""Reads the ledger: pages of donations, and the totals of a filter."""

from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.models import User
from nyas.campaigns.models import Campaign
from nyas.core.database import fetch_one, select_fields
from nyas.core.pagination import fetch_page
from nyas.core.search import match_text
from nyas.donations.models import DailyTotal, Donation
from nyas.donations.schemas import (
    DonationFilter,
    DonationPage,
    DonationQuery,
    DonationRead,
    DonationTotals,
)
from nyas.donors.models import Donor

SELECT_DONATIONS = (
    select_fields(
        Donation,
        DonationRead,
        currency=literal("INR"),
        donor_name=Donor.name,
        donor_email=Donor.email,
        donor_tax_id=Donor.tax_id,
        campaign_title=Campaign.title,
        created_by_name=func.coalesce(func.nullif(User.name, ""), User.email),
    )
    .outerjoin(Donor)
    .outerjoin(Campaign)
    .outerjoin(User, User.id == Donation.created_by)
)


async def get_donation(session: AsyncSession, donation_id: UUID) -> DonationRead:
    return await fetch_one(
        session, SELECT_DONATIONS.where(Donation.id == donation_id), DonationRead
    )


async def list_donations(session: AsyncSession, query: DonationQuery) -> DonationPage:
    page = await fetch_page(
        session,
        SELECT_DONATIONS.where(*build_conditions(query)),
        DonationRead,
        query=query,
        sort_key=[Donation.date, Donation.entry_number],
        descending=True,
    )
    totals = await get_totals(session, query) if query.cursor is None else None
    return DonationPage(items=page.items, next_cursor=page.next_cursor, totals=totals)


async def get_totals(session: AsyncSession, ledger_filter: DonationFilter) -> DonationTotals:
    if ledger_filter.search or ledger_filter.campaign_id or ledger_filter.donor_id:
        statement = select(func.count(), func.sum(Donation.amount)).where(
            ~Donation.voided, *build_conditions(ledger_filter)
        )
    else:
        statement = select(
            func.sum(DailyTotal.donation_count), func.sum(DailyTotal.total_amount)
        ).where(*_build_day_conditions(DailyTotal, ledger_filter))
    donation_count, total_amount = (await session.execute(statement)).one()
    return DonationTotals(donation_count=donation_count or 0, total_amount=total_amount or 0)


def build_conditions(ledger_filter: DonationFilter) -> list[ColumnElement[bool]]:
    conditions = _build_day_conditions(Donation, ledger_filter)
    if ledger_filter.campaign_id:
        conditions.append(Donation.campaign_id == ledger_filter.campaign_id)
    if ledger_filter.donor_id:
        conditions.append(Donation.donor_id == ledger_filter.donor_id)
    if search := ledger_filter.search:
        donor_ids = select(Donor.id).where(match_text(search, Donor.name)).correlate(None)
        references = (Donation.receipt_no, Donation.paper_receipt_no, Donation.payment_reference)
        conditions.append(
            or_(
                Donation.donor_id == any_(func.array(donor_ids.scalar_subquery())),
                match_text(search, *references),
            )
        )
    return conditions


def _build_day_conditions(
    table: type[Donation] | type[DailyTotal], ledger_filter: DonationFilter
) -> list[ColumnElement[bool]]:
    conditions = []
    if ledger_filter.date_from:
        conditions.append(table.date >= ledger_filter.date_from)
    if ledger_filter.date_to:
        conditions.append(table.date <= ledger_filter.date_to)
    if ledger_filter.method:
        conditions.append(table.method == ledger_filter.method)
    return conditions
