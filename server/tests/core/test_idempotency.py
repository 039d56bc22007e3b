import asyncio
from uuid import uuid4

from tests.support.api import get_error, get_json
from tests.support.donations import build_donation, create_campaign


async def test_replayed_create_returns_the_same_record_with_200(admin):
    body = build_donation(
        id=str(uuid4()),
        campaignId=(await create_campaign(admin))["id"],
        donorEmail="anita@example.org",
        donorTaxId="AAAPD1234A",
        paymentReference="7010",
    )
    first_response = await admin.post("/donations", json=body)

    replay_response = await admin.post("/donations", json=body)

    assert (first_response.status_code, replay_response.status_code) == (201, 200)
    assert replay_response.json() == first_response.json()


async def test_same_id_with_other_content_is_refused(admin):
    body = build_donation(id=str(uuid4()))
    await admin.post("/donations", json=body)

    response = await admin.post("/donations", json=body | {"amount": 1})

    assert get_error(response) == (409, "id_conflict")


async def test_simultaneous_replays_leave_one_record(admin):
    body = build_donation(id=str(uuid4()))

    responses = await asyncio.gather(*(admin.post("/donations", json=body) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 200, 201]
    assert get_json(await admin.get("/donations"))["totals"]["donationCount"] == 1


async def test_refused_create_leaves_its_id_usable(admin):
    body = build_donation(id=str(uuid4()))
    await admin.post("/donations", json=body | {"date": "2030-01-01"})

    response = await admin.post("/donations", json=body)

    assert response.status_code == 201
