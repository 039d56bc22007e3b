"""Resolves a ledger search to donors, of whom there are far fewer than donations."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, any_, bindparam, case, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import AnySelect, execute_statement
from nyas.core.query_plans import PLAN_EACH_RUN, REUSE_PLAN, disable_plan_reuse, set_plan_mode
from nyas.core.search import build_pattern
from nyas.donations.models import Donation
from nyas.donors.models import Donor, DonorTotal

TRIGRAM_LENGTH = 3
PATTERN = bindparam("pattern", type_=Text)
# The most donations that are worth reading by donor and sorting, as a cached plan of a page does.
MAX_SORTED_DONATIONS = 1000


@dataclass(frozen=True)
class SearchMatches:
    donor_ids: list[UUID]
    # The totals of those donors.
    donation_count: int
    total_amount: int
    # The number of donations with a matching receipt number or payment reference.
    reference_count: int


def match_reference(pattern: ColumnElement[str]) -> ColumnElement[bool]:
    columns = (Donation.receipt_no, Donation.paper_receipt_no, Donation.payment_reference)
    return or_(*(column.ilike(pattern) for column in columns))


def _select_matches(pattern: ColumnElement[str]) -> AnySelect:
    donor_ids = func.array(select(Donor.id).where(Donor.name.ilike(pattern)).scalar_subquery())
    donors = select(donor_ids.label("ids")).cte("matched_donors").prefix_with("MATERIALIZED")
    totals = (
        select(
            func.sum(DonorTotal.donation_count).label("donation_count"),
            func.sum(DonorTotal.total_amount).label("total_amount"),
        )
        .where(DonorTotal.donor_id == any_(donors.c.ids))
        .lateral()
    )
    reference_count = select(func.count()).where(match_reference(pattern)).scalar_subquery()
    columns = select(donors, totals, reference_count.label("reference_count"))
    return columns.join_from(donors, totals, true())


def _add_plan_mode(statement: AnySelect) -> AnySelect:
    matches = statement.cte("matches").prefix_with("MATERIALIZED")
    has_few_matches = and_(
        func.coalesce(matches.c.donation_count, 0) <= MAX_SORTED_DONATIONS,
        matches.c.reference_count == 0,
    )
    mode = case((has_few_matches, REUSE_PLAN), else_=PLAN_EACH_RUN)
    return select(matches, set_plan_mode(mode))


# The subquery hides the pattern from the planner, which so keeps one plan: the trigram indexes.
SELECT_BY_INDEX = _add_plan_mode(_select_matches(select(PATTERN).scalar_subquery()))
SELECT_BY_SCAN = _select_matches(PATTERN)


async def find_matches(session: AsyncSession, search: str) -> SearchMatches:
    """Also sets, until the transaction ends, whether statements are planned for their values.

    A search matches anything from one donation to nearly all, so no one plan suits every page.
    """
    statement = SELECT_BY_INDEX
    if len(search) < TRIGRAM_LENGTH:
        statement = SELECT_BY_SCAN
        await disable_plan_reuse(session)
    row = (await execute_statement(session, statement, {"pattern": build_pattern(search)})).one()
    return SearchMatches(
        donor_ids=row.ids,
        donation_count=int(row.donation_count or 0),
        total_amount=int(row.total_amount or 0),
        reference_count=row.reference_count,
    )
