import asyncio

import pytest

from tests.support.api import get_error
from tests.support.donations import build_donation
from tests.support.donors import OTHER_PAN, PAN, create_donor, get_donor

EMAIL = {"donorEmail": "anita@example.org"}


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({"donorTaxId": PAN}, {"donorTaxId": "aaapd 1234 a", "donorName": "A. Deshpande"}),
        (EMAIL, {"donorEmail": "Anita@Example.org", "donorName": "anita  deshpande"}),
        ({"donorPhone": "098200 00000"}, {"donorPhone": "+91-98200-00000"}),
        ({"donorAddress": "22 Prabhat Road, Pune"}, {"donorAddress": "22 prabhat road\nPune"}),
        (EMAIL, EMAIL | {"donorTaxId": PAN}),
    ],
)
async def test_details_that_describe_one_donor(admin, first, second):
    assert await create_donor(admin, **first) == await create_donor(admin, **second)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({}, {}),
        (EMAIL, {}),
        (EMAIL, EMAIL | {"donorName": "Sunil Deshpande"}),
        (EMAIL | {"donorTaxId": PAN}, EMAIL | {"donorTaxId": OTHER_PAN}),
    ],
)
async def test_details_that_describe_two_donors(admin, first, second):
    assert await create_donor(admin, **first) != await create_donor(admin, **second)


async def test_matching_fills_empty_details_and_overwrites_none(admin):
    donor_id = await create_donor(admin, donorTaxId=PAN, **EMAIL)

    await create_donor(admin, donorTaxId=PAN, donorEmail="new@example.org", donorAddress="Pune")

    donor = await get_donor(admin, donor_id)
    assert (donor["email"], donor["address"]) == ("anita@example.org", "Pune")


async def test_chosen_donor_with_another_tax_id_is_refused(admin):
    donor_id = await create_donor(admin, donorTaxId=PAN)

    response = await admin.post(
        "/donations", json=build_donation(donorId=donor_id, donorTaxId=OTHER_PAN)
    )

    assert get_error(response) == (409, "donor_tax_id_conflict")


@pytest.mark.parametrize("fields", [EMAIL, {"donorTaxId": PAN}])
async def test_simultaneous_first_donations_create_one_donor(admin, fields):
    donor_ids = await asyncio.gather(*(create_donor(admin, **fields) for _ in range(5)))

    assert len(set(donor_ids)) == 1
