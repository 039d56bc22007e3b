import asyncio
from urllib.parse import quote

import pytest

from tests.support.api import get_error, get_field_errors, get_json, list_audit_entries
from tests.support.donations import create_campaign, create_donation
from tests.support.receipts import get_receipt_text, request_receipt, set_trust_details
from tests.support.treasury import (
    GAURI,
    LEDGER_AMOUNT,
    LEDGER_ROWS,
    build_csv,
    build_row,
    get_issues,
    get_ledger,
    import_rows,
    upload_ledger,
    void_import,
)


async def test_import_adds_every_row_to_the_ledger(admin):
    await import_rows(admin, LEDGER_ROWS)

    assert (await get_ledger(admin))["totals"] == {"donationCount": 4, "totalAmount": LEDGER_AMOUNT}


async def test_preview_describes_the_new_rows(admin):
    expected = {
        "importedCount": 4,
        "totalAmount": LEDGER_AMOUNT,
        "dateFrom": "2026-04-07",
        "dateTo": "2026-11-02",
        "newDonorCount": 3,
        "newCampaignTitles": ["Gaushala", "New hall"],
    }

    preview = await import_rows(admin, LEDGER_ROWS, dry_run=True)

    assert {name: preview[name] for name in expected} == expected


async def test_dry_run_gives_the_result_of_the_real_import(admin):
    preview = await import_rows(admin, LEDGER_ROWS, dry_run=True)

    assert await import_rows(admin, LEDGER_ROWS) | {"importId": None} == preview


async def test_each_faulty_row_is_reported_with_its_number(admin):
    rows = [build_row(), build_row("30/02/2026"), build_row(amount=""), build_row(amount="-51")]

    result = await import_rows(admin, rows)

    assert get_issues(result["errors"]) == [
        (3, "invalid_date"),
        (4, "missing_value"),
        (5, "amount_not_positive"),
    ]


async def test_one_faulty_row_stops_the_whole_import(admin):
    result = await import_rows(admin, [*LEDGER_ROWS, build_row(amount="")])

    assert (result["importedCount"], (await get_ledger(admin))["items"]) == (0, [])


async def test_unknown_heading_is_offered_with_samples(admin):
    content = b"Date,Bhakt,Amount,Mode\n07/04/2026,Hema,101,upi\n"

    result = get_json(await upload_ledger(admin, content))

    assert result["columns"][1] == {
        "index": 1,
        "heading": "Bhakt",
        "samples": ["Hema"],
        "field": None,
    }


async def test_column_mapping_replaces_the_recognized_columns(admin):
    content = b"Day,Name,Bhakt,Bhet,Mode\n07/04/2026,Counter 1,Hema,101,upi\n"

    await upload_ledger(
        admin, content, mapping={"date": 0, "donorName": 2, "amount": 3, "method": 4}
    )

    assert (await get_ledger(admin))["items"][0]["donorName"] == "Hema"


@pytest.mark.parametrize("mapping", [[], {"date": -1}, {"date": 50}, {"date": 0, "amount": 0}])
async def test_invalid_column_mapping_is_refused(admin, mapping):
    response = await upload_ledger(admin, build_csv(LEDGER_ROWS), mapping=mapping)

    assert next(iter(get_field_errors(response))).startswith("columnMapping")


async def test_default_method_fills_rows_without_one(admin):
    await import_rows(admin, [build_row(method=""), build_row(method="upi")], defaultMethod="cash")

    assert [item["method"] for item in (await get_ledger(admin))["items"]] == ["upi", "cash"]


async def test_paper_receipt_number_is_searchable(admin):
    await import_rows(admin, LEDGER_ROWS)

    [donation] = (await get_ledger(admin, search="r-12"))["items"]

    assert (donation["donorName"], donation["paperReceiptNo"]) == ("महेश जोशी", "R-12")


async def test_campaign_is_matched_without_case_or_punctuation(admin):
    campaign = await create_campaign(admin, title="GAUSHALA.")

    await import_rows(admin, LEDGER_ROWS)

    assert get_json(await admin.get(f"/campaigns/{campaign['id']}"))["raisedAmount"] == 11501_00


async def test_hundi_row_is_a_donation_box_collection(admin):
    await import_rows(admin, [build_row(name="Hundi collection", method="cash")])

    assert (await get_ledger(admin))["items"][0]["isDonationBox"]


async def test_name_alone_matches_no_donor(admin):
    result = await import_rows(admin, [build_row(), build_row(amount="101")])

    assert result["newDonorCount"] == 2


async def test_two_tax_ids_are_never_one_donor(admin):
    rows = [build_row(**GAURI), build_row(**GAURI | {"pan": "CCCPK3456D"})]

    assert (await import_rows(admin, rows))["newDonorCount"] == 2


async def test_import_fills_the_missing_details_of_a_known_donor(admin):
    donation = await create_donation(admin, donorName="gauri kamath", donorAddress=GAURI["address"])

    await import_rows(admin, [build_row(**GAURI)])

    donor = get_json(await admin.get(f"/donors/{donation['donorId']}"))
    assert (donor["taxId"], donor["donationCount"]) == (GAURI["pan"], 2)


async def test_cash_that_reaches_the_limit_in_one_day_is_flagged_and_kept(admin):
    rows = [build_row(**GAURI, amount="100000", method="cash")] * 2

    result = await import_rows(admin, rows)

    assert result["importedCount"] == 2
    assert get_issues(result["warnings"]) == [
        (2, "cash_limit_exceeded"),
        (3, "cash_limit_exceeded"),
    ]


async def test_cash_limit_counts_donations_already_in_the_ledger(admin):
    await import_rows(admin, [build_row(**GAURI, amount="199999", method="cash")])

    result = await import_rows(admin, [build_row(**GAURI, amount="1", method="cash")])

    assert get_issues(result["warnings"]) == [(2, "cash_limit_exceeded")]


async def test_simultaneous_imports_of_one_file_add_it_once(admin):
    results = await asyncio.gather(*(import_rows(admin, [build_row()]) for _ in range(3)))

    assert sorted(result["importedCount"] for result in results) == [0, 0, 1]


async def test_import_is_audited(admin, context):
    await import_rows(admin, LEDGER_ROWS)

    [entry] = await list_audit_entries(context, "import")

    assert (entry.entity_label, entry.new_values["totalAmount"]) == ("ledger.csv", LEDGER_AMOUNT)


async def test_history_lists_only_imports_that_added_rows(admin):
    first_result = await import_rows(admin, LEDGER_ROWS)
    await import_rows(admin, LEDGER_ROWS)

    page = get_json(await admin.get("/imports"))

    assert [item["id"] for item in page["items"]] == [first_result["importId"]]


async def test_history_decodes_the_file_name_that_a_phone_sends(admin):
    files = {"file": (quote("दान बही.csv"), build_csv(LEDGER_ROWS))}
    await admin.post("/donations/import", files=files)

    assert get_json(await admin.get("/imports"))["items"][0]["fileName"] == "दान बही.csv"


async def test_void_import_voids_only_its_own_donations(admin):
    await create_donation(admin, amount=501_00)

    await void_import(admin, await import_rows(admin, LEDGER_ROWS))

    assert (await get_ledger(admin))["totals"] == {"donationCount": 1, "totalAmount": 501_00}


async def test_void_import_stamps_receipts_issued_since(admin):
    await set_trust_details(admin)
    result = await import_rows(admin, [build_row()])
    [donation] = (await get_ledger(admin))["items"]
    donation = get_json(await request_receipt(admin, donation))

    await void_import(admin, result)

    assert "Wrong file" in await get_receipt_text(admin, donation)


async def test_receipt_that_races_with_the_void_is_refused_or_stamped(admin):
    await set_trust_details(admin)
    result = await import_rows(admin, [build_row()])
    [donation] = (await get_ledger(admin))["items"]

    response, _ = await asyncio.gather(request_receipt(admin, donation), void_import(admin, result))

    assert response.status_code == 409 or "VOID" in await get_receipt_text(admin, response.json())


async def test_import_is_voided_only_once(admin):
    result = await import_rows(admin, LEDGER_ROWS)
    await void_import(admin, result)

    assert get_error(await void_import(admin, result)) == (409, "import_voided")
