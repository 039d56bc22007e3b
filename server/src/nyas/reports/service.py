"""Totals of the ledger by month, campaign, method and day. Voided donations count in none."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas import tax
from nyas.auth.models import USER_DISPLAY_NAME, User
from nyas.campaigns.models import Campaign
from nyas.core.query_plans import disable_plan_reuse
from nyas.donations.models import DailyTotal, Donation, PaymentMethod
from nyas.donations.schemas import DonationTotals
from nyas.reports.schemas import (
    CampaignReport,
    CampaignTotals,
    DateRangeQuery,
    DayReport,
    MethodReport,
    MethodTotals,
    MonthReport,
    MonthTotals,
    RecorderTotals,
)

ONE_YEAR = relativedelta(years=1)
DONATION_SUMS = (
    func.count().label("donation_count"),
    func.sum(Donation.amount).label("total_amount"),
)
DAILY_SUMS = (
    func.sum(DailyTotal.donation_count).label("donation_count"),
    func.sum(DailyTotal.total_amount).label("total_amount"),
)


async def get_month_report(session: AsyncSession, *, tax_year: int, today: date) -> MonthReport:
    first_date, last_date = tax.get_tax_year_range(tax_year)
    result = await session.execute(
        select(DailyTotal.date, *DAILY_SUMS)
        .where(DailyTotal.date.between(first_date - ONE_YEAR, last_date))
        .group_by(DailyTotal.date)
    )
    days_by_month = defaultdict(list)
    previous_days_to_date = []
    for row in result:
        day_totals = DonationTotals.model_validate(row)
        days_by_month[row.date.replace(day=1)].append(day_totals)
        if row.date < first_date and row.date <= today - ONE_YEAR:
            previous_days_to_date.append(day_totals)

    months = [first_date + relativedelta(months=offset) for offset in range(12)]
    items = [
        MonthTotals(
            month=month,
            previous_year=sum_totals(days_by_month[month - ONE_YEAR]),
            **sum_totals(days_by_month[month]).model_dump(),
        )
        for month in months
    ]
    return MonthReport(
        items=items,
        totals=sum_totals(items),
        previous_year=sum_totals([item.previous_year for item in items]),
        previous_year_to_date=sum_totals(previous_days_to_date),
    )


async def get_campaign_report(session: AsyncSession, query: DateRangeQuery) -> CampaignReport:
    await disable_plan_reuse(session)
    sums = (
        select(Donation.campaign_id, *DONATION_SUMS)
        .where(Donation.date.between(query.date_from, query.date_to), ~Donation.voided)
        .group_by(Donation.campaign_id)
        .subquery()
    )
    result = await session.execute(
        select(sums, Campaign.title.label("campaign_title"))
        .outerjoin(Campaign, Campaign.id == sums.c.campaign_id)
        .order_by(sums.c.total_amount.desc(), Campaign.title)
    )
    items = [CampaignTotals.model_validate(row) for row in result]
    return CampaignReport(items=items, totals=sum_totals(items))


async def get_method_report(session: AsyncSession, query: DateRangeQuery) -> MethodReport:
    donation_count, total_amount = DAILY_SUMS
    result = await session.execute(
        select(DailyTotal.method, *DAILY_SUMS)
        .where(DailyTotal.date.between(query.date_from, query.date_to))
        .group_by(DailyTotal.method)
        .having(donation_count > 0)
        .order_by(total_amount.desc(), DailyTotal.method)
    )
    items = [MethodTotals.model_validate(row) for row in result]
    return MethodReport(items=items, totals=sum_totals(items))


async def get_day_report(session: AsyncSession, day: date) -> DayReport:
    # Whoever imported a donation did not take its cash, so imported ones have no recorder.
    recorder_id = case((Donation.import_id.is_(None), Donation.created_by))
    user_name = USER_DISPLAY_NAME.label("user_name")
    result = await session.execute(
        select(User.id, user_name, Donation.method, *DONATION_SUMS)
        .select_from(Donation)
        .outerjoin(User, User.id == recorder_id)
        .where(Donation.date == day, ~Donation.voided)
        .group_by(User.id, Donation.method)
        .order_by(user_name, User.id)
    )
    entries_by_recorder = defaultdict(list)
    for row in result:
        entries_by_recorder[row.id, row.user_name].append(MethodTotals.model_validate(row))

    recorders = [
        RecorderTotals(
            user_id=user_id,
            user_name=name,
            methods=_sum_by_method(entries),
            **sum_totals(entries).model_dump(),
        )
        for (user_id, name), entries in entries_by_recorder.items()
    ]
    methods = _sum_by_method([entry for recorder in recorders for entry in recorder.methods])
    return DayReport(methods=methods, recorders=recorders, totals=sum_totals(methods))


def _sum_by_method(entries: list[MethodTotals]) -> list[MethodTotals]:
    return [
        MethodTotals(method=method, **sum_totals(matches).model_dump())
        for method in PaymentMethod
        if (matches := [entry for entry in entries if entry.method == method])
    ]


def sum_totals(items: Sequence[DonationTotals]) -> DonationTotals:
    return DonationTotals(
        donation_count=sum(item.donation_count for item in items),
        total_amount=sum(item.total_amount for item in items),
    )
