import asyncio

import pytest

from tests.support.api import get_field_errors, get_json, list_audit_entries
from tests.support.donations import create_donation, void_donation
from tests.support.people import create_volunteer


async def get_counters(client, field):
    items = get_json(await client.get("/impact/counters"))["items"]
    return {item["key"]: item[field] for item in items}


def set_counter(client, key, value):
    return client.patch(f"/impact/counters/{key}", json={"value": value})


async def test_counters_start_at_zero(admin):
    assert await get_counters(admin, "value") == {"volunteers": 0, "beneficiaries": 0, "funded": 0}


async def test_funded_hint_is_the_ledger_total_without_voided_donations(admin):
    await create_donation(admin, amount=501_00)
    await void_donation(admin, await create_donation(admin, amount=1100_00))

    assert (await get_counters(admin, "recordedValue"))["funded"] == 501_00


async def test_volunteers_hint_counts_approved_volunteers(admin):
    await create_volunteer(admin, name="Pending")
    approved = await create_volunteer(admin, name="Approved")
    await admin.post(f"/volunteers/{approved['id']}/approve")

    assert (await get_counters(admin, "recordedValue"))["volunteers"] == 1


async def test_ledger_and_roster_never_change_a_counter(admin):
    await create_donation(admin)
    await admin.post(f"/volunteers/{(await create_volunteer(admin))['id']}/approve")

    assert set((await get_counters(admin, "value")).values()) == {0}


async def test_public_counters_hold_no_hint(admin, anonymous):
    await create_donation(admin)
    counter = get_json(await set_counter(admin, "funded", 10**12))

    counters = get_json(await anonymous.get("/public/impact"))["counters"]

    assert counters[-1] == {"key": "funded", "value": 10**12, "updatedAt": counter["updatedAt"]}


async def test_simultaneous_changes_are_audited_as_one_chain(admin, context):
    await asyncio.gather(set_counter(admin, "volunteers", 5), set_counter(admin, "volunteers", 7))

    first, second = await list_audit_entries(context, "impact_counter")

    assert (first.old_values, second.old_values) == ({"volunteers": 0}, first.new_values)


@pytest.mark.parametrize("value", [-1, 1.5, "5", None, 10**13 + 1])
async def test_value_must_be_a_whole_number_in_range(admin, value):
    assert set(get_field_errors(await set_counter(admin, "volunteers", value))) == {"value"}
