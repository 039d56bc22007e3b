import asyncio
from datetime import timedelta

from tests.support.api import get_error, get_field_errors, get_json, list_audit_entries
from tests.support.donations import create_campaign, create_donation, void_donation


async def test_new_campaign_has_raised_nothing(admin):
    campaign = await create_campaign(admin)

    assert (campaign["raisedAmount"], campaign["donationCount"]) == (0, 0)


async def test_void_donation_reduces_campaign_total(admin):
    campaign = await create_campaign(admin)
    await create_donation(admin, amount=501_00, campaignId=campaign["id"])
    await void_donation(admin, await create_donation(admin, campaignId=campaign["id"]))

    campaign = get_json(await admin.get(f"/campaigns/{campaign['id']}"))

    assert (campaign["raisedAmount"], campaign["donationCount"]) == (501_00, 1)


async def test_closed_campaigns_are_listed_last(admin, clock):
    await create_campaign(admin, title="Open")
    clock.advance(timedelta(days=1))
    await create_campaign(admin, title="Closed", active=False)

    page = get_json(await admin.get("/campaigns"))

    assert [campaign["title"] for campaign in page["items"]] == ["Open", "Closed"]


async def test_simultaneous_creates_with_one_title_leave_one_campaign(admin):
    responses = await asyncio.gather(
        admin.post("/campaigns", json={"title": "Gaushala"}),
        admin.post("/campaigns", json={"title": "gaushala"}),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_renaming_to_a_taken_title_is_refused(admin):
    await create_campaign(admin, title="Gaushala")
    campaign = await create_campaign(admin, title="Roof")

    response = await admin.patch(f"/campaigns/{campaign['id']}", json={"title": "Gaushala"})

    assert get_error(response) == (409, "campaign_title_taken")


async def test_title_cannot_be_set_to_null(admin):
    campaign = await create_campaign(admin)

    response = await admin.patch(f"/campaigns/{campaign['id']}", json={"title": None})

    assert get_field_errors(response) == {"title": "string_type"}


async def test_update_is_audited_with_old_and_new_values(admin, context):
    campaign = await create_campaign(admin, target=100)

    await admin.patch(f"/campaigns/{campaign['id']}", json={"target": 200})

    entry = (await list_audit_entries(context, "campaign"))[-1]
    assert (entry.old_values, entry.new_values) == ({"target": 100}, {"target": 200})
