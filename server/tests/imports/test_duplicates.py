from tests.support.api import get_json
from tests.support.donations import create_donation, void_donation
from tests.support.receipts import create_donation_with_receipt, set_trust_details
from tests.support.treasury import (
    GAURI,
    LEDGER_ROWS,
    build_row,
    get_issues,
    get_ledger,
    import_rows,
    void_import,
)

# The donation that `build_row()` describes.
ENTERED_BY_HAND = {"donorName": "GAURI KAMATH", "date": "2026-04-07", "amount": 2501_00}


async def count_rows(client, rows):
    result = await import_rows(client, rows)
    assert result["errors"] == []
    return result["importedCount"], result["duplicateCount"]


async def import_donation(client, **cells):
    await import_rows(client, [build_row(**cells)])
    return (await get_ledger(client))["items"][0]


async def test_longer_copy_adds_only_its_new_rows(admin):
    await import_rows(admin, LEDGER_ROWS[:3])

    assert await count_rows(admin, LEDGER_ROWS) == (1, 3)


async def test_two_identical_gifts_in_one_file_are_both_kept(admin):
    assert await count_rows(admin, [build_row()] * 2) == (2, 0)


async def test_third_identical_gift_in_a_longer_copy_is_added(admin):
    await import_rows(admin, [build_row()] * 2)

    assert await count_rows(admin, [build_row()] * 3) == (1, 2)


async def test_donation_entered_by_hand_is_a_duplicate(admin):
    await create_donation(admin, **ENTERED_BY_HAND)

    assert await count_rows(admin, [build_row()]) == (0, 1)


async def test_row_with_our_receipt_number_is_a_duplicate(admin):
    await set_trust_details(admin)
    donation = await create_donation_with_receipt(admin, **ENTERED_BY_HAND)

    assert await count_rows(admin, [build_row(number=donation["receiptNo"])]) == (0, 1)


async def test_same_gift_with_another_method_is_kept_and_flagged(admin):
    await create_donation(admin, **ENTERED_BY_HAND, method="cash")

    result = await import_rows(admin, [build_row()])

    assert (result["importedCount"], get_issues(result["warnings"])) == (
        1,
        [(2, "possible_duplicate")],
    )


async def test_row_still_matches_after_its_donor_is_renamed(admin):
    donation = await import_donation(admin)
    get_json(await admin.patch(f"/donors/{donation['donorId']}", json={"name": "Gauri R Kamath"}))

    assert await count_rows(admin, [build_row()]) == (0, 1)


async def test_row_still_matches_when_its_tax_id_named_another_spelling(admin):
    rows = [build_row(**GAURI), build_row(name="G. Kamath", pan=GAURI["pan"], amount="101")]
    await import_rows(admin, rows)

    assert await count_rows(admin, rows) == (0, 2)


async def test_row_still_matches_after_its_date_is_corrected(admin):
    donation = await import_donation(admin)
    get_json(await admin.patch(f"/donations/{donation['id']}", json={"date": "2026-03-07"}))

    assert await count_rows(admin, [build_row()]) == (0, 1)


async def test_voided_donation_is_not_brought_back(admin):
    await void_donation(admin, await import_donation(admin))

    result = await import_rows(admin, [build_row()])

    assert (result["importedCount"], get_issues(result["warnings"])) == (0, [(2, "matches_voided")])


async def test_file_of_a_voided_import_can_be_imported_again(admin):
    await void_import(admin, await import_rows(admin, LEDGER_ROWS))

    assert await count_rows(admin, LEDGER_ROWS) == (4, 0)


async def test_paper_number_matches_without_its_leading_zeros(admin):
    await import_donation(admin, number="007")

    assert await count_rows(admin, [build_row(number="7")]) == (0, 1)


async def test_known_paper_number_with_another_amount_is_a_conflict(admin):
    await import_donation(admin, number="R-11")

    [error] = (await import_rows(admin, [build_row(number="R-11", amount="2510")]))["errors"]

    assert (error["code"], error["otherAmount"]) == ("paper_number_conflict", 2501_00)


async def test_known_paper_number_with_a_corrected_name_is_a_conflict(admin):
    await import_donation(admin, number="R-11")

    result = await import_rows(admin, [build_row(number="R-11", name="Gowri Kamath")])

    assert get_issues(result["errors"]) == [(2, "paper_number_conflict")]


async def test_known_paper_number_on_another_day_of_the_tax_year_is_a_conflict(admin):
    await import_donation(admin, date="2026-12-31", number="R-11")

    result = await import_rows(admin, [build_row(number="R-11")])

    assert get_issues(result["errors"]) == [(2, "paper_number_conflict")]


async def test_paper_number_of_another_tax_year_is_no_conflict(admin):
    await import_donation(admin, date="2026-03-31", number="1")

    assert await count_rows(admin, [build_row(number="1", amount="101")]) == (1, 0)


async def test_paper_number_repeated_in_the_file_is_flagged(admin):
    result = await import_rows(admin, [build_row(number="1"), build_row(number="1", amount="101")])

    assert get_issues(result["warnings"]) == [(3, "paper_number_repeated")]
