import asyncio

import pytest

from tests.support.api import get_error, list_audit_entries
from tests.support.donations import build_donation, create_donation, void_donation
from tests.support.donors import PAN

LIMIT = 2_00_000_00
HALF_LIMIT_CASH = {"donorTaxId": PAN, "method": "cash", "amount": LIMIT // 2}
LIMIT_ERROR = (409, "cash_limit_exceeded")


async def post_cash(client, **fields):
    return await client.post("/donations", json=build_donation(**HALF_LIMIT_CASH | fields))


async def test_one_paisa_below_the_limit_is_accepted(admin):
    assert (await post_cash(admin, amount=LIMIT - 1)).status_code == 201


async def test_limit_counts_the_donors_cash_of_the_whole_day(admin):
    await create_donation(admin, **HALF_LIMIT_CASH)

    response = await post_cash(admin)

    assert get_error(response) == LIMIT_ERROR
    assert response.json()["params"] == {"dayTotalAmount": LIMIT, "limitAmount": LIMIT}


@pytest.mark.parametrize(
    "fields", [{"date": "2027-01-09"}, {"method": "upi"}, {"donorTaxId": None}]
)
async def test_other_days_methods_and_donors_do_not_count(admin, fields):
    await create_donation(admin, **HALF_LIMIT_CASH | fields)

    assert (await post_cash(admin)).status_code == 201


async def test_voided_cash_does_not_count(admin):
    await void_donation(admin, await create_donation(admin, **HALF_LIMIT_CASH))

    assert (await post_cash(admin)).status_code == 201


async def test_donation_box_is_exempt(admin):
    response = await post_cash(
        admin, amount=LIMIT, donorName=None, donorTaxId=None, isDonationBox=True
    )

    assert response.status_code == 201


async def test_acknowledgement_is_accepted_and_audited(admin, context):
    await post_cash(admin, amount=LIMIT, cashLimitAcknowledged=True)

    (entry,) = await list_audit_entries(context, "donation")

    assert entry.new_values["cashLimitAcknowledged"] is True


async def test_edit_is_checked(admin):
    donation = await create_donation(admin, amount=LIMIT)

    response = await admin.patch(f"/donations/{donation['id']}", json={"method": "cash"})

    assert get_error(response) == LIMIT_ERROR


async def test_move_is_checked(admin):
    donor_id = (await create_donation(admin, **HALF_LIMIT_CASH))["donorId"]
    donation = await create_donation(admin, **HALF_LIMIT_CASH | {"donorTaxId": None})

    response = await admin.post(f"/donations/{donation['id']}/move", json={"donorId": donor_id})

    assert get_error(response) == LIMIT_ERROR


async def test_simultaneous_donations_are_counted_together(admin):
    donor_id = (await create_donation(admin))["donorId"]

    responses = await asyncio.gather(*(post_cash(admin, donorId=donor_id) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
