from tests.support.api import get_json


async def create_campaign(client, **fields):
    body = {"title": "Annadanam", "target": 10_00_000_00} | fields
    return get_json(await client.post("/campaigns", json=body))


def build_donation(**fields):
    return {"donorName": "Anita Deshpande", "amount": 5001_00, "method": "upi"} | fields


async def create_donation(client, **fields):
    return get_json(await client.post("/donations", json=build_donation(**fields)))


async def void_donation(client, donation, reason="Entered twice"):
    return get_json(await client.post(f"/donations/{donation['id']}/void", json={"reason": reason}))
