import asyncio

from tests.support.api import get_error, get_field_errors, get_json, list_audit_entries
from tests.support.donations import build_donation, create_donation
from tests.support.donors import OTHER_PAN, PAN, create_donor, get_donor, request_merge
from tests.support.receipts import (
    create_donation_with_receipt,
    download_receipt,
    set_trust_details,
)


async def test_both_receipts_remain_unchanged(admin):
    await set_trust_details(admin)
    first = await create_donation_with_receipt(admin)
    second = await create_donation_with_receipt(admin, donorName="A. Deshpande")
    original_pdfs = [await download_receipt(admin, each) for each in (second, first)]

    get_json(await request_merge(admin, first["donorId"], second["donorId"]))

    history = get_json(await admin.get("/donations", params={"donorId": first["donorId"]}))
    assert [await download_receipt(admin, each) for each in history["items"]] == original_pdfs


async def test_kept_donor_gains_only_the_details_it_lacks(admin):
    donor_id = await create_donor(admin, donorEmail="kept@example.org")
    duplicate_id = await create_donor(admin, donorEmail="other@example.org", donorTaxId=PAN)

    donor = get_json(await request_merge(admin, donor_id, duplicate_id))

    assert (donor["email"], donor["taxId"], donor["taxIdType"]) == ("kept@example.org", PAN, "pan")


async def test_duplicate_is_deleted(admin):
    donor_id, duplicate_id = await create_donor(admin), await create_donor(admin)

    get_json(await request_merge(admin, donor_id, duplicate_id))

    assert (await admin.get(f"/donors/{duplicate_id}")).status_code == 404


async def test_audit_keeps_the_duplicates_details_and_donations(admin, context):
    donor_id = await create_donor(admin)
    donation = await create_donation(admin, donorEmail="old@example.org")

    get_json(await request_merge(admin, donor_id, donation["donorId"]))

    deleted, merged = await list_audit_entries(context, "donor")
    assert (deleted.action, merged.action) == ("deleted", "merged")
    assert deleted.old_values["email"] == "old@example.org"
    assert deleted.old_values["donationIds"] == [donation["id"]]


async def test_donors_with_different_tax_ids_are_not_merged(admin):
    donor_id = await create_donor(admin, donorTaxId=PAN)
    other_id = await create_donor(admin, donorTaxId=OTHER_PAN)

    assert get_error(await request_merge(admin, donor_id, other_id)) == (
        409,
        "donor_tax_id_conflict",
    )


async def test_donor_is_not_merged_with_itself(admin):
    donor_id = await create_donor(admin)

    response = await request_merge(admin, donor_id, donor_id)

    assert get_field_errors(response) == {"duplicateId": "same_donor"}


async def test_opposite_merges_leave_one_donor_with_both_donations(admin):
    first_id, second_id = await create_donor(admin), await create_donor(admin)

    responses = await asyncio.gather(
        request_merge(admin, first_id, second_id), request_merge(admin, second_id, first_id)
    )

    assert sorted(response.status_code for response in responses) == [200, 404]
    assert [each["donationCount"] for each in get_json(await admin.get("/donors"))["items"]] == [2]


async def test_donation_during_a_merge_is_moved_or_refused(admin):
    donor_id, duplicate_id = await create_donor(admin), await create_donor(admin)

    create_response, _ = await asyncio.gather(
        admin.post("/donations", json=build_donation(donorId=duplicate_id)),
        request_merge(admin, donor_id, duplicate_id),
    )

    donation_count = (await get_donor(admin, donor_id))["donationCount"]
    assert (create_response.status_code, donation_count) in [(201, 3), (422, 2)]
