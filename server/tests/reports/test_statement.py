import pytest

from tests.support.api import get_json
from tests.support.donations import create_donation
from tests.support.receipts import APPROVAL, set_trust_details
from tests.support.treasury import GAURI, get_report

READY_DONOR = {
    "donorName": GAURI["name"],
    "donorTaxId": GAURI["pan"],
    "donorAddress": GAURI["address"],
}
DONATION_BOX = {"donorName": None, "isDonationBox": True, "method": "cash"}


async def list_rows(client, tax_year=2026):
    return (await get_report(client, "statement/rows", taxYear=tax_year))["items"]


async def list_donors(client, group):
    return (await get_report(client, "statement/donors", taxYear=2026, group=group))["items"]


async def get_amount(client, group):
    return (await get_report(client, "statement", taxYear=2026))[group]["totalAmount"]


async def test_row_has_the_portals_values(admin):
    await set_trust_details(admin, approvals=[APPROVAL])
    await create_donation(admin, **READY_DONOR)

    assert await list_rows(admin) == [
        {
            "idCode": "Permanent Account Number",
            "taxId": GAURI["pan"],
            "sectionCode": "Section 354",
            "approvalNumber": APPROVAL["number"],
            "approvalIssueDate": "20-03-2026",
            "donorName": GAURI["name"],
            "donorAddress": GAURI["address"],
            "donationType": "Others",
            "mode": "Electronic modes including account payee cheque/draft",
            "amount": 5001_00,
            "donationCount": 1,
        }
    ]


async def test_donations_are_summed_by_type_and_mode(admin):
    await create_donation(admin, **READY_DONOR, amount=100_00, method="upi")
    await create_donation(admin, **READY_DONOR, amount=200_00, method="cheque")
    await create_donation(admin, **READY_DONOR, amount=400_00, method="cash")
    await create_donation(admin, **READY_DONOR, amount=800_00, donationType="corpus")

    assert [row["amount"] for row in await list_rows(admin)] == [800_00, 300_00, 400_00]


async def test_renewal_within_the_year_gives_a_row_for_each_approval(admin):
    renewal = APPROVAL | {"number": "RENEWED1", "validFrom": "2026-10-01"}
    await set_trust_details(admin, approvals=[APPROVAL | {"validTo": "2026-09-30"}, renewal])
    await create_donation(admin, **READY_DONOR, date="2026-09-30")
    await create_donation(admin, **READY_DONOR, date="2026-10-01")

    numbers = [row["approvalNumber"] for row in await list_rows(admin)]

    assert numbers == [APPROVAL["number"], "RENEWED1"]


async def test_year_under_the_old_act_uses_section_80g(admin):
    await set_trust_details(admin, approvals=[APPROVAL | {"validFrom": "2025-04-01"}])
    await create_donation(admin, **READY_DONOR, date="2026-03-31")

    assert (await list_rows(admin, 2025))[0]["sectionCode"] == "Section 80G"


@pytest.mark.parametrize(
    ("tax_year", "expected"), [(2025, ("10BD", "2026-05-31")), (2026, ("113", "2027-05-31"))]
)
async def test_readiness_names_the_form_and_its_due_date(admin, tax_year, expected):
    readiness = await get_report(admin, "statement", taxYear=tax_year)

    assert (readiness["form"], readiness["dueDate"]) == expected


@pytest.mark.parametrize(
    ("details", "cause"),
    [
        ({"donorTaxId": None}, "lacksTaxId"),
        ({"donorAddress": None}, "lacksAddress"),
        ({"donorName": "=1+1"}, "startsWithFormula"),
        ({"donorAddress": "@ Temple Street"}, "startsWithFormula"),
    ],
)
async def test_donor_is_listed_for_repair_with_the_cause(admin, details, cause):
    await create_donation(admin, **READY_DONOR | details)

    [donor] = await list_donors(admin, "needsRepair")

    assert (donor[cause], await list_rows(admin)) == (True, [])


async def test_repaired_donor_moves_to_the_statement(admin):
    donation = await create_donation(admin, **READY_DONOR | {"donorAddress": None})

    get_json(await admin.patch(f"/donors/{donation['donorId']}", json={"address": "Udupi"}))

    assert (len(await list_rows(admin)), await list_donors(admin, "needsRepair")) == (1, [])


async def test_anonymous_total_holds_the_box_and_donors_without_an_address(admin):
    await create_donation(admin, **DONATION_BOX, amount=100_00)
    await create_donation(admin, amount=200_00)
    await create_donation(admin, **READY_DONOR, amount=400_00)

    assert await get_amount(admin, "anonymous") == 300_00


async def test_foreign_source_donations_are_totalled(admin):
    await create_donation(admin, amount=100_00, donorIsForeignSource=True)
    await create_donation(admin, amount=200_00)

    assert await get_amount(admin, "foreignSource") == 100_00


async def test_prohibited_cash_is_counted_by_donor_and_day(admin):
    cash = READY_DONOR | {"method": "cash", "amount": 1_00_000_00, "cashLimitAcknowledged": True}
    for date in ("2026-05-01", "2026-05-01", "2026-05-02"):
        await create_donation(admin, **cash, date=date)
    await create_donation(admin, **DONATION_BOX, amount=3_00_000_00)

    assert await get_amount(admin, "prohibitedCash") == 2_00_000_00


async def test_cash_is_non_deductible_only_over_the_limit(admin):
    await create_donation(admin, method="cash", amount=2000_00)
    await create_donation(admin, method="cash", amount=2000_01)

    assert await get_amount(admin, "nonDeductibleCash") == 2000_01


async def test_donor_whose_small_cash_gifts_pass_the_limit_is_listed(admin):
    await create_donation(admin, **READY_DONOR, method="cash", amount=1100_00, date="2026-05-01")
    await create_donation(admin, **READY_DONOR, method="cash", amount=1100_00)

    [donor] = await list_donors(admin, "yearlyCashOverLimit")

    assert donor["totalAmount"] == 2200_00


async def test_statement_amount_that_no_approval_covers_is_reported(admin):
    await set_trust_details(admin, approvals=[APPROVAL | {"validTo": "2026-09-30"}])
    await create_donation(admin, **READY_DONOR, date="2026-09-30", amount=100_00)
    await create_donation(admin, **READY_DONOR, date="2026-10-01", amount=200_00)

    assert await get_amount(admin, "withoutApproval") == 200_00
