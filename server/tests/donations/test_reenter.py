import asyncio
from uuid import uuid4

from tests.support.api import get_json
from tests.support.donations import build_donation, create_campaign, create_donation
from tests.support.receipts import (
    create_donation_with_receipt,
    get_receipt_text,
    set_trust_details,
)


async def reenter(client, donation, **fields):
    body = build_donation(donorId=donation["donorId"], voidReason="Wrong amount", **fields)
    return await client.post(f"/donations/{donation['id']}/reenter", json=body)


async def get_totals(client):
    return get_json(await client.get("/donations"))["totals"]


async def test_only_the_replacement_counts(admin):
    get_json(await reenter(admin, await create_donation(admin), amount=501_00))

    assert await get_totals(admin) == {"donationCount": 1, "totalAmount": 501_00}


async def test_original_and_replacement_are_linked(admin):
    original = await create_donation(admin)

    replacement = get_json(await reenter(admin, original))

    assert replacement["replacesId"] == original["id"]
    assert get_json(await admin.get(f"/donations/{original['id']}/replacement")) == replacement


async def test_original_receipt_is_stamped(admin):
    await set_trust_details(admin)
    original = await create_donation_with_receipt(admin)

    get_json(await reenter(admin, original))

    assert "Voided on 10 January 2027: Wrong amount" in await get_receipt_text(admin, original)


async def test_refused_replacement_leaves_the_original_and_its_receipt_valid(admin):
    await set_trust_details(admin)
    original = await create_donation_with_receipt(admin)

    response = await reenter(admin, original, method="cash", amount=2_00_000_00)

    assert response.status_code == 409
    assert get_json(await admin.get(f"/donations/{original['id']}")) == original
    assert "VOID" not in await get_receipt_text(admin, original)


async def test_original_does_not_count_towards_the_cash_limit(admin):
    original = await create_donation(admin, method="cash", amount=1_50_000_00)

    assert (await reenter(admin, original, method="cash", amount=1_40_000_00)).status_code == 201


async def test_replacement_may_keep_a_campaign_that_has_closed(admin):
    campaign_id = (await create_campaign(admin))["id"]
    original = await create_donation(admin, campaignId=campaign_id)
    get_json(await admin.patch(f"/campaigns/{campaign_id}", json={"active": False}))

    assert (await reenter(admin, original, campaignId=campaign_id)).status_code == 201


async def test_retry_returns_the_same_replacement(admin):
    original, replacement_id = await create_donation(admin), str(uuid4())

    responses = [await reenter(admin, original, id=replacement_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]


async def test_simultaneous_corrections_create_one_replacement(admin):
    original = await create_donation(admin)

    responses = await asyncio.gather(reenter(admin, original), reenter(admin, original))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_reentry_to_today_does_not_deadlock_with_todays_donations(admin):
    campaign_id = (await create_campaign(admin))["id"]
    originals = [
        await create_donation(admin, date="2027-01-01", campaignId=campaign_id) for _ in range(4)
    ]
    donation = build_donation(campaignId=campaign_id)

    responses = await asyncio.gather(
        *(reenter(admin, original, campaignId=campaign_id) for original in originals),
        *(admin.post("/donations", json=donation) for _ in range(20)),
    )

    assert {response.status_code for response in responses} == {201}
