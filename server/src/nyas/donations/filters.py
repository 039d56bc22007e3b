"""Turns a ledger filter into bound parameters, and their names into SQL conditions."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, or_
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.search import build_pattern
from nyas.donations.models import DailyTotal, Donation
from nyas.donations.schemas import DonationFilter, DonationTotals
from nyas.donations.search import PATTERN, find_matches, match_reference

COLUMN_FIELDS = set(DonationFilter.model_fields) - {"search"}
ANY_MATCHED_DONOR = any_(bindparam("donor_ids", type_=ARRAY(Uuid)))


@dataclass(frozen=True)
class ResolvedFilter:
    # One for each field in use. A search becomes `donor_ids`, and also `pattern` if any receipt
    # number or payment reference matches it.
    parameters: dict[str, object]
    # Known already if the filter selects by the donors of a search and by nothing else.
    totals: DonationTotals | None = None


async def resolve_filter(session: AsyncSession, ledger_filter: DonationFilter) -> ResolvedFilter:
    parameters = ledger_filter.model_dump(include=COLUMN_FIELDS, exclude_none=True)
    if not ledger_filter.search:
        return ResolvedFilter(parameters)
    matches = await find_matches(session, ledger_filter.search)
    parameters["donor_ids"] = matches.donor_ids
    if matches.reference_count:
        parameters["pattern"] = build_pattern(ledger_filter.search)
    if parameters.keys() != {"donor_ids"}:
        return ResolvedFilter(parameters)
    totals = DonationTotals(
        donation_count=matches.donation_count, total_amount=matches.total_amount
    )
    return ResolvedFilter(parameters, totals)


def build_conditions(parameter_names: Collection[str]) -> list[ColumnElement[bool]]:
    conditions = build_day_conditions(Donation, parameter_names)
    if "campaign_id" in parameter_names:
        conditions.append(Donation.campaign_id == bindparam("campaign_id"))
    if "donor_id" in parameter_names:
        conditions.append(Donation.donor_id == bindparam("donor_id"))
    if "pattern" in parameter_names:
        conditions.append(or_(Donation.donor_id == ANY_MATCHED_DONOR, match_reference(PATTERN)))
    elif "donor_ids" in parameter_names:
        conditions.append(Donation.donor_id == ANY_MATCHED_DONOR)
    return conditions


def build_day_conditions(
    table: type[Donation] | type[DailyTotal], parameter_names: Collection[str]
) -> list[ColumnElement[bool]]:
    conditions = {
        "date_from": table.date >= bindparam("date_from"),
        "date_to": table.date <= bindparam("date_to"),
        "method": table.method == bindparam("method"),
    }
    return [condition for name, condition in conditions.items() if name in parameter_names]
