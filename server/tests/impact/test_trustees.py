import asyncio

from tests.support.api import get_field_errors, get_json
from tests.support.media import upload_image


async def create_trustee(client, name="Asha Rao", **fields):
    body = {"name": name, "title": "Trustee"} | fields
    return get_json(await client.post("/impact/trustees", json=body))


async def list_public_trustees(client, field):
    page = get_json(await client.get("/public/impact/trustees"))
    return [trustee[field] for trustee in page["items"]]


async def test_new_trustee_comes_last(editor, anonymous):
    for name in ("Uma", "Asha"):
        await create_trustee(editor, name)

    assert await list_public_trustees(anonymous, "name") == ["Uma", "Asha"]


async def test_move_changes_the_public_order(editor, anonymous):
    first, _, last = [await create_trustee(editor, name) for name in "ABC"]

    await editor.post(f"/impact/trustees/{last['id']}/move", json={"afterId": first["id"]})

    assert await list_public_trustees(anonymous, "name") == ["A", "C", "B"]


async def test_simultaneous_creates_get_distinct_orders(editor, anonymous):
    await asyncio.gather(*(create_trustee(editor, name) for name in "ABC"))

    assert await list_public_trustees(anonymous, "order") == [0, 1, 2]


async def test_editing_the_title_keeps_the_photo_public(editor, anonymous):
    photo_key = await upload_image(editor)
    trustee = await create_trustee(editor, photoKey=photo_key)

    get_json(await editor.patch(f"/impact/trustees/{trustee['id']}", json={"title": "Treasurer"}))

    assert (await anonymous.get(f"/public/media/{photo_key}")).status_code == 200


async def test_deleted_trustees_photo_is_no_longer_public(editor, anonymous):
    photo_key = await upload_image(editor)
    trustee = await create_trustee(editor, photoKey=photo_key)

    await editor.delete(f"/impact/trustees/{trustee['id']}")

    assert (await anonymous.get(f"/public/media/{photo_key}")).status_code == 404


async def test_another_users_unused_upload_is_refused(editor, admin):
    body = {"name": "Asha Rao", "title": "Trustee", "photoKey": await upload_image(admin)}

    response = await editor.post("/impact/trustees", json=body)

    assert get_field_errors(response) == {"photoKey": "unknown_file"}
