import pytest

from tests.support.api import get_json
from tests.support.donations import create_campaign, create_donation, void_donation
from tests.support.donors import PAN, get_donor
from tests.support.receipts import create_donation_with_receipt, set_trust_details


async def list_donations(client, **params):
    return get_json(await client.get("/donations", params=params))


async def test_voided_donation_stays_listed_and_counts_in_no_total(admin):
    campaign_id = (await create_campaign(admin))["id"]
    fields = {"campaignId": campaign_id, "donorTaxId": PAN}
    donor_id = (await create_donation(admin, amount=501_00, **fields))["donorId"]
    await void_donation(admin, await create_donation(admin, amount=1100_00, **fields))

    page = await list_donations(admin)
    summary = get_json(await admin.get("/dashboard"))["donations"]
    totals = {
        page["totals"]["totalAmount"],
        (await list_donations(admin, search="anita"))["totals"]["totalAmount"],
        (await list_donations(admin, campaignId=campaign_id))["totals"]["totalAmount"],
        (await list_donations(admin, donorId=donor_id))["totals"]["totalAmount"],
        get_json(await admin.get(f"/campaigns/{campaign_id}"))["raisedAmount"],
        (await get_donor(admin, donor_id))["totalAmount"],
        get_json(await admin.get(f"/donors/{donor_id}/tax-years"))[0]["totalAmount"],
        summary["monthAmount"],
        summary["todayAmount"],
    }

    assert [donation["voided"] for donation in page["items"]] == [True, False]
    assert totals == {501_00}


@pytest.mark.parametrize(
    ("params", "expected_amounts"),
    [
        ({}, [300, 200, 100]),
        ({"dateFrom": "2027-01-02", "dateTo": "2027-01-02"}, [200]),
        ({"method": "cash"}, [100]),
        ({"search": "RAO"}, [200]),
        ({"search": "b-17"}, [100]),
        ({"search": "7010"}, [300]),
        ({"search": "%"}, []),
        ({"search": "ao"}, [200]),
        ({"search": "17"}, [100]),
        ({"search": "anita", "method": "upi"}, [300]),
    ],
)
async def test_rows_and_totals_follow_the_filter(admin, params, expected_amounts):
    await create_donation(
        admin, amount=100, date="2027-01-01", method="cash", paperReceiptNo="B-17"
    )
    await create_donation(admin, amount=200, date="2027-01-02", donorName="Ravi Rao")
    await create_donation(admin, amount=300, date="2027-01-03", paymentReference="7010")

    page = await list_donations(admin, **params)

    assert [donation["amount"] for donation in page["items"]] == expected_amounts
    assert page["totals"] == {
        "donationCount": len(expected_amounts),
        "totalAmount": sum(expected_amounts),
    }


async def test_second_page_continues_within_one_date(admin):
    for amount in (100, 200, 300):
        await create_donation(admin, amount=amount)
    first_page = await list_donations(admin, limit=2)

    second_page = await list_donations(admin, limit=2, cursor=first_page["nextCursor"])

    assert [donation["amount"] for donation in second_page["items"]] == [100]


async def test_search_counts_a_donation_once_when_its_donor_and_reference_both_match(admin):
    await create_donation(admin, amount=100, donorName="Ravi Rao", paymentReference="rao@upi")
    await create_donation(admin, amount=200, donorName="Uma Rao")
    await create_donation(admin, amount=400, paymentReference="rao-17")

    page = await list_donations(admin, search="rao")

    assert page["totals"] == {"donationCount": 3, "totalAmount": 700}


async def test_ledger_row_equals_the_donation_read_by_id(admin):
    campaign_id = (await create_campaign(admin))["id"]
    await set_trust_details(admin)
    donation = await create_donation_with_receipt(
        admin, campaignId=campaign_id, donorName='अनीता "Rao"', donorTaxId=PAN
    )
    await void_donation(admin, donation)

    page = await list_donations(admin)

    assert page["items"] == [get_json(await admin.get(f"/donations/{donation['id']}"))]
