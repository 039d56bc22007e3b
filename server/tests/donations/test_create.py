from datetime import datetime

import pytest

from tests.support.api import get_error, get_field_errors, get_json, list_audit_entries
from tests.support.donations import build_donation, create_campaign, create_donation

MAX_AMOUNT = 10_00_00_000_00


async def test_ten_crore_is_accepted(admin):
    assert (await create_donation(admin, amount=MAX_AMOUNT))["amount"] == MAX_AMOUNT


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"amount": MAX_AMOUNT + 1}, {"amount": "less_than_equal"}),
        ({"amount": 0}, {"amount": "greater_than"}),
        ({"amount": 501.5}, {"amount": "int_type"}),
        ({"date": "2027-01-11"}, {"date": "date_in_future"}),
        ({"donorName": " "}, {"donorName": "missing"}),
        ({"isDonationBox": True}, {"donorName": "extra_forbidden"}),
        ({"donorTaxId": "ABCDE1234F"}, {"donorTaxId": "invalid_pan"}),
        (
            {"donorTaxId": "2341 2341 2346", "donorTaxIdType": "voter_id"},
            {"donorTaxId": "aadhaar_not_stored"},
        ),
    ],
)
async def test_invalid_donation_is_refused_by_field(admin, fields, expected_errors):
    response = await admin.post("/donations", json=build_donation(**fields))

    assert get_field_errors(response) == expected_errors


async def test_default_date_is_the_indian_one_just_after_midnight(admin, clock):
    clock.set_time(datetime.fromisoformat("2026-12-31T18:40:00+00:00"))

    assert (await create_donation(admin))["date"] == "2027-01-01"


async def test_donation_box_collection_creates_no_donor(admin):
    donation = await create_donation(admin, donorName=None, isDonationBox=True)

    assert donation["donorId"] is None
    assert get_json(await admin.get("/donors"))["items"] == []


async def test_closed_campaign_takes_no_donation(admin):
    campaign = await create_campaign(admin, active=False)

    response = await admin.post("/donations", json=build_donation(campaignId=campaign["id"]))

    assert get_error(response) == (409, "campaign_closed")


async def test_create_is_audited_with_its_values(admin, context):
    await create_donation(admin)

    (entry,) = await list_audit_entries(context, "donation")

    assert (entry.entity_label, entry.new_values["amount"]) == ("Anita Deshpande", 5001_00)
