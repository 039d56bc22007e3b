"""Reads the ledger: pages of donations, and the totals of a filter."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.models import User
from nyas.campaigns.models import Campaign, CampaignTotal
from nyas.core.database import AnySelect, fetch_one, select_fields
from nyas.core.pagination import fetch_page
from nyas.donations.models import DailyTotal, Donation
from nyas.donations.schemas import (
    DonationFilter,
    DonationPage,
    DonationQuery,
    DonationRead,
    DonationTotals,
)
from nyas.donations.search import SearchMatches, find_matches
from nyas.donors.models import Donor, DonorTotal

FILTER_FIELDS = tuple(DonationFilter.model_fields)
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
SELECT_DONATION = SELECT_DONATIONS.where(Donation.id == bindparam("id"))
SUM_DONATIONS = select(func.count(), func.sum(Donation.amount)).where(~Donation.voided)
SUM_DAILY_TOTALS, SUM_CAMPAIGN_TOTALS, SUM_DONOR_TOTALS = (
    select(func.sum(table.donation_count), func.sum(table.total_amount))
    for table in (DailyTotal, CampaignTotal, DonorTotal)
)


async def get_donation(session: AsyncSession, donation_id: UUID) -> DonationRead:
    return await fetch_one(session, SELECT_DONATION, DonationRead, id=donation_id)


async def list_donations(session: AsyncSession, query: DonationQuery) -> DonationPage:
    matches = await find_matches(session, query.search)
    conditions = build_conditions(query, matches)
    page = await fetch_page(
        session,
        SELECT_DONATIONS.where(*conditions),
        DonationRead,
        query=query,
        sort_key=[Donation.date, Donation.entry_number],
        descending=True,
    )
    totals = None
    if query.cursor is None:
        statement = _select_stored_totals(query, matches)
        totals = await fetch_totals(
            session, SUM_DONATIONS.where(*conditions) if statement is None else statement
        )
    return DonationPage(items=page.items, next_cursor=page.next_cursor, totals=totals)


async def fetch_totals(session: AsyncSession, statement: AnySelect) -> DonationTotals:
    connection = await session.connection()
    donation_count, total_amount = (await connection.execute(statement)).one()
    return DonationTotals(donation_count=donation_count or 0, total_amount=total_amount or 0)


def build_conditions(
    ledger_filter: DonationFilter, matches: SearchMatches | None
) -> list[ColumnElement[bool]]:
    conditions = _build_day_conditions(Donation, ledger_filter)
    if ledger_filter.campaign_id:
        conditions.append(Donation.campaign_id == ledger_filter.campaign_id)
    if ledger_filter.donor_id:
        conditions.append(Donation.donor_id == ledger_filter.donor_id)
    if matches:
        conditions.append(matches.match_donations())
    return conditions


def _select_stored_totals(
    ledger_filter: DonationFilter, matches: SearchMatches | None
) -> AnySelect | None:
    """Select the filter's totals from a totals table, or return None if none has its dimensions."""
    used_fields = {name for name in FILTER_FIELDS if getattr(ledger_filter, name)}
    if used_fields <= {"date_from", "date_to", "method"}:
        return SUM_DAILY_TOTALS.where(*_build_day_conditions(DailyTotal, ledger_filter))
    if used_fields == {"campaign_id"}:
        return SUM_CAMPAIGN_TOTALS.where(CampaignTotal.campaign_id == ledger_filter.campaign_id)
    if used_fields == {"search"} and matches and not matches.has_references:
        return SUM_DONOR_TOTALS.where(matches.match_donors(DonorTotal.donor_id))
    return None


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
