from tests.support.api import get_json
from tests.support.media import upload_image


async def create_album(client, **fields):
    body = {"title": "Diwali", "date": "2026-11-08"} | fields
    return get_json(await client.post("/albums", json=body))


async def add_photo(client, album, file_key=None):
    body = {"fileKey": file_key or await upload_image(client)}
    return get_json(await client.post(f"/albums/{album['id']}/photos", json=body))


async def list_values(client, path, field, **params):
    """Return `field` of each item of the list at `path`."""
    return [item[field] for item in get_json(await client.get(path, params=params))["items"]]
