import asyncio

import pytest

from tests.support.api import get_error, get_json, list_audit_entries
from tests.support.donors import PAN, create_donor, list_donor_names


async def edit_donor(client, donor_id, **fields):
    return await client.patch(f"/donors/{donor_id}", json=fields)


@pytest.mark.parametrize("search", ["desh", "anita@", "098200 000", "+91 98200", "aaapd"])
async def test_search_covers_name_email_phone_and_tax_id(admin, search):
    await create_donor(admin, donorEmail="anita@x.org", donorPhone="9820000000", donorTaxId=PAN)
    await create_donor(admin, donorName="Ravi Rao", donorPhone="9111111111")

    assert await list_donor_names(admin, search=search) == ["Anita Deshpande"]


@pytest.mark.parametrize(
    ("sort", "expected_names"), [("name", ["asha", "Bina"]), ("total", ["Bina", "asha"])]
)
async def test_pages_follow_the_sort_order(admin, sort, expected_names):
    await create_donor(admin, donorName="Bina", amount=200)
    await create_donor(admin, donorName="asha", amount=100)

    first_page = get_json(await admin.get("/donors", params={"sort": sort, "limit": 1}))
    later_names = await list_donor_names(admin, sort=sort, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["name"], *later_names] == expected_names


async def test_edit_is_audited_with_old_and_new_values(admin, context):
    await edit_donor(admin, await create_donor(admin), address="Pune")

    (entry,) = await list_audit_entries(context, "donor")

    assert (entry.old_values, entry.new_values) == ({"address": None}, {"address": "Pune"})


async def test_clearing_the_tax_id_clears_its_type(admin):
    donor = get_json(await edit_donor(admin, await create_donor(admin, donorTaxId=PAN), taxId=""))

    assert (donor["taxId"], donor["taxIdType"]) == (None, None)


async def test_another_donors_tax_id_is_refused_with_that_donor(admin):
    holder_id = await create_donor(admin, donorTaxId=PAN)

    response = await edit_donor(admin, await create_donor(admin), taxId=PAN)

    assert get_error(response) == (409, "donor_tax_id_taken")
    assert response.json()["params"] == {"donorId": holder_id, "name": "Anita Deshpande"}


async def test_simultaneous_edits_give_a_tax_id_to_one_donor(admin):
    donor_ids = [await create_donor(admin) for _ in range(2)]

    responses = await asyncio.gather(*(edit_donor(admin, each, taxId=PAN) for each in donor_ids))

    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "donor_tax_id_taken")]
