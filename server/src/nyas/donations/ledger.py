"""Reads the ledger: pages of donations, and the totals of a filter."""

from collections.abc import Mapping
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.auth.models import USER_DISPLAY_NAME, User
from nyas.campaigns.models import Campaign, CampaignTotal
from nyas.core.database import AnySelect, execute_statement, fetch_one, select_fields
from nyas.core.pagination import fetch_row_page
from nyas.core.row_response import label_with_aliases
from nyas.donations import filters
from nyas.donations.models import DailyTotal, Donation
from nyas.donations.schemas import DonationQuery, DonationRead, DonationTotals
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
        created_by_name=USER_DISPLAY_NAME,
    )
    .outerjoin(Donor)
    .outerjoin(Campaign)
    .outerjoin(User, User.id == Donation.created_by)
)
SELECT_DONATION = SELECT_DONATIONS.where(Donation.id == bindparam("id"))
SUM_DONATIONS = select(func.count(), func.sum(Donation.amount)).where(~Donation.voided)


async def get_donation(session: AsyncSession, donation_id: UUID) -> DonationRead:
    return await fetch_one(session, SELECT_DONATION, DonationRead, id=donation_id)


async def list_donations(session: AsyncSession, query: DonationQuery) -> dict[str, object]:
    """Return a `DonationPage` in its JSON form, since models would double the time of an export."""
    resolved = await filters.resolve_filter(session, query)
    parameter_names = frozenset(resolved.parameters)
    page = await fetch_row_page(
        session,
        _select_rows(parameter_names),
        query=query,
        sort_key=[Donation.date, Donation.entry_number],
        descending=True,
        parameters=resolved.parameters,
    )
    content: dict[str, object] = {"items": page.items, "nextCursor": page.next_cursor}
    if query.cursor is not None:
        return content | {"totals": None}
    totals = resolved.totals or await fetch_totals(
        session, _select_totals(parameter_names), resolved.parameters
    )
    return content | {"totals": totals.model_dump(by_alias=True)}


async def fetch_totals(
    session: AsyncSession, statement: AnySelect, parameters: Mapping[str, object]
) -> DonationTotals:
    donation_count, total_amount = (await execute_statement(session, statement, parameters)).one()
    return DonationTotals(donation_count=donation_count or 0, total_amount=total_amount or 0)


# Building a statement costs as much as running it, so each combination of filters is built once.
@cache
def _select_rows(parameter_names: frozenset[str]) -> AnySelect:
    statement = label_with_aliases(SELECT_DONATIONS, DonationRead)
    return statement.where(*filters.build_conditions(parameter_names))


@cache
def _select_totals(parameter_names: frozenset[str]) -> AnySelect:
    """Read a totals table if one has the filter's dimensions, and sum the donations otherwise."""
    if parameter_names <= {"date_from", "date_to", "method"}:
        conditions = filters.build_day_conditions(DailyTotal, parameter_names)
        return _sum_totals(DailyTotal).where(*conditions)
    if parameter_names == {"campaign_id"}:
        return _sum_totals(CampaignTotal).where(
            CampaignTotal.campaign_id == bindparam("campaign_id")
        )
    return SUM_DONATIONS.where(*filters.build_conditions(parameter_names))


def _sum_totals(table: type[DailyTotal | CampaignTotal]) -> AnySelect:
    return select(func.sum(table.donation_count), func.sum(table.total_amount))
