import asyncio

from tests.support.api import get_error, get_field_errors, get_json, list_audit_entries
from tests.support.donations import create_campaign, create_donation, void_donation
from tests.support.donors import create_donor, get_donor
from tests.support.receipts import (
    create_donation_with_receipt,
    download_receipt,
    get_receipt_text,
    request_receipt,
    set_trust_details,
)


async def edit_donation(client, donation, **fields):
    return await client.patch(f"/donations/{donation['id']}", json=fields)


async def move_donation(client, donation, **fields):
    return await client.post(f"/donations/{donation['id']}/move", json=fields)


async def test_edit_changes_only_the_given_fields(admin):
    campaign = await create_campaign(admin)
    donation = await create_donation(admin, campaignId=campaign["id"], paymentReference="7010")

    edited = get_json(await edit_donation(admin, donation, amount=501_00))

    assert edited == donation | {"amount": 501_00}


async def test_edit_is_audited_with_old_and_new_values(admin, context):
    await edit_donation(admin, await create_donation(admin), amount=501_00, method="upi")

    entry = (await list_audit_entries(context, "donation"))[-1]

    assert (entry.old_values, entry.new_values) == ({"amount": 5001_00}, {"amount": 501_00})


async def test_edit_that_repeats_the_donors_name_keeps_the_donor(admin):
    donation = await create_donation(admin)

    edited = get_json(await edit_donation(admin, donation, donorName=donation["donorName"]))

    assert edited["donorId"] == donation["donorId"]


async def test_edit_to_another_name_changes_the_donor(admin):
    donation = await create_donation(admin)

    edited = get_json(await edit_donation(admin, donation, donorName="Ravi Rao"))

    assert edited["donorName"] == "Ravi Rao"
    assert (await get_donor(admin, donation["donorId"]))["totalAmount"] == 0


async def test_donation_can_become_a_donation_box_collection(admin):
    edited = get_json(await edit_donation(admin, await create_donation(admin), isDonationBox=True))

    assert edited["donorId"] is None


async def test_collection_needs_a_donor_to_become_a_donation(admin):
    collection = await create_donation(admin, donorName=None, isDonationBox=True)

    response = await edit_donation(admin, collection, isDonationBox=False)

    assert get_field_errors(response) == {"donorName": "missing"}


async def test_donation_of_a_closed_campaign_can_be_corrected(admin):
    campaign_id = (await create_campaign(admin))["id"]
    donation = await create_donation(admin, campaignId=campaign_id)
    get_json(await admin.patch(f"/campaigns/{campaign_id}", json={"active": False}))

    response = await edit_donation(admin, donation, amount=501_00, campaignId=campaign_id)

    assert response.status_code == 200


async def test_donation_with_a_receipt_cannot_be_edited(admin):
    await set_trust_details(admin)

    response = await edit_donation(admin, await create_donation_with_receipt(admin), amount=1)

    assert get_error(response) == (409, "donation_has_receipt")


async def test_edit_during_an_issue_leaves_receipt_and_ledger_equal(admin):
    await set_trust_details(admin)
    donation = await create_donation(admin, amount=501_00)

    response, _ = await asyncio.gather(
        request_receipt(admin, donation), edit_donation(admin, donation, amount=701_00)
    )

    amount = get_json(await admin.get(f"/donations/{donation['id']}"))["amount"]
    assert f"₹{amount // 100}.00" in await get_receipt_text(admin, get_json(response))


async def test_voided_donation_cannot_be_edited(admin):
    donation = await void_donation(admin, await create_donation(admin))

    assert get_error(await edit_donation(admin, donation, amount=1)) == (409, "donation_voided")


async def test_void_needs_a_reason(admin):
    donation = await create_donation(admin)

    response = await admin.post(f"/donations/{donation['id']}/void", json={"reason": " "})

    assert get_field_errors(response) == {"reason": "string_too_short"}


async def test_move_changes_the_donor_and_not_the_receipt(admin):
    await set_trust_details(admin)
    donation = await create_donation_with_receipt(admin)
    original_pdf = await download_receipt(admin, donation)
    donor_id = await create_donor(admin, donorName="Ravi Rao")

    moved = get_json(await move_donation(admin, donation, donorId=donor_id))

    assert moved["donorName"] == "Ravi Rao"
    assert await download_receipt(admin, moved) == original_pdf


async def test_move_is_audited(admin, context):
    donation = await create_donation(admin)

    moved = get_json(await move_donation(admin, donation, donorName="Ravi Rao"))

    entry = (await list_audit_entries(context, "donation"))[-1]
    assert entry.action == "moved"
    assert (entry.old_values, entry.new_values) == (
        {"donorId": donation["donorId"]},
        {"donorId": moved["donorId"]},
    )
