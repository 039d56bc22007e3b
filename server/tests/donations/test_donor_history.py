import pytest

from nyas.donations import donor_history
from tests.support.api import get_error, get_json
from tests.support.donations import create_donation, void_donation
from tests.support.donors import PAN, create_donor
from tests.support.receipts import extract_text, set_trust_details


@pytest.fixture
async def donor_id(admin):
    await set_trust_details(admin)
    await create_donation(admin, donorTaxId=PAN, date="2026-03-31", amount=101_00)
    await create_donation(admin, donorTaxId=PAN, date="2026-04-01", amount=251_00)
    await void_donation(admin, await create_donation(admin, donorTaxId=PAN, amount=777_00))
    return await create_donor(admin, donorTaxId=PAN, amount=501_00, paperReceiptNo="B-17")


async def request_statement(client, donor_id, tax_year):
    return await client.get(f"/donors/{donor_id}/statement", params={"taxYear": tax_year})


async def test_tax_years_start_on_the_first_of_april(admin, donor_id):
    assert get_json(await admin.get(f"/donors/{donor_id}/tax-years")) == [
        {"taxYear": 2026, "donationCount": 2, "totalAmount": 752_00},
        {"taxYear": 2025, "donationCount": 1, "totalAmount": 101_00},
    ]


async def test_statement_lists_and_sums_the_years_donations(admin, donor_id):
    text = extract_text((await request_statement(admin, donor_id, 2026)).content)

    expected_parts = ["Tax year 2026-27", PAN, "₹251.00", "B-17", "Total ₹752.00"]
    assert [part for part in expected_parts if part not in text] == []


async def test_statement_leaves_out_voided_donations_and_other_years(admin, donor_id):
    text = extract_text((await request_statement(admin, donor_id, 2026)).content)

    assert [part for part in ("₹777.00", "₹101.00") if part in text] == []


async def test_year_without_donations_has_no_statement(admin, donor_id):
    assert get_error(await request_statement(admin, donor_id, 2020)) == (404, "not_found")


async def test_statement_over_the_row_limit_is_refused(admin, donor_id, monkeypatch):
    monkeypatch.setattr(donor_history, "MAX_STATEMENT_ROW_COUNT", 1)

    assert get_error(await request_statement(admin, donor_id, 2026)) == (409, "statement_too_long")
