from io import BytesIO

from pypdf import PdfReader

from tests.support.api import get_json
from tests.support.donations import create_donation

APPROVAL = {
    "number": "AAATS1234AF20261",
    "issueDate": "2026-03-20",
    "validFrom": "2026-04-01",
    "validTo": "2031-03-31",
}


async def update_receipt_settings(client, **fields):
    return get_json(await client.patch("/settings/receipt", json=fields))


async def set_trust_details(client, **fields):
    details = {"trustName": "Shri Ram Seva Trust", "regNumber": "E-1234 (Nashik)"}
    return await update_receipt_settings(client, **details | fields)


async def get_next_seq(client):
    return get_json(await client.get("/settings/receipt"))["nextSeq"]


async def request_receipt(client, donation):
    return await client.post(f"/donations/{donation['id']}/receipt")


async def create_donation_with_receipt(client, **fields):
    return get_json(await request_receipt(client, await create_donation(client, **fields)))


async def download_receipt(client, donation):
    response = await client.get(f"/media/{donation['receiptFileKey']}")
    assert response.is_success, response.text
    return response.content


def extract_text(pdf):
    return " ".join(" ".join(page.extract_text() for page in PdfReader(BytesIO(pdf)).pages).split())


async def get_receipt_text(client, donation):
    return extract_text(await download_receipt(client, donation))
