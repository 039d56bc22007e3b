"""The receipt register: every number issued in a range of days, voided ones included."""

from datetime import datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import Index, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.database import fetch_one, select_fields
from nyas.core.pagination import fetch_page
from nyas.donations.models import Donation
from nyas.receipts.models import Receipt
from nyas.reports.schemas import RegisterEntry, RegisterPage, RegisterQuery, RegisterTotals

Index(
    "ix_donations_receipt_issued_at",
    Donation.receipt_issued_at,
    postgresql_where="receipt_issued_at IS NOT NULL",
)

SELECT_ENTRIES = select_fields(
    Donation, RegisterEntry, donor_name=Receipt.content["donor_name"].as_string()
).join(Receipt)
SELECT_TOTALS = select(
    func.count().filter(~Donation.voided).label("donation_count"),
    func.coalesce(func.sum(Donation.amount).filter(~Donation.voided), 0).label("total_amount"),
    func.count().filter(Donation.voided).label("voided_count"),
)


async def list_receipt_register(
    session: AsyncSession, *, query: RegisterQuery, time_zone: ZoneInfo
) -> RegisterPage:
    is_in_range = Donation.receipt_issued_at.between(
        datetime.combine(query.date_from, time.min, time_zone),
        datetime.combine(query.date_to, time.max, time_zone),
    )
    # One lookup for each donation in the range. A join would read the receipts of every year.
    number = select(Receipt.sequence_number).where(Receipt.donation_id == Donation.id)
    numbers = (
        select(number.scalar_subquery().label("number"))
        .select_from(Donation)
        .where(is_in_range)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    first_number = select(func.min(numbers.c.number)).scalar_subquery()
    page = await fetch_page(
        session,
        SELECT_ENTRIES.where(
            Receipt.sequence_number.in_(select(numbers)), Receipt.sequence_number >= first_number
        ),
        RegisterEntry,
        query=query,
        sort_key=[Receipt.sequence_number],
        descending=False,
    )
    totals = None
    if query.cursor is None:
        totals = await fetch_one(session, SELECT_TOTALS.where(is_in_range), RegisterTotals)
    return RegisterPage(items=page.items, next_cursor=page.next_cursor, totals=totals)
