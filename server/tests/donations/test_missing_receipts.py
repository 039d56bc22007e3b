from tests.support.api import get_json
from tests.support.donations import create_donation, void_donation
from tests.support.receipts import create_donation_with_receipt, set_trust_details


async def list_missing(client, **params):
    return get_json(await client.get("/donations/missing-receipts", params=params))


async def test_only_donations_that_can_get_a_receipt_are_listed(admin):
    await set_trust_details(admin)
    await create_donation_with_receipt(admin)
    await create_donation(admin, paperReceiptNo="B-17")
    await create_donation(admin, donorName=None, isDonationBox=True)
    await void_donation(admin, await create_donation(admin))
    missing = await create_donation(admin, amount=501_00)

    page = await list_missing(admin)

    assert page["items"] == [missing]
    assert page["totals"] == {"donationCount": 1, "totalAmount": 501_00}


async def test_donations_of_the_filter_are_listed_oldest_first(admin):
    for date in ("2027-01-05", "2026-12-31", "2027-01-02"):
        await create_donation(admin, date=date)

    page = await list_missing(admin, dateFrom="2027-01-01")

    assert [donation["date"] for donation in page["items"]] == ["2027-01-02", "2027-01-05"]
