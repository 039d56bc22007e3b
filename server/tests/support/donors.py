from tests.support.api import get_json
from tests.support.donations import create_donation

PAN = "AAAPD1234A"
OTHER_PAN = "AAAPP5678B"


async def get_donor(client, donor_id):
    return get_json(await client.get(f"/donors/{donor_id}"))


async def create_donor(client, **fields):
    """Create a donor the only way there is, with a donation, and return the donor's id."""
    return (await create_donation(client, **fields))["donorId"]


async def list_donor_names(client, **params):
    return [
        donor["name"] for donor in get_json(await client.get("/donors", params=params))["items"]
    ]


async def request_merge(client, donor_id, duplicate_id):
    return await client.post(f"/donors/{donor_id}/merge", json={"duplicateId": duplicate_id})
