from tests.support.api import get_field_errors, get_json
from tests.support.gallery import list_values
from tests.support.media import PDF_CONTENT, upload_image, upload_pdf


async def post_item(client, **fields):
    body = {"outlet": "City Herald", "date": "2026-11-09", "fileKey": await upload_pdf(client)}
    return await client.post("/archive", json=body | fields)


async def test_most_recent_coverage_is_listed_first(editor):
    for date in ("2026-01-01", "2026-12-01", "1998-06-01"):
        await post_item(editor, date=date)

    dates = await list_values(editor, "/archive", "date")

    assert dates == ["2026-12-01", "2026-01-01", "1998-06-01"]


async def test_search_matches_outlet_or_caption(editor):
    await post_item(editor, outlet="Seva Times", date="2026-03-01")
    await post_item(editor, outlet="Patrika", date="2026-02-01", caption="A year of seva")
    await post_item(editor)

    outlets = await list_values(editor, "/archive", "outlet", search="SEVA")

    assert outlets == ["Seva Times", "Patrika"]


async def test_scan_is_public(editor, anonymous):
    await post_item(editor)

    [file_key] = await list_values(anonymous, "/public/archive", "fileKey")

    assert (await anonymous.get(f"/public/media/{file_key}")).content == PDF_CONTENT


async def test_unknown_file_is_refused(editor):
    response = await post_item(editor, fileKey="0" * 32)

    assert get_field_errors(response) == {"fileKey": "unknown_file"}


async def test_replacing_the_scan_changes_the_type(editor):
    item = get_json(await post_item(editor))
    body = {"fileKey": await upload_image(editor)}

    response = await editor.patch(f"/archive/{item['id']}", json=body)

    assert (item["mime"], get_json(response)["mime"]) == ("application/pdf", "image/jpeg")


async def test_replaced_scan_is_no_longer_public(editor, anonymous):
    item = get_json(await post_item(editor))

    await editor.patch(f"/archive/{item['id']}", json={"fileKey": await upload_image(editor)})

    assert (await anonymous.get(f"/public/media/{item['fileKey']}")).status_code == 404


async def test_deleted_items_scan_is_no_longer_public(editor, anonymous):
    item = get_json(await post_item(editor))

    await editor.delete(f"/archive/{item['id']}")

    assert (await anonymous.get(f"/public/media/{item['fileKey']}")).status_code == 404
