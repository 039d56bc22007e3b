from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from nyas.core.schemas import ApiModel
from nyas.donations.models import DailyTotal

CHART_DAY_COUNT = 7


class DayAmount(ApiModel):
    date: date
    total_amount: int


class DonationSummary(ApiModel):
    month_amount: int
    month_donation_count: int
    today_amount: int
    recent_days: list[DayAmount]


async def get_donation_summary(session: AsyncSession, today: date) -> DonationSummary:
    month_start = today.replace(day=1)
    recent_dates = [today - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
    result = await session.execute(
        select(
            DailyTotal.date, func.sum(DailyTotal.donation_count), func.sum(DailyTotal.total_amount)
        )
        .where(DailyTotal.date.between(min(month_start, recent_dates[0]), today))
        .group_by(DailyTotal.date)
    )
    rows = result.all()
    amount_by_date = {day: amount for day, _, amount in rows}
    return DonationSummary(
        month_amount=sum(amount for day, _, amount in rows if day >= month_start),
        month_donation_count=sum(count for day, count, _ in rows if day >= month_start),
        today_amount=amount_by_date.get(today, 0),
        recent_days=[
            DayAmount(date=day, total_amount=amount_by_date.get(day, 0)) for day in recent_dates
        ],
    )
