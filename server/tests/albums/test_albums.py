import asyncio
from uuid import uuid4

import pytest

from nyas.albums import service
from tests.support.api import get_error, get_field_errors, get_json, open_live_socket, receive_event
from tests.support.gallery import add_photo, create_album, list_values
from tests.support.media import upload_image, upload_pdf


@pytest.fixture
async def album(editor):
    return await create_album(editor)


@pytest.fixture
def album_path(album):
    return f"/albums/{album['id']}"


async def test_new_album_is_listed_first(editor, album):
    await create_album(editor, title="Holi")

    assert await list_values(editor, "/albums", "title") == ["Holi", "Diwali"]


async def test_album_can_be_moved(editor, album, album_path):
    await create_album(editor, title="Holi")

    await editor.post(f"{album_path}/move", json={"afterId": None})

    assert await list_values(editor, "/albums", "title") == ["Diwali", "Holi"]


async def test_simultaneous_creates_both_succeed(editor):
    albums = await asyncio.gather(create_album(editor), create_album(editor))

    assert albums[0]["order"] != albums[1]["order"]


async def test_renaming_keeps_the_cover(editor, album, album_path):
    photo = await add_photo(editor, album)
    await editor.patch(album_path, json={"coverPhotoId": photo["id"]})

    album = get_json(await editor.patch(album_path, json={"title": "Deepavali"}))

    assert (album["title"], album["coverPhotoId"]) == ("Deepavali", photo["id"])


async def test_photo_takes_its_size_from_the_upload(editor, album):
    photo = await add_photo(editor, album)

    assert (photo["width"], photo["height"]) == (60, 40)


async def test_replayed_add_leaves_one_photo(editor, album_path):
    body = {"id": str(uuid4()), "fileKey": await upload_image(editor)}

    await editor.post(f"{album_path}/photos", json=body)
    await editor.post(f"{album_path}/photos", json=body)

    assert get_json(await editor.get(album_path))["photoCount"] == 1


async def test_pdf_is_refused_as_a_photo(editor, album_path):
    body = {"fileKey": await upload_pdf(editor)}

    response = await editor.post(f"{album_path}/photos", json=body)

    assert get_field_errors(response) == {"fileKey": "not_an_image"}


async def test_simultaneous_adds_do_not_exceed_the_photo_limit(editor, album_path, monkeypatch):
    monkeypatch.setattr(service, "MAX_PHOTO_COUNT", 1)
    body = {"fileKey": await upload_image(editor)}

    responses = await asyncio.gather(
        *(editor.post(f"{album_path}/photos", json=body) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_first_photo_is_the_cover_until_one_is_chosen(editor, album, album_path):
    first_photo = await add_photo(editor, album)
    await add_photo(editor, album)

    assert get_json(await editor.get(album_path))["coverFileKey"] == first_photo["fileKey"]


async def test_chosen_photo_is_the_cover(editor, album, album_path):
    await add_photo(editor, album)
    photo = await add_photo(editor, album)

    album = get_json(await editor.patch(album_path, json={"coverPhotoId": photo["id"]}))

    assert album["coverFileKey"] == photo["fileKey"]


async def test_deleting_the_cover_falls_back_to_the_first_photo(editor, album, album_path):
    first_photo, cover = await add_photo(editor, album), await add_photo(editor, album)
    await editor.patch(album_path, json={"coverPhotoId": cover["id"]})

    await editor.delete(f"{album_path}/photos/{cover['id']}")

    album = get_json(await editor.get(album_path))
    assert (album["coverPhotoId"], album["coverFileKey"]) == (None, first_photo["fileKey"])


async def test_photo_of_another_album_is_refused_as_the_cover(editor, album_path):
    photo = await add_photo(editor, await create_album(editor))

    response = await editor.patch(album_path, json={"coverPhotoId": photo["id"]})

    assert get_field_errors(response) == {"coverPhotoId": "unknown_photo"}


async def test_photo_cannot_be_deleted_through_another_album(editor, album_path):
    photo = await add_photo(editor, await create_album(editor))

    response = await editor.delete(f"{album_path}/photos/{photo['id']}")

    assert get_error(response) == (404, "not_found")


async def test_added_photo_is_public(editor, anonymous, album, album_path):
    await add_photo(editor, album)

    [file_key] = await list_values(anonymous, f"/public{album_path}/photos", "fileKey")

    assert (await anonymous.get(f"/public/media/{file_key}")).status_code == 200


async def test_deleted_photo_is_no_longer_public(editor, anonymous, album, album_path):
    photo = await add_photo(editor, album)

    await editor.delete(f"{album_path}/photos/{photo['id']}")

    assert (await anonymous.get(f"/public/media/{photo['fileKey']}")).status_code == 404


async def test_deleting_an_album_withdraws_its_photos(editor, anonymous, album, album_path):
    photo = await add_photo(editor, album)
    await editor.patch(album_path, json={"coverPhotoId": photo["id"]})

    await editor.delete(album_path)

    assert await list_values(anonymous, "/public/albums", "id") == []
    assert (await anonymous.get(f"/public/media/{photo['fileKey']}")).status_code == 404


async def test_photo_added_during_the_albums_deletion_is_not_left_public(
    editor, anonymous, album_path
):
    file_key = await upload_image(editor)

    _, deletion = await asyncio.gather(
        editor.post(f"{album_path}/photos", json={"fileKey": file_key}), editor.delete(album_path)
    )

    assert deletion.status_code == 204
    assert (await anonymous.get(f"/public/media/{file_key}")).status_code == 404


async def test_added_photo_is_announced_live(editor, album, live_url):
    async with open_live_socket(live_url, editor) as socket:
        await add_photo(editor, album)

        assert await receive_event(socket) == {"type": "album.updated", "id": album["id"]}


async def test_public_reads_are_rate_limited(anonymous, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_requests_per_minute", 1)
    await anonymous.get("/public/albums")

    assert get_error(await anonymous.get("/public/albums")) == (429, "rate_limited")
