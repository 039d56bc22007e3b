from datetime import datetime

from nyas.core.permissions import Role
from tests.support.donations import create_campaign, create_donation, void_donation
from tests.support.receipts import (
    create_donation_with_receipt,
    set_trust_details,
    update_receipt_settings,
)
from tests.support.treasury import YEAR_RANGE, build_row, get_report, import_rows


def get_amounts(items, key):
    return [(item[key], item["totalAmount"]) for item in items]


async def test_months_run_from_april_to_march(admin):
    report = await get_report(admin, "months", taxYear=2026)

    months = [item["month"] for item in report["items"]]
    assert (len(months), months[0], months[-1]) == (12, "2026-04-01", "2027-03-01")


async def test_last_day_of_march_belongs_to_the_year_before(admin):
    await create_donation(admin, date="2026-03-31", amount=101_00)
    await create_donation(admin, date="2026-04-01", amount=501_00)

    items = (await get_report(admin, "months", taxYear=2026))["items"]

    assert (items[0]["totalAmount"], items[11]["previousYear"]["totalAmount"]) == (501_00, 101_00)


async def test_year_before_is_compared_up_to_the_same_day(admin):
    await create_donation(admin, date="2026-01-10", amount=101_00)
    await create_donation(admin, date="2026-01-11", amount=501_00)

    report = await get_report(admin, "months", taxYear=2026)

    assert report["previousYearToDate"]["totalAmount"] == 101_00


async def test_campaigns_are_listed_largest_first_with_general_donations(admin):
    campaign = await create_campaign(admin)
    await create_donation(admin, amount=101_00)
    await create_donation(admin, amount=501_00, campaignId=campaign["id"])

    report = await get_report(admin, "campaigns", **YEAR_RANGE)

    assert get_amounts(report["items"], "campaignTitle") == [("Annadanam", 501_00), (None, 101_00)]


async def test_method_with_only_voided_donations_is_not_listed(admin):
    await create_donation(admin, amount=101_00, method="cash")
    await void_donation(admin, await create_donation(admin, method="upi"))

    report = await get_report(admin, "methods", **YEAR_RANGE)

    assert get_amounts(report["items"], "method") == [("cash", 101_00)]


async def test_day_shows_the_cash_of_each_recorder(admin, create_client):
    colleague = await create_client(Role.SUPER_ADMIN, email="second@example.org")
    await create_donation(admin, amount=101_00, method="cash")
    await create_donation(colleague, amount=501_00, method="cash")
    await create_donation(colleague, amount=1100_00, method="upi")

    report = await get_report(admin, "day", date="2027-01-10")

    assert sorted(get_amounts(item["methods"], "method") for item in report["recorders"]) == [
        [("cash", 101_00)],
        [("cash", 501_00), ("upi", 1100_00)],
    ]


async def test_imported_donations_have_no_recorder(admin):
    await import_rows(admin, [build_row()])

    report = await get_report(admin, "day", date="2026-04-07")

    assert get_amounts(report["recorders"], "userId") == [(None, 2501_00)]


async def test_register_pages_by_sequence_number_across_a_prefix_change(admin):
    await set_trust_details(admin)
    await create_donation_with_receipt(admin)
    await update_receipt_settings(admin, prefix="A")
    await create_donation_with_receipt(admin, date="2026-05-01")

    first_page = await get_report(admin, "receipts", **YEAR_RANGE, limit=1)
    last_page = await get_report(admin, "receipts", **YEAR_RANGE, cursor=first_page["nextCursor"])

    numbers = [item["receiptNo"] for item in first_page["items"] + last_page["items"]]
    assert numbers == ["TR-2027-00001", "A-2027-00002"]


async def test_register_lists_a_voided_receipt_without_counting_it(admin):
    await set_trust_details(admin)
    await void_donation(admin, await create_donation_with_receipt(admin))

    page = await get_report(admin, "receipts", **YEAR_RANGE)

    assert [item["voidReason"] for item in page["items"]] == ["Entered twice"]
    assert page["totals"] == {"donationCount": 0, "totalAmount": 0, "voidedCount": 1}


async def test_register_dates_a_receipt_in_the_trusts_time_zone(admin, clock):
    await set_trust_details(admin)
    clock.set_time(datetime.fromisoformat("2027-01-11T00:10:00+05:30"))
    await create_donation_with_receipt(admin)

    page = await get_report(admin, "receipts", dateFrom="2027-01-11", dateTo="2027-01-11")

    assert len(page["items"]) == 1
