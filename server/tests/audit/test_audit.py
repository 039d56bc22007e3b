from datetime import datetime

import pytest

from tests.support.api import get_json, record_statements
from tests.support.donations import create_campaign, create_donation
from tests.support.people import create_user, get_own_id, list_items


async def list_labels(client, **params):
    return [entry["entityLabel"] for entry in await list_items(client, "/audit", **params)]


async def test_entry_says_who_changed_what(admin):
    user = await create_user(admin, name="Lata")
    await admin.patch(f"/users/{user['id']}", json={"name": "Lata Iyer"})

    entry, _ = await list_items(admin, "/audit")

    assert (entry["actorName"], entry["action"]) == ("Meera Joshi", "updated")
    assert (entry["oldValues"], entry["newValues"]) == ({"name": "Lata"}, {"name": "Lata Iyer"})


async def test_entity_filter_omits_other_kinds_of_record(admin):
    await create_user(admin)
    await create_campaign(admin, title="Gaushala")

    assert await list_labels(admin, entity="campaign") == ["Gaushala"]


async def test_entity_id_filter_lists_one_records_history(admin):
    user = await create_user(admin, name="Lata")
    await create_user(admin, name="Kiran")

    assert await list_labels(admin, entityId=user["id"]) == ["Lata"]


async def test_actor_filter_lists_one_users_changes(admin, moderator):
    await create_user(admin)
    await moderator.patch("/auth/me", json={"name": "Arjun"})

    assert await list_labels(admin, actorId=await get_own_id(moderator)) == ["Arjun"]


async def test_date_filter_uses_the_trusts_time_zone(admin, clock):
    for local_time in ("11T23:59", "12T00:00", "12T23:59", "13T00:00"):
        clock.set_time(datetime.fromisoformat(f"2027-01-{local_time}+05:30"))
        await create_user(admin, name=local_time)

    labels = await list_labels(admin, dateFrom="2027-01-12", dateTo="2027-01-12")

    assert labels == ["12T23:59", "12T00:00"]


async def test_entry_names_the_records_that_it_refers_to(admin):
    campaign = await create_campaign(admin, title="Gaushala")
    donation = await create_donation(admin, donorName="Anita", campaignId=campaign["id"])

    [entry] = await list_items(admin, "/audit", entity="donation")

    assert entry["namesById"] == {campaign["id"]: "Gaushala", donation["donorId"]: "Anita"}


async def test_broadcast_entry_names_its_topic(admin):
    get_json(await admin.post("/topics", json={"key": "arti", "label": "Daily arti"}))
    broadcast = {"title": "Arti", "body": "At 6", "topic": "arti", "sendAt": "2027-02-01T06:00:00Z"}
    get_json(await admin.post("/broadcasts", json=broadcast))

    [entry] = await list_items(admin, "/audit", entity="broadcast")

    assert entry["namesById"] == {"arti": "Daily arti"}


async def test_donation_entry_has_the_donations_amount(admin):
    await create_donation(admin, amount=501_00)

    [entry] = await list_items(admin, "/audit", entity="donation")

    assert entry["donationAmount"] == 501_00


async def test_statement_count_does_not_depend_on_the_page_size(admin, context):
    for index in range(5):
        await create_donation(admin, donorName=f"Donor {index}")

    with record_statements(context) as short_page_statements:
        get_json(await admin.get("/audit", params={"limit": 1}))
    with record_statements(context) as long_page_statements:
        get_json(await admin.get("/audit", params={"limit": 5}))

    assert len(short_page_statements) == len(long_page_statements)


@pytest.mark.parametrize("method", ["POST", "PATCH", "DELETE"])
async def test_log_cannot_be_changed(admin, method):
    assert (await admin.request(method, "/audit")).status_code == 405
