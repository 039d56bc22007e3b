"""Sorts a tax year's donations into the statement's groups, by the donors' current details."""

from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression, Subquery, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from nyas import tax
from nyas.core.database import select_fields
from nyas.core.pagination import Page, fetch_page
from nyas.donations.models import Donation, PaymentMethod
from nyas.donors.models import Donor
from nyas.receipts.models import TaxApproval
from nyas.reports.schemas import (
    GroupTotals,
    StatementDonor,
    StatementDonorQuery,
    StatementGroup,
    StatementReadiness,
)
from nyas.reports.service import sum_totals

# A donation count and an amount.
Sums = tuple[ColumnElement[int], ColumnElement[int]]

# The portal needs exact values, so text that a spreadsheet would run is repaired, not escaped.
FORMULA_START = "^[=+@\t\r-]"
STARTS_WITH_FORMULA = Donor.name.regexp_match(FORMULA_START) | func.coalesce(
    Donor.address, ""
).regexp_match(FORMULA_START)
IS_DONOR_READY = Donor.tax_id.is_not(None) & Donor.address.is_not(None) & ~STARTS_WITH_FORMULA
IS_COVERED_BY_APPROVAL = Donation.date.between(TaxApproval.valid_from, TaxApproval.valid_to)


def is_counted_in_year(tax_year: int) -> ColumnElement[bool]:
    return Donation.date.between(*tax.get_tax_year_range(tax_year)) & ~Donation.voided


async def get_readiness(session: AsyncSession, tax_year: int) -> StatementReadiness:
    donors = _select_donor_sums(tax_year)
    columns = []
    for group, (donation_count, total_amount) in _build_group_sums(donors).items():
        columns += [
            func.count(Donor.id).filter(donation_count > 0).label(f"{group}_donors"),
            func.coalesce(func.sum(donation_count), 0).label(f"{group}_count"),
            func.coalesce(func.sum(total_amount), 0).label(f"{group}_amount"),
        ]
    statement = select(*columns).select_from(donors).outerjoin(Donor, Donor.id == donors.c.donor_id)
    figures = (await session.execute(statement)).mappings().one()
    groups = {
        group: GroupTotals(
            donor_count=figures[f"{group}_donors"],
            donation_count=figures[f"{group}_count"],
            total_amount=figures[f"{group}_amount"],
        )
        for group in StatementGroup
    }
    shares = [
        groups[group]
        for group in (
            StatementGroup.READY,
            StatementGroup.NEEDS_REPAIR,
            StatementGroup.DONATION_BOX,
        )
    ]
    first_date, last_date = tax.get_tax_year_range(tax_year)
    return StatementReadiness.model_validate(
        {
            "form": tax.get_act(first_date).statement_form,
            "due_date": date(last_date.year, 5, 31),
            "totals": sum_totals(shares),
            **{group.value: totals for group, totals in groups.items()},
        }
    )


async def list_group_donors(
    session: AsyncSession, query: StatementDonorQuery
) -> Page[StatementDonor]:
    donors = _select_donor_sums(query.tax_year)
    donation_count, total_amount = _build_group_sums(donors)[query.group]
    statement = (
        select_fields(
            Donor,
            StatementDonor,
            donation_count=donation_count,
            total_amount=total_amount,
            lacks_tax_id=Donor.tax_id.is_(None),
            lacks_address=Donor.address.is_(None),
            starts_with_formula=STARTS_WITH_FORMULA,
        )
        .join(donors, Donor.id == donors.c.donor_id)
        .where(donation_count > 0)
    )
    sort_key = [Donor.lower_name, Donor.id]
    return await fetch_page(
        session, statement, StatementDonor, query=query, sort_key=sort_key, descending=False
    )


def _select_donor_sums(tax_year: int) -> Subquery:
    """Select one row for each donor of the year, and one without `donor_id` for the box."""
    is_cash = (Donation.method == PaymentMethod.CASH) & ~Donation.is_donation_box
    day_cash = (
        func.sum(Donation.amount)
        .filter(is_cash)
        .over(partition_by=[Donation.donor_id, Donation.date])
    )
    donations = (
        select(
            Donation.donor_id,
            Donation.amount,
            true().label("all"),
            is_cash.label("cash"),
            (is_cash & (Donation.amount > tax.MAX_DEDUCTIBLE_CASH_PAISE)).label("large_cash"),
            (is_cash & (day_cash >= tax.CASH_PROHIBITION_PAISE)).label("prohibited_cash"),
            TaxApproval.number.is_(None).label("uncovered"),
        )
        .outerjoin(TaxApproval, IS_COVERED_BY_APPROVAL)
        .where(is_counted_in_year(tax_year))
        .subquery()
    )
    donor_id, amount, *flags = donations.c
    counts = (func.count().filter(flag).label(f"{flag.name}_count") for flag in flags)
    amounts = (func.sum(amount).filter(flag).label(f"{flag.name}_amount") for flag in flags)
    return select(donor_id, *counts, *amounts).group_by(donor_id).subquery()


def _build_group_sums(donors: Subquery) -> dict[StatementGroup, Sums]:
    """Return each group's donation count and amount for one row of `donors` joined to `Donor`."""

    def pick_sums(flag: str, applies_to_donor: SQLColumnExpression[bool]) -> Sums:
        return (
            case((applies_to_donor, donors.c[f"{flag}_count"]), else_=0),
            case((applies_to_donor, donors.c[f"{flag}_amount"]), else_=0),
        )

    is_box = donors.c.donor_id.is_(None)
    has_high_yearly_cash = donors.c.cash_amount > tax.MAX_DEDUCTIBLE_CASH_PAISE
    return {
        StatementGroup.READY: pick_sums("all", IS_DONOR_READY),
        StatementGroup.NEEDS_REPAIR: pick_sums("all", ~is_box & ~IS_DONOR_READY),
        StatementGroup.DONATION_BOX: pick_sums("all", is_box),
        StatementGroup.ANONYMOUS: pick_sums("all", Donor.address.is_(None)),
        StatementGroup.FOREIGN_SOURCE: pick_sums("all", Donor.is_foreign_source),
        StatementGroup.PROHIBITED_CASH: pick_sums("prohibited_cash", ~is_box),
        StatementGroup.NON_DEDUCTIBLE_CASH: pick_sums("large_cash", ~is_box),
        StatementGroup.YEARLY_CASH_OVER_LIMIT: pick_sums("cash", has_high_yearly_cash),
        StatementGroup.WITHOUT_APPROVAL: pick_sums("uncovered", IS_DONOR_READY),
    }
