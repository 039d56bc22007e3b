import pytest

from tests.support.api import get_json
from tests.support.donors import OTHER_PAN, PAN, create_donor, list_donor_names

PHONE = {"donorPhone": "9820000000"}
EMAIL = {"donorEmail": "anita@example.org"}


@pytest.mark.parametrize(
    "fields",
    [
        {"donorName": "Smt. anita deshpande"},
        {"donorName": "A. Deshpande"} | PHONE,
        {"donorName": "Anita D"} | EMAIL,
    ],
)
async def test_similar_donor_is_suggested(admin, fields):
    donor_id = await create_donor(admin, donorTaxId=PAN, **PHONE, **EMAIL)
    await create_donor(admin, **fields)

    assert await list_donor_names(admin, duplicateOf=donor_id) == [fields["donorName"]]


@pytest.mark.parametrize(
    "fields",
    [{"donorName": "Ravi Rao"}, {"donorPhone": "9111111111"}, {"donorTaxId": OTHER_PAN} | PHONE],
)
async def test_different_donor_is_not_suggested(admin, fields):
    donor_id = await create_donor(admin, donorTaxId=PAN, **PHONE)
    await create_donor(admin, **fields)

    assert await list_donor_names(admin, duplicateOf=donor_id) == []


async def test_filter_lists_only_donors_with_a_likely_duplicate(admin):
    for name in ("Ravi Rao", "Shri Ravi Rao", "Uma Shah"):
        await create_donor(admin, donorName=name)

    assert await list_donor_names(admin, hasDuplicates=True) == ["Ravi Rao", "Shri Ravi Rao"]


async def test_donors_marked_distinct_are_no_longer_suggested(admin):
    donor_id, other_id = await create_donor(admin), await create_donor(admin)

    get_json(await admin.post(f"/donors/{donor_id}/mark-distinct", json={"duplicateId": other_id}))

    assert await list_donor_names(admin, hasDuplicates=True) == []
