from io import BytesIO

import pytest
from pypdf import PdfReader

from nyas.receipts.formatting import format_address, format_amount, format_amount_in_words
from tests.support.donations import create_campaign, void_donation
from tests.support.donors import PAN
from tests.support.receipts import (
    APPROVAL,
    create_donation_with_receipt,
    download_receipt,
    get_receipt_text,
    set_trust_details,
)

TAX_PARAGRAPH = "The trust is approved under section"


@pytest.fixture(autouse=True)
async def trust_details(admin):
    await set_trust_details(admin, address="14 Mandir Marg", pan="AAATS1234A", approvals=[APPROVAL])


async def issue_and_read(client, **fields):
    return await get_receipt_text(client, await create_donation_with_receipt(client, **fields))


async def test_receipt_prints_trust_donor_and_donation(admin):
    campaign = await create_campaign(admin)

    text = await issue_and_read(
        admin, donorTaxId=PAN, paymentReference="7010", campaignId=campaign["id"]
    )

    expected_parts = [
        "Shri Ram Seva Trust",
        "Registration E-1234 (Nashik) · PAN AAATS1234A",
        "TR-2027-00001",
        "₹5,001.00",
        "Rupees Five Thousand One Only",
        "Anita Deshpande",
        PAN,
        "10 January 2027 (tax year 2026-27)",
        "UPI, reference 7010",
        "Annadanam",
    ]
    assert [part for part in expected_parts if part not in text] == []


async def test_devanagari_name_is_printed_with_the_amount_in_lakhs(admin):
    text = await issue_and_read(admin, donorName="श्री परीक्षित", amount=1_00_001_00)

    # Shaping reorders vowel signs, so only the first word is extracted as typed.
    assert "श्री" in text
    assert "₹1,00,001.00 Rupees One Lakh One Only" in text


async def test_markup_in_a_name_stays_text(admin):
    assert "#panic() *Ravi* $x$" in await issue_and_read(admin, donorName="#panic() *Ravi* $x$")


async def test_longest_texts_fit_one_page(admin):
    await set_trust_details(admin, trustName="W" * 120, regNumber="W" * 60, address="W" * 300)
    donation = await create_donation_with_receipt(
        admin, donorName="W" * 120, donorAddress="W\n" * 150, paymentReference="W" * 60
    )
    await void_donation(admin, donation, reason="W" * 300)

    assert len(PdfReader(BytesIO(await download_receipt(admin, donation))).pages) == 1


@pytest.mark.parametrize(
    ("fields", "has_paragraph"),
    [
        ({"date": "2026-04-01"}, True),
        ({"date": "2026-03-31"}, False),
        ({"method": "cash", "amount": 2000_00}, True),
        ({"method": "cash", "amount": 2000_01}, False),
    ],
)
async def test_tax_paragraph_needs_an_approval_and_a_qualifying_donation(
    admin, fields, has_paragraph
):
    assert (TAX_PARAGRAPH in await issue_and_read(admin, **fields)) == has_paragraph


async def test_expired_approval_prints_no_tax_paragraph(admin):
    await set_trust_details(admin, approvals=[APPROVAL | {"validTo": "2027-01-09"}])

    assert TAX_PARAGRAPH not in await issue_and_read(admin)


@pytest.mark.parametrize(
    ("date", "section", "form"),
    [
        ("2026-03-31", "80G of the Income-tax Act, 1961,", "10BE"),
        ("2026-04-01", "354 of the Income-tax Act, 2025 (formerly 80G),", "114"),
    ],
)
async def test_tax_paragraph_names_the_act_of_the_donation_date(admin, date, section, form):
    await set_trust_details(admin, approvals=[APPROVAL | {"validFrom": "2025-04-01"}])

    text = await issue_and_read(admin, date=date)

    assert f"{TAX_PARAGRAPH} {section}" in text
    assert f"Form {form} certificate" in text


async def test_void_copy_has_no_tax_paragraph(admin):
    donation = await void_donation(admin, await create_donation_with_receipt(admin))

    assert TAX_PARAGRAPH not in await get_receipt_text(admin, donation)


@pytest.mark.parametrize(
    ("paise", "expected_figures", "expected_words"),
    [
        (50, "₹0.50", "Fifty Paise Only"),
        (501_05, "₹501.05", "Rupees Five Hundred One and Five Paise Only"),
        (1_00_001_00, "₹1,00,001.00", "Rupees One Lakh One Only"),
        (10**10, "₹10,00,00,000.00", "Rupees Ten Crore Only"),
        (
            10**13 + 100,
            "₹1,00,00,00,00,001.00",
            "Rupees Ten Thousand Crore One Only",
        ),
    ],
)
def test_amount_uses_lakhs_and_crores(paise, expected_figures, expected_words):
    assert format_amount(paise) == expected_figures
    assert format_amount_in_words(paise) == expected_words


def test_address_lines_are_joined_with_one_comma():
    assert format_address("22 Prabhat Road,\n\n Pune") == "22 Prabhat Road, Pune"
