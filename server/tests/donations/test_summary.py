from datetime import datetime

from tests.support.api import get_json
from tests.support.donations import create_donation


async def get_summary(client):
    return get_json(await client.get("/dashboard"))["donations"]


async def test_empty_ledger_shows_zeros(admin):
    summary = await get_summary(admin)

    assert (summary["monthAmount"], summary["todayAmount"]) == (0, 0)


async def test_month_starts_on_its_first_day(admin):
    for amount, date in [(100, "2026-12-31"), (200, "2027-01-01"), (400, "2027-01-10")]:
        await create_donation(admin, amount=amount, date=date)

    summary = await get_summary(admin)

    assert (summary["monthAmount"], summary["monthDonationCount"]) == (600, 2)


async def test_chart_reaches_into_the_previous_month_with_zeros_for_empty_days(admin, clock):
    clock.set_time(datetime.fromisoformat("2027-01-02T00:10:00+05:30"))
    await create_donation(admin, amount=100, date="2026-12-27")
    await create_donation(admin, amount=200)

    days = (await get_summary(admin))["recentDays"]

    assert [day["totalAmount"] for day in days] == [100, 0, 0, 0, 0, 0, 200]
